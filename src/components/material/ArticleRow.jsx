import { memo } from "react";
import Pill from "@/components/ui/Pill";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import AddRow from "./AddRow";
import { formatArticleFacts } from "./formatArticleFacts";
import MatchedText from "./MatchedText";

const OFTEN = 3;

/** Why a search put this article before closer texts. */
function reasonFor({ uses = 0, isFavourite }, t) {
  if (uses > 0) return { icon: "history", label: t(uses >= OFTEN ? "material.usedOften" : "material.usedBefore") };
  return isFavourite ? { icon: "star", label: t("material.favourite") } : null;
}

function ArticleRow({ article, amount, summary, onPick }) {
  const { t, format } = useWording();
  const pill = amount ? { tone: "good", icon: "check", label: amount } : article.matches && reasonFor(article, t);

  return (
    <AddRow onPress={() => onPick(article)}>
      <MatchedText text={article.text} matches={article.matches} />
      <Text variant={article.isExact ? "label" : "small"} color="muted">
        {formatArticleFacts(article, summary, { t, format })}
      </Text>
      {pill ? <Pill {...pill} /> : null}
    </AddRow>
  );
}

export default memo(ArticleRow);
