import { expect, test } from "./support/test.js";

const LOGIN_LABEL = "Email or mobile number";
const NEW_PASSWORD = "blue cable ladder";

async function submitSignIn(phone, { login, password }) {
  await phone.type(LOGIN_LABEL, login);
  await phone.type("Password", password);
  await phone.tap("Sign in");
}

async function fillPasswordChange(phone, currentPassword) {
  await phone.tap("Settings");
  await phone.tap("Change password");
  await phone.type("Current password", currentPassword);
  await phone.type("New password", NEW_PASSWORD);
}

test("the first start asks for the server address before Sign-in", async ({ server, company, openPhone }) => {
  const phone = await openPhone(null, { serverUrl: "" });

  await phone.tap("Enter server address");
  await phone.type("Server address", server.url);
  await phone.tap("Save address");
  await submitSignIn(phone, company.technician);

  await phone.see("No jobs today");
});

test("a wrong password shows a message and keeps the input", async ({ company, openPhone }) => {
  const { login } = company.technician;
  const phone = await openPhone();

  await submitSignIn(phone, { login, password: "wrong password" });

  await phone.see("These details do not match. Check both and try again.");
  await expect(phone.field(LOGIN_LABEL)).toHaveValue(login);
  await expect(phone.field("Password")).toHaveValue("wrong password");
});

test("an unreachable server shows a message, and the retry needs no retyping", async ({ company, openPhone }) => {
  const phone = await openPhone();
  await phone.see(LOGIN_LABEL);
  await phone.setReception(false);

  await submitSignIn(phone, company.technician);
  await phone.see("The server cannot be reached. Check your reception and try again.");

  await phone.setReception(true);
  await phone.tap("Sign in");
  await phone.see("No jobs today");
});

test("an address with no server shows a message and keeps the input", async ({ server, openPhone }) => {
  const wrongAddress = `${server.url}/typo`;
  const phone = await openPhone();

  await phone.tap("Server address");
  await phone.type("Server address", wrongAddress);
  await phone.tap("Save address");

  await phone.see("No Voltdocket server answers at this address.");
  await expect(phone.field("Server address")).toHaveValue(wrongAddress);
});

test("a forgotten password is replaced with the code from the mail", async ({ server, company, openPhone }) => {
  const { login } = company.technician;
  const phone = await openPhone();

  await phone.type(LOGIN_LABEL, login);
  await phone.tap("Forgot password");
  await phone.tap("Send code");
  await phone.see(`If ${login} has an account, a code is on its way there.`);
  await phone.type("Code", (await server.outbox.take(login)).code);
  await phone.type("New password", NEW_PASSWORD);
  await phone.tap("Save and sign in");

  await phone.see("No jobs today");
  await expect(company.technician.signIn()).rejects.toMatchObject({ code: "wrongLogin" });
});

test("a changed password works at the next sign-in", async ({ company, openPhone }) => {
  const { login, password } = company.technician;
  const phone = await openPhone(company.technician);

  await fillPasswordChange(phone, password);
  await phone.tap("Save password");
  await phone.see("Password changed");
  await phone.tap("Sign out");
  await submitSignIn(phone, { login, password: NEW_PASSWORD });

  await phone.see("No jobs today");
});

test("a wrong current password shows a message and keeps the new one", async ({ company, openPhone }) => {
  const phone = await openPhone(company.technician);

  await fillPasswordChange(phone, "wrong password");
  await phone.tap("Save password");

  await phone.see("This is not your current password.");
  await expect(phone.field("New password")).toHaveValue(NEW_PASSWORD);
});

test("a refused refresh returns to Sign-in and keeps unsent records", async ({ company, office, openPhone }) => {
  const job = await office.assignJob({ title: "Gym lights" });
  const phone = await openPhone(company.technician);
  await phone.tap("Gym lights");
  await phone.setReception(false);
  await phone.tap("Edit");
  await phone.type("Title", "Gym lights and sockets");
  await phone.tap("Save job");
  await phone.see("Gym lights and sockets");

  const { devices } = await office.api.get("/office/team");
  const device = devices.find(({ userId }) => userId === company.technician.id);
  await office.api.post(`/office/devices/${device.id}/sign-out`);
  await phone.setReception(true);
  await phone.see("The office has signed this device out.");
  await phone.see("Your entries are still on this phone.");

  await phone.signIn(company.technician);
  await phone.see("Gym lights and sockets");
  await expect.poll(() => office.api.get(`/office/jobs/${job.id}`)).toMatchObject({ title: "Gym lights and sockets" });
});

test("the Change password form keeps no draft", async ({ company, openPhone }) => {
  const phone = await openPhone(company.technician);
  await fillPasswordChange(phone, company.technician.password);

  await phone.tap("Back");
  await phone.tap("Change password");

  await expect(phone.field("Current password")).toHaveValue("");
  await expect(phone.field("New password")).toHaveValue("");
});

test("after signing out, Sign-in keeps the login but not the password", async ({ company, openPhone }) => {
  const phone = await openPhone(company.technician);

  await phone.tap("Settings");
  await phone.tap("Sign out");

  await expect(phone.field(LOGIN_LABEL)).toHaveValue(company.technician.login);
  await expect(phone.field("Password")).toHaveValue("");
});
