import { router } from "expo-router";
import Banner from "@/components/ui/Banner";
import { useWording } from "@/contexts/WordingContext";
import { useLicence } from "@/hooks/useLicence";

/** Says what does not work on this screen while the company has neither trial nor licence. */
export default function UnlicensedBanner({ message }) {
  const { t } = useWording();
  if (useLicence()?.state !== "unlicensed") return null;
  const action = { label: t("office.unlicensed.open"), onPress: () => router.navigate("/office/licence") };
  return <Banner tone="waiting" message={message} action={action} />;
}
