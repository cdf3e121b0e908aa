import { readTable, readWords } from "./table.js";

const MAIN_GROUPS = readWords(`Cables and containment=Kabel und Verlegung, Installation=Installation,
  Distribution=Verteilung, Switches and sockets=Schalter und Steckdosen, Lighting=Beleuchtung,
  Control gear=Steuerungstechnik, Data and building systems=Daten- und Gebäudetechnik, Tools=Werkzeug`);

// Code | name | unit | typical price | the details its texts state | what its products are called
const ROWS = readTable(`
0101|Cables and wires=Kabel und Leitungen|m|300|cores colour length|cable=Leitung, cable=Kabel, flex=Schlauchleitung, wire=Draht, stranded wire=Litze, cord=Schnur
0102|Conduit and trunking=Rohre und Kanäle|piece|14|size material colour|trunking=Kanal, conduit=Rohr, tray=Rinne, bend=Bogen, cover=Deckel, end cap=Endstück, coupler=Muffe, bracket=Ausleger, ladder=Leiter, divider=Trennsteg, corner=Eck, tee=Abzweig, hose=Schlauch, profile=Profil
0201|Boxes and enclosures=Dosen und Gehäuse|piece|9|size protection colour|box=Dose, enclosure=Gehäuse, case=Kasten, lid=Deckel, ring=Ring, flange=Flansch, grommet=Tülle, gasket=Dichtung
0202|Terminals and connectors=Klemmen und Verbinder|piece|3|section poles colour|terminal=Klemme, connector=Verbinder, ferrule=Hülse, lug=Kabelschuh, jumper=Brücke, strip=Leiste, marker=Schild, block=Block, pin=Stift
0203|Fixings=Befestigung|piece|1|thread material pack|screw=Schraube, clip=Schelle, gland=Verschraubung, anchor=Dübel, nut=Mutter, washer=Scheibe, holder=Halter, tie=Binder, hook=Haken, rod=Stange, angle=Winkel, tape=Band
0301|Circuit protection=Schutzgeräte|piece|60|curve poles breaking|breaker=Schutzschalter, fuse=Sicherung, isolator=Trennschalter, arrester=Ableiter, release=Auslöser, contact=Kontakt, monitor=Wächter
0302|Boards and cabinets=Verteiler und Schränke|piece|180|cabinet protection colour|board=Verteiler, cabinet=Schrank, rail=Schiene, door=Tür, plate=Platte, panel=Feld, meter=Zähler, plinth=Sockel, wall=Wand, lock=Schloss, support=Träger
0401|Switch ranges=Schalterprogramme|piece|16|gangs colour finish|switch=Schalter, socket=Steckdose, frame=Rahmen, rocker=Wippe, cover=Abdeckung, push button=Taster, insert=Einsatz, dimmer=Dimmer, centre plate=Zentralstück
0402|Plugs and couplers=Steckvorrichtungen|piece|22|current poles voltage protection|plug=Stecker, coupler=Kupplung, socket=Steckdose, adapter=Adapter, reel=Trommel, jack=Buchse, extension=Verlängerung
0501|Luminaires=Leuchten|piece|140|power light protection colour|luminaire=Leuchte, spotlight=Strahler, downlight=Downlight, floodlight=Fluter, reflector=Reflektor, diffuser=Wanne, pendant=Pendel, pole=Mast, lens=Linse
0502|Lamps and drivers=Lampen und Betriebsgeräte|piece|18|power cap light|lamp=Lampe, tube=Röhre, driver=Treiber, ballast=Vorschaltgerät, strip=Streifen, lampholder=Fassung, starter=Starter
0601|Contactors and relays=Schütze und Relais|piece|75|voltage current poles|relay=Relais, contactor=Schütz, module=Modul, power supply=Netzteil, transformer=Trafo, coil=Spule, inverter=Umrichter, controller=Regler, drive=Antrieb, converter=Wandler, filter=Filter
0701|Networks=Netzwerk|piece|35|network length colour|lead=Kabel, outlet=Dose, patch panel=Patchfeld, amplifier=Verstärker, aerial=Antenne, splitter=Weiche, gateway=Gateway, receiver=Empfänger
0702|Sensors and alarms=Sensoren und Melder|piece|95|voltage protection colour|detector=Melder, sensor=Sensor, actuator=Aktor, probe=Fühler, thermostat=Thermostat, sounder=Sirene, station=Station, fan=Lüfter, camera=Kamera, battery=Akku, valve=Ventil, chime=Gong
0801|Hand and power tools=Hand- und Elektrowerkzeug|piece|45|diameter material pack|pliers=Zange, drill=Bohrer, screwdriver=Schraubendreher, wrench=Schlüssel, knife=Messer, saw=Säge, tester=Prüfer, chisel=Meißel, cutter=Schneider, bag=Tasche, file=Feile
`);

export const GROUPS = ROWS.map(([code, name, unit, price, details, products]) => ({
  code,
  name: readWords(name)[0],
  mainName: MAIN_GROUPS[Number(code.slice(0, 2)) - 1],
  unit,
  price: Number(price),
  details: details.split(" "),
  products: readWords(products),
}));
