import { claimDevice } from "./claim.js";
import { createConnectivity } from "./connectivity.js";
import { createDatabaseOpener } from "./database.js";
import DatePicker from "./DatePicker.jsx";
import { openFiles } from "./files.js";
import { createPrint } from "./print.js";
import { createSharing } from "./sharing.js";
import SignaturePad from "./SignaturePad.jsx";

/** What src/device is on a phone, made from the parts of a browser. */
export async function openBrowserDevice() {
  const id = await claimDevice();
  const files = await openFiles(id);
  // One exported preview serves every journey, and each names its own server.
  const serverAddress =
    localStorage.getItem("serverAddress") ?? `http://localhost:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;

  return {
    name: `Browser (${id})`,
    defaultServerAddress: serverAddress,
    isAllowedAddress: (url) => /^https?:\/\//i.test(url),
    languageTags: () => [...navigator.languages],
    randomId: () => crypto.randomUUID(),
    openDatabase: createDatabaseOpener(id),
    connectivity: createConnectivity(id),
    files,
    print: createPrint(serverAddress),
    sharing: createSharing(files),
    haptics: { confirm: async () => {} },
    notifications: {
      askPermission: async () => {},
      // public/devices.html shows them under the device.
      notify: async (notification) => window.parent.postMessage({ notification }, window.origin),
    },
    DatePicker,
    SignaturePad,
  };
}
