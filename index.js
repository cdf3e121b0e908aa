import { registerRootComponent } from "expo";
import App from "./src/App.jsx";
import { phone } from "./src/device/index.js";
import { notifications } from "./src/device/notifications.js";

const device = {
  ...phone,
  notifications,
  defaultServerAddress: null,
  isAllowedAddress: (url) => /^https:\/\//i.test(url),
};

registerRootComponent(() => <App device={device} />);
