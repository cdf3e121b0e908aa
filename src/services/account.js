import { serverAddressSchema } from "@voltdocket/domain/accounts";
import { parse, Problem } from "@voltdocket/domain/problem";
import isEqual from "fast-deep-equal";
import { openSettings } from "../database/settings/settings.js";
import { createStore } from "../utils/store.js";
import { apiOn, createApi } from "./api.js";
import { createTransport } from "./transport.js";

const NOBODY = { session: null, tokens: null, signedOutBecause: null };
const UNKNOWN_SERVER = { ...NOBODY, lastLicence: null, lastLogin: "", mobileNumbers: false };

function signedInState(serverAddress, { token, refreshToken, user, company, device, licence }) {
  if (!token || !refreshToken) throw new Problem("unreachable");
  return {
    tokens: { token, refreshToken },
    session: { serverAddress, user, company, device, licence },
    lastLicence: licence,
    lastLogin: user.login,
    signedOutBecause: null,
  };
}

/** Who is signed in on this device, and where. Nothing here touches a user's records. */
export async function openAccount(device, { send = createTransport() } = {}) {
  const settings = await openSettings(device);
  const store = createStore({
    ...UNKNOWN_SERVER,
    serverAddress: device.defaultServerAddress ?? null,
    language: null,
    ...(await settings.read()),
  });
  const { getState } = store;
  let lastSave = Promise.resolve();

  /** Saves take turns, and `decide` sees the state at its turn, so a late reply cannot undo a sign-out. */
  function save(decide) {
    const turn = lastSave.then(async () => {
      const values = decide(getState());
      const changed = Object.entries(values).filter(([key, value]) => !isEqual(value, getState()[key]));
      if (changed.length === 0) return;
      await settings.write(values);
      store.setState(Object.fromEntries(changed));
    });
    lastSave = turn.catch(() => {});
    return turn;
  }

  await save(({ installationId = device.randomId() }) => ({ installationId }));

  /** A client that acts only for this session's user and server, whoever signs in later. */
  function apiOf({ serverAddress, user }) {
    const isTheirs = (session) => session?.serverAddress === serverAddress && session.user.id === user.id;
    const replace = (oldTokens, changes) => save(({ tokens }) => (tokens === oldTokens ? changes : {}));
    return createApi({
      send,
      serverAddress,
      credentials: {
        tokens: () => (isTheirs(getState().session) ? getState().tokens : null),
        renewed: (reply, oldTokens) => replace(oldTokens, signedInState(serverAddress, reply ?? {})),
        refused: (problem, oldTokens) => replace(oldTokens, { ...NOBODY, signedOutBecause: problem.code }),
      },
    });
  }

  async function requestAsCurrentUser(options) {
    const { session } = getState();
    if (!session) throw new Problem("notSignedIn");
    return apiOf(session).request(options);
  }

  async function startSession(path, details) {
    const { serverAddress, installationId } = getState();
    const body = { ...details, installationId, deviceName: device.name.slice(0, 100) };
    const reply = await send({ serverAddress, method: "POST", path, body });
    await save(() => ({ serverAddress, ...signedInState(serverAddress, reply ?? {}) }));
    return getState().session;
  }

  async function readServerOptions(serverAddress) {
    const options = await send({ serverAddress, method: "GET", path: "/auth/options" }).catch(() => null);
    if (options?.service !== "voltdocket") throw new Problem("noServerAtAddress", {}, "address");
    return { mobileNumbers: options.mobileNumbers };
  }

  return {
    getState,
    subscribe: store.subscribe,
    api: apiOn(requestAsCurrentUser),
    apiOf,
    signIn: ({ login, password }) => startSession("/auth/login", { login, password }),
    redeemCode: ({ login, code, password }) => startSession("/auth/redeem-code", { login, code, password }),
    changePassword: (body) => requestAsCurrentUser({ method: "POST", path: "/auth/password", body }),
    setLanguage: (language) => save(() => ({ language })),
    close: () => lastSave.then(settings.close),

    async requestCode({ login, language }) {
      const { serverAddress } = getState();
      await send({ serverAddress, method: "POST", path: "/auth/request-code", body: { login, language } });
      await save(() => ({ lastLogin: login }));
    },

    /** Keeps the address only if our server answers there. Another address ends the session. */
    async setServerAddress(typed) {
      const { address } = parse(serverAddressSchema, { address: typed });
      if (!device.isAllowedAddress(address)) throw new Problem("addressNotSecure", {}, "address");
      const options = await readServerOptions(address);
      await save(({ serverAddress }) => ({
        ...(address !== serverAddress && UNKNOWN_SERVER),
        ...options,
        serverAddress: address,
      }));
    },

    async refreshServerOptions() {
      const asked = getState().serverAddress;
      const options = await readServerOptions(asked);
      await save(({ serverAddress }) => (serverAddress === asked ? options : {}));
      return options;
    },

    /** Works offline. The server is told if it can be reached. */
    async signOut() {
      const { serverAddress, tokens } = getState();
      await save(() => NOBODY);
      if (!tokens) return;
      const body = { refreshToken: tokens.refreshToken };
      send({ serverAddress, method: "POST", path: "/auth/logout", body }).catch(() => {});
    },

    updateSession: ({ licence, user }) =>
      save(({ session }) => {
        if (!session || (user?.id && user.id !== session.user.id)) return {};
        const updated = { ...session, licence: licence ?? session.licence, user: { ...session.user, ...user } };
        return { session: updated, lastLicence: updated.licence };
      }),
  };
}
