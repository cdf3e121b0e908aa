import { MATERIAL_UNITS } from "@voltdocket/domain/units";
import { useState } from "react";
import Select from "@/components/ui/Select";
import { useWording } from "@/contexts/WordingContext";

/** The usual units, after the one it starts with, which may be a supplier's own. */
export default function UnitSelect({ value, onChange }) {
  const { t, format } = useWording();
  const [units] = useState(() => [...new Set([value, ...MATERIAL_UNITS])]);
  const options = units.map((unit) => ({ value: unit, label: format.unit(unit) }));
  return <Select label={t("material.unit")} options={options} value={value} onChange={onChange} />;
}
