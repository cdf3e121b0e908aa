import { View } from "react-native";

export default function Pills({ children }) {
  return <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">{children}</View>;
}
