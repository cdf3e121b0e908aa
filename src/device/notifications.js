import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL = "sync";
const isAndroid = Platform.OS === "android";

// Sync runs while the app is open, when a phone would otherwise show nothing.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (isAndroid) await setNotificationChannelAsync(CHANNEL, { name: "Sync", importance: AndroidImportance.DEFAULT });
}

/** Local notifications only: the app never asks for a push token. */
export const notifications = {
  /** Android 13 asks only for an app that has a channel. */
  async askPermission() {
    await createChannel();
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted && canAskAgain) await requestPermissionsAsync({ ios: { allowAlert: true }, android: {} });
  },

  /** Each replaces the one before. */
  async notify({ title, body }) {
    if (!(await getPermissionsAsync()).granted) return;
    await createChannel();
    await scheduleNotificationAsync({
      identifier: CHANNEL,
      content: { title, body },
      trigger: isAndroid ? { channelId: CHANNEL } : null,
    });
  },
};
