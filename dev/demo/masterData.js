import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { Problem } from "@voltdocket/domain/problem";
import { uploadFile } from "../../src/services/upload.js";

// What a clerk does in the Office tab, through the same calls. `api` is an office user's.

async function pollUntil(api, path, isDone) {
  for (let pause = 10; ; pause = Math.min(pause * 1.3, 200)) {
    const answer = await api.get(path);
    if (isDone(answer)) return answer;
    await sleep(pause);
  }
}

export const awaitRelease = (api) => pollUntil(api, "/office/release", ({ release }) => release.state !== "releasing");

export const awaitImport = (api, id) =>
  pollUntil(api, `/office/imports/${id}`, ({ state }) => state !== "reading" && state !== "applying");

export async function releaseMasterData(api) {
  await api.post("/office/release", {});
  const overview = await awaitRelease(api);
  if (overview.release.problem) throw Problem.from(overview.release.problem);
  return overview;
}

/** `files` are `{ name, bytes }`. */
export async function startImport(api, { supplier, files }) {
  const { id: supplierId } = await api.post("/office/suppliers", { name: supplier });
  const uploadIds = files.map(() => randomUUID());
  for (const [index, { name, bytes }] of files.entries()) {
    const file = { name, size: bytes.length, read: async (start, length) => bytes.subarray(start, start + length) };
    await uploadFile(api, { id: uploadIds[index], purpose: "catalogue", file });
  }
  return api.post("/office/imports", { supplierId, uploadIds });
}

export const checkCatalogue = async (api, delivery) => awaitImport(api, (await startImport(api, delivery)).id);

export async function acceptImport(api, id, { isCompleteList = false } = {}) {
  await api.post(`/office/imports/${id}/use`, { isCompleteList });
  return awaitImport(api, id);
}

export async function importCatalogue(api, delivery) {
  const checked = await checkCatalogue(api, delivery);
  const result = checked.problem ? checked : await acceptImport(api, checked.id, delivery);
  if (result.problem) throw Problem.from(result.problem);
  return result;
}

/** `sites` are `{ label, addressText, circuits }`. */
export async function addCustomer(api, { sites = [], ...fields }) {
  const add = (path, { id = randomUUID(), ...record }) => api.put(`/office/${path}/${id}`, record);
  const customer = { ...(await add("customers", fields)), sites: [] };
  for (const { circuits = [], ...siteFields } of sites) {
    const site = { ...(await add("sites", { ...siteFields, customerId: customer.id })), circuits: [] };
    for (const circuit of circuits) site.circuits.push(await add("circuits", { ...circuit, siteId: site.id }));
    customer.sites.push(site);
  }
  return customer;
}
