import { CHARACTER_SETS } from "@voltdocket/domain/catalogueFiles";
import { useWording } from "@/contexts/WordingContext";
import Setting from "./Setting";

export default function CharacterSetSetting({ value, onChange }) {
  const { t } = useWording();
  const options = [undefined, ...CHARACTER_SETS].map((name) => ({
    value: name,
    label: t(`catalogueImport.characterSets.${name ?? "automatic"}`),
  }));
  return <Setting label={t("catalogueImport.layout.characterSet")} {...{ options, value, onChange }} />;
}
