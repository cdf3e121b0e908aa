export default {
  customerNumberTaken: {
    status: 409,
    en: "Another customer has this number. Choose a different one.",
    de: "Diese Nummer hat schon ein anderer Kunde. Bitte eine andere wählen.",
  },
  supplierRequired: { en: "Please choose the supplier.", de: "Bitte den Lieferanten wählen." },
  supplierNameTaken: {
    status: 409,
    en: "Another supplier has this name. Choose a different one.",
    de: "So heißt schon ein anderer Lieferant. Bitte einen anderen Namen wählen.",
  },
  articleNumberTaken: {
    status: 409,
    en: "This supplier already has an article with this number.",
    de: "Dieser Lieferant hat schon einen Artikel mit dieser Nummer.",
  },
  catalogueBusy: {
    status: 409,
    en: "The catalogue is being updated right now. Please save again in a minute.",
    de: "Der Katalog wird gerade aktualisiert. Bitte in einer Minute noch einmal speichern.",
  },
  unknownArticle: {
    en: "This supplier has no article with this number.",
    de: "Dieser Lieferant hat keinen Artikel mit dieser Nummer.",
  },
  pricesJump: {
    en: "Prices that would be over %{factor} times higher or lower than before: %{count}, such as article %{articleNo}. Check the quantity that the prices are for, and their decimal mark.",
    de: "Preise, die über %{factor}-mal höher oder niedriger wären als bisher: %{count}, zum Beispiel Artikel %{articleNo}. Bitte Preiseinheit und Dezimalzeichen prüfen.",
  },
  leadingZerosRestored: {
    en: "Article numbers that had lost their leading zeros and were matched to your articles: %{count}, such as %{articleNo}.",
    de: "Artikelnummern, denen die führenden Nullen fehlten und die Ihren Artikeln zugeordnet wurden: %{count}, zum Beispiel %{articleNo}.",
  },
  importFilesMissing: {
    en: "A file has not arrived in full. Please choose the files again.",
    de: "Eine Datei ist nicht vollständig angekommen. Bitte die Dateien noch einmal wählen.",
  },
  importTooDemanding: {
    en: "These files are too large to read at once. Save the list as CSV, or import it in parts.",
    de: "Die Dateien sind zu groß, um sie auf einmal zu lesen. Bitte als CSV speichern oder in Teilen importieren.",
  },
  importNotChecked: {
    status: 409,
    en: "This import has not been checked yet. Finish the check first.",
    de: "Dieser Import ist noch nicht geprüft. Bitte zuerst die Prüfung abschließen.",
  },
  importClosed: {
    status: 409,
    en: "This import has already been used or discarded.",
    de: "Dieser Import wurde schon übernommen oder verworfen.",
  },
  notACompleteList: {
    en: "These files look incomplete or hold only prices, so they cannot count as the complete list.",
    de: "Die Dateien wirken unvollständig oder enthalten nur Preise. Sie gelten deshalb nicht als vollständige Liste.",
  },
  workInterrupted: {
    status: 500,
    en: "The server could not finish this, and nothing was changed. Please try again.",
    de: "Der Server konnte das nicht abschließen. Es wurde nichts geändert. Bitte noch einmal versuchen.",
  },
};
