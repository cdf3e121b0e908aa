import { createContext } from "react";
import { Keyboard, Platform } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { createStore } from "@/utils/store";

// Room for a field's label above whatever is scrolled into view.
const REVEAL_MARGIN = 48;

const frameOf = (view) =>
  new Promise((resolve) => view.measureInWindow((x, y, _, height) => resolve({ x, y, height })));

/** Sorts entries that have a `box` ref the way they are read, which need not be the order they were mounted in. */
export async function inReadingOrder(entries) {
  const placed = await Promise.all(entries.map(async (entry) => ({ entry, ...(await frameOf(entry.box.current)) })));
  return placed.sort((left, right) => left.y - right.y || left.x - right.x).map(({ entry }) => entry);
}

/** One screen's text inputs (`{ box, input }` refs) and scrolling, for the keyboard button, Next and errors. */
export function createScreenInputs() {
  const store = createStore({ inputs: [], focused: null });
  const scroll = { view: null, content: null };
  let lastFocused = null;

  const ordered = () => inReadingOrder(store.getState().inputs);

  return {
    store,
    attachScrollView: (view) => void (scroll.view = view),
    attachContent: (view) => void (scroll.content = view),
    register(entry) {
      store.setState({ inputs: [...store.getState().inputs, entry] });
      return () => {
        const { inputs, focused } = store.getState();
        store.setState({
          inputs: inputs.filter((other) => other !== entry),
          focused: focused === entry ? null : focused,
        });
      };
    },
    noteFocus(entry) {
      lastFocused = entry;
      store.setState({ focused: entry });
    },
    noteBlur(entry) {
      if (store.getState().focused === entry) store.setState({ focused: null });
    },
    async resumeTyping() {
      const inputs = await ordered();
      (inputs.includes(lastFocused) ? lastFocused : inputs[0])?.input.current?.focus();
    },
    async focusAfter(entry) {
      const inputs = await ordered();
      const next = inputs[inputs.indexOf(entry) + 1];
      if (next) next.input.current?.focus();
      else entry.input.current?.blur();
    },
    async reveal({ box }) {
      if (!scroll.content || !box.current) return;
      const [content, target] = await Promise.all([frameOf(scroll.content), frameOf(box.current)]);
      scroll.view?.scrollTo({ y: Math.max(0, target.y - content.y - REVEAL_MARGIN) });
    },
  };
}

/** Keeps the focused field in view above the keyboard, until the result is called. */
export function followKeyboard(screenInputs) {
  const withFocused = (act) => () => {
    const { focused } = screenInputs.store.getState();
    if (focused) act(focused);
  };
  // On Android, React Native's own keyboardDidShow precedes the animation, and is not emitted when focus moves.
  const listeners = [KeyboardEvents.addListener("keyboardDidShow", withFocused(screenInputs.reveal))];
  // Android's Back hides the keyboard but leaves the field focused. iOS also emits this event between two fields.
  if (Platform.OS === "android") {
    const blurInput = withFocused(({ input }) => input.current?.blur());
    listeners.push(Keyboard.addListener("keyboardDidHide", blurInput));
  }
  return () => listeners.forEach((listener) => listener.remove());
}

/** Sheets lie outside any screen, and share this default. */
export const ScreenInputsContext = createContext(createScreenInputs());
