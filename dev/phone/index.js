import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import App from "../../src/App.jsx";
import { phone } from "../../src/device/index.js";

// The dev server runs on the computer that serves this bundle.
const [host] = Constants.expoConfig.hostUri.split(":");

// In Expo Go on Android, merely importing expo-notifications throws.
const { notifications } =
  Platform.OS === "android"
    ? {
        notifications: { askPermission: async () => {}, notify: async (notice) => console.log("Notification", notice) },
      }
    : require("../../src/device/notifications.js");

const device = {
  ...phone,
  notifications,
  defaultServerAddress: `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
  isAllowedAddress: (url) => /^https?:\/\//i.test(url),
};

registerRootComponent(() => <App device={device} />);
