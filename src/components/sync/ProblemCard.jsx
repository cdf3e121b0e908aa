import { isLocked } from "@voltdocket/domain/jobs";
import { router } from "expo-router";
import ButtonRow from "@/components/ui/ButtonRow";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useSyncDecisions } from "@/hooks/sync/useSyncDecisions";
import { formRoute } from "@/utils/routes";
import ItemName from "./ItemName";

// No edit of the record resolves these.
const UNFIXABLE_CODES = ["notYourJob", "keptAsLateEntry"];

function getFixRoute({ entity, shown, job, problem }) {
  const isEditable = shown && entity !== "workReport" && !isLocked(job ?? shown);
  return isEditable && !UNFIXABLE_CODES.includes(problem.code) ? formRoute(entity, shown) : null;
}

/** An entry that the server rejected or stored as a late entry. */
export default function ProblemCard({ item }) {
  const { t, describe } = useWording();
  const { sendAgain, discard, dismiss } = useSyncDecisions();
  const route = getFixRoute(item);
  const fix = route && { label: t("sync.fix"), onPress: () => router.navigate(route) };
  const actions = ["late", "notSent"].includes(item.kind)
    ? [fix, { label: t("sync.understood"), onPress: () => dismiss(item) }]
    : [
        fix || { label: t("sync.sendAgain"), onPress: () => sendAgain([item]) },
        { label: t("sync.discard.button"), kind: "danger", onPress: () => discard(item) },
      ];

  return (
    <Card>
      <ItemName item={item} />
      {item.kind === "notSent" && <Text>{t("sync.notSent")}</Text>}
      <Text>{describe(item.problem)}</Text>
      <ButtonRow actions={actions} />
    </Card>
  );
}
