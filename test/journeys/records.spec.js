import { expect, test } from "./support/jobTest.js";

test("acceptance 5: length 4.5, width 2 and count 3 give 27.00", async ({ phone, office, job }) => {
  await phone.tapAll("Measurements", "Add measurement");
  await phone.type("Length", "4.5");
  await phone.type("Width", "2");
  await phone.type("Count", "3");
  await phone.see("Quantity: 27.00 m²");
  await phone.tap("Save measurement");

  const expectedRecords = { measurement: [{ position: "1", quantity: "27.00", unit: "m²" }] };
  await expect.poll(() => office.getJob(job.id)).toMatchObject({ records: expectedRecords });
});

test("a selected unit overrides the unit inferred from the dimensions", async ({ phone }) => {
  await phone.tapAll("Measurements", "Add measurement", "m³");
  await phone.type("Length", "2");
  await phone.type("Width", "3");

  await phone.see("Quantity: 6.00 m³");
});

test("acceptance 6: an insulation resistance of 0.8 MΩ is marked failed", async ({ phone }) => {
  await phone.tapAll("Test readings", "Add reading");
  await phone.type("Circuit", "F3 Oven");
  await phone.type("Value", "0,8");
  await phone.see("It must be 1 MΩ or more.");
  await phone.tap("Save reading");

  await expect(phone.control("F3 Oven Insulation 0.8 MΩ")).toContainText("Failed");
  await phone.tap("Back");
  await phone.see("1 failed");
});

test("the report preview warns of failed readings only", async ({ phone }) => {
  await phone.tapAll("Test readings", "Add reading");
  await phone.type("Circuit", "F3 Oven");
  await phone.type("Value", "200");
  await phone.tap("Save and add another");
  await expect(phone.field("Value")).toHaveValue("");
  await phone.type("Value", "0,8");
  await phone.tap("Save reading");
  await phone.control("Add reading").waitFor();
  await phone.tapAll("Back", "Finish and sign");

  await phone.see("1 test reading failed.");
});

test("tap budget: the next reading on the same circuit takes three taps", async ({ phone }) => {
  await phone.tapAll("Test readings", "Add reading");
  await phone.type("Circuit", "F3 Oven");
  await phone.type("Value", "200");
  await phone.tap("Save and add another");
  await expect(phone.field("Value")).toHaveValue("");

  const tapCount = await phone.countTaps(async () => {
    await phone.tapAll("RCD trip time", phone.field("Value"));
    await phone.pressKeys("28");
    await phone.tap("Save reading");
  });

  await expect(phone.control("F3 Oven RCD trip time 28 ms")).toContainText("Passed");
  expect(tapCount).toBe(3);
});

const EDIT_CASES = [
  {
    entity: "measurement",
    section: "Measurements",
    fields: { Length: "4" },
    edit: ["Length", "7"],
    expected: { quantity: "7.00" },
  },
  {
    entity: "testReading",
    section: "Test readings",
    fields: { Circuit: "F1", Value: "4" },
    edit: ["Value", "7"],
    expected: { value: "7" },
  },
  {
    entity: "diaryEntry",
    section: "Diary",
    fields: { "Work done": "Set 4 boxes" },
    edit: ["Work done", "Set 7 boxes"],
    expected: { workDone: "Set 7 boxes" },
  },
];

for (const { entity, section, fields, edit, expected } of EDIT_CASES) {
  test.describe(`a synced ${entity}`, () => {
    const RECORD_ROW = /4(\.00 m| MΩ| boxes)/;
    const pollRecords = (office, job) => expect.poll(async () => (await office.getJob(job.id)).records[entity]);

    test.beforeEach(async ({ phone, office, job }) => {
      await phone.tapAll(section, /^Add (?!material)/);
      for (const [label, value] of Object.entries(fields)) await phone.type(label, value);
      await phone.tap(/^Save \w+$/);
      await pollRecords(office, job).toHaveLength(1);
      await phone.tap(RECORD_ROW);
    });

    test("can be edited", async ({ phone, office, job }) => {
      await phone.type(...edit);
      await phone.tap(/^Save \w+$/);
      await pollRecords(office, job).toMatchObject([expected]);
    });

    test("is restored by Undo after its deletion has synced", async ({ phone, office, job }) => {
      await phone.tap("Delete");
      await pollRecords(office, job).toHaveLength(0);
      await phone.tap("Undo");
      await pollRecords(office, job).toHaveLength(1);
    });
  });
}
