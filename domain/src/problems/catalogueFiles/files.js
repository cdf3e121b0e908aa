// Why a whole delivery is refused, or what the clerk is asked before it can be read.
export default {
  notACatalogue: {
    en: "“%{file}” is not a catalogue. Choose DATANORM files or a price list in CSV or XLSX, loose or as a ZIP.",
    de: "„%{file}“ ist kein Katalog. Wählen Sie DATANORM-Dateien oder eine Preisliste als CSV oder XLSX, einzeln oder als ZIP.",
  },
  notACustomerList: {
    en: "“%{file}” is not a customer list. Choose a table in CSV or XLSX.",
    de: "„%{file}“ ist keine Kundenliste. Wählen Sie eine Tabelle als CSV oder XLSX.",
  },
  noArticlesInFile: {
    en: "There are no articles or prices in these files. Ask the supplier for the article file.",
    de: "Diese Dateien enthalten keine Artikel und keine Preise. Bitten Sie den Lieferanten um die Artikeldatei.",
  },
  noCustomersInFile: { en: "There are no customers in this file.", de: "Diese Datei enthält keine Kunden." },
  fileIsEmpty: {
    en: "“%{file}” is empty. Save or download it again.",
    de: "„%{file}“ ist leer. Speichern oder laden Sie die Datei noch einmal.",
  },
  fileDamaged: {
    en: "“%{file}” is damaged or incomplete. Save or download it again.",
    de: "„%{file}“ ist beschädigt oder unvollständig. Speichern oder laden Sie die Datei noch einmal.",
  },
  fileHasPassword: {
    en: "“%{file}” has a password. Unpack it first, then choose the files inside.",
    de: "„%{file}“ hat ein Passwort. Entpacken Sie die Datei zuerst und wählen Sie dann ihren Inhalt.",
  },
  saveAsXlsx: {
    en: "“%{file}” is an old or protected kind of spreadsheet. Open it and save it as XLSX, with no password.",
    de: "„%{file}“ ist eine alte oder geschützte Tabelle. Öffnen Sie sie und speichern Sie sie als XLSX ohne Passwort.",
  },
  oneListAtATime: {
    en: "“%{first}” and “%{second}” are both lists. Import them one after the other.",
    de: "„%{first}“ und „%{second}“ sind zwei Listen. Lesen Sie sie nacheinander ein.",
  },
  noSuchSheet: {
    en: "There is no sheet “%{sheet}”. The sheets are: %{sheets}.",
    de: "Es gibt kein Blatt „%{sheet}“. Die Blätter heißen: %{sheets}.",
  },
  datanormWithoutHeader: {
    en: "The beginning of “%{file}” is missing or damaged. Download it again, and choose it together with the supplier’s other files.",
    de: "Der Anfang von „%{file}“ fehlt oder ist beschädigt. Laden Sie die Datei neu und wählen Sie sie zusammen mit den anderen Dateien des Lieferanten.",
  },
  datanormVersion: {
    en: "“%{file}” is DATANORM %{version}. Ask the supplier for DATANORM 4 or 5.",
    de: "„%{file}“ ist DATANORM %{version}. Bitten Sie den Lieferanten um DATANORM 4 oder 5.",
  },
  lineTooLong: {
    en: "Line %{line} of “%{file}” is far too long for a list. Save or download the file again.",
    de: "Zeile %{line} in „%{file}“ ist viel zu lang für eine Liste. Speichern oder laden Sie die Datei noch einmal.",
  },
  sameNumberThroughout: {
    en: "A great many rows have the same article number, so this cannot be a catalogue.",
    de: "Sehr viele Zeilen haben dieselbe Artikelnummer. Das kann kein Katalog sein.",
  },
  deliveryTooLarge: {
    en: "These files hold more than %{megabytes} MB. Import them in several parts.",
    de: "Diese Dateien enthalten mehr als %{megabytes} MB. Lesen Sie sie in mehreren Teilen ein.",
  },
  workbookTooLarge: {
    en: "“%{file}” is too large for an XLSX file. Open it and save it as CSV.",
    de: "„%{file}“ ist zu groß für eine XLSX-Datei. Öffnen Sie sie und speichern Sie sie als CSV.",
  },
  tooManyFiles: {
    en: "There are more than %{maximum} files. Choose only those with articles and prices.",
    de: "Das sind mehr als %{maximum} Dateien. Wählen Sie nur die mit Artikeln und Preisen.",
  },
  tooManyArticles: {
    en: "There are more than %{millions} million articles. Import them in several parts.",
    de: "Das sind mehr als %{millions} Millionen Artikel. Lesen Sie sie in mehreren Teilen ein.",
  },
  tooManyGroups: {
    en: "There are more than %{maximum} product groups. Remove that column from the list.",
    de: "Das sind mehr als %{maximum} Warengruppen. Entfernen Sie diese Spalte aus der Liste.",
  },
  tooManyRenumberings: {
    en: "More than %{maximum} articles get a new number. Ask the supplier for the complete catalogue instead.",
    de: "Mehr als %{maximum} Artikel bekommen eine neue Nummer. Bitten Sie den Lieferanten um den ganzen Katalog.",
  },
  tooManyCustomerRows: {
    en: "The list has more than %{maximum} rows. Import it in several parts.",
    de: "Die Liste hat mehr als %{maximum} Zeilen. Lesen Sie sie in mehreren Teilen ein.",
  },
  whichColumns: {
    en: "Which columns hold the article number and the text?",
    de: "In welchen Spalten stehen die Artikelnummer und der Text?",
  },
  whichCustomerColumns: {
    en: "Which column holds the customer’s name?",
    de: "In welcher Spalte steht der Name des Kunden?",
  },
  whichPriceColumn: {
    en: "The list has several prices. Which is the list price without VAT?",
    de: "Die Liste hat mehrere Preise. Welcher ist der Listenpreis ohne MwSt.?",
  },
  whichDecimalMark: {
    en: "The price %{value} in line %{line} can be read in two ways. Which is meant?",
    de: "Der Preis %{value} in Zeile %{line} lässt sich auf zwei Arten lesen. Was ist gemeint?",
  },
};
