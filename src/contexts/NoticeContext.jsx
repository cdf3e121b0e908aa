import { usePathname } from "expo-router";
import { createContext, use, useEffect, useState, useSyncExternalStore } from "react";
import { createStore } from "@/utils/store";

const NoticeContext = createContext(null);

function createNotices() {
  const store = createStore({ notice: null });
  let mayFollow = false;
  return {
    store,
    /**
     * Shows `{ message, tone, action: { label, onPress } }` above the main button until the next action.
     * It follows the user to one more screen, since forms close on saving, unless it `staysHere`.
     */
    show(notice) {
      mayFollow = !notice.staysHere;
      store.setState({ notice });
    },
    clear: () => store.setState({ notice: null }),
    leaveScreen() {
      if (!mayFollow) store.setState({ notice: null });
      mayFollow = false;
    },
  };
}

export function NoticeProvider({ children }) {
  const [notices] = useState(createNotices);
  return <NoticeContext value={notices}>{children}</NoticeContext>;
}

export const useNotices = () => use(NoticeContext);

export function useCurrentNotice() {
  const { store } = useNotices();
  return useSyncExternalStore(store.subscribe, store.getState).notice;
}

export function useNoticeExpiry() {
  const notices = useNotices();
  const pathname = usePathname();
  useEffect(() => notices.leaveScreen(), [pathname, notices]);
}
