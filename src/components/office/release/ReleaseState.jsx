import { router } from "expo-router";
import { newImportRoute } from "@/components/office/catalogue/catalogueRoutes";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import Progress from "@/components/ui/Progress";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { isReleasing } from "@/hooks/catalogue/useRelease";

export default function ReleaseState({ overview }) {
  const { t, format, describe } = useWording();
  const { version, releasedAt, release, isWaiting } = overview;

  if (isReleasing(overview)) {
    return (
      <Card title={t("catalogue.release.running", { version: version + 1 })}>
        <Progress label={t("catalogue.release.runningHint")} share={release.progress || undefined} />
      </Card>
    );
  }

  if (version === 0 && !isWaiting) {
    const action = { label: t("catalogue.import"), onPress: () => router.navigate(newImportRoute()) };
    return (
      <EmptyState
        icon="upload-outline"
        title={t("catalogue.release.never")}
        message={t("catalogue.release.empty")}
        action={action}
      />
    );
  }

  return (
    <>
      {!isWaiting && <Banner tone="good" message={t("catalogue.release.allOut")} />}
      {isWaiting && release?.problem && (
        <Banner tone="bad" title={t("catalogue.release.failed")} message={describe(release.problem)} />
      )}
      <Card title={version > 0 ? t("catalogue.release.current", { version }) : t("catalogue.release.never")}>
        <Text color="muted">
          {releasedAt
            ? t("catalogue.release.releasedAt", { when: format.dateTime(releasedAt) })
            : t("catalogue.release.neverHint")}
        </Text>
      </Card>
    </>
  );
}
