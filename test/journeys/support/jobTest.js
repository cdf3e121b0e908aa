import { test as base } from "./test.js";

export { expect } from "./test.js";

export const test = base.extend({
  job: async ({ office }, provide) => provide(await office.assignJob({ title: "Kitchen rewiring" })),

  /** The technician's phone with a released catalogue, showing the detail screen of `job`. */
  phone: async ({ company, office, job, openPhone }, provide) => {
    await office.releaseCatalogue();
    const phone = await openPhone(company.technician);
    await phone.tap(job.title);
    await provide(phone);
  },
});
