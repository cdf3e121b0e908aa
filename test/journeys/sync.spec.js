import { previewPlugins } from "../../dev/server/previewPlugins.js";
import { openPhone as openHeadlessPhone } from "../support/phone.js";
import { startRestorableServer } from "../support/restorableServer.js";
import { officeOf } from "./support/office.js";
import { expect, test } from "./support/test.js";

async function renameJobOffline(phone, oldTitle, newTitle) {
  await phone.tap(oldTitle);
  await phone.setReception(false);
  await phone.tap("Edit");
  await phone.type("Title", newTitle);
  await phone.tap("Save job");
  await expect(phone.control("Edit")).toBeVisible();
  await phone.tap("Back");
  await openSyncTab(phone);
  await phone.see("1 waiting to send");
}

const openSyncTab = (phone) => phone.tap(phone.page.getByRole("tab", { name: /Sync/ }));

/** A phone whose Sync tab shows a conflict with the office. */
async function createOfficeConflict({ company, office, openPhone }) {
  const job = await office.assignJob();
  const phone = await openPhone(company.technician);
  await renameJobOffline(phone, job.title, "Kitchen, phase 2");
  await office.api.patch(`/office/jobs/${job.id}`, { title: "Kitchen and store" });
  await phone.setReception(true);
  await phone.see("The office also changed this job");
  return phone;
}

test("acceptance 9: of two edits at rev 3 one is accepted, and the other device shows a conflict", async ({
  company,
  office,
  openPhone,
}) => {
  const { id } = await office.assignJob();
  const loadJob = () => office.getJob(id);
  for (const title of ["Second title", "Third title"]) await office.api.patch(`/office/jobs/${id}`, { title });
  expect((await loadJob()).rev).toBe(3);
  const devices = [
    { phone: await openPhone(company.technician), title: "Kitchen and store" },
    { phone: await openPhone(company.technician), title: "Kitchen, phase 2" },
  ];
  for (const { phone, title } of devices) await renameJobOffline(phone, "Third title", title);

  await Promise.all(devices.map(({ phone }) => phone.setReception(true)));
  for (const { phone } of devices) await phone.seeNo("1 waiting to send");
  const stored = await loadJob();
  expect(stored.rev).toBe(4);
  const [accepted, rejected] = stored.title === devices[0].title ? devices : devices.toReversed();
  await accepted.phone.see("Everything is with the office");
  await rejected.phone.see("You also changed this job on another device");
  await rejected.phone.see(`Title now${accepted.title}`);
  await rejected.phone.see(`You wrote${rejected.title}`);

  await rejected.phone.tap("Use mine");
  await expect.poll(loadJob).toMatchObject({ title: rejected.title, rev: 5 });
  for (const { phone } of devices) {
    await phone.restart();
    await phone.see(rejected.title);
  }
});

test("a sync problem causes one notification", async ({ company, office, openPhone }) => {
  const phone = await createOfficeConflict({ company, office, openPhone });

  await expect.poll(() => phone.notifications.map(({ title }) => title)).toEqual(["1 entry to check"]);
});

test("Undo reopens a conflict after either decision", async ({ company, office, openPhone }) => {
  const phone = await createOfficeConflict({ company, office, openPhone });

  for (const decision of ["Keep theirs", "Use mine"]) {
    await phone.tap(decision);
    await phone.seeNo("The office also changed this job");
    await phone.tap("Undo");
    await phone.see("Title nowKitchen and store");
    await phone.see("You wroteKitchen, phase 2");
  }
});

test("a rejected entry is explained, and Fix opens its form", async ({ server, company, office, openPhone }) => {
  const job = await office.assignJob();
  const phone = await openPhone(company.technician, { now: "2025-01-07T08:00:00+01:00" });
  await phone.tap(job.title);
  await phone.setReception(false);
  const otherPhone = await openHeadlessPhone(server, company.technician);
  await otherPhone.syncFully();
  const travel = { type: "travel", start: "2025-01-07T06:45:00+01:00", end: "2025-01-07T07:30:00+01:00" };
  await otherPhone.add("timeEntry", { jobId: job.id, timeZone: "Europe/Berlin", ...travel });
  await otherPhone.syncFully();
  await otherPhone.close();

  for (const label of ["Times", "Add time", "Save time"]) await phone.tap(label);
  await phone.see("Time saved");
  await phone.setReception(true);
  await phone.goTo("/sync");
  await phone.see("This overlaps “Travel 06:45–07:30”");

  await phone.tap("Fix");
  await phone.pick("Start, time", "07:30");
  await phone.tap("Save time");
  await phone.see("Everything is with the office");
  const { records } = await office.getJob(job.id);
  expect(records.timeEntry.find((entry) => entry.type === "work").start).toBe("2025-01-07T06:30:00.000Z");
});

test("returning to the foreground starts a sync", async ({ company, office, openPhone }) => {
  const phone = await openPhone(company.technician);
  await phone.see("Everything is with the office");
  await office.assignJob({ title: "Gym lights" });
  await phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await phone.see("Gym lights");
});

test("after a restore, one tap resends what the backup lacks", async ({ openPhone }) => {
  const server = await startRestorableServer({ plugins: previewPlugins });
  try {
    const company = await server.createCompany();
    const office = await officeOf(company);
    const job = await office.assignJob();
    const phone = await openPhone(company.technician, { serverUrl: server.url });
    await server.createBackup();
    await renameJobOffline(phone, job.title, "Kitchen, phase 2");
    await phone.setReception(true);
    await phone.see("Everything is with the office");

    await phone.setReception(false);
    await server.restoreBackup();
    await phone.setReception(true);
    await phone.signIn(company.technician);
    await phone.goTo("/sync");
    await phone.see("It no longer has 1 of your entries");
    await phone.tap("Send all again");
    const restoredOffice = await officeOf(company);
    await expect.poll(() => restoredOffice.getJob(job.id)).toMatchObject({ title: "Kitchen, phase 2" });
  } finally {
    await server.stop();
  }
});
