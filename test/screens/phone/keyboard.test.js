import { waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { createScreenInputs, followKeyboard } from "@/components/ui/screenInputs";

const createViewAt = (y) => ({ measureInWindow: (callback) => callback(0, y, 390, 56) });

const scrollTo = jest.fn();
const blur = jest.fn();
let removeListeners;

beforeEach(() => {
  jest.clearAllMocks();
  const screenInputs = createScreenInputs();
  screenInputs.attachScrollView({ scrollTo });
  screenInputs.attachContent(createViewAt(0));
  screenInputs.noteFocus({ box: { current: createViewAt(600) }, input: { current: { blur } } });
  removeListeners = followKeyboard(screenInputs);
});

afterEach(() => removeListeners());

test("the focused field and its label scroll into view after the keyboard animation", async () => {
  const [, onKeyboardDidShow] = KeyboardEvents.addListener.mock.calls.find(([name]) => name === "keyboardDidShow");
  onKeyboardDidShow();

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 552 }));
});

test("keyboardDidHide blurs the focused field on Android only", () => {
  DeviceEventEmitter.emit("keyboardDidHide", {});

  expect(blur).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
