import { expect, test } from "./support/test.js";

test("the office enters a customer, a circuit and its own details, and a phone uses them", async ({
  company,
  office,
  openPhone,
  openTablet,
}) => {
  const tablet = await openTablet(company.office);
  await tablet.goTo("/office/customers");
  await tablet.see("No customers yet");
  await tablet.tap("Add customer");
  await tablet.type("Customer name", "Harbour Bakery");
  await tablet.tap("Save customer");
  await tablet.see("Please fill this in.");
  await tablet.type("Address", "Mill Lane 4");
  await tablet.tap("Save customer");

  await tablet.tap("Main building");
  await tablet.tap("Add circuit");
  await tablet.type("Circuit name", "F3 Oven");
  await tablet.type("Loop impedance limit", "1,44");
  await tablet.tap("Save circuit");
  await tablet.see("Loop impedance up to 1.44 Ω");

  await tablet.goTo("/office/company");
  await tablet.tap("Edit company details");
  await tablet.type("Address", "Foundry Road 12");
  await tablet.tap("Save details");
  await tablet.tap("Add activity type");
  await tablet.type("Name", "Fault finding");
  await tablet.tap("Save activity type");
  await expect(tablet.control("Fault finding")).toBeVisible();

  await office.release();
  const { items: sites } = await office.api.get("/office/sites");
  const job = await office.assignJob({ siteId: sites[0].id });
  const phone = await openPhone(company.technician);
  await phone.tap(job.title);
  await phone.tap("Finish and sign");
  await phone.see("Foundry Road 12");
  await phone.goTo(`/jobs/${job.id}/times/new`);
  await phone.see("Fault finding");
  await phone.goTo(`/jobs/${job.id}/readings/new`);
  await phone.see("F3 Oven");
});

test("the office finds a customer, corrects it, and adds and deactivates a site", async ({
  company,
  office,
  openPhone,
}) => {
  await office.addCustomer({ name: "Northside School", number: "7", sites: [] });
  const bakery = await office.addCustomer();
  const listActiveSites = async () =>
    (await office.api.get("/office/sites", { customerId: bakery.id, active: true })).items.map((site) => site.label);
  const phone = await openPhone(company.office);
  await phone.goTo("/office/customers");

  await phone.see("Northside School");
  await phone.type("Search customers", "mill lane");
  await phone.seeNo("Northside School");
  await phone.tap("Harbour Bakery");
  await phone.tap("Edit customer");
  await phone.type("Customer number", "7");
  await phone.tap("Save customer");
  await expect(phone.field("Customer number")).toHaveAttribute("aria-invalid", "true");
  await phone.type("Customer number", "008");
  await phone.tap("Save customer");
  await phone.see("No. 008");

  await phone.tap("Add site");
  await phone.type("Site name", "Store");
  await phone.type("Address", "Quay 2");
  await phone.tap("Save site");
  await phone.tap("Ground floor");
  await phone.tap("Edit site");
  await phone.tap("Deactivate");
  await phone.see("not offered for new work");
  expect(await listActiveSites()).toEqual(["Store"]);

  await phone.tap("Undo");
  await phone.see("Undone");
  expect(await listActiveSites()).toEqual(["Ground floor", "Store"]);
});
