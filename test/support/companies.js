import { randomUUID } from "node:crypto";
import { createCompany, createUser, setPassword } from "@voltdocket/server/accounts/users";
import { setLicenceState, startTrial } from "@voltdocket/server/licence/store";
import { openAccount } from "../../src/services/account.js";
import { openSqlite } from "./sqlite.js";

const PASSWORD = "three green fuses";

/** The app's own account service, on a new device that knows the server's address. */
export const openTestAccount = (url, { send, ...device } = {}) =>
  openAccount(
    {
      name: "Test phone",
      defaultServerAddress: url,
      isAllowedAddress: () => true,
      randomId: randomUUID,
      openDatabase: () => openSqlite(),
      ...device,
    },
    { send },
  );

async function addTestUser({ db, url }, companyId, options) {
  const {
    role = "technician",
    displayName = "Sam Sparks",
    login = `${role}-${randomUUID().slice(0, 8)}@example.com`,
  } = options;
  const user = await createUser(db, companyId, { login, displayName, role });
  await setPassword(db, user.id, PASSWORD);

  async function signIn(device) {
    const account = await openTestAccount(url, device);
    const session = await account.signIn({ login, password: PASSWORD });
    return { account, session, api: account.api, ...account.getState().tokens };
  }

  return { ...user, password: PASSWORD, signIn };
}

/** A company with one office user and one technician, on the server at `url` whose database is `db`. */
export async function createTestCompany(server, { licence = "licensed", name = "Bright Electrical" } = {}) {
  const company = await createCompany(server.db, { name });
  await (licence === "trial" ? startTrial(server.db, company.id) : setLicenceState(server.db, company.id, licence));
  const addUser = (options = {}) => addTestUser(server, company.id, options);
  return {
    ...company,
    addUser,
    office: await addUser({ role: "office", displayName: "Olivia Park" }),
    technician: await addUser({ role: "technician", displayName: "Tom Weber" }),
  };
}
