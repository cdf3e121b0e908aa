const SPELLINGS = {
  piece: "st stk stck stück stueck stuck stk/st pce pc pcs piece pieces ea each c62 h87",
  m: "m mtr lfm lfdm lm meter meters metre metres",
  "m²": "m² m2 qm mtk sqm",
  "m³": "m³ m3 cbm mtq",
  kg: "kg kgm kilo kilogramm kilogram",
  l: "l ltr liter litre",
  set: "set sets satz",
  pack: "pack packs pk pck pak pkg packung paket ve vpe",
  roll: "roll rolls rol rolle rollen rl",
  pair: "pair pairs paar pr npr",
};

const UNITS = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, spellings]) => spellings.split(" ").map((spelling) => [spelling, unit])),
);

/** The app's name for a unit as suppliers write it, or undefined. */
export function knownUnit(written) {
  const spelling = written.toLowerCase();
  return UNITS.get(spelling) ?? UNITS.get(spelling.normalize("NFKC").replace(/[. ]/g, ""));
}
