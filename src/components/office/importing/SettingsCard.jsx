import { View } from "react-native";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";

export default function SettingsCard({ title, hint, footer, children }) {
  return (
    <Card title={title}>
      {hint ? <Text color="muted">{hint}</Text> : null}
      <View className="flex-row flex-wrap justify-between gap-y-4">{children}</View>
      {footer}
    </Card>
  );
}
