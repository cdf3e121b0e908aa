export default {
  title: "Einstellungen",
  password: "Passwort ändern",
  server: "Server-Adresse",
  language: "Sprache",
  phoneLanguage: "Automatisch",
  signOut: "Abmelden",
  signOutKeeps: "Beim Abmelden wird nichts gelöscht. Zum Anmelden brauchen Sie wieder Empfang.",
  unsent: {
    one: "1 Eintrag ist noch nicht gesendet. Nach dem Abmelden wartet er hier, bis Sie sich wieder anmelden.",
    other:
      "%{count} Einträge sind noch nicht gesendet. Nach dem Abmelden warten sie hier, bis Sie sich wieder anmelden.",
  },
};
