import { generateArticles } from "../../../dev/demo/articles.js";
import { toDatanorm } from "../../../dev/demo/datanorm.js";
import { addCustomer, importCatalogue, releaseMasterData } from "../../../dev/demo/masterData.js";
import { addJob } from "../../support/officeJobs.js";

const BAKERY = { name: "Harbour Bakery", sites: [{ label: "Ground floor", addressText: "Mill Lane 4" }] };

/** Sets the scene for a journey through the office's own API calls. */
export async function officeOf(company) {
  const { api } = await company.office.signIn();
  const release = () => releaseMasterData(api);

  return {
    api,
    release,
    /** Phones get it with the next `release()`. */
    addCustomer: (customer) => addCustomer(api, { ...BAKERY, ...customer }),
    /** For the company's technician, at a new site and already due, unless `plan` says otherwise. */
    assignJob: (plan) => addJob(api, { assignedUserId: company.technician.id, ...plan }),
    getJob: (jobId) => api.get(`/office/jobs/${jobId}`),

    async releaseCatalogue({
      supplier = "Example wholesale",
      count = 300,
      articles = generateArticles({ count }),
    } = {}) {
      await importCatalogue(api, { supplier, files: [{ name: "DATANORM.001", bytes: toDatanorm([...articles]) }] });
      return release();
    },
  };
}
