import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { router } from "expo-router";
import App from "../../src/App.jsx";
import { openBrowserDevice } from "./device/index.js";
import { isolateFrameHistory } from "./frameHistory.js";

isolateFrameHistory();

// Journeys go straight to a screen with this, and need no reload.
window.router = router;

openBrowserDevice().then((device) => registerRootComponent(() => <App device={device} />));
