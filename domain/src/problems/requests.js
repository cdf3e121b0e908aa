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
  notFound: { status: 404, en: "This no longer exists.", de: "Das gibt es nicht mehr." },
};
