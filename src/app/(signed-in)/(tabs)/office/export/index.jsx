import ExportQueue from "@/components/office/export/ExportQueue";

export default function ExportQueueRoute() {
  return <ExportQueue />;
}
