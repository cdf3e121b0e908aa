import { useQuery } from "@tanstack/react-query";
import { useDevice } from "@/contexts/DeviceContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { ensurePdf } from "@/services/report/reportPdf";

/** Makes the report's PDF if this phone lacks it. After a `problem`, `makeAgain` and `share` both try once more. */
export function useReportPdf(report) {
  const device = useDevice();
  const { sync } = useWorkspace();
  const pdf = useQuery({
    queryKey: ["pdf", report.id],
    queryFn: async () => {
      const name = await ensurePdf(device, report);
      sync.run();
      return name;
    },
  });

  async function share() {
    const { data: name } = await pdf.refetch({ throwOnError: true });
    await device.sharing.share(name, "application/pdf");
  }

  return { problem: pdf.error, makeAgain: () => pdf.refetch(), share };
}
