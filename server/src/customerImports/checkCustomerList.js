import { createFindings } from "../catalogueFiles/findings.js";
import { planChanges } from "./planChanges.js";
import { readCustomerList } from "./readCustomerList.js";

const SAMPLES_PER_CHANGE = 5;
const MAX_UNREADABLE_SHOWN = 1000;

/** Compares a list with the `stored` customers and sites. Gives the `report` for the clerk and the `changes` to save. */
export async function checkCustomerList(source, options, stored) {
  const unreadable = [];
  const findings = createFindings({
    onUnreadable: (rows) => unreadable.push(...rows.slice(0, MAX_UNREADABLE_SHOWN - unreadable.length)),
  });
  const { rows, ...list } = await readCustomerList(source, options, findings);
  const customers = planChanges(rows, stored, findings);
  const { warnings, unreadableCount } = await findings.finish();

  const [added, changed] = ["new", "changed"].map((wanted) => customers.filter(({ change }) => change === wanted));
  const report = {
    ...list,
    fileName: source.name,
    warnings,
    counts: {
      customers: customers.length,
      new: added.length,
      changed: changed.length,
      newSites: customers.flatMap(({ sites }) => sites).filter((site) => !site.old).length,
      unreadable: unreadableCount,
    },
    samples: [...changed.slice(0, SAMPLES_PER_CHANGE), ...added.slice(0, SAMPLES_PER_CHANGE)],
    unreadable: unreadable.sort((left, right) => left.line - right.line),
  };
  return { report, changes: [...added, ...changed] };
}
