import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Problem } from "@voltdocket/domain/problem";
import { openAccount } from "../../src/services/account.js";
import { createTransport } from "../../src/services/transport.js";
import { openWorkspace } from "../../src/services/workspace.js";
import { createStore } from "../../src/utils/store.js";
import { openSqlite } from "./sqlite.js";

function createFiles() {
  const contents = new Map();
  const fileOf = (name, bytes) => ({
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  });
  return {
    write: async (name, bytes) => void contents.set(name, bytes),
    open: async (name) => (contents.has(name) ? fileOf(name, contents.get(name)) : null),
    remove: async (name) => void contents.delete(name),
  };
}

const createDevice = ({ url, reception, notifications, openDatabase }) => ({
  name: "Test phone",
  defaultServerAddress: url,
  isAllowedAddress: () => true,
  languageTags: () => ["en-GB"],
  randomId: randomUUID,
  openDatabase,
  files: createFiles(),
  print: { toPdf: async (html) => new TextEncoder().encode(`%PDF-1.4 ${html}`) },
  notifications: { askPermission: async () => {}, notify: async (notice) => void notifications.push(notice) },
  connectivity: {
    subscribe(listener) {
      listener(reception.getState().isOn);
      return reception.subscribe(({ isOn }) => listener(isOn));
    },
  },
});

/**
 * The app's real services and databases in Node, signed in as `user` at the server's `url`. The phone has all that
 * a workspace has, and syncs only when told to or after `sync.start()`.
 *
 * `requests` lists what it sent. Set `intercept` to `(request, send) => …` to lose, delay or change traffic.
 * `device` overrides capabilities, and `directory` keeps the databases where the caller wants them.
 */
export async function openPhone({ url }, user, { device: overrides, directory, timeout, intercept = null } = {}) {
  const folder = directory ?? (await mkdtemp(join(tmpdir(), "voltdocket-phone-")));
  const transport = createTransport(timeout && { timeout });
  const reception = createStore({ isOn: true });
  const phone = { requests: [], notifications: [], intercept, setReception: (isOn) => reception.setState({ isOn }) };
  let connections = [];
  let masterDataVersion = 0;
  let workspace;

  async function openDatabase(name) {
    const connection = openSqlite(join(folder, name));
    await connection.execAsync("PRAGMA synchronous = OFF");
    connections.push(connection);
    return connection;
  }

  async function send(request) {
    if (!reception.getState().isOn) throw new Problem("unreachable");
    phone.requests.push(request);
    const reply = await (phone.intercept ? phone.intercept(request, transport) : transport(request));
    masterDataVersion = reply?.masterDataVersion ?? masterDataVersion;
    return reply;
  }

  async function startApp() {
    connections = [];
    phone.account = await openAccount(phone.device, { send });
    if (!phone.account.getState().session) await phone.signIn();
    workspace = await openWorkspace(phone);
    const { close, ...parts } = workspace;
    return Object.assign(phone, parts, { api: phone.account.api, session: phone.account.getState().session });
  }

  const closeApp = () => workspace.close().then(phone.account.close);

  Object.assign(phone, {
    device: { ...createDevice({ url, reception, openDatabase, notifications: phone.notifications }), ...overrides },
    signIn: () => phone.account.signIn(user),
    restart: () => closeApp().then(startApp),

    /** Cuts the databases off in the middle of whatever they are doing, and starts the app again. */
    async crash() {
      await Promise.all(connections.map((connection) => connection.closeAsync()).concat(closeApp()));
      await startApp();
    },

    /** Syncs, waits for the master data as well, and throws whatever went wrong. */
    async syncFully() {
      await phone.sync.run();
      await phone.masterDownload.catchUp(masterDataVersion);
      const problem = phone.sync.getState().lastProblem ?? phone.masterDownload.getState().problem;
      if (problem) throw problem;
    },

    add: (entity, fields) => phone.edit(entity, randomUUID(), fields),
    edit: async (entity, id, fields) => (await phone.records.write([{ entity, id, fields }])).saved[0],
    remove: (entity, id) => phone.records.write([{ entity, id, remove: true }]),

    async close() {
      await closeApp();
      if (!directory) await rm(folder, { recursive: true });
    },
  });
  return startApp();
}
