import { Problem } from "@voltdocket/domain/problem";
import iconv from "iconv-lite";
import { detectCharacterSet } from "../files/text.js";

const DATANORM_NAME = /^dat(anorm|preis)\.(\d{3}|wrg|rab)$/i;
const byName = new Intl.Collator("en", { numeric: true, sensitivity: "base" }).compare;

/** Gives `{ version, currency }` for a V record, and null for any other line. */
export function readHeader(line) {
  if (/^V;\d{3};/.test(line)) {
    const fields = line.split(";");
    return { version: Number(fields[1].slice(0, 2)), currency: fields[4]?.match(/^[A-Z]{3}$/)?.[0] ?? null };
  }
  if (!/^V[ \d][ \d]{5}/.test(line)) return null;
  // The version belongs at offset 123, but an umlaut or a careless writer shifts it.
  const [, version, currency = null] =
    /(0\d)([A-Z]{3})[\s;]*$/.exec(line) ?? /^.{123}(0\d)([A-Z]{3})?/.exec(line) ?? [];
  return version ? { version: Number(version), currency } : null;
}

const firstLineOf = (file) =>
  iconv
    .decode(file.head, file.isUtf16 ? "utf-16" : "utf-8")
    .trimStart()
    .split(/[\r\n]/, 1)[0];

const readingOrder = ({ name }) => (/\.wrg$/i.test(name) ? 0 : /datpreis/i.test(name) ? 2 : 1);

/** The DATANORM files of a delivery, in the order groups, articles, prices. */
export async function findVolumes(files, options) {
  const candidates = files
    .toSorted((left, right) => readingOrder(left) - readingOrder(right) || byName(left.name, right.name))
    .map((file) => ({ file, header: readHeader(firstLineOf(file)) }));
  const sharedHeader = candidates.find(({ header }) => header)?.header;

  const volumes = [];
  for (const { file, header: ownHeader } of candidates) {
    // Some writers give only the first volume a header.
    const continues = /^[A-Z];/.test(firstLineOf(file)) && /\.(\d{3}|wrg|rab)$/i.test(file.name);
    const header = ownHeader ?? (continues ? sharedHeader : null);
    if (!header && file.size > 0 && DATANORM_NAME.test(file.name))
      throw new Problem("datanormWithoutHeader", { file: file.name });
    if (!header) continue;
    if (![4, 5].includes(header.version))
      throw new Problem("datanormVersion", { file: file.name, version: header.version });
    const characterSet = options.characterSet ?? (await detectCharacterSet(file, ["cp850", "windows-1252"]));
    volumes.push({ file, ...header, characterSet });
  }
  return volumes;
}

/** The name of a volume that should come before one that is there, such as DATANORM.002 between .001 and .003. */
export function findMissingVolume(volumes) {
  const names = new Set(volumes.map(({ file }) => file.name.toUpperCase()));
  return [...names]
    .map((name) => /^(DATANORM|DATPREIS)\.(\d{3})$/.exec(name))
    .filter((match) => match && Number(match[2]) > 1)
    .map(([, stem, number]) => `${stem}.${String(number - 1).padStart(3, "0")}`)
    .find((previous) => !names.has(previous));
}
