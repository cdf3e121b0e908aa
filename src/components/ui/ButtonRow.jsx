import { View } from "react-native";
import Button from "./Button";

/** Buttons side by side where they fit, and below each other where they do not. Falsy actions are left out. */
export default function ButtonRow({ actions }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.filter(Boolean).map((action) => (
        <Button key={action.label} style={{ flexGrow: 1 }} {...action} />
      ))}
    </View>
  );
}
