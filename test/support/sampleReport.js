import { parseRecord } from "@voltdocket/domain/records";
import { randomUUID } from "node:crypto";
import { previewReport } from "../../src/services/report/previewReport.js";
import { traceStrokes } from "../../src/services/report/signature.js";

export const TECHNICIAN = { id: randomUUID(), displayName: "Tom Weber" };

const loops = (count) =>
  Array.from({ length: 24 * count }, (_, step) => ({
    x: 40 + step * 1.5 + 14 * Math.cos(step / 4),
    y: 90 + (30 - step / 8) * Math.sin(step / 4),
  }));

/** What a signature pad reads after someone has signed. */
export const scribble = (loopCount = 6) => ({
  png: Uint8Array.of(0x89, 0x50, 0x4e, 0x47, loopCount),
  strokes: [loops(loopCount), [{ x: 120, y: 50 }]],
  width: 360,
  height: 200,
});

export const materialLines = (count) =>
  Array.from({ length: count }, (_, index) => ({
    materialId: index + 1,
    articleNo: `A${1001 + index}`,
    text:
      index % 7 === 3
        ? "Residual current circuit breaker 4-pole 40 A 30 mA type A, for DIN rail, with test button"
        : "NYM-J 3x1,5 sheathed cable, grey",
    quantity: String(index + 1),
    unit: "m",
  }));

/** A signed report of these records, which need only their particular fields. It passes the real schemas. */
export function sampleReport({ language = "en", job: jobFields, company, signing, ...lists } = {}) {
  const job = {
    id: randomUUID(),
    number: "B-17",
    title: "Kitchen rewiring",
    description: "New oven circuit and six sockets.",
    siteId: randomUUID(),
    customerName: "Harbour Bakery",
    siteLabel: "Bakehouse",
    siteAddress: "Mill Lane 4, Whitby",
    ...jobFields,
  };
  const recordsOf = (entity) =>
    (lists[entity] ?? []).map(({ user = TECHNICIAN, ...fields }) => ({
      id: randomUUID(),
      userId: user.id,
      userName: user.displayName,
      ...parseRecord(entity, { jobId: job.id, timeZone: "Europe/Berlin", ...fields }),
    }));
  const entities = ["timeEntry", "materialLine", "measurement", "testReading", "diaryEntry"];
  const signature = (loopCount) => ({ fileId: randomUUID(), ...traceStrokes(scribble(loopCount).strokes) });
  const fields = {
    ...previewReport({
      job,
      records: Object.fromEntries(entities.map((entity) => [entity, recordsOf(entity)])),
      company: { name: "Brightwire Electrical", address: "Foundry Road 12, Whitby", phone: "01632 960123", ...company },
      user: TECHNICIAN,
      language,
      timeZone: "Europe/Berlin",
    }),
    date: "2027-01-07",
    signedAt: "2027-01-07T15:05:00Z",
    signerName: "Ada Marsh",
    customerSignature: signature(6),
    technicianSignature: signature(4),
    pdfRef: randomUUID(),
    ...signing,
  };
  return { id: randomUUID(), userId: TECHNICIAN.id, ...parseRecord("workReport", fields) };
}
