export default {
  add: "Add diary entry",
  empty: { title: "The diary is empty", message: "Note what was done each day, and what held you up." },
  title: "Diary entry",
  date: "Date",
  workDone: "Work done",
  staff: "Staff present",
  weather: "Weather",
  obstacles: "Obstacles",
  save: "Save entry",
  saved: "Diary entry saved",
  deleted: "Diary entry deleted",
};
