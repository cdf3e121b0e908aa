import { useImperativeHandle, useRef } from "react";
import { useWording } from "@/contexts/WordingContext";
import Button from "./Button";
import Icon from "./Icon";
import Input from "./Input";

export default function SearchField({ ref, label, value, onChangeText, ...props }) {
  const { t } = useWording();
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
      placeholder={label}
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
