// Why one row of a file is unreadable.
export default {
  rowWithoutArticleNo: { en: "The article number is missing.", de: "Die Artikelnummer fehlt." },
  rowWithoutText: { en: "The article’s text is missing.", de: "Der Artikeltext fehlt." },
  rowWithoutName: { en: "The customer’s name is missing.", de: "Der Name des Kunden fehlt." },
  articleNoTooLong: {
    en: "The article number has more than %{maximum} characters.",
    de: "Die Artikelnummer hat mehr als %{maximum} Zeichen.",
  },
  cellTooLong: {
    en: "“%{value}” has more than %{maximum} characters.",
    de: "„%{value}“ hat mehr als %{maximum} Zeichen.",
  },
  numberSpoiled: {
    en: "A spreadsheet has turned the number into “%{value}”. Format that column as text and enter the number again.",
    de: "Ein Tabellenprogramm hat aus der Nummer „%{value}“ gemacht. Formatieren Sie die Spalte als Text und geben Sie die Nummer neu ein.",
  },
  numberTwice: {
    en: "Line %{line} has the same number with other values. That line is used.",
    de: "Zeile %{line} hat dieselbe Nummer mit anderen Angaben. Diese wird übernommen.",
  },
  severalCustomersOfName: {
    en: "Several of your customers have this name. Give the row a customer number.",
    de: "Mehrere Ihrer Kunden haben diesen Namen. Geben Sie der Zeile eine Kundennummer.",
  },
  unreadablePrice: { en: "“%{value}” is not a price.", de: "„%{value}“ ist kein Preis." },
  priceIsDate: {
    en: "A spreadsheet has turned the price into the date %{value}.",
    de: "Ein Tabellenprogramm hat aus dem Preis das Datum %{value} gemacht.",
  },
  unreadablePriceBasis: {
    en: "“%{value}” does not say how many the price is for.",
    de: "„%{value}“ sagt nicht, für welche Menge der Preis gilt.",
  },
  unreadableUnit: { en: "“%{value}” is not a unit.", de: "„%{value}“ ist keine Einheit." },
  tooFewCells: {
    en: "The row has fewer columns than the others.",
    de: "Die Zeile hat weniger Spalten als die anderen.",
  },
  tooManyCells: { en: "The row has more columns than the table.", de: "Die Zeile hat mehr Spalten als die Tabelle." },
  rowCutOff: { en: "The file ends in the middle of this row.", de: "Die Datei endet mitten in dieser Zeile." },
  recordIncomplete: { en: "Part of this row is missing.", de: "Ein Teil dieser Zeile fehlt." },
  fieldsShifted: {
    en: "The values are not in their places. A semicolon in the text can cause this.",
    de: "Die Angaben stehen nicht an ihrem Platz. Das kann an einem Semikolon im Text liegen.",
  },
  unknownRecord: { en: "This is not a DATANORM row.", de: "Das ist keine DATANORM-Zeile." },
  newArticleNoUnclear: {
    en: "The article is to get a new number, but the row does not say which.",
    de: "Der Artikel soll eine neue Nummer bekommen, aber die Zeile sagt nicht, welche.",
  },
  renumberingsClash: {
    en: "An earlier row already changes one of these two numbers.",
    de: "Eine frühere Zeile ändert schon eine dieser beiden Nummern.",
  },
};
