import { everydayArticles } from "./assortment/everyday.js";
import { generateFamilyArticles } from "./assortment/families.js";
import { GROUPS } from "./assortment/groups.js";
import { createRandom } from "./assortment/random.js";
import { CABLE_TYPES, DETAILS, QUALIFIERS, REMARKS, SYLLABLES } from "./assortment/words.js";

const MAKER_COUNT = 400;
const FIRST_FREE_NUMBER = 5_000_000;
const CAPITALS = [..."ABCDEFGHKLMNPRSTUVWXZ"];

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);
const strung = (random, parts, count) => Array.from({ length: count }, () => random.pick(parts)).join("");
const madeUpName = (random) => capitalised(strung(random, SYLLABLES, random.between(2, 3)));

function toEan(twelveDigits) {
  let sum = 0;
  for (let index = 0; index < 12; index += 1) sum += twelveDigits[index] * (index % 2 ? 3 : 1);
  return twelveDigits + ((10 - (sum % 10)) % 10);
}

function productName(random, group, language) {
  const qualifiers = new Set(Array.from({ length: random.pick([0, 1, 1, 1, 2]) }, () => random.pickCommon(QUALIFIERS)));
  const words = [...qualifiers, random.pickCommon(group.products)].map((word) => word[language]);
  if (language === "en") return capitalised(words.join(" "));
  return random.chance(0.15) ? words.join("-") : capitalised(words.join("").toLowerCase());
}

/** One maker's product in its sizes and colours, which a wholesaler lists one after the other. */
function* productRange(random, makers, language) {
  const group = random.pick(GROUPS);
  const isCable = group.unit === "m";
  const maker = random.chance(0.5) && random.pickCommon(makers);
  const range = isCable && random.chance(0.3) ? random.pick(CABLE_TYPES) : random.chance(0.7) && madeUpName(random);
  const name = productName(random, group, language);
  const typeStem =
    strung(random, CAPITALS, random.between(0, 3)) + random.between(1, 999) + random.pick(["", "-", "-"]);
  const showsType = random.chance(0.6);
  const details = group.details.filter((_, index) => index === 0 || random.chance(0.75));

  for (let left = random.between(1, 16); left > 0; left -= 1) {
    const manufacturerNo = typeStem + random.between(100, 9999);
    const stated = details.map((detail) => DETAILS[detail](random, language));
    const remark = random.chance(0.4) && random.pickCommon(REMARKS)[language];
    yield {
      groupCode: group.code,
      text: [maker, name, range, ...stated, remark, showsType && manufacturerNo].filter(Boolean).join(" "),
      unit: group.unit,
      price: (group.price * 6 ** (2 * random.next() - 1)).toFixed(2),
      priceBasis: isCable ? 100 : 1,
      manufacturerNo,
    };
  }
}

function* assortment(random, language) {
  yield* everydayArticles(language);
  yield* generateFamilyArticles(language);
  // Beyond the demo's size, random product names give the benchmarks a wide vocabulary.
  const makers = Array.from({ length: MAKER_COUNT }, () => madeUpName(random));
  for (;;) yield* productRange(random, makers, language);
}

/** Yields a made-up electrical wholesaler's articles in "en" or "de". The everyday ones come first, for any seed. */
export function* generateArticles({ count, seed = 1, language = "en" }) {
  const random = createRandom(seed);
  const groups = new Map(
    GROUPS.map(({ code, name, mainName }) => [
      code,
      { mainCode: code.slice(0, 2), mainName: mainName[language], code, name: name[language] },
    ]),
  );
  const articles = assortment(random, language);
  let number = FIRST_FREE_NUMBER;

  for (let index = 0; index < count; index += 1) {
    const { articleNo, text, unit, price, priceBasis, manufacturerNo = null, groupCode } = articles.next().value;
    number += random.between(1, 4);
    // EANs that start with 2 are for use inside a company, so none of these is a real product's.
    const ean = toEan(String(200_000_000_000 + (((index + 1) * 48_271_013) % 99_999_999_977)));
    const group = groups.get(groupCode);
    yield { articleNo: articleNo ?? String(number), text, unit, price, priceBasis, ean, manufacturerNo, group };
  }
}
