import { sumLines } from "@voltdocket/domain/material";
import { router } from "expo-router";
import { inOneLine } from "@/components/office/jobs/inOneLine";
import { jobRoute, linkRoute, priceRoute } from "@/components/office/jobs/officeRoutes";
import EmptyState from "@/components/ui/EmptyState";
import List from "@/components/ui/List";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";
import { useAttentionList } from "@/hooks/office/useOfficeJobs";
import LateEntry from "./LateEntry";

function JobNeeds({ job }) {
  const { t, format } = useWording();
  return (
    <RowCard>
      <Row
        title={job.title}
        detail={inOneLine(t("jobs.numbered", { number: job.number }), job.customerName, job.assignedUserName)}
        onPress={() => router.navigate(jobRoute(job.id))}
      />
      {!job.siteId && (
        <Row
          icon="account-question-outline"
          title={t("office.link.title")}
          detail={inOneLine(job.customerName, job.siteAddress)}
          onPress={() => router.navigate(linkRoute(job))}
        />
      )}
      {sumLines(job.unpricedLines).map((row) => (
        <Row
          key={row.id}
          icon="tag-outline"
          title={t("office.price.title")}
          detail={inOneLine(format.quantity(row.quantity, row.unit), row.text)}
          onPress={() => router.navigate(priceRoute(row))}
        />
      ))}
      {job.lateEntries.map((entry) => (
        <LateEntry key={entry.id} entry={entry} />
      ))}
    </RowCard>
  );
}

export default function AttentionList() {
  const { t } = useWording();
  const jobs = useAttentionList();
  return (
    <Screen level="section" title={t("common.officeSections.attention")} scrolls={false}>
      <List
        query={jobs}
        renderItem={(job) => <JobNeeds job={job} />}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t("office.attention.none")}
            message={t("office.attention.noneHint")}
          />
        }
      />
    </Screen>
  );
}
