import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useCatalogueSummary } from "@/hooks/material/useCatalogue";
import { formatArticleFacts } from "./formatArticleFacts";

export default function ArticleFacts({ article, ...text }) {
  const wording = useWording();
  const { data: summary = {} } = useCatalogueSummary();
  return (
    <Text variant="small" color="muted" {...text}>
      {formatArticleFacts(article, summary, wording)}
    </Text>
  );
}
