import { useImperativeHandle, useRef } from "react";
import { useLayout } from "@/contexts/LayoutContext";
import { useWording } from "@/contexts/WordingContext";
import Button from "./Button";
import Icon from "./Icon";
import Input from "./Input";

const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 360;

export default function SearchField({ ref, label, value, onChangeText, ...props }) {
  const { t } = useWording();
  const { room } = useLayout();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);

  function clear() {
    onChangeText("");
    input.current.focus();
  }

  return (
    <Input
      ref={input}
      isPill
      role="searchbox"
      label={label}
      placeholder={room < MIN_WIDTH_FOR_LONG_PLACEHOLDER ? t("common.search") : label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={26} />}
      trailing={value !== "" && <Button kind="plain" icon="close" label={t("common.clear")} onPress={clear} />}
      {...props}
    />
  );
}
