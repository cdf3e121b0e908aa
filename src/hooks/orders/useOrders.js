import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { readJob } from "@/database/jobQueries";
import { findOrders, readOrder } from "@/database/orderQueries";
import { useLocalQuery } from "@/hooks/useLocalQuery";
import { NEW } from "@/utils/routes";

const PAGE_SIZE = 40;

/** A job's orders, or with no `jobId` all of mine. */
export function useOrderList(jobId) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const read = ({ records, userId }) => findOrders(records, { jobId, userId, limit });
  const query = useLocalQuery(["orders", jobId, limit], read, { placeholderData: keepPreviousData });
  return { ...query, hasNextPage: query.data?.length === limit, fetchNextPage: () => setLimit(limit + PAGE_SIZE) };
}

/** The `order`, which a new one lacks, and if it is for a job that `job` and the material `used` on it. */
export const useOrder = (id, jobIdIfNew) =>
  useLocalQuery(["order", id, jobIdIfNew], async ({ records }) => {
    const order = id === NEW ? undefined : await readOrder(records, id);
    const jobId = id === NEW ? jobIdIfNew : order?.jobId;
    const loaded = jobId ? await readJob(records, jobId) : null;
    return { order, job: loaded?.job, used: loaded?.records.materialLine ?? [] };
  });
