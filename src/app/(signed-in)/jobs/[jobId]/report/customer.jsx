import CustomerPad from "@/components/report/CustomerPad";
import SigningStep from "@/components/report/SigningStep";

export default function CustomerPadRoute() {
  return <SigningStep name="customer">{(draft) => <CustomerPad draft={draft} />}</SigningStep>;
}
