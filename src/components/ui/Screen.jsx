import { useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "@/contexts/LayoutContext";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import ButtonRow from "./ButtonRow";
import Column from "./Column";
import Footer from "./Footer";
import { goBack } from "./goBack";
import Header from "./Header";
import InlineHeader, { InlineHeaderContext } from "./InlineHeader";
import { createScreenInputs, followKeyboard, ScreenInputsContext } from "./screenInputs";

// Below this text-scaled width, a wrapped title would fill most of the screen, so it scrolls with the content.
const MIN_WIDTH_FOR_FIXED_TITLE = 240;

/**
 * The frame of every screen. Actions are Button props, and falsy ones are left out.
 *
 * - `level`: a "tab" has no Back, and an office "section" has it only on a phone.
 * - `onBack` replaces leaving the screen, for Android's Back button too.
 * - `ground`: "page" behind cards, or "card" for forms and plain lists.
 * - `pinned` stays under the header. Turn `scrolls` off for a List.
 */
export default function Screen({
  title,
  subtitle,
  level = "detail",
  onBack,
  headerAction,
  ground = "page",
  scrolls = true,
  pinned,
  mainAction,
  otherActions = [],
  inputs,
  children,
}) {
  const { room, isPane, isCramped, hasTabBar, strip } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  const [screenInputs] = useState(() => inputs ?? createScreenInputs());
  useEffect(() => followKeyboard(screenInputs), [screenInputs]);
  useHardwareBack(onBack);

  const hasBack = level === "detail" || (level === "section" && !isPane);
  const others = otherActions.filter(Boolean);
  // Where the keyboard or large text leaves little height, only the main button stays fixed.
  const othersScroll = scrolls && (isKeyboardUp || isCramped);
  const header = { title, subtitle, action: headerAction };
  const isTitleFixed = room >= MIN_WIDTH_FOR_FIXED_TITLE;
  // While the user types in a pinned search field, the results need the remaining height.
  const hasInlineHeader = !isTitleFixed && !(pinned && isKeyboardUp);

  return (
    <ScreenInputsContext value={screenInputs}>
      <View className={ground === "card" ? "flex-1 bg-card" : "flex-1 bg-page"}>
        <Header {...(isTitleFixed && header)} onBack={onBack ?? (hasBack ? goBack : undefined)} />
        {!isKeyboardUp && strip}
        {pinned && <Column className="gap-3 px-4 pt-4">{pinned}</Column>}
        <InlineHeaderContext value={hasInlineHeader ? header : null}>
          {scrolls ? (
            <ScrollView ref={screenInputs.attachScrollView} className="flex-1" keyboardShouldPersistTaps="handled">
              <Column
                ref={screenInputs.attachContent}
                collapsable={false}
                className={ground === "card" ? "gap-4 p-4" : "gap-3 p-4"}
              >
                <InlineHeader />
                {children}
                {othersScroll && others.length > 0 && <ButtonRow actions={others} />}
              </Column>
            </ScrollView>
          ) : (
            <Column className="flex-1">{children}</Column>
          )}
        </InlineHeaderContext>
        <Footer mainAction={mainAction} otherActions={othersScroll || isKeyboardUp ? [] : others} />
        {!hasTabBar && !isKeyboardUp && <View className="bg-card" style={{ height: bottom }} />}
      </View>
    </ScreenInputsContext>
  );
}
