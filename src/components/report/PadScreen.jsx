import { Stack } from "expo-router";
import { useRef, useState } from "react";
import { View } from "react-native";
import Banner from "@/components/ui/Banner";
import InlineHeader from "@/components/ui/InlineHeader";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useDevice } from "@/contexts/DeviceContext";
import { useWording } from "@/contexts/WordingContext";
import { palettes } from "@/styles/colors";

// The pad is white paper in dark mode too.
const PAPER = palettes.light;

// From iOS 26 the back swipe starts anywhere on the screen, so a left-to-right stroke would close the pad.
const SCREEN_OPTIONS = { gestureEnabled: false };

/**
 * A screen to sign on; `onSigned` gets what the pad reads. The pad draws only dots inside a scroll view and is wiped
 * by a change of size, so its hint and its errors lie over it and push nothing aside.
 */
export default function PadScreen({ title, signer, submitLabel, onSigned }) {
  const { t, describe } = useWording();
  const { SignaturePad } = useDevice();
  const pad = useRef(null);
  const [hasInk, setHasInk] = useState(false);
  const [problem, setProblem] = useState(null);

  function noteInk(isThere) {
    setHasInk(isThere);
    setProblem(null);
  }

  function clear() {
    pad.current.clear();
    noteInk(false);
  }

  async function submit() {
    try {
      await onSigned(await pad.current.read());
    } catch (error) {
      if (error.field !== "signature") throw error;
      setProblem(error);
    }
  }

  return (
    <Screen
      title={title}
      subtitle={signer}
      scrolls={false}
      mainAction={{ label: submitLabel, onPress: submit }}
      otherActions={[{ icon: "eraser", label: t("common.clear"), onPress: clear }]}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <View className="flex-1 justify-center gap-2 p-4">
        <InlineHeader />
        <View
          className="h-80 shrink overflow-hidden rounded-2xl border-2 border-outline"
          style={{ backgroundColor: PAPER.card }}
        >
          <SignaturePad ref={pad} label={t("report.pad.label", { name: signer })} onDraw={() => noteInk(true)} />
          <View className="absolute inset-0 p-3" style={{ pointerEvents: "none" }}>
            {problem && <Banner tone="bad" message={describe(problem)} />}
            <View className="grow" />
            <View className="mx-2 min-h-12 border-t pt-2" style={{ borderColor: PAPER.outline }}>
              {!hasInk && (
                <Text className="text-center" style={{ color: PAPER.muted }}>
                  {t("report.pad.hint")}
                </Text>
              )}
            </View>
          </View>
        </View>
      </View>
    </Screen>
  );
}
