import { randomInt } from "node:crypto";
import { acceptInvitation, inviteTechnician, openSection } from "./support/officeScreens.js";
import { expect, test } from "./support/officeTest.js";

async function openMember(tablet, name) {
  await openSection(tablet, "Team and devices");
  await tablet.tap(name);
}

async function changeRole(tablet, role) {
  await tablet.tap("Edit");
  await tablet.tap(tablet.page.getByRole("radio", { name: role }));
  await tablet.tap("Save changes");
}

test("a technician invited by SMS joins, and the office sees the device's version", async ({
  server,
  office,
  tablet,
  openPhone,
}) => {
  const login = `+49171${randomInt(1_000_000, 9_999_999)}`;
  await office.releaseCatalogue({ count: 20 });
  await inviteTechnician(tablet, { name: "Sara Novak", login });
  await expect(tablet.control("Sara Novak")).toContainText("Invited");

  const { code } = await server.outbox.take(login);
  await acceptInvitation(await openPhone(), { login, code });
  await tablet.tap("Sara Novak");
  await tablet.see("Up to date, version 1", { timeout: 40_000 });
  await tablet.see(/^Last sync /);
});

test("a technician given the office role gets the Office tab", async ({ company, tablet, openPhone }) => {
  const phone = await openPhone(company.technician);
  await expect(phone.control("Office")).toBeHidden();

  await openMember(tablet, "Tom Weber");
  await changeRole(tablet, "Office");
  await tablet.see("Tom Weber saved");
  await phone.restart();
  await expect(phone.control("Office")).toBeVisible();
});

test("an office user who becomes a technician loses the Office tab", async ({ company, tablet }) => {
  await company.addUser({ role: "office" });
  await openMember(tablet, "Olivia Park");
  await changeRole(tablet, "Technician");
  await tablet.see("No jobs today");
  await expect(tablet.control("Office")).toBeHidden();
});

test("a deactivated technician is signed out, and can sign in again after Undo", async ({
  company,
  tablet,
  openPhone,
}) => {
  const phone = await openPhone(company.technician);
  await openMember(tablet, "Tom Weber");
  await tablet.tap("Deactivate");
  await tablet.see("Tom Weber can no longer sign in");
  await phone.restart();
  await phone.see("The office has deactivated your account.");

  await tablet.tap("Undo");
  await tablet.see("Undone");
  await phone.signIn(company.technician);
  await phone.see("No jobs today");
});

test("a lost device is signed out", async ({ company, tablet, openPhone }) => {
  const phone = await openPhone(company.technician);
  await openMember(tablet, "Tom Weber");
  await tablet.tap("Sign this device out");
  await expect(tablet.text("Signed out", { exact: true })).toBeVisible();
  await phone.restart();
  await phone.see("The office has signed this device out.");
});

test("the last office user cannot be deactivated", async ({ tablet }) => {
  await openMember(tablet, "Olivia Park");
  await tablet.tap("Deactivate");
  await tablet.see("Nobody else can run the office yet.");
});

test("the last office user cannot become a technician", async ({ tablet }) => {
  await openMember(tablet, "Olivia Park");
  await changeRole(tablet, "Technician");
  await tablet.see("Nobody else can run the office yet.");
});
