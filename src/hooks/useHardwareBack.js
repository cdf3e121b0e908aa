import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { useOverlays } from "@/contexts/OverlayContext";

/** While `onBack` is given and the screen is in front, Android's Back button calls it instead of leaving. */
export function useHardwareBack(onBack) {
  const isFocused = useIsFocused();
  const isInFront = useOverlays().openCount === 0 && isFocused;
  useEffect(() => {
    if (!onBack || !isInFront || Platform.OS !== "android") return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, isInFront]);
}
