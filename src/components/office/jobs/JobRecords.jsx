import { asIfStopped } from "@voltdocket/domain/timers";
import { totalMinutes } from "@voltdocket/domain/times";
import { router } from "expo-router";
import { View } from "react-native";
import { SECTION_ICONS } from "@/components/jobs/sectionIcons";
import OfficeOrderStatus from "@/components/office/orders/OfficeOrderStatus";
import TimeTotals from "@/components/times/TimeTotals";
import EmptyState from "@/components/ui/EmptyState";
import Heading from "@/components/ui/Heading";
import Pill from "@/components/ui/Pill";
import RowCard from "@/components/ui/RowCard";
import { useWording } from "@/contexts/WordingContext";
import { useShareReport } from "@/hooks/office/useShareReport";
import { useNow } from "@/hooks/useNow";
import PricedMaterial from "./PricedMaterial";
import RecordRow from "./RecordRow";

function Times({ entries }) {
  const now = useNow();
  return (
    <RowCard>
      {[...entries]
        .sort((left, right) => (left.start < right.start ? -1 : 1))
        .map((entry) => (
          <RecordRow key={entry.id} entity="timeEntry" record={entry} />
        ))}
      <View className="py-2">
        <TimeTotals totals={totalMinutes(asIfStopped(entries, now))} />
      </View>
    </RowCard>
  );
}

function OrderRow({ order }) {
  const open = () => router.navigate(`/office/orders/${order.id}`);
  return (
    <RecordRow entity="materialOrder" record={order} onPress={order.status === "draft" ? undefined : open}>
      <OfficeOrderStatus status={order.status} />
    </RecordRow>
  );
}

function ReportRow({ job, report }) {
  const { t } = useWording();
  const sharePdf = useShareReport(job);
  const outdated = report === job.records.workReport[0] ? t("jobs.signAgain") : t("office.records.replaced");
  return (
    <RecordRow entity="workReport" record={report} onPress={report.hasPdf ? () => sharePdf(report) : undefined}>
      {report.hasPdf ? (
        <Pill icon="file-pdf-box" label={t("office.records.openPdf")} />
      ) : (
        <Pill tone="waiting" label={t("office.records.pdfOnItsWay")} />
      )}
      {!report.stands && <Pill tone="waiting" label={outdated} />}
    </RecordRow>
  );
}

function Section({ job, entity }) {
  const records = job.records[entity];
  if (entity === "timeEntry") return <Times entries={records} />;
  if (entity === "materialLine") return <PricedMaterial job={job} />;

  function rowOf(record) {
    if (entity === "materialOrder") return <OrderRow key={record.id} order={record} />;
    if (entity === "workReport") return <ReportRow key={record.id} job={job} report={record} />;
    return <RecordRow key={record.id} entity={entity} record={record} />;
  }
  return <RowCard>{records.map(rowOf)}</RowCard>;
}

export default function JobRecords({ job }) {
  const { t } = useWording();
  const entities = Object.keys(SECTION_ICONS).filter((entity) => job.records[entity].length > 0);
  if (entities.length === 0) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t("office.records.none")}
        message={t("office.records.noneHint")}
      />
    );
  }
  return entities.map((entity) => (
    <View key={entity} className="gap-2 pt-1">
      <Heading>{t(`jobs.sections.${entity}`)}</Heading>
      <Section job={job} entity={entity} />
    </View>
  ));
}
