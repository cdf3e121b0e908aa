import { useRef, useState } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useShowProblem } from "@/hooks/useShowProblem";

/** A second tap within this time is a slip of the finger. */
export const DOUBLE_TAP_MILLIS = 400;

const PRESSED = "rgba(128, 128, 136, 0.32)";

/**
 * The base of everything that can be tapped. If `onPress` returns a promise, further taps are ignored until just
 * after it settles, and a rejection is shown in words. `children` may be a function of whether it is still at work.
 * `className` lays out the inside; `style` places the whole.
 */
export default function Tappable({
  onPress,
  disabled,
  radius = 0,
  role = "button",
  className,
  style,
  children,
  ...props
}) {
  const showProblem = useShowProblem();
  const [phase, setPhase] = useState("ready");
  const isTaken = useRef(false);

  async function press() {
    if (isTaken.current) return;
    const work = onPress();
    if (!work?.then) return;
    isTaken.current = true;
    setPhase("working");
    await work.then(undefined, showProblem);
    setPhase("resting");
    setTimeout(() => {
      isTaken.current = false;
      setPhase("ready");
    }, DOUBLE_TAP_MILLIS);
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={disabled || phase !== "ready"}
      onPress={press}
      rippleColor={PRESSED}
      underlayColor={PRESSED}
      style={[{ borderRadius: radius, maxWidth: "100%", justifyContent: "center" }, style]}
      {...props}
    >
      {/* With flexGrow, Yoga would stretch this view to the height of all lines of a wrapping parent row. */}
      <View className={`min-h-target min-w-target ${className ?? ""}`}>
        {typeof children === "function" ? children(phase === "working") : children}
      </View>
    </TouchableRipple>
  );
}
