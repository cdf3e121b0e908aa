import { useSyncExternalStore } from "react";

/** The live state of a store, such as the workspace's `sync` or `masterDownload`. */
export const useStore = (store) => useSyncExternalStore(store.subscribe, store.getState);
