import { router } from "expo-router";
import Heading from "@/components/ui/Heading";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import { useWording } from "@/contexts/WordingContext";
import { reportRoute } from "./reportRoute";

export default function EarlierReports({ reports }) {
  const { t, format } = useWording();
  if (reports.length === 0) return null;
  return (
    <>
      <Heading className="pt-2">{t("report.earlier.title")}</Heading>
      <RowCard>
        {reports.map(({ id, jobId, signedAt, signerName }) => (
          <Row
            key={id}
            title={format.dateTime(signedAt)}
            detail={signerName || t("report.absence.title")}
            onPress={() => router.navigate(reportRoute(jobId, id))}
          >
            <Pill label={t("report.earlier.replaced")} />
          </Row>
        ))}
      </RowCard>
    </>
  );
}
