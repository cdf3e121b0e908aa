import { hash } from "node:crypto";
import { foldHeading } from "../tables/headings.js";
import { openTable } from "../tables/openTable.js";
import { PRICE_LIST_HEADINGS } from "./columns.js";

// Columns are remembered by position, so they must never be applied to a list that is laid out differently.
const layoutOf = ({ format, headings, width }) =>
  hash("sha256", JSON.stringify([format, headings.length > 0 ? headings.map(foldHeading) : width]));

/** Opens a price list with the supplier's earlier corrections if they still fit, and the clerk's new ones on top. */
export async function openPriceList(file, corrections, remembered) {
  const open = async (options) => ({ options, table: await openTable(file, PRICE_LIST_HEADINGS, options) });
  const fresh = await open(corrections);
  if (!remembered) return fresh;

  const { sheet, characterSet, ...earlier } = remembered.options;
  if (fresh.table.sheets.includes(sheet)) earlier.sheet = sheet;
  if (characterSet && fresh.table.detectedCharacterSet === remembered.detectedCharacterSet) {
    earlier.characterSet = characterSet;
  }
  const recalled = await open({ ...earlier, ...corrections });
  return layoutOf(recalled.table) === remembered.layout ? { ...recalled, isRemembered: true } : fresh;
}

export function toRemember(table, options) {
  if (Object.keys(options).length === 0) return null;
  return { layout: layoutOf(table), detectedCharacterSet: table.detectedCharacterSet, options };
}
