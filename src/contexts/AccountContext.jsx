import { createContext, use, useCallback, useSyncExternalStore } from "react";
import { openAccount } from "@/services/account";
import { useDevice } from "./DeviceContext";
import { createTurns, useOpened } from "./useOpened";

const AccountContext = createContext(null);
const turns = createTurns();

export function AccountProvider({ children }) {
  const device = useDevice();
  const open = useCallback(() => openAccount(device), [device]);
  const account = useOpened(open, turns);
  return account && <AccountContext value={account}>{children}</AccountContext>;
}

/** The account's live state (`session`, `serverAddress`, `language`…), and the `account` itself to act on. */
export function useAccount() {
  const account = use(AccountContext);
  return { ...useSyncExternalStore(account.subscribe, account.getState), account };
}
