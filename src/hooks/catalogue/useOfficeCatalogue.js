import { useEffect, useState } from "react";
import { useOfficeAction, useOfficeList, useOfficeQuery } from "@/hooks/useOffice";

const TYPING_PAUSE_MILLIS = 250;
const PROGRESS_MILLIS = 1000;

export const isWorking = ({ state }) => state === "reading" || state === "applying";

export const useSuppliers = () => useOfficeList("/office/suppliers");

export const useSupplier = (id) =>
  useOfficeQuery("/office/suppliers", undefined, {
    select: ({ items }) => items.find((supplier) => supplier.id === Number(id)) ?? null,
  });

export const useCurrency = () => useOfficeQuery("/office/company").data?.currency;

export const useOpenImports = () =>
  useOfficeQuery("/office/imports", undefined, {
    select: ({ items }) => items,
    refetchInterval: ({ state }) => state.data?.items.some(isWorking) && PROGRESS_MILLIS,
  });

/** Asks the server once the typing pauses. */
export function useArticleSearch(typed, supplierId) {
  const [search, setSearch] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed), TYPING_PAUSE_MILLIS);
    return () => clearTimeout(timer);
  }, [typed]);
  return useOfficeList("/office/articles", { search, supplierId }, { refetchInterval: false });
}

/** Saves `values` over the article, or as a new one of the supplier that they name. */
export function useSaveArticle(article) {
  const act = useOfficeAction();
  const put = (values) => (api) => api.put(`/office/articles/${article.id}`, { ...article, ...values });
  const add = (values) => async (api) => {
    const supplier = await api.post("/office/suppliers", { name: values.supplierName });
    return api.post("/office/articles", { ...values, supplierId: supplier.id });
  };
  return (values, message) =>
    article.id ? act(put(values), { message, undo: put({}) }) : act(add(values), { message });
}
