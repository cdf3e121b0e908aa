import { Text as NativeText } from "react-native";
import { FONTS, useTheme } from "@/styles/theme";

const type = (fontSize, lineHeight, fontFamily) => ({ fontSize, lineHeight, fontFamily });

export const TYPE = {
  small: type(16, 22, FONTS.regular),
  label: type(16, 22, FONTS.bold),
  body: type(18, 24, FONTS.regular),
  strong: type(18, 24, FONTS.bold),
  heading: type(20, 26, FONTS.bold),
  title: type(26, 32, FONTS.bold),
  display: type(38, 44, FONTS.bold),
};

// In a row, text wraps rather than pushing its neighbours off the screen.
const WRAPPING = { flexShrink: 1, minWidth: 0, maxWidth: "100%" };

/** `color` names an entry of the palette. */
export default function Text({ variant = "body", color = "ink", style, ...props }) {
  const { colors } = useTheme();
  return <NativeText style={[TYPE[variant], WRAPPING, { color: colors[color] }, style]} {...props} />;
}
