import { Problem } from "@voltdocket/domain/problem";
import { createWording } from "../../locales/wording.js";
import { log } from "../../utils/log.js";
import { reportHtml } from "./reportHtml.js";

/** The customer sees this name on the attachment. Its end tells two reports of one job apart. */
export function pdfName({ heading, date, pdfRef }) {
  const { t } = createWording(heading.language);
  const name = [t("report.title"), heading.jobNumber, date, pdfRef.slice(0, 8)].join(" ");
  return `${name.replace(/\W+/g, "-")}.pdf`;
}

/**
 * Makes the report's PDF unless this phone has it. A report holds all that it prints, strokes included,
 * so this also works for one signed on another phone, and with no reception.
 */
export async function ensurePdf(device, report, name = pdfName(report)) {
  if (await device.files.open(name)) return name;
  try {
    const bytes = await device.print.toPdf(reportHtml(report));
    // Another caller may have been quicker, and its file may already be half uploaded.
    if (!(await device.files.open(name))) await device.files.write(name, bytes);
    return name;
  } catch (error) {
    log.error("Making a PDF failed", error);
    throw new Problem("pdfFailed");
  }
}

/** Tries again for each PDF that the queue is waiting for, and tells how many it made. */
export async function makeMissingPdfs(device, records) {
  let made = 0;
  for (const { id, name, reportId } of await records.waitingFiles()) {
    if (await device.files.open(name)) continue;
    const report = await records.get("workReport", reportId);
    if (report?.pdfRef === id && (await ensurePdf(device, report, name).catch(() => null))) made += 1;
  }
  return made;
}
