import { randomUUID } from "node:crypto";
import { downloadFile } from "../../src/services/upload.js";
import { readArchive } from "./exportArchive.js";
import { signJob } from "./fieldWork.js";
import { addJob } from "./officeJobs.js";
import { openPhone } from "./phone.js";

/** A company's office `api` and its technician's `phone`, with the steps that most tests of the office start from. */
export async function openDesk(server, company) {
  const { api, account } = await company.office.signIn();
  const phone = await openPhone(server, company.technician);

  async function assignJob(plan) {
    const job = await addJob(api, { assignedUserId: company.technician.id, ...plan });
    await phone.syncFully();
    return job;
  }

  async function sign(job, options) {
    const report = await signJob(phone, job.id, options);
    await phone.syncFully();
    return report;
  }

  return {
    company,
    api,
    phone,
    assignJob,
    sign,
    signInOffice: () => account.signIn(company.office),
    detailOf: (job) => api.get(`/office/jobs/${job.id}`),
    itemsOf: async (list, params) => (await api.get(`/office/${list}`, params)).items,
    exportJobs: (jobs, id = randomUUID()) => api.post("/office/exports", { id, jobIds: jobs.map((job) => job.id) }),
    contentsOf: async (made) => readArchive(await downloadFile(api, made.fileId)),
  };
}

/** The same for a new company, closed when test `t` ends. */
export async function openNewDesk(t, server, options) {
  const desk = await openDesk(server, await server.createCompany(options));
  t.after(() => desk.phone.close());
  return desk;
}
