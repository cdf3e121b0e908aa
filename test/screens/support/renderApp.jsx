import { randomUUID } from "node:crypto";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import App from "@/App";
import { openAccount } from "@/services/account";
import { openWorkspace } from "@/services/workspace";
import { localDate } from "@/utils/dates";
import { createTestDevice } from "./testDevice";

configure({ asyncUtilTimeout: 20_000 });

export function createSignInReply({ role = "technician", licence = { state: "licensed", trialEndsAt: null } } = {}) {
  return {
    token: "token",
    refreshToken: "refresh token",
    user: { id: randomUUID(), displayName: "Tom Weber", role, login: "tom@example.com" },
    company: { id: randomUUID(), name: "Bright Electrical" },
    device: { id: randomUUID(), code: "B" },
    licence,
  };
}

async function signIn(device, options) {
  const account = await openAccount(device, { send: async () => createSignInReply(options) });
  await account.signIn({});
  return account;
}

/**
 * Starts the app on a new test device, signed in, and goes to `path`, which may be a function of what `seed` gave.
 * `seed({ add, addJob, ...workspace })` runs first and fills the phone through its real write path.
 */
export async function renderApp({ path, seed, role, licence, ...deviceOptions } = {}) {
  const device = createTestDevice(deviceOptions);
  const workspace = await openWorkspace({ device, account: await signIn(device, { role, licence }) });
  const add = async (entity, fields) =>
    (await workspace.records.write([{ entity, id: device.randomId(), fields }])).saved[0];
  const customer = { typedCustomerName: "Harbour Bakery", typedAddress: "Mill Lane 4" };
  const addJob = (fields) =>
    add("job", { title: "Kitchen rewiring", plannedDate: localDate(new Date()), ...customer, ...fields });
  const seeded = await seed?.({ ...workspace, add, addJob });

  render(<App device={device} />);
  await screen.findAllByRole("button");
  if (path) await goTo(typeof path === "function" ? path(seeded) : path);
  return { device, seeded, records: workspace.records };
}

export const goTo = (path) => act(async () => router.push(path));

export async function tap(name) {
  const control = await waitFor(() => screen.getByRole(/button|link|tab|radio|checkbox/, { name, disabled: false }));
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
