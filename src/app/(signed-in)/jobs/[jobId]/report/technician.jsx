import TechnicianPad from "@/components/report/TechnicianPad";
import SigningStep from "@/components/report/SigningStep";

export default function TechnicianPadRoute() {
  return <SigningStep name="technician">{(draft) => <TechnicianPad draft={draft} />}</SigningStep>;
}
