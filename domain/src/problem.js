import accounts from "./problems/accounts.js";
import catalogueFiles from "./problems/catalogueFiles.js";
import fields from "./problems/fields.js";
import masterData from "./problems/masterData.js";
import office from "./problems/office.js";
import records from "./problems/records.js";
import reports from "./problems/reports.js";
import requests from "./problems/requests.js";
import sync from "./problems/sync.js";

/** Every refusal by code: its sentence in each language, and its HTTP status if that is not 400. */
export const PROBLEMS = {
  ...accounts,
  ...catalogueFiles,
  ...fields,
  ...masterData,
  ...office,
  ...records,
  ...reports,
  ...requests,
  ...sync,
};

/** A refusal that people can act on. The app words it from `code` and `params` in the user's language. */
export class Problem extends Error {
  /** `field` names the form field that the sentence belongs beside. */
  constructor(code, params = {}, field = undefined) {
    const { en, status = 400 } = PROBLEMS[code] ?? PROBLEMS.unexpected;
    super(en.replace(/%\{(\w+)\}/g, (_, name) => params[name]));
    this.name = "Problem";
    Object.assign(this, { code, params, field, status });
  }

  static from({ code, params, field }) {
    return new Problem(code, params, field);
  }

  toJSON() {
    return { code: this.code, message: this.message, params: this.params, field: this.field };
  }
}

function problemOfIssue(issue, input) {
  const value = issue.path.reduce((parent, key) => parent?.[key], input);
  const isEmpty = value == null || value === "";
  const named = Object.hasOwn(PROBLEMS, issue.message) ? issue.message : null;
  const params = issue.params ?? (issue.maximum === undefined ? {} : { maximum: Number(issue.maximum) });
  return new Problem(named ?? (isEmpty ? "required" : "invalidValue"), params, issue.path.join(".") || undefined);
}

/** Gives `{ data }`, or `{ problems }` with one entry for each fault. */
export function check(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  return success ? { data } : { problems: error.issues.map((issue) => problemOfIssue(issue, input)) };
}

/** Gives the cleaned value, or throws its first problem. */
export function parse(schema, input) {
  const { data, problems } = check(schema, input);
  if (problems) throw problems[0];
  return data;
}
