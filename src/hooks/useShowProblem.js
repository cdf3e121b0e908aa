import { Problem } from "@voltdocket/domain/problem";
import { router } from "expo-router";
import { useNotices } from "@/contexts/NoticeContext";
import { useWording } from "@/contexts/WordingContext";
import { log } from "@/utils/log";
import { formRoute } from "@/utils/routes";

/** Says why something did not work, with a link to the entry in the way if there is one. */
export function useShowProblem() {
  const notices = useNotices();
  const { t, describe } = useWording();

  return function showProblem(error) {
    if (!(error instanceof Problem)) log.error(error);
    const other = error?.params?.other;
    notices.show({
      message: describe(error),
      tone: error?.code === "unreachable" ? "waiting" : "bad",
      staysHere: true,
      action: other && { label: t("times.openOther"), onPress: () => router.push(formRoute("timeEntry", other)) },
    });
  };
}
