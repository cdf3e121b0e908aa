import assert from "node:assert/strict";
import { test } from "node:test";
import { ENTITIES, RECORD_KINDS } from "@voltdocket/domain/records";
import translations from "../../src/locales/en/sync.js";
import { createWording } from "../../src/locales/wording.js";
import { describeDifferences, UNSHOWN_FIELDS } from "../../src/services/sync/describeItems.js";
import { CABLE, TYPED_JOB } from "../support/fieldWork.js";

const wording = createWording("en");

test("every field that can conflict has a label", () => {
  const editableEntities = ENTITIES.filter((entity) => entity !== "workReport");
  const fields = editableEntities.flatMap((entity) => Object.keys(RECORD_KINDS[entity].schema.shape));
  const coveredFields = [...Object.keys(translations.fields), ...UNSHOWN_FIELDS, "createdAt"];

  assert.deepEqual(
    fields.filter((field) => !coveredFields.includes(field)),
    [],
  );
});

test("a conflict does not reveal a net price", () => {
  const theirs = { ...CABLE, quantity: "5", price: "0.41", priceKind: "net" };

  assert.deepEqual(describeDifferences("materialLine", CABLE, theirs, wording), [
    { field: "quantity", label: "Quantity", mine: "12", theirs: "5" },
  ]);
});

test("a conflict over a job's site shows addresses instead of ids", () => {
  const mine = { ...TYPED_JOB, siteId: "site-1", customerName: "Harbour Bakery", siteAddress: "Mill Lane 4" };
  const theirs = { ...mine, siteId: "site-2", siteAddress: "Quay Street 9" };

  assert.deepEqual(describeDifferences("job", mine, theirs, wording), [
    {
      field: "site",
      label: "Customer and site",
      mine: "Harbour Bakery, Mill Lane 4",
      theirs: "Harbour Bakery, Quay Street 9",
    },
  ]);
});
