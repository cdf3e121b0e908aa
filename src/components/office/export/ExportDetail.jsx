import { inOneLine } from "@/components/office/jobs/inOneLine";
import OfficeJobCard from "@/components/office/jobs/OfficeJobCard";
import Heading from "@/components/ui/Heading";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useExportActions } from "@/hooks/office/useExports";

export default function ExportDetail({ made }) {
  const { t, format } = useWording();
  const { download, markInvoiced } = useExportActions();
  const uninvoiced = made.jobs.filter((job) => job.status === "exported");

  return (
    <Screen
      title={t("office.export.numbered", { number: made.number })}
      subtitle={inOneLine(format.dateTime(made.createdAt), made.userName)}
      mainAction={{ icon: "download-outline", label: t("office.export.download"), onPress: () => download(made) }}
      otherActions={[
        uninvoiced.length > 0 && { label: t("office.invoiced.mark"), onPress: () => markInvoiced(uninvoiced) },
      ]}
    >
      <RowCard>
        <Row icon="folder-zip-outline" title={made.fileName} detail={t("office.export.contents")} />
      </RowCard>
      <Heading>{t("office.export.jobCount", { count: made.jobs.length })}</Heading>
      {made.jobs.map((job) => (
        <OfficeJobCard key={job.id} job={job} />
      ))}
    </Screen>
  );
}
