import { router } from "expo-router";
import { useJobActions } from "@/components/jobs/useJobActions";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { useWording } from "@/contexts/WordingContext";
import { useTimers } from "@/hooks/times/useTimers";
import { formRoute } from "@/utils/routes";

/** Today's main button. */
export default function NextStep({ step, job, timer }) {
  const { t } = useWording();
  const timers = useTimers();
  const jobActions = useJobActions();

  const actions = {
    ...jobActions,
    drive: () => ({
      label: t("today.drive", { customer: job.customerName }),
      onPress: () => timers.start("travel", job.id),
    }),
    arrive: () => ({ label: t("today.arrive"), onPress: () => timers.start("work", job.id) }),
    endBreak: () => ({ label: t("today.endBreak"), onPress: () => timers.stop("break") }),
    endTravel: () => ({ label: t("today.endTravel"), onPress: () => timers.stop("travel") }),
    setEnd: () => ({ label: t("today.setEnd"), onPress: () => router.navigate(formRoute("timeEntry", timer)) }),
  };

  return (
    <>
      {step === "setEnd" && <Banner tone="waiting" message={t("today.forgotten")} />}
      <Button kind="main" {...actions[step](job)} />
      {step === "finish" && <Button {...actions.addMaterial(job)} />}
    </>
  );
}
