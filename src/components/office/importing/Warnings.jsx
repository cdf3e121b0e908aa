import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

// These apply to single rows, but usually mean that the whole file is misread.
const PROMINENT_ROW_WARNINGS = ["pricesJump", "strangeCharacters"];

const isProminent = ({ code, params }) => !("count" in params) || PROMINENT_ROW_WARNINGS.includes(code);

/** Warnings about a whole file are banners. Warnings that count rows share one card. */
export default function Warnings({ warnings }) {
  const { t, format, describe } = useWording();
  const minorWarnings = warnings.filter((warning) => !isProminent(warning));
  const describeWarning = ({ code, params }) =>
    describe({ code, params: "count" in params ? { ...params, count: format.number(params.count) } : params });

  return (
    <>
      {warnings.filter(isProminent).map((warning) => (
        <Banner key={warning.code} tone="waiting" message={describeWarning(warning)} />
      ))}
      {minorWarnings.length > 0 && (
        <Card title={t("catalogueImport.goodToKnow")}>
          {minorWarnings.map((warning) => (
            <Text key={warning.code}>{describeWarning(warning)}</Text>
          ))}
        </Card>
      )}
    </>
  );
}
