import { readTable, readWords } from "./table.js";

// Placeholder name | its values. All makers and product series are fictional.
const ROWS = readTable(`
gearMaker|Halden, Norvik, Brandt, Elcora, Tessen, Kaldor
boxMaker|Wendel, Arbo, Kestrel, Marlow
lightMaker|Lumora, Aldis, Corvane, Sundby, Belmar
switchSeries|Halden Linea, Halden Cubo, Halden Classic, Norvik S1, Norvik Q3, Norvik Plano, Merrow Arc, Merrow Edge, Merrow Studio, Elcora E2, Elcora Soft, Elcora Slim, Tessen Pure, Tessen Loft, Brandt M55, Brandt Rondo
switchPart|rocker=Wippe, double rocker=Serienwippe, rocker with lens=Wippe mit Kontrollfenster, rocker with bell symbol=Wippe Symbol Klingel, rocker with light symbol=Wippe Symbol Licht, blind rocker=Jalousiewippe, socket with shutters=Steckdose mit Kinderschutz, socket with hinged lid=Steckdose mit Klappdeckel, socket with USB-C=Steckdose mit USB-C, socket with label field=Steckdose mit Beschriftungsfeld, dimmer cover=Dimmerabdeckung, blank plate=Blindabdeckung, cable outlet=Leitungsauslass, RJ45 faceplate=Zentralstück UAE, TV/SAT faceplate=Zentralstück Antenne, speaker faceplate=Zentralstück Lautsprecher, thermostat cover=Abdeckung Raumthermostat, key switch cover=Abdeckung Schlüsselschalter, motion sensor 180°=Bewegungsmelder-Aufsatz 180°, KNX push button=KNX-Tastsensor, timer cover=Zeitschaltuhr-Aufsatz, pull switch cover=Abdeckung Zugschalter
switchColour|pure white gloss=reinweiß glänzend, pure white matt=reinweiß matt, cream=cremeweiß, light grey=lichtgrau, anthracite=anthrazit, matt black=schwarz matt, aluminium=alu, stainless steel=Edelstahl
gangs|1, 2, 3, 4, 5
curve|B, C, D
rating|2, 4, 6, 10, 13, 16, 20, 25, 32, 40, 50, 63
poles|1P, 1P+N, 2P, 3P, 3P+N
breakingCapacity|6, 10, 15
rcboRating|B6, B10, B13, B16, B20, B25, B32, C10, C16, C20, C32
rcdRating|25, 40, 63, 80, 100
rcdCurrent|30, 100, 300
rcdPoles|2P, 4P
rcdType|A, F, B
fuseSize|NH000, NH00, NH1
fuseRating|16, 20, 25, 35, 40, 50, 63, 80, 100
motorPower|3, 4, 5.5=5,5, 7.5=7,5, 11, 15, 18.5=18,5, 22, 30, 37
coil|24 V DC, 24 V AC, 110 V AC, 230 V AC, 400 V AC
contacts|1NO=1S, 1NC=1Ö, 1NO+1NC=1S+1Ö
overloadRange|0.63-1=0,63-1, 1-1.6=1-1,6, 1.6-2.5=1,6-2,5, 2.5-4=2,5-4, 4-6.3=4-6,3, 6.3-10=6,3-10, 10-16, 16-20, 20-25
boardSize|1-row 12 modules=1-reihig 12 TE, 2-row 24 modules=2-reihig 24 TE, 3-row 36 modules=3-reihig 36 TE, 4-row 48 modules=4-reihig 48 TE, 5-row 60 modules=5-reihig 60 TE
mounting|surface=AP, flush=UP, cavity wall=Hohlwand
cabinetHeight|500, 650, 800, 950, 1100, 1250, 1400
cabinetWidth|300, 550, 800, 1050, 1300
protection|IP44, IP54, IP66
boxSize|80x80x52, 110x110x67, 150x110x70, 190x150x77, 240x190x95, 300x230x110, 380x300x120
boxColour|light grey=lichtgrau, white=weiß, black=schwarz
controlCable|YSLY-JZ, YSLY-OZ, YSLCY-JZ, HSLH-JZ, LiYCY
controlCores|3, 4, 5, 7, 10, 12, 18, 25
controlSection|0,5, 0,75, 1, 1,5, 2,5
powerCable|NHXMH-J, N2XH-J, NHXH-J E30
powerCores|3, 4, 5
powerSection|1,5, 2,5, 4, 6, 10, 16
flexSection|0,75, 1, 1,5, 2,5
cablePack|coil 50 m=Ring 50 m, coil 100 m=Ring 100 m, drum 500 m=Trommel 500 m, cut to length=Schnittlänge
wire|H07V-K, H07Z-K, H07V-R
wireColour|black=schwarz, blue=blau, brown=braun, grey=grau, green/yellow=grün/gelb, red=rot, white=weiß, orange, violet=violett
terminal|feed-through terminal=Durchgangsklemme, earth terminal=Schutzleiterklemme, neutral disconnect terminal=N-Trennklemme, double-deck terminal=Doppelstockklemme
terminalSection|1.5=1,5, 2.5=2,5, 4, 6, 10, 16
connection|screw=Schraubanschluss, spring=Zugfeder, push-in=Push-in
lugSection|10, 16, 25, 35, 50, 70, 95, 120
bolt|M6, M8, M10, M12
boltLength|16, 20, 25, 30, 40, 50, 60, 80, 100
thread|M16, M20, M25, M32, M40, M50, M63
glandPart|locknut=Gegenmutter, blanking plug=Verschlussschraube, strain relief gland=Verschraubung mit Zugentlastung
glandMaterial|polyamide grey=Polyamid grau, polyamide black=Polyamid schwarz, brass=Messing, stainless steel=Edelstahl
conduitPart|coupler=muffe, bend=bogen, saddle=schelle, end cap=endtülle
trunkingPart|internal corner=Inneneck, external corner=Außeneck, flat angle=Flachwinkel, tee=T-Stück, end cap=Endstück
trunkingSize|20x35, 30x45, 40x40, 40x60, 40x90, 60x60, 60x110, 60x150
trayPart|bend 90°=Bogen 90°, bend 45°=Bogen 45°, tee=T-Abzweig, crossing=Kreuzung, wall bracket=Wandausleger, cover 3 m=Deckel 3 m
trayWidth|100, 150, 200, 300, 400, 500, 600
steel|galvanised=verzinkt, hot-dip galvanised=feuerverzinkt, stainless steel=Edelstahl
luminaire|recessed spot=Einbaustrahler, track spot=Stromschienenstrahler, ceiling light=Deckenleuchte, wall light=Wandleuchte, pendant=Pendelleuchte, surface spot=Aufbaustrahler, bollard=Pollerleuchte
luminairePower|6, 9, 14, 20, 28
lightColour|2700, 3000, 4000
luminaireColour|white=weiß, black=schwarz, silver=silber
driver|on/off=schaltbar, dimmable=dimmbar, DALI
floodPower|10, 20, 30, 50, 100, 150, 200
panelSize|300x300, 600x600, 620x620, 1200x300
category|Cat.5e U/UTP, Cat.6 U/UTP, Cat.6A S/FTP
leadLength|0.25=0,25, 0.5=0,5, 1, 1.5=1,5, 2, 3, 5, 7.5=7,5, 10, 15, 20
leadColour|white=weiß, black=schwarz, blue=blau, red=rot, green=grün, yellow=gelb
ceePart|plug=Stecker, coupler=Kupplung, wall socket=Wandsteckdose, panel socket=Anbausteckdose, appliance inlet=Gerätestecker
ceeRating|16, 32, 63
ceePoles|3P 230 V, 4P 400 V, 5P 400 V
ceeProtection|IP44, IP67
drillDiameter|5, 6, 8, 10, 12, 14, 16, 20, 25
drillLength|160, 210, 260, 450, 600
screwdriverTip|PH1, PH2, PZ1, PZ2, T15, T20, T25, slotted 3.5 mm=Schlitz 3,5 mm, slotted 5.5 mm=Schlitz 5,5 mm
actuator|switch actuator=Schaltaktor, blind actuator=Jalousieaktor, dimming actuator=Dimmaktor, heating actuator=Heizungsaktor, binary input=Binäreingang
channels|2, 4, 6, 8, 12
`);

/** Maps each placeholder of families.js to its values, each `{ en, de }`. */
export const ATTRIBUTES = Object.fromEntries(ROWS.map(([name, values]) => [name, readWords(values)]));
