import { isLocked } from "@voltdocket/domain/jobs";
import Banner from "@/components/ui/Banner";
import { useWording } from "@/contexts/WordingContext";

/** Says why an exported job is read-only. Shows nothing for any other. */
export default function LockedBanner({ job }) {
  const { describe } = useWording();
  return isLocked(job) ? <Banner icon="lock-outline" message={describe({ code: "jobLocked" })} /> : null;
}
