import iconv from "iconv-lite";

const SHORT_TEXT_LENGTH = 40;
const LINES_PER_CHUNK = 2000;
const UNIT_CODES = { piece: "PCE", m: "MTR", "m²": "MTK", kg: "KGM", set: "SET", pack: "PACK" };

const record = (...fields) => `${fields.map((field) => String(field ?? "").replaceAll(";", ",")).join(";")};`;
const blanks = (count) => Array(count).fill("");
const toCents = (price) => Math.round(Number(price ?? 0) * 100);
const unitCode = (unit) => UNIT_CODES[unit] ?? unit;

function shortTexts(text) {
  const cut = text.length > SHORT_TEXT_LENGTH ? text.lastIndexOf(" ", SHORT_TEXT_LENGTH) : -1;
  return cut > 0 ? [text.slice(0, cut), text.slice(cut + 1)] : [text, ""];
}

const VERSIONS = {
  4: {
    header: (supplier) => `V 070127${supplier.slice(0, 40).padEnd(115)}04EUR`,
    mainGroup: (group) => record("S", "", group.mainCode, group.mainName, "", ""),
    subGroup: (group) => record("S", "", group.mainCode, "", group.code, group.name),
    article({ articleNo, text, unit, price, priceBasis = 1, priceKind, ean, manufacturerNo, group }) {
      const pricing = [priceKind === "net" ? 2 : 1, Math.log10(priceBasis), unitCode(unit), toCents(price)];
      return [
        record("A", "N", articleNo, "00", ...shortTexts(text), ...pricing, "", group?.mainCode, ""),
        record("B", "N", articleNo, "", manufacturerNo, "", 0, 0, 0, ean, "", group?.code, 0, 1, "", ""),
      ];
    },
  },
  5: {
    header: (supplier) => record("V", "050", "A", "20270107", "EUR", "Articles", "", "", supplier, ...blanks(6)),
    mainGroup: (group) => record("S", group.mainCode, "", group.mainName),
    subGroup: (group) => record("S", group.mainCode, group.code, group.name),
    article({ articleNo, text, unit, price, priceBasis = 1, priceKind, ean, manufacturerNo, group }) {
      const pricing = [unitCode(unit), priceKind === "net" ? 2 : 1, priceBasis, toCents(price)];
      const details = [group?.mainCode, group?.code, ...blanks(4), manufacturerNo, "", ean, ...blanks(10)];
      return [record("A", "N", articleNo, ...shortTexts(text), ...pricing, "", ...details)];
    },
  },
};

/** Writes articles and their groups as one DATANORM file, in pieces, so that a million need little memory. */
function* generateDatanormChunks(articles, { version = 5, supplier = "Example wholesale" } = {}) {
  const layout = VERSIONS[version];
  const encode = (lines) => iconv.encode(lines.map((line) => `${line}\r\n`).join(""), "cp850");
  const writtenGroups = new Set();
  const isNew = (key) => !writtenGroups.has(key) && writtenGroups.add(key);

  let lines = [layout.header(supplier)];
  for (const article of articles) {
    const { group } = article;
    if (group && isNew(group.mainCode)) lines.push(layout.mainGroup(group));
    if (group?.code && isNew(`${group.mainCode};${group.code}`)) lines.push(layout.subGroup(group));
    lines.push(...layout.article(article));
    if (lines.length >= LINES_PER_CHUNK) {
      yield encode(lines);
      lines = [];
    }
  }
  yield encode(lines);
}

export const toDatanorm = (articles, options) => Buffer.concat([...generateDatanormChunks(articles, options)]);
