import { View } from "react-native";
import { useLayout } from "@/contexts/LayoutContext";
import Icon from "./Icon";
import IconDisc from "./IconDisc";
import Tappable from "./Tappable";
import Text from "./Text";

/** One line of a list. With `onPress` the whole row is one target. `children` go under the detail. */
export default function Row({ icon, title, detail, trailing, onPress, children, ...props }) {
  const { isCramped } = useLayout();
  const layout = "min-h-target flex-row items-center gap-3 py-1";
  const content = (
    <>
      {icon && !isCramped && <IconDisc name={icon} />}
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
        {isCramped && trailing}
      </View>
      {!isCramped && trailing && <View className="max-w-[50%]">{trailing}</View>}
      {onPress && <Icon name="chevron-right" size={26} />}
    </>
  );

  return onPress ? (
    <Tappable radius={8} onPress={onPress} className={layout} {...props}>
      {content}
    </Tappable>
  ) : (
    <View className={layout}>{content}</View>
  );
}
