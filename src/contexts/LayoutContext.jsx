import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

export const TextScaleContext = createContext(1);

/** What surrounds a screen: the tab bar, the office's side list on a tablet, a `strip` under its header. */
export const FrameContext = createContext({ hasTabBar: false, isPane: false, strip: null });

/** `room` is the window's width measured in normal-size text: it halves when the user doubles the text. */
export function useLayout() {
  const room = useWindowDimensions().width / use(TextScaleContext);
  return { ...use(FrameContext), room, isCramped: room < 300, isWide: room >= 760 };
}
