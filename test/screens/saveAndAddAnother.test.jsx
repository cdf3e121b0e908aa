import { screen, waitFor } from "@testing-library/react-native";
import { goTo, renderApp, tap, type } from "./support/renderApp";

const getFormPath = (job) => `/jobs/${job.id}/readings/new`;

/** Simulates a busy database: statements that delete a draft wait until the returned function is called. */
async function blockDraftDeletion({ device, records }) {
  const connection = await device.openDatabase(`records-${records.userId}.db`);
  const { runAsync } = connection;
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  connection.runAsync = async (sql, params) => {
    if (sql.startsWith("DELETE FROM drafts")) await unblocked;
    return runAsync(sql, params);
  };
  return unblock;
}

/** Saves a reading of 200, and types 300 for the next one while the first draft is still being deleted. */
async function typeSecondReading() {
  const app = await renderApp({ seed: ({ addJob }) => addJob(), path: getFormPath });
  await type("Circuit", "F3 Oven");
  await type("Value", "200");
  const unblockDraftDeletion = await blockDraftDeletion(app);
  await tap("Save and add another");
  await screen.findByText("Reading saved");
  await type("Value", "300");
  return { ...app, unblockDraftDeletion };
}

test("a save is accepted while the previous record's draft is being deleted", async () => {
  const { records, seeded: job, unblockDraftDeletion } = await typeSecondReading();

  await tap("Save reading");
  unblockDraftDeletion();

  const expectedRecords = { testReading: [{ value: "200" }, { value: "300" }] };
  await waitFor(async () => expect(await records.ofJob(job.id)).toMatchObject(expectedRecords));
});

test("deleting the previous record's draft keeps the next record's draft", async () => {
  const { seeded: job, unblockDraftDeletion } = await typeSecondReading();

  unblockDraftDeletion();
  await tap("Back");
  await goTo(getFormPath(job));

  expect(await screen.findByDisplayValue("300")).toBeOnTheScreen();
});
