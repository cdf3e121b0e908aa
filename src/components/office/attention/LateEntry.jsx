import { whyUnmovable } from "@voltdocket/domain/office";
import { router } from "expo-router";
import { View } from "react-native";
import { inOneLine } from "@/components/office/jobs/inOneLine";
import { moveRoute } from "@/components/office/jobs/officeRoutes";
import Pills from "@/components/office/jobs/Pills";
import RecordRow from "@/components/office/jobs/RecordRow";
import ButtonRow from "@/components/ui/ButtonRow";
import Pill from "@/components/ui/Pill";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJobActions } from "@/hooks/office/useOfficeJobs";

const Caption = (props) => <Text variant="small" color="muted" {...props} />;

/** Something a phone sent after its job was exported, and what the office can do about it. */
export default function LateEntry({ entry }) {
  const { t, format } = useWording();
  const { settleLateEntry } = useOfficeJobActions();
  const { entity, change, payload, exportedRecord, resolvedAt, movedToJobNumber } = entry;
  const outcome = movedToJobNumber ? t("office.late.movedTo", { number: movedToJobNumber }) : t("office.late.settled");
  const isMovable = !movedToJobNumber && !whyUnmovable(entry);

  return (
    <View className="gap-1 py-2">
      <Pills>
        <Pill tone={resolvedAt ? "neutral" : "waiting"} label={t(`office.late.changes.${change}`)} />
        {resolvedAt && <Pill tone="good" label={outcome} />}
        <Caption>{inOneLine(entry.userName, format.moment(entry.receivedAt))}</Caption>
      </Pills>
      <RecordRow entity={entity} record={payload} />
      {exportedRecord && (
        <View className="rounded-xl bg-page px-3 pt-2">
          <Caption>{t("office.late.asExported")}</Caption>
          <RecordRow entity={entity} record={exportedRecord} />
        </View>
      )}
      {!resolvedAt && <Caption>{t(change === "new" ? "office.late.notBilled" : "office.late.correction")}</Caption>}
      <ButtonRow
        actions={[
          isMovable && { label: t("office.late.move"), onPress: () => router.navigate(moveRoute(entry)) },
          !resolvedAt && { label: t("office.late.settle"), onPress: () => settleLateEntry(entry) },
        ]}
      />
    </View>
  );
}
