import { startMemoryBackend } from "../../support/memoryBackend/index.js";
import { openPhone } from "../../support/phone.js";

/** A phone on its own in-memory backend. Both close when test `t` ends. */
export async function openMemoryPhone(t, phoneOptions) {
  const backend = await startMemoryBackend();
  const company = await backend.createCompany();
  const phone = await openPhone(backend, company.technician, phoneOptions);
  t.after(() => phone.close().then(backend.stop));
  return { phone, faults: backend.faults, serverRecords: company.records };
}
