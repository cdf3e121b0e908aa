import { router } from "expo-router";
import { useRef } from "react";
import { useDevice } from "@/contexts/DeviceContext";
import { useConfirm } from "@/contexts/OverlayContext";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeAction, useOfficeList, useOfficeQuery } from "@/hooks/useOffice";
import { useShareFile } from "./useShareFile";

const EXPORTS = "/office/exports";
const FORMAT = "/office/export-format";

export const useExportQueue = () => useOfficeList("/office/export-queue");
export const usePastExports = () => useOfficeList(EXPORTS);
export const useExport = (exportId) => useOfficeQuery(`${EXPORTS}/${exportId}`);
export const useCsvFormat = () => useOfficeQuery(FORMAT);

export function useExportActions() {
  const { t } = useWording();
  const { randomId } = useDevice();
  const { shareStored } = useShareFile();
  const act = useOfficeAction();
  const confirm = useConfirm();
  // Trying the same jobs again sends the same id, and so finds an export whose answer was lost.
  const exportIds = useRef({});

  async function exportJobs(jobs) {
    const count = jobs.length;
    const unpricedCount = jobs.reduce((sum, job) => sum + job.unpricedCount, 0);
    const warning = unpricedCount > 0 ? ` ${t("office.export.unpricedWarning", { count: unpricedCount })}` : "";
    const question = {
      title: t("office.export.question", { count }),
      message: t("office.export.consequence", { count }) + warning,
      confirmLabel: t("office.export.confirm"),
    };
    if (!(await confirm(question))) return;
    const jobIds = jobs.map((job) => job.id);
    const id = (exportIds.current[jobIds] ??= randomId());
    await act((api) => api.post(EXPORTS, { id, jobIds }), { message: t("office.export.done", { count }) });
    router.navigate(`/office/export/${id}`);
  }

  async function markInvoiced(jobs) {
    const count = jobs.length;
    const question = {
      title: t("office.invoiced.question", { count }),
      message: t("office.invoiced.consequence"),
      confirmLabel: t("office.invoiced.confirm"),
    };
    if (!(await confirm(question))) return;
    await act((api) => api.post("/office/jobs/invoiced", { jobIds: jobs.map((job) => job.id) }), {
      message: t("office.invoiced.done", { count }),
      staysHere: true,
    });
  }

  return {
    exportJobs,
    markInvoiced,
    download: ({ fileId, fileName }) => shareStored(fileId, fileName, "application/zip"),
    saveFormat: (csvFormat) => act((api) => api.put(FORMAT, csvFormat), { message: t("office.format.saved") }),
  };
}
