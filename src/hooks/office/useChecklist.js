import { useOfficeAction, useOfficeQuery } from "@/hooks/useOffice";

/** `done` holds each step of setting up, once the server has answered. */
export function useChecklist() {
  const { data } = useOfficeQuery("/office/setup");
  const act = useOfficeAction();
  return {
    done: data?.done,
    isFinished: Boolean(data) && (data.isHidden || Object.values(data.done).every(Boolean)),
    hide: () => act((api) => api.post("/office/setup/hide")),
  };
}
