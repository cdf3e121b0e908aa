// Office tasks through the screens. `tablet` is a Device that shows the Office tab with its side list.

export function openSection(tablet, sectionName) {
  return tablet.tap(tablet.page.getByRole("navigation").getByRole("button", { name: sectionName, exact: true }));
}

export async function enterCustomer(tablet, { name, siteName, address }) {
  await openSection(tablet, "Customers");
  await tablet.tap("Add customer");
  await tablet.type("Customer name", name);
  await tablet.type("Site name", siteName);
  await tablet.type("Address", address);
  await tablet.tap("Save customer");
  await tablet.control("Add site").waitFor();
}

/** For a company without suppliers. `file` is a path or `{ name, bytes }`. */
export async function importFirstCatalogue(tablet, file) {
  await openSection(tablet, "Catalogue");
  await tablet.tap("Import a catalogue");
  await tablet.type("Supplier’s name", "Northern Wholesale");
  await tablet.chooseFiles("Choose files", [file]);
  await tablet.tap("Check the files");
  await tablet.tap("Use this catalogue");
  await tablet.see("The catalogue of Northern Wholesale is saved");
}

export async function releaseVersion(tablet, version) {
  await openSection(tablet, "Release");
  await tablet.tap(`Release version ${version}`);
  await tablet.tap("Release now");
  await tablet.see("Everything is released");
}

export async function planJob(tablet, { title, customerName, technicianName }) {
  await openSection(tablet, "Jobs");
  await tablet.tap("New job");
  await tablet.type("Title", title);
  await tablet.tap(customerName);
  await tablet.tap(technicianName);
  await tablet.tap("Create job");
  await tablet.control(title).waitFor();
}

export async function inviteTechnician(tablet, { name, login }) {
  await openSection(tablet, "Team and devices");
  await tablet.tap("Invite someone");
  await tablet.type("Name", name);
  await tablet.type(/^Email/, login);
  await tablet.tap("Send invitation");
  await tablet.see("An invitation is on its way");
}

/** `device` shows Sign-in. */
export async function acceptInvitation(device, { login, code }) {
  await device.tap("I have a code");
  await device.type("Code", code);
  await device.type(/^Email/, login);
  await device.type("New password", "seven copper wires");
  await device.tap("Save and sign in");
  await device.control("Today").waitFor();
}

export async function syncDevice(device) {
  await device.goTo("/sync");
  await device.tap("Sync now");
}
