/** A job's sections in the order shown, by the kind of record each holds. */
export const SECTION_ICONS = {
  timeEntry: "clock-outline",
  materialLine: "package-variant-closed",
  measurement: "tape-measure",
  testReading: "gauge",
  diaryEntry: "notebook-outline",
  materialOrder: "truck-outline",
  workReport: "file-sign",
};
