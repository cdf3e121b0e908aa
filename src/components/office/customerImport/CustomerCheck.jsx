import { useState } from "react";
import CountTiles from "@/components/office/importing/CountTiles";
import UnreadableRows from "@/components/office/importing/UnreadableRows";
import Warnings from "@/components/office/importing/Warnings";
import Banner from "@/components/ui/Banner";
import RowCard from "@/components/ui/RowCard";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import SampleCustomer from "./SampleCustomer";

export default function CustomerCheck({ check, discardAction, onAccept, onCorrect }) {
  const { t, format } = useWording();
  const [showsUnreadable, setShowsUnreadable] = useState(false);
  const { counts, unreadable } = check;

  if (showsUnreadable) {
    const explanation =
      unreadable.length < counts.unreadable
        ? t("catalogueImport.unreadable.someCustomers", { number: format.number(unreadable.length) })
        : t("catalogueImport.unreadable.customers");
    return (
      <UnreadableRows query={{ data: unreadable }} explanation={explanation} onBack={() => setShowsUnreadable(false)} />
    );
  }

  const isUsable = counts.customers > 0;
  const hasChanges = counts.new + counts.changed > 0;
  const size = t("catalogueImport.customers.size", {
    count: counts.customers,
    number: format.number(counts.customers),
  });
  return (
    <Screen
      title={t("catalogueImport.customers.checkTitle")}
      subtitle={t("catalogueImport.step", { step: 2 })}
      mainAction={isUsable && { label: t("catalogueImport.customers.use"), onPress: onAccept }}
      otherActions={[discardAction]}
    >
      <Text variant="small" color="muted">
        {[check.fileName, check.format, size].join(" · ")}
      </Text>
      <CountTiles
        tiles={[
          { label: t("catalogueImport.customers.new"), count: counts.new },
          { label: t("catalogueImport.counts.changed"), count: counts.changed },
          { label: t("catalogueImport.customers.newSites"), count: counts.newSites },
        ]}
        unreadableCount={counts.unreadable}
        onShowUnreadable={() => setShowsUnreadable(true)}
      />
      {!isUsable && <Banner tone="bad" message={t("catalogueImport.nothingUsable")} />}
      {isUsable && !hasChanges && <Banner tone="good" message={t("catalogueImport.nothingNew")} />}
      <Warnings warnings={check.warnings} />
      <RowCard>
        {check.samples.map((sample) => (
          <SampleCustomer key={sample.id} sample={sample} />
        ))}
      </RowCard>
      {hasChanges && <Text>{t("catalogueImport.untilRelease")}</Text>}
      <Banner
        icon="table-edit"
        message={t("catalogueImport.columns.wrongPlace")}
        action={{ label: t("catalogueImport.columns.change"), onPress: onCorrect }}
      />
    </Screen>
  );
}
