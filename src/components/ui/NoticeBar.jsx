import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useHasLasted } from "@/hooks/useHasLasted";
import Banner from "./Banner";
import { DOUBLE_TAP_MILLIS } from "./Tappable";

export default function NoticeBar({ notice }) {
  // Undo often appears under the finger that has just saved, and must not catch its second tap.
  const isSettled = useHasLasted(DOUBLE_TAP_MILLIS, notice);
  useEffect(() => void AccessibilityInfo.announceForAccessibility(notice.message), [notice]);
  const action = notice.action && { ...notice.action, isResting: !isSettled };
  return <Banner tone={notice.tone} message={notice.message} action={action} />;
}
