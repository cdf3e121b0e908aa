import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export const haptics = {
  // Many tablets cannot vibrate, and the save has happened all the same.
  confirm: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
