import { useOverlays } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import { useHasLasted } from "@/hooks/useHasLasted";
import Button from "./Button";
import Sheet from "./Sheet";
import { DOUBLE_TAP_MILLIS } from "./Tappable";
import Text from "./Text";

/** Shows what `useConfirm` asks. */
export default function Question() {
  const { t } = useWording();
  const { question } = useOverlays();
  // The second tap of a double tap must not answer it.
  const isSettled = useHasLasted(DOUBLE_TAP_MILLIS, question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), answer } = question;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button kind="main" label={confirmLabel} isResting={!isSettled} onPress={() => answer(true)} />
          <Button label={cancelLabel} isResting={!isSettled} onPress={() => answer(false)} />
        </>
      }
    >
      <Text className="pb-2">{message}</Text>
    </Sheet>
  );
}
