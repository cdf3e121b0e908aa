import { Problem } from "@voltdocket/domain/problem";
import { useState } from "react";
import Banner from "@/components/ui/Banner";
import Screen from "@/components/ui/Screen";
import { useNotices } from "@/contexts/NoticeContext";
import { useWording } from "@/contexts/WordingContext";
import { useShowProblem } from "@/hooks/useShowProblem";
import ColumnSettings from "./ColumnSettings";
import LayoutSettings from "./LayoutSettings";
import TablePreview from "./TablePreview";

/**
 * Lets the clerk correct how a table is read. `kind` is `{ fields, mainFields, isEnough(columns), question }`, and
 * `options` are the corrections so far. `children(inForce, change)` adds the settings of this kind of list.
 * `onToggle` says whether this screen is to stay open once the file has been read again.
 */
export default function TableCorrections({
  kind,
  fileName,
  table,
  options,
  isAsked,
  discardAction,
  onRead,
  onToggle,
  children,
}) {
  const { t, describe } = useWording();
  const notices = useNotices();
  const showProblem = useShowProblem();
  const [changes, setChanges] = useState({});
  const inForce = { ...table.options, ...changes };
  const change = (more) => setChanges({ ...changes, ...more });

  async function read(more) {
    notices.clear();
    onToggle(true);
    await onRead({ ...options, ...changes, ...more });
    setChanges({});
  }

  async function finish() {
    if (!kind.isEnough(inForce.columns)) throw new Problem(kind.question);
    await read();
    onToggle(false);
  }

  function discard() {
    onToggle(false);
    return discardAction.onPress();
  }

  return (
    <Screen
      title={t("catalogueImport.columns.title")}
      mainAction={{ label: t("catalogueImport.columns.done"), onPress: finish }}
      subtitle={t("catalogueImport.step", { step: 2 })}
      onBack={isAsked ? undefined : () => onToggle(false)}
      otherActions={[isAsked && { ...discardAction, onPress: discard }]}
    >
      {isAsked && (
        <Banner
          tone="waiting"
          icon="help-circle"
          title={t("catalogueImport.columns.notRecognised")}
          message={describe({ code: kind.question })}
        />
      )}
      <TablePreview fileName={fileName} table={table} />
      <ColumnSettings
        key={JSON.stringify(table.options)}
        table={table}
        fields={kind.fields}
        mainFields={kind.mainFields}
        columns={inForce.columns}
        onChange={(columns) => change({ columns })}
      />
      {children?.(inForce, change)}
      <LayoutSettings
        table={table}
        characterSet={options.characterSet}
        onChange={(more) => read(more).catch(showProblem)}
      />
    </Screen>
  );
}
