import { sumLines } from "@voltdocket/domain/material";
import { useConfirm } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeAction, useOfficeList, useOfficeQuery } from "@/hooks/useOffice";

const JOBS = "/office/jobs";

export const useOfficeJobs = (filter) => useOfficeList(JOBS, filter);

export const useOfficeJob = (jobId, select) => useOfficeQuery(`${JOBS}/${jobId}`, undefined, { select });

/** The job, and the row of summed material that this line is part of. */
export const useMaterialRow = (jobId, lineId) =>
  useOfficeJob(jobId, (job) => {
    const row = sumLines(job.records.materialLine).find(({ lines }) => lines.some(({ id }) => id === lineId));
    return row ? { job, row } : null;
  });

export const useLateEntry = (jobId, lateEntryId) =>
  useOfficeJob(jobId, (job) => job.lateEntries.find(({ id }) => id === lateEntryId) ?? null);

export const useAttentionList = () => useOfficeList("/office/attention");

export const useActiveSites = (search) => useOfficeList("/office/sites", { search, active: true, limit: 10 });

export const useSite = (siteId) => useOfficeQuery(`/office/sites/${siteId}`, undefined, { enabled: Boolean(siteId) });

/** Only what differs is sent, so a technician's edit of another field stays. */
const differences = (plan, job) =>
  Object.fromEntries(Object.entries(plan).filter(([field, value]) => value !== job[field]));

export function useOfficeJobActions() {
  const { t, describe } = useWording();
  const act = useOfficeAction();
  const confirm = useConfirm();

  /** Gives false if the user would rather keep the signature. */
  async function actAskingFirst(call, options) {
    try {
      return await act((api) => call(api, {}), options);
    } catch (error) {
      if (error.code !== "wouldVoidSignature") throw error;
      const question = { title: t("jobs.void.title"), message: describe(error), confirmLabel: t("jobs.void.confirm") };
      return (await confirm(question)) && act((api) => call(api, { voidSignature: true }), options);
    }
  }

  // If an earlier try got through unanswered, the job exists, and whatever was typed since is a change to it.
  const createOnce = (id, plan) => async (api) => {
    const changes = differences(plan, await api.post(JOBS, { id, ...plan }));
    if (Object.keys(changes).length > 0) await api.patch(`${JOBS}/${id}`, changes);
  };

  return {
    create: (id, plan) => act(createOnce(id, plan), { message: t("jobs.form.created") }),

    change: (job, plan, message = t("jobs.form.saved")) =>
      actAskingFirst((api, consent) => api.patch(`${JOBS}/${job.id}`, { ...differences(plan, job), ...consent }), {
        message,
      }),

    setPrice: ({ jobId, unit, lines }, price) =>
      act((api) => api.put(`${JOBS}/${jobId}/prices`, { ...price, unit, lineIds: lines.map(({ id }) => id) }), {
        message: t("office.price.saved"),
      }),

    moveLateEntry: ({ id }, job) =>
      actAskingFirst((api, consent) => api.post(`/office/late-entries/${id}/move`, { jobId: job.id, ...consent }), {
        message: t("office.late.movedTo", { number: job.number }),
      }),

    settleLateEntry: ({ id }) =>
      act((api) => api.post(`/office/late-entries/${id}/settle`), {
        message: t("office.late.settledNow"),
        undo: (api) => api.post(`/office/late-entries/${id}/reopen`),
        staysHere: true,
      }),
  };
}
