export default {
  unexpected: {
    status: 500,
    en: "Something went wrong. Please try again.",
    de: "Etwas ist schiefgegangen. Bitte noch einmal versuchen.",
  },
  unreachable: {
    status: 503,
    en: "The server cannot be reached. Check your reception and try again.",
    de: "Der Server ist nicht erreichbar. Bitte Empfang prüfen und noch einmal versuchen.",
  },
  serverNotReady: {
    status: 503,
    en: "The server is not ready just now. Try again in a minute.",
    de: "Der Server ist gerade nicht bereit. Bitte in einer Minute noch einmal versuchen.",
  },
  unreadableRequest: {
    en: "The server could not read what was sent. Please try again.",
    de: "Der Server konnte die Daten nicht lesen. Bitte noch einmal versuchen.",
  },
  requestTooLarge: { status: 413, en: "This is too much to send at once.", de: "Das ist zu viel auf einmal." },
  unknownRoute: {
    status: 404,
    en: "The server does not offer this. The app or the server may need an update.",
    de: "Der Server bietet das nicht an. Vielleicht braucht die App oder der Server ein Update.",
  },
  cancelled: { en: "This was cancelled.", de: "Das wurde abgebrochen." },
  notFound: { status: 404, en: "This no longer exists.", de: "Das gibt es nicht mehr." },
};
