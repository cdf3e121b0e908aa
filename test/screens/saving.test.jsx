import { screen, waitFor } from "@testing-library/react-native";
import { log } from "@/utils/log";
import { goTo, renderApp, tap, type } from "./support/renderApp";

const WORK_DONE = "Chased the north wall";

async function fillDiaryForm() {
  const app = await renderApp({ seed: ({ addJob }) => addJob(), path: (job) => `/jobs/${job.id}/diary/new` });
  await type("Work done", WORK_DONE);
  return app;
}

async function readDiaryTexts({ records, seeded: job }) {
  const { diaryEntry } = await records.ofJob(job.id);
  return diaryEntry.map((entry) => entry.workDone);
}

afterEach(() => jest.restoreAllMocks());

test("a save is confirmed by a notice and haptic feedback", async () => {
  const { device } = await fillDiaryForm();
  await tap("Save entry");

  expect(await screen.findByText("Diary entry saved")).toBeOnTheScreen();
  expect(device.haptics.confirm).toHaveBeenCalledTimes(1);
});

test("Undo deletes the record that was just added", async () => {
  const app = await fillDiaryForm();
  await tap("Save entry");
  await screen.findByText("Diary entry saved");
  expect(await readDiaryTexts(app)).toEqual([WORK_DONE]);

  await tap("Undo");

  await screen.findByText("Undone");
  expect(await readDiaryTexts(app)).toEqual([]);
});

test("a failed write verification links to the form with the input restored", async () => {
  const app = await fillDiaryForm();
  await app.records.db.exec(
    "CREATE TRIGGER ignore_insert BEFORE INSERT ON diary_entries BEGIN SELECT RAISE(IGNORE); END",
  );
  await tap("Save entry");
  await screen.findByText("Not all data saved – review");
  await app.records.db.exec("DROP TRIGGER ignore_insert");

  await tap("Back");
  await tap("Review");
  await screen.findByDisplayValue(WORK_DONE);
  await tap("Save entry");

  await waitFor(async () => expect(await readDiaryTexts(app)).toEqual([WORK_DONE]));
});

test("a render error shows the crash screen, and the draft survives it", async () => {
  const { records, seeded: job } = await fillDiaryForm();
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(log, "error").mockImplementation(() => {});

  // Formatting this invalid planned_date throws while the job screen renders.
  await records.db.run("UPDATE jobs SET planned_date = '2027-99-99'");
  await goTo(`/jobs/${job.id}`);
  await screen.findByText("Everything you saved or typed is still on this phone.");
  await records.db.run("UPDATE jobs SET planned_date = ?", [job.plannedDate]);

  await tap("Back to the start");
  await screen.findByText("Your jobs");
  await goTo(`/jobs/${job.id}/diary/new`);
  expect(await screen.findByDisplayValue(WORK_DONE)).toBeOnTheScreen();
});
