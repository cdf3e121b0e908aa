import { useDevice } from "@/contexts/DeviceContext";
import { useNotices } from "@/contexts/NoticeContext";
import { useWording } from "@/contexts/WordingContext";

/** Confirms a save in words and by a light vibration. An `undo` that resolves to null was called off. */
export function useAnnounceSaved() {
  const { haptics } = useDevice();
  const notices = useNotices();
  const { t } = useWording();

  return function announceSaved({ message, undo, staysHere }) {
    const takeBack = async () => {
      if ((await undo()) !== null) announceSaved({ message: t("common.undone"), staysHere: true });
    };
    haptics.confirm();
    notices.show({ message, tone: "good", staysHere, action: undo && { label: t("common.undo"), onPress: takeBack } });
  };
}
