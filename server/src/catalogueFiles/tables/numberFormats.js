import Big from "big.js";

const SPREADSHEET_DIGITS = 15;
const BUILT_IN_DATE_FORMATS = [14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47];
const LITERAL = /\\.|"[^"]*"/g;

/** What matters about a cell's format: whether it shows a date, and a mask such as 0000000 or 000-00. */
export function readNumberFormat(id, code = "") {
  const [positive] = code.split(";");
  const symbols = positive.replace(LITERAL, "").replace(/\[[^\]]*\]|[_*].|General/gi, "");
  return {
    isDate: BUILT_IN_DATE_FORMATS.includes(id) || (/[dmyh]/i.test(symbols) && !/[0#]/.test(symbols)),
    mask: /^[ /-]*(0[ /-]*){2,}$/.test(symbols) ? positive.match(/\\.|"[^"]*"|./g) : null,
  };
}

function applyMask(digits, mask) {
  const places = mask.filter((symbol) => symbol === "0").length;
  const padded = digits.padStart(places, "0");
  const overflow = padded.length - places;
  let place = 0;
  const nextDigits = () => padded.slice(place === 0 ? 0 : overflow + place, overflow + ++place);
  return mask.map((symbol) => (symbol === "0" ? nextDigits() : symbol.replace(/^\\|"/g, ""))).join("");
}

function showDate(serial) {
  const date = new Date(Date.UTC(1899, 11, 30) + serial * 86_400_000);
  return Number.isNaN(date.getTime()) ? String(serial) : date.toISOString().slice(0, 10);
}

/** A stored number as its owner means it: 37.340000000000003 is 37.34, and 17 in the format 0000 is 0017. */
export function showNumber(stored, format) {
  const number = Number(stored);
  if (!Number.isFinite(number)) return { text: stored, type: "error" };
  if (format?.isDate) return { text: showDate(number), type: "date" };
  // Beyond these digits the spreadsheet has put zeros in place of what was typed.
  if (Math.abs(number) >= 10 ** SPREADSHEET_DIGITS)
    return { text: number.toExponential().toUpperCase(), type: "number" };
  const text = Number.isInteger(number) ? String(number) : new Big(number.toPrecision(SPREADSHEET_DIGITS)).toFixed();
  return { text: format?.mask && /^\d+$/.test(text) ? applyMask(text, format.mask) : text, type: "number" };
}
