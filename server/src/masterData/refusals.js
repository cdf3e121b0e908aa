import { Problem } from "@voltdocket/domain/problem";

const LOCK_NOT_AVAILABLE = "55P03";

const REFUSALS = {
  articles_number: ["articleNumberTaken", "articleNo"],
  circuits_site: ["notFound", "siteId"],
  customers_number: ["customerNumberTaken", "number"],
  sites_customer: ["notFound", "customerId"],
  suppliers_name: ["supplierNameTaken", "name"],
};

/** Throws a broken database constraint again as a sentence beside its field. */
export function explainConstraint(error) {
  const [code, field] = REFUSALS[error.constraint] ?? [];
  throw code ? new Problem(code, {}, field) : error;
}

/** A transaction for saving a form. A large import holds its supplier for longer than anyone would wait. */
export function formTransaction(db, work) {
  return db
    .transaction(async (tx) => {
      await tx.run("SET LOCAL lock_timeout = '2s'");
      return work(tx);
    })
    .catch((error) => explainConstraint(error.code === LOCK_NOT_AVAILABLE ? new Problem("catalogueBusy") : error));
}

export function found(row) {
  if (!row) throw new Problem("notFound");
  return row;
}
