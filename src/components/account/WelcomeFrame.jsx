import { use } from "react";
import { Image, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenInputsContext } from "@/components/ui/screenInputs";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";

const LOGO = require("../../../assets/images/splash.png");
// Below this window height the logo sits beside the name, so that the form fits without scrolling.
const COMPACT_HEIGHT = 700;

/** The brand on a dark ground, with a rounded sheet below it. `footer` stays put while the rest scrolls. */
export default function WelcomeFrame({ footer, children }) {
  const { attachScrollView, attachContent } = use(ScreenInputsContext);
  const { top, bottom } = useSafeAreaInsets();
  const { isCramped } = useLayout();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const logoSize = isCompact ? 44 : 76;

  return (
    <View className="flex-1 bg-bar" style={{ paddingTop: top }}>
      <ScrollView
        ref={attachScrollView}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View ref={attachContent} collapsable={false} className="w-full max-w-[520px] grow self-center">
          <View className={`grow items-center justify-center gap-3 ${isCompact ? "flex-row py-4" : "py-6"}`}>
            {!isCramped && <Image source={LOGO} aria-hidden style={{ width: logoSize, height: logoSize }} />}
            <Text role="heading" aria-level={1} variant={isCramped ? "title" : "display"} color="onBar">
              Voltdocket
            </Text>
          </View>
          <View
            className="gap-3 rounded-t-[44px] bg-card px-6 pt-8"
            style={{ paddingBottom: 12 + (footer ? 0 : bottom) }}
          >
            {children}
          </View>
        </View>
      </ScrollView>
      {footer && <View className="w-full max-w-[520px] self-center bg-card px-6 py-2.5">{footer}</View>}
    </View>
  );
}
