import PastExports from "@/components/office/export/PastExports";

export default function PastExportsRoute() {
  return <PastExports />;
}
