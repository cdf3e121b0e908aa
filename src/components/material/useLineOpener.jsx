import { router } from "expo-router";
import { useState } from "react";
import { formRoute } from "@/utils/routes";
import LineChoice from "./LineChoice";

/** `openLines(lines)` opens a single line's form, and for several first asks which in `lineChoice`, a sheet to render. */
export function useLineOpener() {
  const [choices, setChoices] = useState(null);

  function openLine(line) {
    setChoices(null);
    router.navigate(formRoute("materialLine", line));
  }

  return {
    openLines: (lines) => (lines.length === 1 ? openLine(lines[0]) : setChoices(lines)),
    lineChoice: choices && <LineChoice lines={choices} onChoose={openLine} onClose={() => setChoices(null)} />,
  };
}
