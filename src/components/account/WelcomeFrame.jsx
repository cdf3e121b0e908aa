import { use } from "react";
import { Image, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenInputsContext } from "@/components/ui/screenInputs";
import Text from "@/components/ui/Text";
import { useLayout } from "@/contexts/LayoutContext";

const LOGO = require("../../../assets/images/splash.png");

/** The brand on a dark ground, with a rounded sheet below it. `footer` stays put while the rest scrolls. */
export default function WelcomeFrame({ footer, children }) {
  const { attachScrollView, attachContent } = use(ScreenInputsContext);
  const { top, bottom } = useSafeAreaInsets();
  const { isCramped } = useLayout();

  return (
    <View className="flex-1 bg-bar" style={{ paddingTop: top }}>
      <ScrollView
        ref={attachScrollView}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View ref={attachContent} collapsable={false} className="w-full max-w-[520px] grow self-center">
          <View className="grow items-center justify-center gap-3 py-6">
            <Image source={LOGO} aria-hidden style={{ width: 76, height: 76 }} />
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
