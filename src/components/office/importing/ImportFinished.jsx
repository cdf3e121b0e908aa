import { router } from "expo-router";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";
import { useWording } from "@/contexts/WordingContext";

/** The last step of an import, which leads on to the release. `home` is the route of the list that it filled. */
export default function ImportFinished({ title, heading, result, hasChanges, home }) {
  const { t } = useWording();
  const leave = () => router.dismissTo(home);
  const release = {
    label: t("catalogueImport.finished.release"),
    icon: "upload",
    onPress: () => router.replace("/office/release"),
  };

  return (
    <Screen
      title={title}
      subtitle={t("catalogueImport.step", { step: 3 })}
      mainAction={hasChanges ? release : { label: t("common.done"), onPress: leave }}
      otherActions={[hasChanges && { label: t("catalogueImport.finished.later"), onPress: leave }]}
    >
      <Card>
        <EmptyState
          icon="check"
          title={heading}
          message={hasChanges ? result : t("catalogueImport.finished.nothingChanged")}
        />
      </Card>
      {hasChanges && <Banner tone="waiting" icon="cellphone" message={t("catalogueImport.untilRelease")} />}
    </Screen>
  );
}
