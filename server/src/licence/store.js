import { licenceStateAt, TRIAL_DAYS } from "@voltdocket/domain/licence";
import { Problem } from "@voltdocket/domain/problem";

/** A company's stored licence, judged by the server's clock. */
export const currentLicence = ({ licenceState, trialEndsAt }) => ({
  state: licenceStateAt({ state: licenceState, trialEndsAt }, new Date()),
  trialEndsAt,
});

export async function startTrial(db, companyId) {
  const company = await db.get(
    `UPDATE companies SET licence_state = 'trial', trial_ends_at = now() + make_interval(days => $2)
     WHERE id = $1 AND licence_state = 'unlicensed' AND trial_ends_at IS NULL
     RETURNING licence_state, trial_ends_at`,
    [companyId, TRIAL_DAYS],
  );
  if (!company) throw new Problem("trialUnavailable");
  return currentLicence(company);
}

export const setLicenceState = (db, companyId, state) =>
  db.run("UPDATE companies SET licence_state = $2 WHERE id = $1", [companyId, state]);

export async function listLicences(db) {
  const companies = await db.all("SELECT id, name, licence_state, trial_ends_at FROM companies ORDER BY name, id");
  return companies.map((company) => ({ id: company.id, name: company.name, ...currentLicence(company) }));
}
