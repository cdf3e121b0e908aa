export default {
  required: { en: "Please fill this in.", de: "Bitte ausfüllen." },
  invalidValue: { en: "This is not right. Please check it.", de: "Das stimmt so nicht. Bitte prüfen." },
  tooLong: { en: "Shorten this to %{maximum} characters.", de: "Bitte auf %{maximum} Zeichen kürzen." },
  unstorableText: {
    en: "This text holds a character that cannot be saved. Please type it again.",
    de: "Der Text enthält ein Zeichen, das sich nicht speichern lässt. Bitte neu eintippen.",
  },
  dateOutOfRange: { en: "Choose a date between 2000 and 2099.", de: "Bitte ein Datum zwischen 2000 und 2099 wählen." },
  notANumber: { en: "Enter a number, such as 12 or 4.5.", de: "Bitte eine Zahl eingeben, etwa 12 oder 4,5." },
  notAboveZero: { en: "Enter more than 0.", de: "Bitte mehr als 0 eingeben." },
  numberTooLarge: { en: "Enter %{maximum} or less.", de: "Bitte höchstens %{maximum} eingeben." },
  tooManyDecimals: { en: "Use at most %{places} decimals.", de: "Bitte höchstens %{places} Stellen nach dem Komma." },
};
