import { createContext, use, useEffect, useState, useSyncExternalStore } from "react";
import { Keyboard } from "react-native";
import { createStore } from "@/utils/store";

const OverlayContext = createContext(null);

/** Keeps track of the sheets and the question that lie over the screen. */
export function OverlayProvider({ children }) {
  const [store] = useState(() => createStore({ question: null, openCount: 0 }));
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlays() {
  const store = use(OverlayContext);
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** While the caller is mounted, screen readers skip the screen under it. */
export function useCoverScreen() {
  const store = use(OverlayContext);
  useEffect(() => {
    const count = (step) => store.setState({ openCount: store.getState().openCount + step });
    Keyboard.dismiss();
    count(1);
    return () => count(-1);
  }, [store]);
}

/** `await confirm({ title, message, confirmLabel })` is true if the user agrees. Prefer Undo wherever it can work. */
export function useConfirm() {
  const store = use(OverlayContext);
  return (question) =>
    new Promise((resolve) => {
      const answer = (isAgreed) => {
        store.setState({ question: null });
        resolve(isAgreed);
      };
      store.getState().question?.answer(false);
      store.setState({ question: { ...question, answer } });
    });
}
