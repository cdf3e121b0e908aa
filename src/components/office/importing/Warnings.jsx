import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";

/** What concerns a whole file stands out. What concerns some of its rows is listed quietly. */
export default function Warnings({ warnings }) {
  const { t, format, describe } = useWording();
  const ofRows = warnings.filter(({ params }) => "count" in params);
  const ofFiles = warnings.filter((warning) => !ofRows.includes(warning));

  return (
    <>
      {ofFiles.map((warning) => (
        <Banner key={warning.code} tone="waiting" message={describe(warning)} />
      ))}
      {ofRows.length > 0 && (
        <Card title={t("catalogueImport.goodToKnow")}>
          {ofRows.map(({ code, params }) => (
            <Text key={code}>{describe({ code, params: { ...params, count: format.number(params.count) } })}</Text>
          ))}
        </Card>
      )}
    </>
  );
}
