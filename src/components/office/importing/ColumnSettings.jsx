import { useState } from "react";
import Button from "@/components/ui/Button";
import Select from "@/components/ui/Select";
import { useWording } from "@/contexts/WordingContext";
import Setting from "./Setting";
import SettingsCard from "./SettingsCard";
import { listColumns } from "./tableColumns";

const EXAMPLE_COUNT = 3;

/** Which column holds each of `fields`. Those that are neither `mainFields` nor matched wait behind a button. */
export default function ColumnSettings({ table, fields, mainFields, columns, onChange }) {
  const { t } = useWording();
  const [shown, setShown] = useState(() => fields.filter((field) => mainFields.includes(field) || field in columns));
  const tableColumns = listColumns(table);
  const options = [
    { value: undefined, label: t("catalogueImport.columns.none") },
    ...tableColumns.map(({ index, letter, heading, examples }) => ({
      value: index,
      label: `${letter}: ${heading || examples[0] || t("catalogueImport.columns.empty")}`,
    })),
  ];

  // A column holds one thing, so it leaves the field that had it.
  function match(field, column) {
    const others = Object.entries(columns).filter(([other, taken]) => other !== field && taken !== column);
    onChange(Object.fromEntries(column === undefined ? others : [...others, [field, column]]));
  }

  const more = shown.length < fields.length && (
    <Button
      icon="plus"
      label={t("catalogueImport.columns.more")}
      onPress={() => setShown([...new Set([...shown, ...fields])])}
      style={{ alignSelf: "flex-start", marginTop: 8 }}
    />
  );
  return (
    <SettingsCard title={t("catalogueImport.columns.question")} footer={more}>
      {shown.map((field) => (
        <Setting
          key={field}
          as={Select}
          label={t(`catalogueImport.fields.${field}`)}
          options={options}
          value={columns[field]}
          onChange={(column) => match(field, column)}
          example={tableColumns[columns[field]]?.examples.slice(0, EXAMPLE_COUNT).join(" · ")}
        />
      ))}
    </SettingsCard>
  );
}
