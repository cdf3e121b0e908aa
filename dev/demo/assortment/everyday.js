import { readTable, readWords } from "./table.js";

// Group | first number | unit | first price | price basis | English | German | what stands for # in each variant.
// Each further variant's number is 10 higher, and its price a little more.
const RANGES = readTable(`
0101|0110320|m|85.00|100|NYM-J # sheathed cable, grey|NYM-J # Mantelleitung grau|3x1,5, 3x2,5, 5x1,5, 5x2,5, 5x4, 5x6, 5x10, 5x16, 5x25
0201|2204117|piece|0.62|1|Flush box 60 mm, #|Gerätedose UP 60 mm #|deep=tief, shallow=flach, airtight=winddicht, double=2-fach
0401|4188030|piece|4.90|1|Socket outlet 16 A, #|Schukosteckdose 16 A #|pure white=reinweiß, cream=cremeweiß, anthracite=anthrazit, aluminium=alu, with lid=mit Klappdeckel
0301|3016116|piece|3.85|1|Circuit breaker #, 1-pole|LS-Schalter # 1-polig|B16, B10, B13, B20, B25, B32, C10, C16, C20
0202|2214130|piece|38.00|100|Lever connector, #|Verbindungsklemme mit Hebel #|3-way=3-Leiter, 2-way=2-Leiter, 5-way=5-Leiter
0101|0110321|m|79.00|100|NYM-J # sheathed cable, drum 500 m|NYM-J # Mantelleitung Trommel 500 m|3x1,5, 3x2,5, 5x1,5, 5x2,5
0101|0110410|m|88.00|100|NYM-O # sheathed cable, coil 100 m|NYM-O # Mantelleitung Ring 100 m|3x1,5, 2x1,5, 4x1,5
0101|0120100|m|128.00|100|NYY-J # underground cable, black|NYY-J # Erdkabel schwarz|3x1,5, 3x2,5, 5x1,5, 5x2,5, 5x6, 5x10, 5x16
0101|0125100|m|64.00|100|Twin & earth 6242Y # mm², grey|Stegleitung NYIF-J 3x#|1.5=1,5, 2.5=2,5, 4
0101|0130100|m|24.00|100|H07V-U 1,5 single core, #|H07V-U 1,5 Aderleitung #|black=sw, blue=hbl, brown=br, grey=gr, green/yellow=gn/ge
0101|0130210|m|162.00|100|H07V-K 10 flexible single core, #|H07V-K 10 Aderleitung feindrähtig #|black=sw, blue=hbl, brown=br, green/yellow=gn/ge
0101|0140031|m|142.00|100|H07RN-F # rubber flex|H07RN-F # Gummischlauchleitung|3G1,5, 3G2,5, 5G1,5, 5G2,5, 5G6
0101|0150228|m|39.00|100|J-Y(St)Y # telephone cable|J-Y(St)Y # Fernmeldeleitung|2x2x0,6, 2x2x0,8, 4x2x0,6, 4x2x0,8
0701|0160007|m|74.00|100|Data cable Cat.7 S/FTP #|Datenkabel Cat.7 S/FTP #|4x2xAWG23, duplex
0701|0161010|piece|2.40|1|Patch lead Cat.6A # m, grey|Patchkabel Cat.6A # m grau|0.5=0,5, 1, 2, 3, 5, 10
0701|0162010|piece|11.80|1|Data outlet RJ45 Cat.6A, #|Datendose RJ45 Cat.6A #|single=1-fach, double=2-fach
0201|2204200|piece|0.94|1|Cavity wall box 68 mm, #|Hohlwanddose 68 mm #|shallow=flach, deep=tief, airtight=winddicht, fire rated=Brandschutz
0201|2204310|piece|1.75|1|Junction box IP65 #, grey|Abzweigdose AP IP65 # grau|75x75, 85x85, 100x100, 150x110, 190x140
0202|2214210|piece|9.50|100|Push-in connector #x2,5 mm²|Steckklemme #x2,5 mm²|2, 3, 5, 8
0202|2215010|piece|0.98|1|DIN rail terminal # mm², grey|Reihenklemme # mm² grau|2.5=2,5, 4, 6, 10, 16
0202|0450013|piece|2.10|100|Bootlace ferrule # mm², insulated|Aderendhülse # mm² isoliert|0.75=0,75, 1.5=1,5, 2.5=2,5, 4, 6, 10, 16
0301|3016316|piece|17.40|1|Circuit breaker #, 3-pole|LS-Schalter # 3-polig|B16, B20, B25, B32, C16, C32
0301|3020440|piece|34.50|1|RCD #, type A|FI-Schutzschalter # Typ A|40 A 30 mA 4-pole=40 A 30 mA 4-polig, 25 A 30 mA 2-pole=25 A 30 mA 2-polig, 63 A 30 mA 4-pole=63 A 30 mA 4-polig, 63 A 300 mA 4-pole=63 A 300 mA 4-polig
0301|3021010|piece|41.00|1|RCBO # 30 mA, type A|FI/LS-Schalter # 30 mA Typ A|B10, B16, B20, B32, C16
0301|3030001|piece|96.00|1|Surge protector type #|Überspannungsableiter Typ #|2 TN-S, 2 TT, 1+2 TN-S
0301|3031010|piece|0.58|1|Fuse link D02 # A|Sicherungseinsatz D02 # A|20, 25, 35, 50, 63
0302|3110010|piece|28.00|1|Consumer unit, flush, # modules|Kleinverteiler UP # TE|12, 24, 36, 48
0302|3111010|piece|6.20|1|Busbar 3-phase 10 mm², # modules|Phasenschiene 3-polig 10 mm² # TE|6, 9, 12
0601|3210010|piece|21.50|1|Installation contactor # 230 V|Installationsschütz # 230 V|20 A 2 NO=20 A 2S, 25 A 4 NO=25 A 4S, 40 A 4 NO=40 A 4S
0601|3211010|piece|18.90|1|# 230 V 16 A|# 230 V 16 A|Impulse relay=Stromstoßschalter, Staircase timer=Treppenlichtzeitschalter, Time switch=Zeitschaltuhr
0401|4188120|piece|1.95|1|Frame #-gang, pure white|Rahmen #-fach reinweiß|1, 2, 3, 4, 5
0401|4188200|piece|5.60|1|# insert|#-Einsatz|Two-way switch=Wechselschalter, Push button=Taster, Two-circuit switch=Serienschalter, Intermediate switch=Kreuzschalter, Blind switch=Jalousieschalter, LED dimmer=LED-Drehdimmer
0401|4188300|piece|2.30|1|Rocker, #, pure white|Wippe # reinweiß|single=1-fach, double=2-fach, with light symbol=mit Symbol Licht
0401|4189010|piece|7.40|1|Surface # IP44, grey|Aufputz-# IP44 grau|socket=Steckdose, two-way switch=Wechselschalter, double socket=Doppelsteckdose
0401|4190010|piece|4.10|1|Cooker outlet 5x2,5 mm², #|Herdanschlussdose 5x2,5 mm² #|flush=UP, surface=AP
0402|4210010|piece|6.80|1|CEE # 5-pole 400 V|CEE-# 5-polig 400 V|plug 16 A=Stecker 16 A, plug 32 A=Stecker 32 A, wall socket 16 A=Wandsteckdose 16 A, wall socket 32 A=Wandsteckdose 32 A
0203|2310020|piece|0.42|1|Cable gland #x1,5, light grey|Kabelverschraubung #x1,5 lichtgrau|M16, M20, M25, M32, M40
0203|2311010|piece|2.60|100|Cable ties #, black|Kabelbinder # schwarz|100x2.5=100x2,5, 200x4.8=200x4,8, 300x4.8=300x4,8, 370x7.6=370x7,6
0203|2312010|piece|3.20|100|Wall plug #|Spreizdübel #|5x25, 6x30, 8x40, 10x50
0203|2313010|piece|2.90|100|Countersunk screw #, zinc plated|Senkkopfschraube # verzinkt|3.5x30=3,5x30, 4x40, 4.5x50=4,5x50, 5x60
0203|2314010|piece|4.40|100|Cable clip # mm with nail|Nagelschelle # mm|4-7, 7-11, 10-14
0102|0210010|m|46.00|100|Flexible conduit #, black|Wellrohr # schwarz|M16, M20, M25, M32
0102|0211010|m|68.00|100|Rigid PVC conduit #, grey|Stangenrohr PVC # grau|M16, M20, M25, M32
0102|0212010|m|1.35|1|Trunking #, pure white|Leitungsführungskanal # reinweiß|15x15, 20x20, 30x30, 40x40, 40x60, 60x110
0102|0213010|m|8.90|1|Cable tray #, galvanised|Kabelrinne # verzinkt|60x100, 60x200, 60x300
0501|4510010|piece|12.50|1|LED downlight # W 3000 K, white|LED-Einbaustrahler # W 3000 K weiß|5, 8, 12, 18
0501|4511010|piece|24.00|1|LED batten IP65 # mm 4000 K|LED-Feuchtraumleuchte IP65 # mm 4000 K|600, 1200, 1500
0502|4520010|piece|2.80|1|LED lamp # 2700 K|LED-Lampe # 2700 K|E14 4 W, GU10 5 W, E27 8 W, E27 11 W
0702|4610010|piece|19.90|1|#, white|# weiß|Smoke alarm with 10-year battery=Rauchwarnmelder 10 Jahre, Motion detector 180° IP54=Bewegungsmelder 180° IP54, Presence detector 360°=Präsenzmelder 360°, Room thermostat 230 V=Raumthermostat 230 V
`);

function variantsOf([groupCode, firstNumber, unit, firstPrice, priceBasis, en, de, variants], language) {
  return readWords(variants).map((variant, index) => ({
    rank: index,
    groupCode,
    articleNo: String(Number(firstNumber) + 10 * index).padStart(7, "0"),
    text: { en, de }[language].replace("#", variant[language]),
    unit,
    price: (firstPrice * 1.25 ** index).toFixed(2),
    priceBasis: Number(priceBasis),
  }));
}

/** What every van carries, with the most common article of each range first. */
export const everydayArticles = (language) =>
  RANGES.flatMap((range) => variantsOf(range, language))
    .sort((left, right) => left.rank - right.rank)
    .map(({ rank, ...article }) => article);
