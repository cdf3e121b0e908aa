import { test } from "./support/test.js";

test("the language follows the phone by default", async ({ company, openPhone }) => {
  const phone = await openPhone(company.technician, { language: "de" });

  await phone.see("Heute keine Aufträge");
});

test("a selected language persists after a restart", async ({ company, openPhone }) => {
  const phone = await openPhone(company.technician, { language: "de" });
  await phone.tapAll("Einstellungen", "English");
  await phone.see("Change password");
  await phone.restart();

  await phone.see("No jobs today – create one or sync");
});

test("the help page opens offline", async ({ company, openPhone }) => {
  const phone = await openPhone(company.technician);
  await phone.setReception(false);
  await phone.tapAll("Settings", "Help");

  await phone.see("How do I record material?");
});
