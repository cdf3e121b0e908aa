import { View } from "react-native";
import { useLayout } from "@/contexts/LayoutContext";

/** Keeps lines short enough to read on a tablet. */
export default function Column({ className, ...props }) {
  const { isPane } = useLayout();
  return <View className={`w-full self-center ${isPane ? "" : "max-w-[720px]"} ${className}`} {...props} />;
}
