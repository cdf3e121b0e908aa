import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeAction, useOfficeList, useOfficeQuery } from "@/hooks/useOffice";
import { useShareFile } from "./useShareFile";

const ORDERS = "/office/orders";

export const useOfficeOrders = (status) => useOfficeList(ORDERS, { status });
export const useOfficeOrder = (orderId) => useOfficeQuery(`${ORDERS}/${orderId}`);

export function useOfficeOrderActions({ id }) {
  const { t } = useWording();
  const { api } = useAccount().account;
  const { shareBytes } = useShareFile();
  const act = useOfficeAction();

  return {
    confirm: () =>
      act(() => api.post(`${ORDERS}/${id}/confirm`), { message: t("office.orders.confirmedNow"), staysHere: true }),

    async share() {
      const { name, content } = await api.get(`${ORDERS}/${id}/csv`);
      await shareBytes(new TextEncoder().encode(content), name, "text/csv");
    },
  };
}
