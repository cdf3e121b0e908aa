import { useOfficeAction, useOfficeQuery } from "@/hooks/useOffice";

/** `done` holds each step of setting up. It is null once there is nothing left to show. */
export function useChecklist() {
  const { data } = useOfficeQuery("/office/setup");
  const act = useOfficeAction();
  const isShown = data && !data.isHidden && Object.values(data.done).includes(false);
  return { done: isShown ? data.done : null, hide: () => act((api) => api.post("/office/setup/hide")) };
}
