import { uploadFile } from "../upload.js";

// Any other failure says nothing about the file, which then simply goes again with the next sync.
const REFUSALS = ["notFound", "uploadChanged", "uploadTooLarge"];

/** Uploads one file whose report has arrived. Gives false if there is none. A file that is not made yet waits. */
export async function uploadNextFile({ api, device, records, outbox, signal }) {
  for (const queued of await outbox.sendableFiles()) {
    const file = await device.files.open(queued.name);
    if (!file) {
      if (!(await records.get("workReport", queued.reportId))) await outbox.forgetFile(queued);
      continue;
    }
    try {
      await uploadFile(api, { id: queued.id, purpose: "report", file }, { signal });
      await outbox.saveFile({ ...queued, state: "sent" });
    } catch (error) {
      if (!REFUSALS.includes(error.code)) throw error;
      await outbox.saveFile({ ...queued, state: "failed", problem: { code: error.code, params: error.params } });
    }
    return true;
  }
  return false;
}
