import { ATTRIBUTES } from "./attributes.js";
import { readTable } from "./table.js";

const PLACEHOLDER = /\{(\w+)\}/g;
const PRICE_STEP = 1.07;

// Group | unit | lowest price | price basis | prefix of the manufacturer's number | English | German
const FAMILIES = readTable(`
0101|m|48|100|CC|{controlCable} {controlCores}x{controlSection} control cable, {cablePack}|{controlCable} {controlCores}x{controlSection} Steuerleitung {cablePack}
0101|m|135|100|HF|{powerCable} {powerCores}x{powerSection} halogen-free cable, {cablePack}|{powerCable} {powerCores}x{powerSection} Kabel halogenfrei {cablePack}
0101|m|62|100|FX|H05VV-F {powerCores}G{flexSection} PVC flex, {boxColour}, {cablePack}|H05VV-F {powerCores}G{flexSection} Schlauchleitung {boxColour} {cablePack}
0101|m|26|100|SC|{wire} {powerSection} single core, {wireColour}, {cablePack}|{wire} {powerSection} Aderleitung {wireColour} {cablePack}
0102|piece|0.18|1|CF|{boxMaker} conduit {conduitPart} {thread}, {boxColour}|{boxMaker} Rohr{conduitPart} {thread} {boxColour}
0102|piece|1.90|1|TF|{boxMaker} {trunkingPart} for trunking {trunkingSize}, {boxColour}|{boxMaker} {trunkingPart} für Kanal {trunkingSize} {boxColour}
0102|piece|11.50|1|TR|{boxMaker} {trayPart} for cable tray 60x{trayWidth}, {steel}|{boxMaker} {trayPart} für Kabelrinne 60x{trayWidth} {steel}
0201|piece|2.40|1|EB|{boxMaker} enclosure {boxSize} {protection}, {boxColour}|{boxMaker} Leergehäuse {boxSize} {protection} {boxColour}
0202|piece|0.74|1|TB|{gearMaker} {terminal} {terminalSection} mm², {connection}|{gearMaker} {terminal} {terminalSection} mm² {connection}
0202|piece|42|100|CL|Copper tube lug {lugSection} mm² {bolt}, tinned|Rohrkabelschuh {lugSection} mm² {bolt} verzinnt
0203|piece|0.21|1|GL|{boxMaker} {glandPart} {thread}, {glandMaterial}|{boxMaker} {glandPart} {thread} {glandMaterial}
0203|piece|5.80|100|HB|Hexagon bolt {bolt}x{boltLength}, {steel}|Sechskantschraube {bolt}x{boltLength} {steel}
0301|piece|4.60|1|MB|{gearMaker} MCB {curve}{rating} {poles} {breakingCapacity} kA, DIN rail mounted|{gearMaker} Leitungsschutzschalter {curve}{rating} {poles} {breakingCapacity} kA
0301|piece|36|1|RB|{gearMaker} RCBO {rcboRating} {rcdCurrent} mA 1P+N, type {rcdType}|{gearMaker} FI/LS-Schalter {rcboRating} {rcdCurrent} mA 1P+N Typ {rcdType}
0301|piece|31|1|RC|{gearMaker} RCD {rcdRating} A {rcdCurrent} mA {rcdPoles}, type {rcdType}|{gearMaker} FI-Schutzschalter {rcdRating} A {rcdCurrent} mA {rcdPoles} Typ {rcdType}
0301|piece|3.90|1|NH|{gearMaker} fuse link {fuseSize} {fuseRating} A gG 500 V|{gearMaker} Sicherungseinsatz {fuseSize} {fuseRating} A gG 500 V
0302|piece|24|1|DB|{gearMaker} distribution board {boardSize}, {mounting}|{gearMaker} Kleinverteiler {boardSize} {mounting}
0302|piece|165|1|WC|{gearMaker} wall cabinet {cabinetHeight}x{cabinetWidth}x205 {protection}|{gearMaker} Wandschrank {cabinetHeight}x{cabinetWidth}x205 {protection}
0401|piece|2.30|1|SW|{switchSeries} {switchPart}, {switchColour}|{switchSeries} {switchPart} {switchColour}
0401|piece|1.80|1|FR|{switchSeries} frame {gangs}-gang, {switchColour}|{switchSeries} Rahmen {gangs}-fach {switchColour}
0402|piece|5.20|1|CE|{boxMaker} CEE {ceePart} {ceeRating} A {ceePoles} {ceeProtection}|{boxMaker} CEE-{ceePart} {ceeRating} A {ceePoles} {ceeProtection}
0501|piece|22|1|LU|{lightMaker} LED {luminaire} {luminairePower} W {lightColour} K {driver}, {luminaireColour}|{lightMaker} LED-{luminaire} {luminairePower} W {lightColour} K {driver} {luminaireColour}
0501|piece|17|1|FL|{lightMaker} LED floodlight {floodPower} W {lightColour} K IP65, {luminaireColour}|{lightMaker} LED-Fluter {floodPower} W {lightColour} K IP65 {luminaireColour}
0501|piece|29|1|LP|{lightMaker} LED panel {panelSize} {lightColour} K {driver}|{lightMaker} LED-Einlegeleuchte {panelSize} {lightColour} K {driver}
0601|piece|19|1|KM|{gearMaker} contactor {motorPower} kW 3P {contacts}, coil {coil}|{gearMaker} Leistungsschütz {motorPower} kW 3P {contacts} Spule {coil}
0601|piece|38|1|MS|{gearMaker} motor protection switch {overloadRange} A, {connection}|{gearMaker} Motorschutzschalter {overloadRange} A {connection}
0701|piece|1.10|1|PL|Patch lead RJ45 {category} {leadLength} m, {leadColour}|Patchkabel RJ45 {category} {leadLength} m {leadColour}
0702|piece|118|1|KX|{gearMaker} KNX {actuator} {channels}-channel|{gearMaker} KNX-{actuator} {channels}-fach REG
0801|piece|3.40|1|SD|SDS-plus hammer drill bit {drillDiameter}x{drillLength} mm|Hammerbohrer SDS-plus {drillDiameter}x{drillLength} mm
0801|piece|5.90|1|VD|VDE screwdriver {screwdriverTip}, 1000 V|VDE-Schraubendreher {screwdriverTip} 1000 V
`);

/** Returns `{ text, priceSteps }` for every combination of the values of the placeholders in `template`. */
function expandTemplate(template, language) {
  let variants = [{ text: template, priceSteps: 0 }];
  for (const [placeholder, name] of template.matchAll(PLACEHOLDER)) {
    variants = variants.flatMap(({ text, priceSteps }) =>
      ATTRIBUTES[name].map((value, index) => ({
        text: text.replace(placeholder, value[language]),
        priceSteps: priceSteps + index,
      })),
    );
  }
  return variants;
}

/** Yields a little over 20,000 plausible articles, family by family. */
export function* generateFamilyArticles(language) {
  for (const [groupCode, unit, lowestPrice, priceBasis, numberPrefix, en, de] of FAMILIES) {
    for (const [index, { text, priceSteps }] of expandTemplate({ en, de }[language], language).entries()) {
      yield {
        groupCode,
        text,
        unit,
        price: (lowestPrice * PRICE_STEP ** priceSteps).toFixed(2),
        priceBasis: Number(priceBasis),
        manufacturerNo: `${numberPrefix}-${10_000 + 7 * index}`,
      };
    }
  }
}
