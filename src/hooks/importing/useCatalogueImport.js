import { useOfficeAction, useOfficeQuery } from "@/hooks/useOffice";

const POLL_MILLIS = 500;

export function useCatalogueImport(importId) {
  const act = useOfficeAction();
  const path = `/office/imports/${encodeURIComponent(importId)}`;
  const query = useOfficeQuery(path, undefined, {
    refetchInterval: ({ state }) => ["reading", "applying"].includes(state.data?.state) && POLL_MILLIS,
  });

  return {
    query,
    readAgain: (options) => act((api) => api.post(`${path}/read`, { options })),
    accept: (isCompleteList) => act((api) => api.post(`${path}/use`, { isCompleteList })),
    discard: () => act((api) => api.delete(path)),
  };
}

/** The supplier is `{ id }`, or `{ name }` for a new one. */
export function useStartCatalogueImport() {
  const act = useOfficeAction();
  return (supplier, uploadIds) =>
    act(async (api) => {
      const { id } = supplier.id ? supplier : await api.post("/office/suppliers", supplier);
      return api.post("/office/imports", { supplierId: id, uploadIds });
    });
}
