import { SEPARATORS } from "@voltdocket/domain/catalogueFiles";
import Select from "@/components/ui/Select";
import { useWording } from "@/contexts/WordingContext";
import CharacterSetSetting from "./CharacterSetSetting";
import Setting from "./Setting";
import SettingsCard from "./SettingsCard";

const SEPARATOR_NAMES = { ";": "semicolon", "\t": "tab", "|": "bar", ",": "comma" };

// In another table, the headings and columns have to be found anew.
const ANOTHER_TABLE = { headingLine: undefined, columns: undefined };

/** How the file is cut into rows and columns. */
export default function LayoutSettings({ table, characterSet, onChange }) {
  const { t } = useWording();
  const { sheet, separator, headingLine } = table.options;
  const lines = table.topLines.map(({ line, text }) => ({
    value: line,
    label: t("catalogueImport.layout.line", { line, text }),
  }));

  return (
    <SettingsCard title={t("catalogueImport.layout.title")} hint={t("catalogueImport.layout.hint")}>
      {table.sheets.length > 1 && (
        <Setting
          label={t("catalogueImport.layout.sheet")}
          options={table.sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(value) => onChange({ sheet: value, ...ANOTHER_TABLE })}
        />
      )}
      <Setting
        as={Select}
        label={t("catalogueImport.layout.headings")}
        options={[{ value: 0, label: t("catalogueImport.layout.noHeadings") }, ...lines]}
        value={headingLine}
        onChange={(value) => onChange({ headingLine: value })}
      />
      {separator && (
        <>
          <CharacterSetSetting value={characterSet} onChange={(value) => onChange({ characterSet: value })} />
          <Setting
            label={t("catalogueImport.layout.separator")}
            options={SEPARATORS.map((value) => ({
              value,
              label: t(`catalogueImport.separators.${SEPARATOR_NAMES[value]}`),
            }))}
            value={separator}
            onChange={(value) => onChange({ separator: value, ...ANOTHER_TABLE })}
          />
        </>
      )}
    </SettingsCard>
  );
}
