export default {
  customerMissing: { en: "Choose a customer and site.", de: "Bitte Kunde und Baustelle wählen." },
  endNotAfterStart: { en: "The end must be after the start.", de: "Das Ende muss nach dem Beginn liegen." },
  timeOverlap: {
    status: 409,
    en: "This overlaps another of your times.",
    de: "Das überschneidet sich mit einer anderen Ihrer Zeiten.",
  },
  measurementEmpty: {
    en: "Enter a length, a width or a count, or the quantity itself.",
    de: "Bitte Länge, Breite oder Anzahl eingeben, oder gleich die Menge.",
  },
  measurementTooSmall: {
    en: "This comes to 0.00. Please check the numbers.",
    de: "Das ergibt 0,00. Bitte die Zahlen prüfen.",
  },
  noLines: { en: "Add at least one article.", de: "Bitte mindestens einen Artikel hinzufügen." },
  tooManyLines: { en: "At most %{maximum} lines fit here.", de: "Hier passen höchstens %{maximum} Zeilen." },
  jobLocked: {
    status: 409,
    en: "The office has exported this job, so it can no longer be changed.",
    de: "Das Büro hat diesen Auftrag exportiert. Er lässt sich nicht mehr ändern.",
  },
  notYourTime: { status: 403, en: "You can only change your own times.", de: "Sie können nur eigene Zeiten ändern." },
  reportFinal: {
    status: 409,
    en: "A signed report cannot be changed. Sign a new one.",
    de: "Ein unterschriebener Bericht bleibt, wie er ist. Bitte neu unterschreiben.",
  },
  orderAlreadySent: {
    status: 409,
    en: "This order has been sent, so it can no longer be changed.",
    de: "Diese Bestellung ist gesendet und lässt sich nicht mehr ändern.",
  },
  wouldVoidSignature: {
    status: 409,
    en: "This job is signed. After this change the report needs a new signature.",
    de: "Dieser Auftrag ist unterschrieben. Nach der Änderung braucht der Bericht eine neue Unterschrift.",
  },
  diskFull: {
    en: "This phone's storage is full. What you saved before is safe. Free some space and try again.",
    de: "Der Speicher ist voll. Was schon gespeichert war, ist sicher. Bitte Platz schaffen und noch einmal versuchen.",
  },
  appTooOld: {
    en: "Your data was saved by a newer Voltdocket. Please update the app.",
    de: "Ihre Daten stammen aus einem neueren Voltdocket. Bitte die App aktualisieren.",
  },
  notAllSaved: { status: 500, en: "Not all data saved – review", de: "Nicht alle Daten gespeichert – bitte prüfen" },
};
