import { View } from "react-native";

/** Also keeps the rows on either side 8 dp apart. */
export default function Divider() {
  return <View className="my-1 h-px bg-divider" />;
}
