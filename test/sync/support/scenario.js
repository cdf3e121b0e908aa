import { loadJobs } from "@voltdocket/server/sync/jobData";
import { openNewDesk } from "../../support/officeDesk.js";
import { openPhone } from "../../support/phone.js";

/** A new company with its `office` API client and its technician's `phone`. Phones close when test `t` ends. */
export async function createScenario(t, server, companyOptions) {
  const desk = await openNewDesk(t, server, companyOptions);
  const { company, api: office, phone, assignJob, sign, exportJobs, signInOffice } = desk;

  return {
    company,
    office,
    phone,
    assignJob,
    signInOffice,

    /** Another device, already synced. */
    async addPhone(user = company.technician) {
      const added = await openPhone(server, user);
      t.after(() => added.close());
      await added.syncFully();
      return added;
    },

    /** Signs `job` on `phone` and exports it. No phone has pulled the export yet. */
    async exportJob(job) {
      await sign(job);
      await exportJobs([job]);
    },

    updateJob: (job, fields) => office.patch(`/office/jobs/${job.id}`, fields),

    /** The server's `{ job, records }`, or undefined. */
    loadJob: async (job) => (await loadJobs(server.db, company.id, [job.id]))[0],
  };
}
