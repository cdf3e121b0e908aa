export default {
  add: "Eintrag schreiben",
  empty: {
    title: "Noch kein Eintrag",
    message: "Halten Sie fest, was jeden Tag getan wurde und was Sie aufgehalten hat.",
  },
  title: "Bautagebuch",
  date: "Datum",
  workDone: "Erledigte Arbeit",
  staff: "Anwesend",
  weather: "Wetter",
  obstacles: "Hindernisse",
  save: "Eintrag speichern",
  saved: "Eintrag gespeichert",
  deleted: "Eintrag gelöscht",
};
