import { randomUUID } from "node:crypto";
import { UnreadableRow } from "../catalogueFiles/findings.js";

const fold = (text) =>
  text
    .toLowerCase()
    .replace(/stra(ß|ss)e/g, "str")
    .replace(/[\s,.]+/g, " ")
    .trim();

function listIn(lists, key) {
  if (!lists.has(key)) lists.set(key, []);
  return lists.get(key);
}

/** Gives each row to its customer: the one with its number or, where either has no number, with its name. */
function assignRows(rows, stored, findings) {
  const byNumber = new Map();
  const byName = new Map();
  const sitesOf = new Map();
  for (const site of stored.sites) listIn(sitesOf, site.customerId).push(site);

  const customers = [];
  function add({ id = randomUUID(), number, name }, old) {
    const customer = { id, number, name, old, storedSites: listIn(sitesOf, id), rows: [] };
    if (number) byNumber.set(number, customer);
    customers.push(customer);
    return customer;
  }
  const indexName = (customer) => listIn(byName, fold(customer.name)).push(customer) && customer;
  const namesakesOf = (row) => listIn(byName, fold(row.name));

  function likeliest(candidates, row) {
    if (candidates.length === 1) return candidates[0];
    const isAtAddress = ({ addressText }) => fold(addressText) === fold(row.addressText);
    return candidates.find(
      ({ storedSites, rows: earlier }) => storedSites.some(isAtAddress) || earlier.some(isAtAddress),
    );
  }

  function assignByNumber(row) {
    const unnumbered = () =>
      likeliest(
        namesakesOf(row).filter(({ number }) => !number),
        row,
      );
    const customer = byNumber.get(row.number) ?? unnumbered() ?? add(row);
    const [first] = customer.rows;
    if (first && fold(first.name) !== fold(row.name)) throw new UnreadableRow("numberTwice", { line: first.line });
    if (!first) byNumber.set(row.number, Object.assign(customer, { number: row.number, name: row.name }));
    customer.rows.push(row);
  }

  function assignByName(row) {
    const customer = namesakesOf(row).length === 0 ? indexName(add(row)) : likeliest(namesakesOf(row), row);
    if (!customer) throw new UnreadableRow("severalCustomersOfName");
    if (customer.rows.push(row) > 1) findings.count("customersJoinedByName", row);
  }

  function assignEach(chosen, assign) {
    for (const row of chosen) {
      try {
        assign(row);
      } catch (reason) {
        findings.addUnreadable(reason, {
          ...row,
          excerpt: [row.number, row.name, row.addressText].filter(Boolean).join(" · "),
        });
      }
    }
  }

  for (const customer of stored.customers) indexName(add(customer, customer));
  assignEach(
    rows.filter((row) => row.number),
    assignByNumber,
  );
  // Names are matched as the numbered rows leave them, so that a second import of the file matches in the same way.
  byName.clear();
  customers.forEach(indexName);
  assignEach(
    rows.filter((row) => !row.number),
    assignByName,
  );
  return customers.filter((customer) => customer.rows.length > 0);
}

/** The sites that a customer's rows add or move. A site is never removed, and a label given in the app stays. */
function planSites({ id: customerId, rows, storedSites }) {
  const keyOf = ({ label, addressText }, hasOwnLabel) => `${hasOwnLabel ? fold(label) : ""}\n${fold(addressText)}`;
  const known = new Map();
  const remember = (site) => [true, false].forEach((withLabel) => known.set(keyOf(site, withLabel), site));
  const siteOf = (row) => known.get(keyOf(row, row.hasOwnLabel));
  storedSites.forEach(remember);

  const listed = new Set(rows.map(siteOf));
  const unlisted = storedSites.filter((site) => !listed.has(site));
  const changes = [];
  for (const row of rows) {
    const isNamed = (site) => fold(site.label) === fold(row.label);
    const saysNothingNew =
      !row.addressText && [...storedSites, ...changes].some((site) => !row.hasOwnLabel || isNamed(site));
    if (siteOf(row) || saysNothingNew) continue;

    const index = unlisted.findIndex(
      row.hasOwnLabel ? isNamed : (site) => !site.addressText && storedSites.length === 1,
    );
    const [old] = index === -1 ? [] : unlisted.splice(index, 1);
    const site = {
      id: old?.id ?? randomUUID(),
      customerId,
      label: old?.label ?? row.label,
      addressText: row.addressText,
      old,
    };
    remember(site);
    changes.push(site);
  }
  return changes;
}

/** What the rows of a list would do to the `stored` customers and sites: each listed customer, with its `change`. */
export function planChanges(rows, stored, findings) {
  return assignRows(rows, stored, findings).map((customer) => {
    const { id, number, name, old } = customer;
    const sites = planSites(customer);
    const isSame = old?.name === name && old.number === number && sites.length === 0;
    return { id, number, name, oldName: old?.name, sites, change: !old ? "new" : isSame ? "unchanged" : "changed" };
  });
}
