import { ScrollView, useWindowDimensions, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MaxWidthContext } from "@/contexts/LayoutContext";
import { useCoverScreen } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import Heading from "./Heading";

const MAX_WIDTH = 560;
const MAX_HEIGHT_RATIO = 0.97;

/**
 * Lies over the bottom of the screen while it is mounted; the `footer` never scrolls away.
 * It is drawn at the root, so what is inside cannot use the screen's form or navigation hooks.
 */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useCoverScreen();

  // On iOS, Paper moves maxWidth and maxHeight to an inner view, where a percentage refers to the sheet's own size.
  const containerStyle = {
    width: Math.min(width, MAX_WIDTH),
    maxHeight: (height - top) * MAX_HEIGHT_RATIO,
    alignSelf: "center",
  };

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t("common.close")}
        style={{ justifyContent: "flex-end", marginBottom: 0 }}
        contentContainerStyle={containerStyle}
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
            <MaxWidthContext value={MAX_WIDTH}>{children}</MaxWidthContext>
          </ScrollView>
          {footer && <View className="gap-2 px-4 pt-1">{footer}</View>}
        </View>
      </Modal>
    </Portal>
  );
}
