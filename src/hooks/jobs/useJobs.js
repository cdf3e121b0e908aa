import { keepPreviousData } from "@tanstack/react-query";
import { useState } from "react";
import { findJobs, readJob } from "@/database/jobQueries";
import { useLocalQuery } from "../useLocalQuery";

const PAGE_SIZE = 40;

/** `{ job, records }`, or null for a job that is not on this phone. */
export const useJob = (jobId) => useLocalQuery(["job", jobId], ({ records }) => readJob(records, jobId));

export function useJobList({ statuses, search }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ["jobs", statuses, search, limit],
    ({ records }) => findJobs(records, { statuses, search, limit }),
    {
      placeholderData: keepPreviousData,
    },
  );
  return { ...query, hasNextPage: query.data?.length === limit, fetchNextPage: () => setLimit(limit + PAGE_SIZE) };
}

export const useSiteSearch = (search, limit) =>
  useLocalQuery(["sites", search, limit], ({ master }) => master.sites({ search, limit }), {
    placeholderData: keepPreviousData,
  });

export const useCircuits = (siteId) =>
  useLocalQuery(["circuits", siteId], ({ master }) => (siteId ? master.circuits(siteId) : []));
