import { Stack } from "expo-router";
import OfficeFrame from "@/components/office/OfficeFrame";
import { useLayout } from "@/contexts/LayoutContext";

export const unstable_settings = { anchor: "index" };

export default function OfficeLayout() {
  const { isWide } = useLayout();
  return (
    <OfficeFrame>
      <Stack screenOptions={{ headerShown: false, animation: isWide ? "none" : "default" }} />
    </OfficeFrame>
  );
}
