import { test as base, expect } from "./support/test.js";

const toInstant = (time, date = "2027-01-07") => `${date}T${time}:00+01:00`;

const test = base.extend({
  job: async ({ office }, provide) => provide(await office.assignJob({ title: "Kitchen rewiring" })),

  /** Shows Today at 08:00, with `job` synced. */
  phone: async ({ company, job, openPhone }, provide) => {
    const phone = await openPhone(company.technician, { now: toInstant("07:00") });
    await phone.see(job.title);
    await phone.setClock(toInstant("08:00"));
    await provide(phone);
  },

  /** Returns a job's time entries on the server, as sorted strings such as "work 97" or "travel running". */
  getServerTimes: ({ office, job }, provide) =>
    provide(async (jobId = job.id) => {
      const { records } = await office.getJob(jobId);
      return records.timeEntry.map(({ type, end, minutes }) => `${type} ${end ? minutes : "running"}`).sort();
    }),
});

async function startWork(phone) {
  await phone.tap("Start work");
  await phone.see("Working since 08:00");
}

test("acceptance 1: work from 08:00 to 09:37 shows 97 minutes", async ({ phone, getServerTimes }) => {
  await startWork(phone);
  await phone.setClock(toInstant("09:37"));
  await phone.tapAll("Stop work", "Kitchen rewiring", "Times");

  await expect(phone.control("Work 08:00–09:37")).toContainText("97 min");
  await expect.poll(getServerTimes).toEqual(["work 97"]);
});

test("acceptance 2: starting travel stops work, and only one entry is open", async ({ phone, getServerTimes }) => {
  await startWork(phone);
  await phone.setClock(toInstant("09:00"));
  await phone.tap("Start travel");

  await phone.see("Travelling since 09:00");
  await expect(phone.control("Start work")).toBeVisible();
  await expect.poll(getServerTimes).toEqual(["travel running", "work 60"]);
});

test("acceptance 3: an end set to tomorrow is saved with no prompt", async ({ phone, getServerTimes }) => {
  await phone.tapAll("Kitchen rewiring", "Times", "Add time", "Save time", "Work 07:00–08:00");
  await phone.pick("End, date", "2027-01-08");
  await phone.see("1500 minutes");
  await phone.tap("Save time");

  await phone.see("25:00 h");
  await expect(phone.page.getByRole("dialog")).toHaveCount(0);
  await expect.poll(getServerTimes).toEqual(["work 1500"]);
});

test("tap budget: starting, switching and stopping a timer take one tap each", async ({ phone, getServerTimes }) => {
  const tapCount = await phone.countTaps(async () => {
    await startWork(phone);
    await phone.setClock(toInstant("09:00"));
    await phone.tap("Start travel");
    await phone.see("Travelling since 09:00");
    await phone.setClock(toInstant("09:20"));
    await phone.tap("Stop travel");
  });

  await expect.poll(getServerTimes).toEqual(["travel 20", "work 60"]);
  expect(tapCount).toBe(3);
});

test("tap budget: a timer takes two taps when a job must be chosen", async ({
  company,
  office,
  job,
  openPhone,
  getServerTimes,
}) => {
  const secondJob = await office.assignJob({ title: "Gym lights" });
  const phone = await openPhone(company.technician);
  await phone.see(job.title);

  const tapCount = await phone.countTaps(() => phone.tapAll("Start travel", "Gym lights"));

  await expect.poll(() => getServerTimes(secondJob.id)).toEqual(["travel running"]);
  expect(tapCount).toBe(2);
});

test("Today's main button goes from driving to work, material and signing", async ({ phone }) => {
  await phone.tap("Drive to Harbour Bakery");
  await phone.see("Travelling since 08:00");
  await phone.setClock(toInstant("08:24"));
  await phone.tap("Arrived");
  await expect(phone.control("Add material")).toBeVisible();
  await phone.setClock(toInstant("09:24"));
  await phone.tap("Stop work");
  await expect(phone.control("Finish and sign")).toBeVisible();
});

test("the running timer is visible on a job's screens", async ({ phone }) => {
  await startWork(phone);
  await phone.setClock(toInstant("09:00"));
  await phone.tapAll("Kitchen rewiring", "Diary");

  await phone.see("Work · 60 min");
});

test("a double tap starts one timer", async ({ phone, getServerTimes }) => {
  await phone.control("Start work").dblclick({ delay: 30 });

  await expect.poll(getServerTimes).toEqual(["work running"]);
});

test("tap budget: a stop that has synced is undone in one tap", async ({ phone, getServerTimes }) => {
  await startWork(phone);
  await phone.setClock(toInstant("09:00"));
  await phone.tap("Stop work");
  await expect.poll(getServerTimes).toEqual(["work 60"]);

  expect(await phone.countTaps(() => phone.tap("Undo"))).toBe(1);

  await phone.see("Working since 08:00");
  await expect.poll(getServerTimes).toEqual(["work running"]);
});

test("an overlap is rejected with a link to the other entry", async ({ phone, getServerTimes }) => {
  await phone.tapAll("Kitchen rewiring", "Times", "Add time", "Save time", "Add time", "Travel", "Save time");
  await phone.see("This overlaps “Work 07:00–08:00”");

  await phone.tapAll("Open that time", "Delete");
  await phone.see("Time deleted");
  await phone.tap("Save time");
  await expect.poll(getServerTimes).toEqual(["travel 60"]);
});

test("editing the form clears the overlap error", async ({ phone }) => {
  await phone.tapAll("Kitchen rewiring", "Times", "Add time", "Save time", "Add time", "Save time");
  await phone.see("This overlaps");

  await phone.pick("Start, date", "2027-01-06");

  await phone.seeNo("This overlaps");
});

test("moving the start to another day moves the end with it", async ({ phone, getServerTimes }) => {
  await phone.tapAll("Kitchen rewiring", "Times", "Add time");
  await phone.pick("Start, date", "2027-01-06");
  await phone.tap("Save time");

  await expect.poll(getServerTimes).toEqual(["work 60"]);
});

test("a timer left running overnight offers to set its real end", async ({ phone, getServerTimes }) => {
  await startWork(phone);
  await phone.setClock(toInstant("06:45", "2027-01-08"));

  await phone.see("Did you forget to stop it?");
  await phone.tap("Set the real end");
  await phone.pick("End, time", "16:30");
  await phone.tap("Save time");
  await phone.see("No timer running");
  await expect.poll(getServerTimes).toEqual(["work 510"]);
});
