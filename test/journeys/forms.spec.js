import { expect, test } from "./support/jobTest.js";
import { SMALL_PHONE } from "./support/openDevice.js";

const WORK_DONE = "Chased the north wall";

test.beforeEach(({ phone }) => phone.tapAll("Diary", "Add diary entry"));

test("a draft survives Back", async ({ phone }) => {
  await phone.type("Work done", WORK_DONE);
  await phone.tapAll("Back", "Add diary entry");

  await expect(phone.field("Work done")).toHaveValue(WORK_DONE);
});

test("a draft survives an app restart", async ({ phone, job }) => {
  await phone.type("Work done", WORK_DONE);
  // The draft is written asynchronously. Reading it back ensures that the write has finished.
  await phone.tapAll("Back", "Add diary entry");
  await expect(phone.field("Work done")).toHaveValue(WORK_DONE);
  await phone.restart();
  await phone.tapAll(job.title, "Diary", "Add diary entry");

  await expect(phone.field("Work done")).toHaveValue(WORK_DONE);
});

test("a draft for one job does not appear on another", async ({ phone, office }) => {
  const otherJob = await office.assignJob({ title: "Gym lights" });
  await phone.type("Work done", WORK_DONE);
  await phone.tap("Back");
  await phone.restart();
  await phone.tapAll(otherJob.title, "Diary", "Add diary entry");

  await expect(phone.field("Work done")).toHaveValue("");
});

test("saving deletes the draft", async ({ phone }) => {
  await phone.type("Work done", WORK_DONE);
  await phone.tapAll("Save entry", "Add diary entry");

  await expect(phone.field("Work done")).toHaveValue("");
});

test("a double tap on Save creates one record", async ({ phone, office, job }) => {
  await phone.type("Work done", WORK_DONE);
  await phone.control("Save entry").dblclick();

  await expect.poll(() => office.getJob(job.id)).toMatchObject({ records: { diaryEntry: [{ workDone: WORK_DONE }] } });
});

test("tap budget: one tap shows the keyboard, and one hides it", async ({ phone }) => {
  await expect(phone.field("Work done")).not.toBeFocused();
  await phone.tap("Show keyboard");
  await expect(phone.field("Work done")).toBeFocused();
  await phone.tap("Hide keyboard");
  await expect(phone.field("Work done")).not.toBeFocused();
});

test("the keyboard's Next key focuses the following field", async ({ phone }) => {
  await phone.field("Staff present").press("Enter");

  await expect(phone.field("Weather")).toBeFocused();
});

test("a validation error is scrolled into view", async ({ phone }) => {
  await phone.page.setViewportSize({ ...SMALL_PHONE, height: 480 });
  await phone.type("Obstacles", "Damp wall");
  await phone.field("Obstacles").scrollIntoViewIfNeeded();
  await expect(phone.field("Work done")).not.toBeInViewport();
  await phone.tap("Save entry");

  await expect(phone.text("Please fill this in.")).toBeInViewport();
});
