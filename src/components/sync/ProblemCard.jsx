import { isLocked } from "@voltdocket/domain/jobs";
import { router } from "expo-router";
import ButtonRow from "@/components/ui/ButtonRow";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { useSyncDecisions } from "@/hooks/sync/useSyncDecisions";
import { formRoute } from "@/utils/routes";
import ItemName from "./ItemName";

// No form can put these right.
const OUT_OF_MY_HANDS = ["notYourJob", "lostInRestore", "keptAsLateEntry"];

function fixRoute({ entity, shown, job, problem }) {
  if (!shown || entity === "workReport" || isLocked(job ?? shown) || OUT_OF_MY_HANDS.includes(problem.code))
    return null;
  return formRoute(entity, shown);
}

/** An entry that the server refused, kept as a late entry or lost, with the ways forward. */
export default function ProblemCard({ item }) {
  const { t, describe } = useWording();
  const { sendAgain, discard, dismiss } = useSyncDecisions();
  const route = fixRoute(item);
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
      <Text>{item.kind === "lost" ? t("sync.restore.missing") : describe(item.problem)}</Text>
      <ButtonRow actions={actions} />
    </Card>
  );
}
