import { useState } from "react";
import { useAccount } from "@/contexts/AccountContext";
import { useOfficeAction } from "@/hooks/useOffice";

/** The server keeps only the upload. `check` is its last report, with the request that gave it. */
export function useCustomerImport() {
  const { api } = useAccount().account;
  const act = useOfficeAction();
  const [check, setCheck] = useState(null);
  const [savedCounts, setSavedCounts] = useState(null);

  async function read(uploadId, options = {}) {
    const request = { uploadId, options };
    setCheck({ ...(await api.post("/office/customer-imports/check", request)), request });
  }

  async function accept() {
    const { counts } = await act(() => api.post("/office/customer-imports/use", check.request));
    setSavedCounts(counts);
  }

  return { check, savedCounts, read, accept, discard: () => setCheck(null) };
}
