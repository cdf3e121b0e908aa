import { joinKeys } from "../text/tokens.js";
import { allOf, anyOf, run, TIER, wordToken } from "./conditions.js";
import { completedForms, isSilentUnit, isUnit, unitForms, wordForms } from "./wordings.js";

const COST = {
  otherUnit: 0.05,
  otherForm: 0.25,
  noUnit: 0.3,
  inflected: 0.3,
  taken: 0.6,
  apart: 1,
  halfForm: 1.2,
  turned: 1.5,
};
const SHORTEST_LONG_FORM = 5;

const later = (cost) => ({ cost, tier: TIER.otherReadings });

/** "sw" stands for schwarz only as a word of its own, but "schwarz" may be part of Tiefschwarz. */
function formRun({ tokens, key, endsCompounds }, settings) {
  const isLong = key.length + tokens.length > SHORTEST_LONG_FORM && tokens[0].kind === "word";
  const mayBePart = isLong || endsCompounds;
  return run(tokens, { mayStartInside: mayBePart, mayEndInside: mayBePart, ...settings });
}

function otherForms(key, isBeingTyped) {
  const forms = wordForms(key).filter((form) => form.key !== key);
  if (forms.length > 0) return forms.map((form) => formRun(form, { cost: COST.otherForm }));
  if (!isBeingTyped || key.length < 4) return [];
  return completedForms(key)
    .filter((form) => !form.key.includes(key))
    .map((form) => formRun(form, later(COST.halfForm)));
}

/** Klemmen, ties, boxes, batteries, roter, threaded */
function uninflected(key) {
  const stems = [key.replace(/[ens]$/, ""), key.replace(/ies$/, "y").replace(/(e[dnrs]|ing)$/, "")];
  const tier = /(en|[^s]s)$/.test(key) ? TIER.finishedWords : TIER.otherReadings;
  return stems
    .filter((stem) => stem !== key && stem.length >= 3)
    .map((stem) =>
      anyOf([run([wordToken(stem)], { mayStartInside: stem.length > 3, mayEndInside: false }), ...otherForms(stem)], {
        cost: COST.inflected,
        tier,
      }),
    );
}

/** Compounds with a part from the table: Mantelleitung as "Mantelltg", Aufputzdose as "Dose AP". */
function abbreviatedCompounds(key, isBeingTyped) {
  const readings = [];
  const add = (forms, rest) =>
    readings.push(allOf([anyOf(forms.map((form) => formRun(form))), run([wordToken(rest)])], later(COST.taken)));
  const isPart = (part) => (form) => form.endsCompounds || part.length >= SHORTEST_LONG_FORM;

  for (let cut = 4; cut <= key.length - 3; cut += 1) {
    const [head, tail] = [key.slice(0, cut), key.slice(cut)];
    const tailForms = isBeingTyped ? completedForms(tail) : wordForms(tail);
    if (tailForms.some(isPart(tail))) add(tailForms, head);
    if (wordForms(head).some(isPart(head))) add(wordForms(head), tail);
  }
  return readings;
}

export const endsInUnit = (tokens) =>
  tokens[tokens.length - 2]?.kind === "number" && isUnit(tokens[tokens.length - 1].key);

function otherUnits(tokens) {
  const [amount, unit] = [tokens.slice(0, -1), tokens[tokens.length - 1].key];
  const readings = unitForms(unit)
    .filter((form) => form.key !== unit)
    .map((form) =>
      run([...amount, ...form.tokens], { mayStartInside: false, mayEndInside: false, cost: COST.otherUnit }),
    );
  const tier = amount.length > 1 ? TIER.finishedWords : TIER.otherReadings;
  return isSilentUnit(unit) ? [...readings, { ...readingsOf(amount, false), cost: COST.noUnit, tier }] : readings;
}

/** Cuts nym3x1,5 into nym and 3x1,5. A size stays whole, and keeps its unit. */
function partsOf(tokens) {
  const parts = [];
  tokens.forEach((token, index) => {
    const continues =
      token.kind === "times" || tokens[index - 1]?.kind === "times" || endsInUnit(tokens.slice(0, index + 1));
    if (continues && index > 0) parts[parts.length - 1].push(token);
    else parts.push([token]);
  });
  return parts;
}

/** Trunking 40x60 is also sold as 60x40 and 40/60. Small numbers are a cable's cores and section, which never swap. */
function listDimensionVariants(tokens) {
  const [width, times, height, ...rest] = tokens;
  const isDimensions = times?.kind === "times" && rest.length === 0 && Math.max(width.key, height?.key) >= 30;
  if (!isDimensions) return [];
  const whole = { isTypeNumber: false, mayStartInside: false, mayEndInside: false, ...later(COST.turned) };
  return [run([height, times, width], whole), run([width, height], whole)];
}

/** Everything that one typed word, size or type number may stand for. */
export function readingsOf(tokens, isBeingTyped) {
  const key = joinKeys(tokens);
  const parts = partsOf(tokens);
  const hasUnit = endsInUnit(tokens);
  const isAmount = hasUnit && parts.length === 1;
  const readings = [run(tokens, { isBeingTyped, ...(isAmount && { mayStartInside: false }) })];

  readings.push(...otherForms(key, isBeingTyped), ...listDimensionVariants(tokens));
  // In "n3euedp" for N3EU-EDP, the "ue" is no umlaut.
  if (tokens.length > 1 && tokens.some((token) => token.literal !== token.key)) {
    readings.push(
      run(
        tokens.map((token) => ({ ...token, key: token.literal })),
        { isBeingTyped },
      ),
    );
  }
  if (hasUnit) readings.push(...otherUnits(tokens));
  if (tokens.length === 1 && tokens[0].kind === "word") {
    readings.push(...uninflected(key), ...abbreviatedCompounds(key, isBeingTyped));
  }
  if (parts.length > 1) {
    const each = parts.map((part, index) => readingsOf(part, isBeingTyped && index === parts.length - 1));
    readings.push(allOf(each, later(COST.apart)));
  }
  return anyOf(readings);
}
