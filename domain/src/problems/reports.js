export default {
  customerSignatureMissing: {
    en: "The customer has to sign, or give a reason why not.",
    de: "Der Kunde muss unterschreiben. Sonst bitte einen Grund angeben.",
  },
  signatureEmpty: {
    en: "Please sign in the white box first.",
    de: "Bitte zuerst im weißen Feld unterschreiben.",
  },
  signatureTooLong: {
    en: "That is too much for a signature. Clear the box and sign again.",
    de: "Das ist zu viel für eine Unterschrift. Bitte das Feld leeren und neu unterschreiben.",
  },
  pdfFailed: {
    status: 500,
    en: "The PDF could not be made. The signatures are saved. Please try again.",
    de: "Das PDF ließ sich nicht erstellen. Die Unterschriften sind gespeichert. Bitte noch einmal versuchen.",
  },
};
