import { readWords } from "./table.js";

/** Stand before a product's name. German glues them on, which makes tens of thousands of compounds. */
export const QUALIFIERS = readWords(`mounting=Montage, connection=Anschluss, wall=Wand, recessed=Einbau, ceiling=Decken,
  control=Steuer, surface=Aufbau, safety=Sicherheits, cable=Kabel, device=Geräte, universal=Universal, spare=Ersatz,
  power=Leistungs, outdoor=Außen, indoor=Innen, system=System, floor=Boden, protective=Schutz, fixing=Befestigungs,
  junction=Abzweig, plastic=Kunststoff, installation=Installations, motor=Motor, signal=Signal, wireless=Funk,
  auxiliary=Hilfs, flat=Flach, round=Rund, double=Doppel, front=Front, main=Haupt, earthing=Erdungs, data=Daten,
  mains=Netz, spring=Feder, screw=Schraub, push-in=Steck, rotary=Dreh, pressure=Druck, temperature=Temperatur,
  fire protection=Brandschutz, emergency=Not, industrial=Industrie, compact=Kompakt, blanking=Blind, base=Grund,
  extension=Erweiterungs, reducing=Reduzier, crimp=Press, feed-through=Durchgangs, isolating=Trenn, coupling=Koppel,
  timer=Zeit, measuring=Mess, test=Prüf, voltage=Spannungs, current=Strom, load=Last, light=Licht, motion=Bewegungs,
  smoke=Rauch, heat=Wärme, room=Raum, damp-proof=Feuchtraum, cavity wall=Hohlwand, concrete=Beton, roof=Dach,
  mast=Mast, corner=Eck, side=Seiten, rear=Rück, intermediate=Zwischen, transition=Übergangs, end=End, entry=Einführungs,
  output=Ausgangs, input=Eingangs, communication=Kommunikations, bus=Bus, blind=Jalousie, heating=Heizungs,
  ventilation=Lüftungs, charging=Lade, solar=Solar, lightning=Blitzschutz, shield=Schirm, rubber=Gummi, steel=Stahl,
  metal=Metall, glass=Glas, ceramic=Keramik, silicone=Silikon, copper=Kupfer, miniature=Klein, heavy duty=Schwerlast,
  quick=Schnell, precision=Fein, multi=Mehrfach, single=Einzel, combination=Kombi, changeover=Wechsel, key=Schlüssel,
  pull=Zug, foot=Fuß, hand=Hand, position=Positions, proximity=Näherungs, level=Niveau, frequency=Frequenz,
  labelling=Beschriftungs, display=Anzeige, operating=Bedien, locking=Verriegelungs, spacer=Distanz, carrier=Trag,
  suspension=Abhänge, hinged=Klapp, sliding=Schiebe, telescopic=Teleskop, magnetic=Magnet, shrink=Schrumpf,
  dado=Brüstungs, underfloor=Unterflur, mesh=Gitter, high bay=Hallen, street=Straßen, garden=Garten, desk=Tisch,
  mirror=Spiegel, furniture=Möbel, door=Tür, window=Fenster, machine=Maschinen, meter=Zähler, busbar=Sammelschienen`);

export const REMARKS = readWords(`halogen free=halogenfrei, with cover=mit Deckel, dimmable=dimmbar, shielded=geschirmt,
  flush=UP, surface=AP, for DIN rail=f. Hutschiene, insulated=isoliert, flexible=flexibel, perforated=gelocht,
  illuminated=beleuchtet, lockable=abschließbar, self-adhesive=selbstklebend, adjustable=einstellb., angled=gewinkelt,
  straight=gerade, UV resistant=UV-beständig, flame retardant=flammwidrig, pluggable=steckbar, electronic=elektron.,
  with label field=m. Beschriftungsfeld, with screw terminals=mit Schraubanschl., impact resistant=schlagfest,
  oil resistant=ölbeständig, complete=kpl., left=links, right=rechts, symmetric=symmetrisch, swivelling=schwenkbar,
  DALI, KNX, PoE, Modbus, ATEX, E30, E90, Eca, VdS, RAL 7035, RAL 9010, RAL 9016`);

export const CABLE_TYPES =
  `NYM-J NYY-J NYM-O NYY-O NYCWY NHXMH-J N2XH-J H05VV-F H07RN-F H07BQ-F H03VV-F YSLY-JZ YSLCY-OZ
  LiYCY LiYY NAYY-J NSSHÖU SiHF-J NHXH-J SWA 6243Y 3183Y`.split(/\s+/);

/** Made-up makers and product ranges are strung together from these. */
export const SYLLABLES =
  `al ar ba bel bo ca cor da del di do el en fa fix flex ga gen ha hel in ja ka ko la li lu lux ma
  mi mo na neo no or pa pro qua ra ri ro sa sen si so ta tec ter to tri ul va ven vi vo wa xa zen`.split(/\s+/);

const oneOf = (list, unit = "") => {
  const words = readWords(list);
  return (random, language) => random.pickCommon(words)[language] + unit;
};
const joined =
  (separator, ...parts) =>
  (random, language) =>
    parts.map((part) => part(random, language)).join(separator);

const SECTIONS = "1.5=1,5, 2.5=2,5, 0.75=0,75, 1, 4, 6, 0.5=0,5, 10, 16, 25, 35, 50, 70, 95, 120, 150, 185, 240";
const CURRENTS = "16, 10, 32, 25, 20, 63, 40, 6, 13, 50, 2, 4, 80, 100, 125, 160, 250, 400, 630";
const edge = (step, most) => (random) => step * random.between(2, most / step);

/** Each makes one technical detail of an article's text. */
export const DETAILS = {
  cores: joined("x", oneOf("3, 5, 4, 2, 7, 1, 12, 10, 18, 25, 14, 16, 21, 34, 41, 50, 61"), oneOf(SECTIONS)),
  section: joined("", oneOf(SECTIONS), oneOf("mm², mm2=qmm")),
  size: joined("x", edge(5, 150), edge(10, 600)),
  cabinet: joined("x", edge(50, 2200), edge(50, 1300), edge(25, 600)),
  diameter: (random) => `${random.between(2, 320)} mm`,
  length: oneOf("100, 50, 500, 1, 2, 3, 5, 10, 0.5=0,5, 1.5=1,5, 15, 20, 25, 30, 1000", "m"),
  thread: joined("x", oneOf("M6, M8, M20, M10, M25, M12, M16, M5, M4, M32, M40, M50, M63"), edge(5, 200)),
  current: oneOf(CURRENTS, "A"),
  curve: joined("", oneOf("B, C, D, K, Z"), oneOf(CURRENTS)),
  breaking: oneOf("6, 10, 15, 25, 36, 50, 70", "kA"),
  poles: joined("", oneOf("3, 1, 2, 4, 5, 6, 8, 10, 12, 16, 24"), oneOf("-pole=-polig, P=p, pole=pol.")),
  gangs: joined("", oneOf("1, 2, 3, 4, 5"), oneOf("-gang=-fach, G=fach, gang=f")),
  voltage: oneOf("230V, 24V DC, 400V, 12V, 24V AC, 110V, 48V, 690V, 100-240V"),
  power: (random) => `${random.between(2, 240)}W`,
  light: joined(" ", (random) => `${10 * random.between(20, 2400)}lm`, oneOf("3000, 4000, 2700, 6500, 5000", "K")),
  cap: oneOf("E27, GU10, E14, G13, G5, GU5.3=GU5,3, G9, G24q, R7s, E40"),
  protection: oneOf("IP20, IP44, IP65, IP54, IP66, IP67, IP40, IP55, IP68"),
  network: oneOf("Cat.6A, Cat.6, RJ45, Cat.5e, Cat.7, OM3, OM4, OS2, HDMI, USB-C"),
  pack: joined(" ", oneOf("pack of=VPE"), oneOf("100, 50, 10, 25, 200, 5, 500")),
  finish: oneOf("glossy=glänzend, matt, satin=seidenmatt, painted=lackiert, brushed=gebürstet"),
  material: oneOf(`galvanised=verzinkt, PVC, stainless steel=Edelstahl, steel=Stahl, aluminium=Alu, polyamide=Polyamid,
    brass=Messing, galv=verz., A2=V2A, A4=V4A, copper=Cu, ABS`),
  colour: oneOf(`white=weiß, grey=grau, black=schwarz, pure white=reinweiß, wht=rws, blk=sw, light grey=lichtgrau,
    anthracite=anthrazit, silver=silber, blue=blau, red=rot, gry=lgr, cream=cremeweiß, yellow=gelb, green=grün,
    orange, brown=braun, clear=transparent, chrome=chrom, bronze, violet=violett`),
};
