import { sectionRoute } from "@/utils/routes";

/** A job's report screen, or below it a step of signing or an earlier report. */
export const reportRoute = (jobId, ...below) => [sectionRoute("workReport", jobId), ...below].join("/");
