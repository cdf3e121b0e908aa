import { use } from "react";
import { Keyboard, View } from "react-native";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import { useStore } from "@/hooks/useStore";
import { useTheme } from "@/styles/theme";
import Icon from "./Icon";
import { ScreenInputsContext } from "./screenInputs";
import Tappable from "./Tappable";
import Text from "./Text";

// With a mouse attached, pressing the button would first take the focus and so turn Hide into Show.
const keepFocus = (event) => event.preventDefault();

export default function KeyboardButton() {
  const { t } = useWording();
  const { colors } = useTheme();
  const { room, isCramped } = useLayout();
  const screenInputs = use(ScreenInputsContext);
  const isTyping = useStore(screenInputs.store).focused !== null;
  const label = t(isTyping ? "common.hideKeyboard" : "common.showKeyboard");

  return (
    <View onMouseDown={keepFocus}>
      <Tappable
        aria-label={label}
        radius={28}
        onPress={() => void (isTyping ? Keyboard.dismiss() : screenInputs.resumeTyping())}
        style={{ flexGrow: 1, backgroundColor: colors.soft }}
        className="flex-row items-center justify-center gap-2 px-4"
      >
        {room >= 360 && <Icon name={isTyping ? "keyboard-close" : "keyboard-outline"} />}
        <Text variant="label" className="text-center">
          {isCramped ? label : label.replace(" ", "\n")}
        </Text>
      </Tappable>
    </View>
  );
}
