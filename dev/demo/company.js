import { createHash } from "node:crypto";
import { createCompany, createUser, findUserByLogin, setPassword } from "@voltdocket/server/accounts/users";
import { startTrial } from "@voltdocket/server/licence/store";
import { findRecords } from "@voltdocket/server/sync/jobData";
import { openPhone } from "../../test/support/phone.js";
import { createPrinter } from "../server/print.js";
import { generateArticles } from "./articles.js";
import { toDatanorm } from "./datanorm.js";
import { ACTIVITY_TYPES, COMPANY, CUSTOMERS, PASSWORD, PEOPLE } from "./directory.js";
import { dayFromToday, doFieldWork } from "./fieldWork.js";
import { CALL_OUT_JOB, JOBS } from "./jobs.js";
import { addCustomer, importCatalogue, releaseMasterData } from "./masterData.js";

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));

/** The same names always give the same id, so a step that is repeated adds nothing. */
const idsWithin =
  (companyId) =>
  (...names) =>
    createHash("md5")
      .update([companyId, ...names].join("/"))
      .digest("hex")
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");

async function findOrCreateCompany(db, users) {
  const known = await findUserByLogin(db, users.olivia.login);
  if (known) return known.companyId;
  return db.transaction(async (tx) => {
    const { id } = await createCompany(tx, COMPANY);
    await startTrial(tx, id);
    for (const user of Object.values(users)) await setPassword(tx, (await createUser(tx, id, user)).id, user.password);
    return id;
  });
}

async function releaseDirectoryAndCatalogue(api, idOf, articleCount) {
  await api.put("/office/company", COMPANY);
  for (const name of ACTIVITY_TYPES) await api.put(`/office/activity-types/${idOf("activityType", name)}`, { name });
  for (const customer of CUSTOMERS) {
    const sites = customer.sites.map((site) => ({
      ...site,
      id: idOf("site", site.label),
      circuits: site.circuits.map((circuit) => ({ ...circuit, id: idOf("circuit", circuit.name) })),
    }));
    await addCustomer(api, { ...customer, id: idOf("customer", customer.name), sites });
  }
  const files = [{ name: "DATANORM.001", bytes: toDatanorm([...generateArticles({ count: articleCount })]) }];
  await importCatalogue(api, { supplier: "Eastwick Electrical Wholesale", files });
  await releaseMasterData(api);
}

async function runJobs(phones, idOf) {
  const { api } = phones.olivia;
  for (const [name, plan] of Object.entries(JOBS)) {
    const { title, description, site, technician, day, reaches } = plan;
    const phone = phones[technician];
    const id = idOf("job", name);
    const planning = { siteId: idOf("site", site), plannedDate: dayFromToday(day), assignedUserId: phone.userId };
    await api.post("/office/jobs", { id, title, description, ...planning });
    if (plan.times) await doFieldWork(phone, id, plan, (...names) => idOf("job", name, ...names));
    if (reaches) await api.post("/office/exports", { id: idOf("export", name), jobIds: [id] });
    if (reaches === "invoiced") await api.post("/office/jobs/invoiced", { jobIds: [id] });
    if (plan.lateMaterialLine) {
      // The phone has not pulled the export yet, so the server stores this line as a late entry.
      await phone.edit("materialLine", idOf("lateEntry", name), { jobId: id, ...plan.lateMaterialLine });
      await phone.syncFully();
    }
  }
}

async function fill(server, users, idOf, articleCount) {
  const print = createPrinter();
  const phones = {};
  try {
    for (const [name, user] of Object.entries(users)) {
      phones[name] = await openPhone(server, user, { device: { name: "Earlier phone", print } });
    }
    await releaseDirectoryAndCatalogue(phones.olivia.api, idOf, articleCount);
    await phones.sara.edit("job", idOf("job", "callOut"), { ...CALL_OUT_JOB, plannedDate: dayFromToday(0) });
    await runJobs(phones, idOf);
    for (const { api, account } of Object.values(phones)) await api.post("/auth/logout", account.getState().tokens);
  } finally {
    await Promise.all([print, ...Object.values(phones)].map((opened) => opened.close()));
  }
}

/**
 * Gives the server (`{ db, url }`) a company on trial, filled through the API by the app's own services.
 * Once its last job exists, the company is left as its users have changed it. `idOf` names what it holds.
 */
export async function loadDemoCompany(server, { articleCount = 20_000 } = {}) {
  const users = mapValues(PEOPLE, (person, name) => ({ ...person, login: `${name}@example.com`, password: PASSWORD }));
  const companyId = await findOrCreateCompany(server.db, users);
  const idOf = idsWithin(companyId);
  const [lastJob] = await findRecords(server.db, companyId, "job", [idOf("job", Object.keys(JOBS).at(-1))]);
  if (!lastJob) await fill(server, users, idOf, articleCount);
  return { users, idOf };
}
