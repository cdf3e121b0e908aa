import { Problem } from "@voltdocket/domain/problem";
import { nextSigningTime } from "@voltdocket/domain/reports";
import { localDate } from "../../utils/dates.js";
import { pdfName } from "./reportPdf.js";
import { traceStrokes } from "./signature.js";

const pngFile = ({ fileId }) => ({ id: fileId, name: `signature-${fileId}.png` });

/**
 * The steps from a previewed report to a signed one. Each is kept as a draft of that job, so the customer's
 * signature outlasts a closed app, and changes that arrive meanwhile never slip under it.
 */
export function createSigning({ device, records, drafts }, jobId) {
  const key = `signing/${jobId}`;
  const current = async () => (await drafts.get(key)) ?? null;

  async function required() {
    const draft = await current();
    if (!draft) throw new Problem("notFound");
    return draft;
  }

  /** `drawn` is what the signature pad reads. */
  async function keepSignature(drawn) {
    const signature = { ...traceStrokes(drawn?.strokes ?? []), fileId: device.randomId() };
    await device.files.write(pngFile(signature).name, drawn.png);
    return signature;
  }

  async function replaceDraft(draft) {
    const outdated = (await current())?.customerSignature;
    await drafts.set(key, draft);
    if (outdated) await device.files.remove(pngFile(outdated).name);
  }

  async function setCustomer({ signerName = "", customerSignature = null, customerAbsentReason = "" }) {
    await replaceDraft({ ...(await required()), signerName, customerSignature, customerAbsentReason });
  }

  return {
    current,
    begin: (preview) => replaceDraft({ ...preview, id: device.randomId() }),
    nameSigner: (signerName) => setCustomer({ signerName }),
    excuseCustomer: (customerAbsentReason) => setCustomer({ customerAbsentReason }),

    async signAsCustomer(drawn) {
      const { signerName } = await required();
      await setCustomer({ signerName, customerSignature: await keepSignature(drawn) });
    },

    /** Saves the report and queues its files. The PDF is made afterwards, and the queue waits for it. */
    async signAsTechnician(drawn, now = new Date()) {
      const { id, ...draft } = await required();
      const earlier = await records.select("workReport", "WHERE job_id = ?", [jobId]);
      const fields = {
        ...draft,
        date: localDate(now),
        signedAt: nextSigningTime(earlier, now),
        technicianSignature: await keepSignature(drawn),
        pdfRef: device.randomId(),
      };
      const pngs = [fields.customerSignature, fields.technicianSignature].filter(Boolean).map(pngFile);
      const files = [...pngs, { id: fields.pdfRef, name: pdfName(fields) }].map((file) => ({ ...file, reportId: id }));
      const { saved } = await records.write([{ entity: "workReport", id, fields }], { files });
      await drafts.remove(key);
      return saved[0];
    },
  };
}
