import NetInfo from "@react-native-community/netinfo";

// On iOS, NetInfo would test the connection by calling Google. The app contacts no host but its server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // While the phone does not know, a request is worth trying.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
