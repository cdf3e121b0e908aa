// What the clerk should know about a delivery that can be used.
export default {
  fileCutOff: {
    en: "“%{file}” ends in the middle of a row, so part of it is probably missing.",
    de: "„%{file}“ endet mitten in einer Zeile. Vermutlich fehlt ein Teil.",
  },
  lineCountOff: {
    en: "The line count of “%{file}” is off: it should have %{stated} lines, but has %{found}. Part of it may be missing.",
    de: "Die Zeilenzahl von „%{file}“ stimmt nicht: Es sollten %{stated} Zeilen sein, es sind aber %{found}. Vielleicht fehlt ein Teil.",
  },
  volumeMissing: {
    en: "The file %{file} belongs to this delivery, but is missing.",
    de: "Die Datei %{file} gehört zu dieser Lieferung, fehlt aber.",
  },
  filesLeftOut: {
    en: "Files that were not read: %{count}, such as “%{file}”.",
    de: "Nicht gelesene Dateien: %{count}, zum Beispiel „%{file}“.",
  },
  sheetsLeftOut: {
    en: "Only the sheet “%{sheet}” was read. There are more lists on: %{others}.",
    de: "Nur das Blatt „%{sheet}“ wurde gelesen. Weitere Listen stehen auf: %{others}.",
  },
  severalCurrencies: {
    en: "The prices are in several currencies (%{currencies}). They are not converted.",
    de: "Die Preise stehen in mehreren Währungen (%{currencies}). Sie werden nicht umgerechnet.",
  },
  listWithoutTexts: {
    en: "No column of texts was found, so this list can only change articles that you already have.",
    de: "Es wurde keine Spalte mit Texten gefunden. Die Liste kann deshalb nur vorhandene Artikel ändern.",
  },
  listWithoutPrices: {
    en: "No prices were found. New articles have no price, and the others keep theirs.",
    de: "Es wurden keine Preise gefunden. Neue Artikel haben keinen Preis, die anderen behalten ihren.",
  },
  listWithoutUnits: {
    en: "No column of units was found. New articles are counted in pieces.",
    de: "Es wurde keine Spalte mit Einheiten gefunden. Neue Artikel werden in Stück gezählt.",
  },
  listWithoutAddresses: {
    en: "No column of addresses was found. Each new customer gets one site with no address.",
    de: "Es wurde keine Spalte mit Adressen gefunden. Jeder neue Kunde bekommt eine Baustelle ohne Adresse.",
  },
  customersJoinedByName: {
    en: "Rows with no customer number that were joined to an earlier row of the same name: %{count}, such as line %{line}.",
    de: "Zeilen ohne Kundennummer, die einer früheren Zeile mit demselben Namen zugeordnet wurden: %{count}, zum Beispiel Zeile %{line}.",
  },
  articlesWithoutPrice: {
    en: "Articles with no price: %{count}, such as in line %{line}.",
    de: "Artikel ohne Preis: %{count}, zum Beispiel in Zeile %{line}.",
  },
  otherPriceKinds: {
    en: "Prices left out because they are neither list nor net prices: %{count}, such as in line %{line}.",
    de: "Ausgelassene Preise, die weder Listen- noch Nettopreise sind: %{count}, zum Beispiel in Zeile %{line}.",
  },
  priceBasesConverted: {
    en: "Prices for an unusual quantity, converted to per 10, 100 or 1000: %{count}, such as in line %{line}.",
    de: "Preise für eine unübliche Menge, umgerechnet auf je 10, 100 oder 1000: %{count}, zum Beispiel in Zeile %{line}.",
  },
  tiersLeftOut: {
    en: "Tier prices and surcharges that are not applied: %{count}, such as in line %{line}.",
    de: "Nicht übernommene Staffelpreise und Zuschläge: %{count}, zum Beispiel in Zeile %{line}.",
  },
  unitsAssumed: {
    en: "Articles with no unit, counted in pieces: %{count}, such as in line %{line}.",
    de: "Artikel ohne Einheit, in Stück gezählt: %{count}, zum Beispiel in Zeile %{line}.",
  },
  eansLeftOut: {
    en: "Articles taken without their EAN, because it is incomplete: %{count}, such as in line %{line}.",
    de: "Artikel ohne ihre EAN übernommen, weil sie unvollständig ist: %{count}, zum Beispiel in Zeile %{line}.",
  },
  textsShortened: {
    en: "Very long texts that were shortened: %{count}, such as in line %{line}.",
    de: "Gekürzte, sehr lange Texte: %{count}, zum Beispiel in Zeile %{line}.",
  },
  strangeCharacters: {
    en: "Texts with unreadable letters: %{count}, such as in line %{line}. Another character set may help.",
    de: "Texte mit unlesbaren Buchstaben: %{count}, zum Beispiel in Zeile %{line}. Ein anderer Zeichensatz kann helfen.",
  },
  laterRecordUsed: {
    en: "Articles that appear more than once: %{count}, such as in line %{line}. The last row is used.",
    de: "Artikel, die mehrmals vorkommen: %{count}, zum Beispiel in Zeile %{line}. Die letzte Zeile gilt.",
  },
  repeatedRowsSkipped: {
    en: "Rows skipped because they repeat an earlier one: %{count}, such as line %{line}.",
    de: "Übersprungene Wiederholungen früherer Zeilen: %{count}, zum Beispiel Zeile %{line}.",
  },
  headingsAndTotalsSkipped: {
    en: "Rows of totals or repeated headings that were skipped: %{count}, such as line %{line}.",
    de: "Übersprungene Summen oder wiederholte Überschriften: %{count}, zum Beispiel Zeile %{line}.",
  },
};
