import { listLicences } from "../licence/store.js";

export const COMPANY_ARGUMENT = ["<company>", "its id, or its name if no other has the same"];

export async function findCompany(db, idOrName) {
  const matches = (await listLicences(db)).filter(({ id, name }) => idOrName === id || idOrName === name);
  if (matches.length === 1) return matches[0];
  throw new Error(`${matches.length || "No"} companies match "${idOrName}". Take the id from "company list".`);
}
