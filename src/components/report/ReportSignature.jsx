import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import Text from "@/components/ui/Text";
import { penWidth } from "@/services/report/signature";
import { useTheme } from "@/styles/theme";

export default function ReportSignature({ signature: { label, drawing, remark, caption } }) {
  const { colors } = useTheme();
  return (
    <View className="gap-1 pt-3">
      {drawing ? (
        <View accessible role="img" aria-label={label}>
          <Svg
            width="100%"
            height={96}
            viewBox={`0 0 ${drawing.width} ${drawing.height}`}
            preserveAspectRatio="xMinYMax meet"
          >
            <Path
              d={drawing.path}
              fill="none"
              stroke={colors.ink}
              strokeWidth={penWidth(drawing)}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      ) : (
        <Text>{remark}</Text>
      )}
      <View className="border-t border-outline pt-1">
        <Text variant="strong">{label}</Text>
        <Text variant="small" color="muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}
