/**
 * Each line lists ways to write one thing, and each of them finds the others.
 * `#` stands for a number in front. A leading `-` lets a short form also end a compound, as in "Mantelltg".
 */
export const ABBREVIATIONS = `
#p, #pol, #polig, #pole, #poles
#f, #fach, #fa, #er
#g, #gang
#w, #way
#leiter, #adrig, #adr
#c, #core, #conductor
#reihig, #reihen, #rhg, #row
#a, #amp, #amps, #ampere
#v, #volt
#w, #watt
#m, #mtr, #meter, #metre
#in, #inch, #zoll
#ft, #foot, #feet
#awg, #gauge, #ga
#grad, #deg, #degree
#st, #stk, #stck, #stück
#pk, #pcs, #pack
#te, #ple, #module
#ph, #phase, #phasig
#mm, #quadrat
#ma
#ka
#ah
#kw
#cm
#lm
#k

1p, 1 pol, 1 polig, 1 pole, einpolig, single pole, sp
2p, 2 pol, 2 polig, 2 pole, zweipolig, double pole, two pole, dp
3p, 3 pol, 3 polig, 3 pole, dreipolig, triple pole, three pole, tp
4p, 4 pol, 4 polig, 4 pole, vierpolig, four pole
1f, 1 fach, einfach
2f, 2 fach, zweifach, doppel
3f, 3 fach, dreifach
4f, 4 fach, vierfach
1g, 1 gang, one gang, single gang, single
2g, 2 gang, two gang, double gang, double, dbl
1 way, one way
2 way, two way, 2 wege, zweiwege
3 way, three way, 3 wege, dreiwege
1ph, 1 phase, 1 phasig, einphasig, single phase
3ph, 3 phase, 3 phasig, dreiphasig, three phase, drehstrom

schwarz, sw, schw
weiß, ws, wß
reinweiß, rws, rw
cremeweiß, cws
polarweiß, pws, pw
alpinweiß, aws
verkehrsweiß, vws
studioweiß, stws
grau, gr
lichtgrau, lgr
hellgrau, hgr
dunkelgrau, dgr
blau, bl
hellblau, hbl
dunkelblau, dbl
braun, br, bn
rot, rt
grün, gn
gelb, ge
transparent, transp
glänzend, glz, gl
grün gelb, gelb grün, gn ge, ge gn
anthrazit, anth, anthr
silber, si
aluminium, aluminum, alu, al
edelstahl, eds, edst, va, niro
verzinkt, verz, vz
kupfer, cu
messing, ms
kunststoff, kst, kunstst
halogenfrei, hf, hfr
isoliert, isol, iso
leitung, -ltg
verschraubung, verschr
abdeckung, -abd, abdeck
steckdose, steckd, stkd, sd
schuko, schutzkontakt
kinderschutz, kindersicherung, berührungsschutz, kisi
gerätedose, schalterdose
abzweigdose, abzweigkasten, verteilerdose, verbindungsdose
leerrohr, wellrohr, installationsrohr, isolierrohr
hutschiene, tragschiene, din schiene
phasenschiene, kammschiene
stromstoßschalter, stromstoßrelais
netzwerkkabel, datenkabel, lan kabel
netzwerkdose, datendose, lan dose, uae
glasfaser, lichtwellenleiter, lwl
feuerwehr, fw
prüfgerät, testgerät, tester
sirene, signalgeber
aufputz, ap
unterputz, up
feuchtraum, fr
hohlwand, hw
leitungsschutzschalter, ls schalter, ls, lss, sicherungsautomat, automat
fehlerstromschutzschalter, fi schutzschalter, fi schalter, fi, rcd, rccb
fi ls, ls fi, rcbo
brandschutzschalter, afdd
hauptleitungsschutzschalter, sls
überspannungsschutz, überspannungsableiter, üss, spd
unterverteilung, unterverteiler, kleinverteiler, uv
potentialausgleichsschiene, potenzialausgleichsschiene, pas
leitungsführungskanal, lf kanal, kabelkanal
brüstungskanal, br kanal
aderendhülse, aeh
bewegungsmelder, bwm
rauchwarnmelder, rauchmelder, rwm
brandmelderzentrale, brandmeldezentrale, bmz
handfeuermelder, handmelder, druckknopfmelder, dkm, mcp
vorschaltgerät, evg
transformator, trafo
netzteil, netzgerät, stromversorgung, spannungsversorgung, psu
akku, batterie
trommel, tr
ring, ri, rg

black, blk, bk
white, wht, wh
grey, gray, gry, gy
blue, blu
brown, brn
green, grn
yellow, yel, ylw
orange, org
ivory, ivy
green yellow, gn ye, g y
galvanised, galvanized, galv
stainless steel, stainless, ss
copper, cu
circuit breaker, breaker, mcb, cb, bkr, brkr
residual current device, residual current, rcd, rccb
ground fault, gfci, gfi
surge protector, surge protection, spd
consumer unit, fuse board, cu
distribution board, db
twin earth, t e
socket, skt
back box, pattress
wall plate, faceplate, cover plate
wire nut, wire connector
cable tie, zip tie, tie wrap
tamper resistant, tr
weather resistant, wr
arc fault, afci, afdd
set screw, ss
square, sq
receptacle, outlet, recep, recpt, rcpt
switch, sw
switched, swd, sw
fused connection unit, fused spur, fcu
junction box, j box, jb
steel wire armoured, armoured, armored, swa
low smoke, lszh, lsoh, lsf
weatherproof, wp
liquid tight, sealtight, lt, lfmc, lfnc
rain tight, rt
romex, nm b
kcmil, mcm
knockout, ko
conduit, cond, cndt
connector, conn
coupling, cplg
stranded, str
solid, sol
ground, gnd, grd
bracket, brkt
mounting, mtg
enclosure, encl
transformer, xfmr
power supply, psu
motion detector, motion sensor, pir
manual call point, call point, mcp
emergency, emerg, em
shielded, screened, shld
lamp, bulb
isolator, disconnect, disconnector
smoke alarm, smoke detector
`;

/** Texts often leave these out, so a query never insists on them. */
export const SILENT_UNITS = "mm, in, awg, deg";
export const FILLER_WORDS = "and, for, with, of, the, und, für, mit, der, die, das";

/** What follows one of these is not the article itself, as in "key for call point". */
export const ASIDE_WORDS = "for, with, without, für, f, zu, zum, zur, mit, ohne";
