import { useState } from "react";
import CharacterSetSetting from "@/components/office/importing/CharacterSetSetting";
import CountTiles from "@/components/office/importing/CountTiles";
import SettingsCard from "@/components/office/importing/SettingsCard";
import Warnings from "@/components/office/importing/Warnings";
import Banner from "@/components/ui/Banner";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useShowProblem } from "@/hooks/useShowProblem";
import CompleteListChoice from "./CompleteListChoice";
import { outcomeOf } from "./outcome";
import SampleArticles from "./SampleArticles";
import UnreadableCatalogueRows from "./UnreadableCatalogueRows";

export default function CatalogueCheck({ delivery, discardAction, onAccept, onCorrect, onRead }) {
  const { t, format } = useWording();
  const showProblem = useShowProblem();
  const [isCompleteList, setIsCompleteList] = useState(false);
  const [showsUnreadable, setShowsUnreadable] = useState(false);
  if (showsUnreadable)
    return <UnreadableCatalogueRows importId={delivery.id} onBack={() => setShowsUnreadable(false)} />;

  const { summary, counts, currency, fileNames } = delivery;
  const { articleCount, noLongerSold, hasChanges, isUsable } = outcomeOf(counts, isCompleteList);
  const facts = [
    delivery.supplierName,
    fileNames.length > 2 ? t("catalogueImport.check.files", { number: fileNames.length }) : fileNames.join(", "),
    summary.format,
    t("catalogueImport.check.articles", { count: articleCount, number: format.number(articleCount) }),
  ];

  return (
    <Screen
      title={t("catalogueImport.check.title")}
      subtitle={t("catalogueImport.step", { step: 2 })}
      mainAction={isUsable && { label: t("catalogueImport.check.use"), onPress: () => onAccept(isCompleteList) }}
      otherActions={[discardAction]}
    >
      <Text variant="small" color="muted">
        {facts.join(" · ")}
      </Text>
      {delivery.wasCheckedAgain && <Banner tone="waiting" message={t("catalogueImport.check.checkedAgain")} />}
      <CountTiles
        tiles={[
          { label: t("catalogueImport.counts.new"), count: counts.new },
          { label: t("catalogueImport.counts.changed"), count: counts.changed },
          { label: t("catalogueImport.counts.noLongerSold"), count: noLongerSold },
        ]}
        unreadableCount={counts.unreadable}
        onShowUnreadable={() => setShowsUnreadable(true)}
      />
      {!isUsable && <Banner tone="bad" message={t("catalogueImport.nothingUsable")} />}
      {isUsable && !hasChanges && <Banner tone="good" message={t("catalogueImport.nothingNew")} />}
      {summary.currency && summary.currency !== currency && (
        <Banner
          tone="waiting"
          message={t("catalogueImport.check.otherCurrency", { theirs: summary.currency, ours: currency })}
        />
      )}
      <Warnings warnings={summary.warnings} />
      <CompleteListChoice delivery={delivery} value={isCompleteList} onChange={setIsCompleteList} />
      <SampleArticles
        samples={delivery.samples.filter(({ change }) => isCompleteList || change !== "missing")}
        currency={currency}
      />
      {hasChanges && <Text>{t("catalogueImport.untilRelease")}</Text>}
      {summary.table ? (
        <Banner
          icon="table-edit"
          message={
            summary.table.isRemembered
              ? t("catalogueImport.columns.remembered")
              : t("catalogueImport.columns.wrongPlace")
          }
          action={{ label: t("catalogueImport.columns.change"), onPress: onCorrect }}
        />
      ) : (
        <SettingsCard hint={t("catalogueImport.check.wrongLetters")}>
          <CharacterSetSetting
            value={delivery.options.characterSet}
            onChange={(characterSet) => onRead({ characterSet }).catch(showProblem)}
          />
        </SettingsCard>
      )}
    </Screen>
  );
}
