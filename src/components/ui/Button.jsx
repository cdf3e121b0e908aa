import { ActivityIndicator } from "react-native";
import { useLayout } from "@/contexts/LayoutContext";
import { useTheme } from "@/styles/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

const KINDS = {
  main: { ground: "primary", color: "onPrimary" },
  outline: { ground: "card", border: "outline", color: "ink" },
  danger: { ground: "card", border: "bad", color: "bad" },
  plain: { color: "ink" },
  link: { color: "ink" },
  unavailable: { ground: "soft", color: "muted" },
};

/** `kind` is main (one a screen), outline, danger, plain or link. `isResting` ignores taps without showing it. */
export default function Button({ label, icon, kind = "outline", color, disabled, isBusy, isResting, style, ...props }) {
  const { colors } = useTheme();
  const { isCramped } = useLayout();
  const isPill = "ground" in KINDS[kind];
  const look = disabled && isPill ? KINDS.unavailable : KINDS[kind];
  const ink = color ?? look.color;
  const spacing = isPill && !isCramped ? "gap-2 px-5" : "gap-1.5 px-2";

  return (
    <Tappable
      radius={28}
      disabled={disabled || isBusy || isResting}
      style={[
        { backgroundColor: colors[look.ground], borderColor: colors[look.border], borderWidth: look.border ? 1 : 0 },
        style,
      ]}
      className={`flex-row items-center justify-center py-1 ${spacing}`}
      {...props}
    >
      {(isWorking) => (
        <>
          {isPill && (isBusy || isWorking) ? (
            <ActivityIndicator color={colors[ink]} aria-hidden />
          ) : (
            icon && !(isCramped && isPill) && <Icon name={icon} color={ink} />
          )}
          <Text
            variant={kind === "plain" ? "body" : "strong"}
            color={ink}
            className={kind === "link" ? "text-center underline" : "text-center"}
          >
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}
