import { createWording } from "../../locales/wording.js";
import { reportTables } from "./reportTables.js";

const lines = (...parts) => parts.filter(Boolean).join("\n");

function describeSignatures(report, { t, format }) {
  const { heading, customerSignature, technicianSignature } = report;
  const signedAt = format.dateTime(report.signedAt, heading.timeZone);
  return [
    {
      label: t("report.customerSignature"),
      drawing: customerSignature,
      remark: customerSignature ? "" : t("report.absentBecause", { reason: report.customerAbsentReason }),
      caption: customerSignature ? lines(report.signerName, signedAt) : "",
    },
    {
      label: t("report.technicianSignature"),
      drawing: technicianSignature,
      remark: "",
      caption: lines(heading.userNames[report.userId] ?? report.userName, signedAt),
    },
  ];
}

/**
 * Every word of a report, in the language it was signed in, for the screen and the PDF alike.
 * Takes a signed report, or a preview, which has no date and no signatures yet.
 */
export function describeReport(report) {
  const { heading, snapshot } = report;
  const wording = createWording(heading.language);
  const { t, format } = wording;
  const jobNumber = t("report.jobNumber", { number: heading.jobNumber });
  const documentName = `${t("report.title")} · ${jobNumber}`;
  return {
    title: t("report.title"),
    reference: lines(jobNumber, report.date && format.longDate(report.date)),
    documentName,
    pageLabel: (page, pages) => `${documentName} · ${t("report.page", { page, pages })}`,
    company: { name: heading.companyName, details: lines(heading.companyAddress, heading.companyContact) },
    facts: [
      { label: t("report.customer"), value: heading.customerName },
      { label: t("report.site"), value: lines(heading.siteLabel, heading.siteAddress) },
      { label: t("report.job"), value: lines(snapshot.job.title, snapshot.job.description) },
    ],
    tables: reportTables(report, wording),
    confirmation: t("report.confirmation"),
    signatures: report.signedAt ? describeSignatures(report, wording) : [],
  };
}
