import { expect, test } from "./support/test.js";

const listServerJobs = async (office) => (await office.api.get("/office/jobs")).items;

test("tap budget: a new job for a known customer takes five taps", async ({ company, office, openPhone }) => {
  await office.addCustomer({ name: "Müller Joinery" });
  await office.release();
  const phone = await openPhone(company.technician);

  const tapCount = await phone.countTaps(async () => {
    await phone.tapAll("Jobs", "New job", phone.field("Title"));
    await phone.pressKeys("Saw circuit");
    await phone.tapAll("Müller Joinery", "Create job");
  });

  await expect
    .poll(() => listServerJobs(office))
    .toMatchObject([{ title: "Saw circuit", customerName: "Müller Joinery", status: "open" }]);
  expect(tapCount).toBe(5);
});

test("an empty Today leads to a job for an unlisted customer", async ({ company, office, openPhone }) => {
  const phone = await openPhone(company.technician);
  await phone.see("No jobs today – create one or sync");
  await phone.tapAll("New job", "Customer not listed");
  await phone.type("Title", "Faulty RCD");
  await phone.type("Customer's name", "Mrs Okafor");
  await phone.type("Address", "Quay Street 9");
  await phone.tap("Create job");

  await expect.poll(() => listServerJobs(office)).toMatchObject([{ title: "Faulty RCD", customerName: "Mrs Okafor" }]);
});

test("an assigned job can be edited", async ({ company, office, openPhone }) => {
  const job = await office.assignJob();
  const phone = await openPhone(company.technician);
  await phone.tapAll(job.title, "Edit");
  await phone.type("Title", "Kitchen and store");
  await phone.tap("Save job");

  await expect.poll(() => office.getJob(job.id)).toMatchObject({ title: "Kitchen and store" });
});

test("the job search matches words in any order and case", async ({ company, office, openPhone }) => {
  await office.assignJob({ title: "Gym lights" });
  await office.assignJob({ title: "Türklingel" });
  const phone = await openPhone(company.technician);
  await phone.tap("Jobs");
  await phone.see("Gym lights");

  await phone.type("Search jobs", "bakery TÜR");

  await phone.seeNo("Gym lights");
  await phone.see("Türklingel");
});

test("the status filter shows only jobs in that status", async ({ company, office, openPhone }) => {
  await office.assignJob({ title: "Gym lights" });
  await office.assignJob({ title: "Saw circuit" });
  const phone = await openPhone(company.technician);
  await phone.tapAll("Jobs", "Saw circuit", "Start work", "Back");

  await phone.tap("In progress");

  await phone.seeNo("Gym lights");
  await phone.see("Saw circuit");
});

test("an office user's New job form links to the form that assigns a job", async ({ company, office, openPhone }) => {
  await office.addCustomer();
  const phone = await openPhone(company.office);
  await phone.tapAll("New job", "Plan for someone else", "Tom Weber", "Harbour Bakery");
  await phone.type("Title", "Gym lights");
  await phone.tap("Create job");

  await expect
    .poll(() => listServerJobs(office))
    .toMatchObject([{ title: "Gym lights", assignedUserId: company.technician.id }]);
});
