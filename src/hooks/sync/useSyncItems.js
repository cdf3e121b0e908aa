import { useLocalQuery } from "../useLocalQuery";

export const useWaitingItems = () => useLocalQuery(["sync", "waiting"], ({ sync }) => sync.items.waiting());

export const useProblemItems = () => useLocalQuery(["sync", "problems"], ({ sync }) => sync.items.problems());
