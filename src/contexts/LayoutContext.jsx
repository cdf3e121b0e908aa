import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

export const TextScaleContext = createContext(1);

/** The maximum width of the enclosing container, where that can be less than the window's. */
export const MaxWidthContext = createContext(Infinity);

/** What surrounds a screen: the tab bar, the office's side list on a tablet, a `strip` under its header. */
export const FrameContext = createContext({ hasTabBar: false, isPane: false, strip: null });

/** `room` is the available width measured in normal-size text: it halves when the user doubles the text. */
export function useLayout() {
  const room = Math.min(useWindowDimensions().width, use(MaxWidthContext)) / use(TextScaleContext);
  return { ...use(FrameContext), room, isCramped: room < 300, isWide: room >= 760 };
}
