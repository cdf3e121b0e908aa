import { use, useEffect, useImperativeHandle, useMemo, useRef } from "react";
import { View } from "react-native";
import { TextInput } from "react-native-paper";
import { useLayout } from "@/contexts/LayoutContext";
import { useStore } from "@/hooks/useStore";
import { ScreenInputsContext } from "./screenInputs";
import { TYPE } from "./Text";

/** A text box, named by `label`. Enter moves on to the next one unless `onSubmitEditing` is given. */
export default function Input({
  ref,
  label,
  leading,
  trailing,
  isInvalid,
  isPill,
  variant = "body",
  multiline,
  selectTextOnFocus,
  ...props
}) {
  const screenInputs = use(ScreenInputsContext);
  const { isCramped } = useLayout();
  const box = useRef(null);
  const input = useRef(null);
  const entry = useMemo(() => ({ box, input }), []);
  const isFocused = useStore(screenInputs.store).focused === entry;
  const { fontSize, fontFamily, lineHeight } = TYPE[variant];

  useEffect(() => screenInputs.register(entry), [screenInputs, entry]);
  useImperativeHandle(ref, () => input.current);

  const shape = isPill ? "rounded-[30px] bg-page" : "rounded-[14px] bg-card";
  const emphasis = isInvalid ? "border-2 border-bad" : "border-2 border-ink";
  const border = isInvalid || isFocused ? emphasis : "border border-outline p-px";

  return (
    <View ref={box} collapsable={false} className={`flex-row flex-wrap items-center justify-end ${shape} ${border}`}>
      {leading && !isCramped && <View className="-mr-2 pl-4">{leading}</View>}
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={isInvalid}
        multiline={multiline}
        maxFontSizeMultiplier={0}
        // Android also selects all text when a focused input is resized, so the next key would replace it.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        enterKeyHint={multiline ? undefined : "next"}
        submitBehavior={multiline ? "newline" : "submit"}
        onSubmitEditing={multiline ? undefined : () => screenInputs.focusAfter(entry)}
        onFocus={() => screenInputs.noteFocus(entry)}
        onBlur={() => screenInputs.noteBlur(entry)}
        underlineStyle={{ display: "none" }}
        style={{
          // Otherwise Yoga grows Paper's inner view to the height of both lines when `trailing` wraps.
          alignSelf: "stretch",
          flexGrow: 1,
          flexBasis: isCramped ? 160 : 56,
          maxWidth: "100%",
          fontSize,
          backgroundColor: "transparent",
        }}
        contentStyle={[
          { fontFamily, minWidth: 0 },
          multiline && { lineHeight, minHeight: 112, paddingTop: 14, paddingBottom: 14 },
        ]}
        {...props}
      />
      {trailing ? <View className="max-w-full pr-2">{trailing}</View> : null}
    </View>
  );
}
