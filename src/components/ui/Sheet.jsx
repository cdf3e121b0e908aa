import { ScrollView, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCoverScreen } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import Heading from "./Heading";

const PLACE = { width: "100%", maxWidth: 560, maxHeight: "97%", alignSelf: "center" };

/**
 * Lies over the bottom of the screen while it is mounted; the `footer` never scrolls away.
 * It is drawn at the root, so what is inside cannot use the screen's form or navigation hooks.
 */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  useCoverScreen();

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t("common.close")}
        style={{ justifyContent: "flex-end", marginBottom: 0 }}
        contentContainerStyle={PLACE}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="shrink rounded-t-3xl bg-card pt-5"
          style={{ paddingBottom: bottom + 10 }}
        >
          <ScrollView
            className="grow-0"
            contentContainerClassName="gap-2 px-4 pb-2"
            keyboardShouldPersistTaps="handled"
          >
            <Heading>{title}</Heading>
            {children}
          </ScrollView>
          {footer && <View className="gap-2 px-4 pt-1">{footer}</View>}
        </View>
      </Modal>
    </Portal>
  );
}
