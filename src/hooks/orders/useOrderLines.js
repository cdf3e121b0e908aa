import { addToOrder } from "@voltdocket/domain/orders";
import { useFieldArray } from "react-hook-form";
import { useWording } from "@/contexts/WordingContext";
import { useAnnounceSaved } from "@/hooks/useAnnounceSaved";

/** The lines of an order's form. Adding and removing are confirmed, and can be undone. */
export function useOrderLines({ control, getValues }) {
  const { t } = useWording();
  const announceSaved = useAnnounceSaved();
  const { fields, replace } = useFieldArray({ control, name: "lines" });

  function change(next, message) {
    const before = getValues("lines");
    replace(next(before));
    announceSaved({ message, staysHere: true, undo: () => replace(before) });
  }

  return {
    rows: fields,
    add: (added, message) => change((lines) => addToOrder(lines, added), message),
    remove: (index) => change((lines) => lines.filter((_, other) => other !== index), t("orders.lines.removed")),
  };
}
