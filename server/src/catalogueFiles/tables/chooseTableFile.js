import { Problem } from "@voltdocket/domain/problem";

/** The one table among some files. A covering letter beside it does not count. `refusal` is the code for "none". */
export function chooseTableFile(files, refusal) {
  const readable = files.filter((file) => file.size > 0 && ["workbook", "text"].includes(file.kind));
  const likely = readable.filter((file) => file.kind === "workbook" || /\.[ct]sv$/i.test(file.name));
  if (likely.length > 1) throw new Problem("oneListAtATime", { first: likely[0].name, second: likely[1].name });
  if (likely.length === 1) return likely[0];

  const otherSpreadsheet = files.find(
    (file) => file.kind === "otherSpreadsheet" && !/\.(doc|odt|msg)$/i.test(file.name),
  );
  if (otherSpreadsheet) throw new Problem("saveAsXlsx", { file: otherSpreadsheet.name });
  if (readable.length === 0) throw new Problem(refusal, { file: files[0].name });
  return readable.reduce((largest, file) => (file.size > largest.size ? file : largest));
}
