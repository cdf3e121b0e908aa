import { openDesk } from "../../support/officeDesk.js";
import { test as base } from "./test.js";

export { expect } from "./test.js";

export const test = base.extend({
  /** The office's API client and a technician's phone in Node, for setting up field data. */
  desk: async ({ server, company }, provide) => {
    const desk = await openDesk(server, company);
    await provide(desk);
    await desk.phone.close();
  },

  /** The office user's tablet, on the Office tab. */
  tablet: async ({ company, openTablet }, provide) => {
    const tablet = await openTablet(company.office);
    await tablet.tap("Office");
    await provide(tablet);
  },
});
