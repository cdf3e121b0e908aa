const JOB_SECTIONS = {
  timeEntry: "times",
  materialLine: "material",
  measurement: "measurements",
  testReading: "readings",
  diaryEntry: "diary",
  materialOrder: "orders",
  workReport: "report",
};

/** In a form's route, this stands for the id of a record that is being added. */
export const NEW = "new";

/** The list of one kind of record on a job. */
export const sectionRoute = (entity, jobId) => `/jobs/${jobId}/${JOB_SECTIONS[entity]}`;

/** The screen on which a record is changed, or with no id added. */
export function formRoute(entity, { id = NEW, jobId }) {
  if (entity === "job") return id === NEW ? "/jobs/new" : `/jobs/${id}/edit`;
  if (entity === "materialOrder") return id === NEW && jobId ? `/orders/new?jobId=${jobId}` : `/orders/${id}`;
  if (entity === "workReport") return sectionRoute(entity, jobId);
  return entity in JOB_SECTIONS ? `${sectionRoute(entity, jobId)}/${id}` : null;
}
