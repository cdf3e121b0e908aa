import { date, id, optionalText, recordSchema, text } from "./fields.js";

export const diaryEntrySchema = recordSchema({
  jobId: id,
  date,
  weather: optionalText(120),
  staff: optionalText(500),
  workDone: text(4000),
  obstacles: optionalText(4000),
});
