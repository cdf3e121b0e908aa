import AttentionList from "@/components/office/attention/AttentionList";

export default function AttentionRoute() {
  return <AttentionList />;
}
