import { router } from "expo-router";
import { useWording } from "@/contexts/WordingContext";
import { sectionRoute } from "@/utils/routes";

/** The two things most often done with a job, as buttons. */
export function useJobActions() {
  const { t } = useWording();
  return {
    addMaterial: (job) => ({
      icon: "plus",
      label: t("jobs.addMaterial"),
      onPress: () => router.navigate(`/jobs/${job.id}/material/add`),
    }),
    finish: (job) => ({ label: t("jobs.finish"), onPress: () => router.navigate(sectionRoute("workReport", job.id)) }),
  };
}
