import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardProvider } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Text, { TYPE } from "@/components/ui/Text";
import { TextScaleContext } from "@/contexts/LayoutContext";
import { NoticeProvider } from "@/contexts/NoticeContext";
import { OverlayProvider } from "@/contexts/OverlayContext";
import { FONTS, useTheme } from "@/styles/theme";

const FONT_FILES = {
  [FONTS.regular]: require("../../../assets/fonts/Inter-Regular.ttf"),
  [FONTS.bold]: require("../../../assets/fonts/Inter-Bold.ttf"),
  ...MaterialCommunityIcons.font,
};

/** What anything on screen needs, and what cannot fail: fonts, colours, text size, room for the keyboard. */
export default function Surface({ children }) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { colors, variables } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const [textScale, setTextScale] = useState(1);
  // Android enlarges text unevenly, so a line of it is measured instead of trusting the font scale.
  const measureLine = ({ nativeEvent }) => setTextScale(Math.max(1, nativeEvent.layout.height / TYPE.body.lineHeight));

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.bar, paddingLeft: left, paddingRight: right }}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <View className="flex-1" style={variables}>
          <Text aria-hidden className="absolute" onLayout={measureLine}>
            {"\u00a0"}
          </Text>
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <TextScaleContext value={textScale}>
              <NoticeProvider>
                <OverlayProvider>{(hasFonts || fontError) && children}</OverlayProvider>
              </NoticeProvider>
            </TextScaleContext>
          </KeyboardAvoidingView>
        </View>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
