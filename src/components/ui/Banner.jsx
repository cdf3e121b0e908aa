import { View } from "react-native";
import { useLayout } from "@/contexts/LayoutContext";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";
import { TONES } from "./tones";

/** A sentence on a tinted ground, with an optional `action` (`{ label, onPress }`). */
export default function Banner({ title, message, icon, tone = "neutral", action }) {
  const { isCramped } = useLayout();
  const { ground, color, icon: toneIcon } = TONES[tone];
  return (
    <View
      role={tone === "bad" ? "alert" : "status"}
      className={`min-h-target flex-row flex-wrap content-center items-center justify-end gap-x-2 rounded-2xl px-3 ${ground}`}
    >
      <View className={`max-w-full grow flex-row gap-2 py-4 ${isCramped ? "basis-full" : "basis-44"}`}>
        {!isCramped && <Icon name={icon ?? toneIcon} color={color} />}
        <View className="flex-1">
          {title ? (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={color}>{message}</Text> : null}
        </View>
      </View>
      {action && <Button kind="link" color={color} {...action} />}
    </View>
  );
}
