import AbsenceForm from "@/components/report/AbsenceForm";
import SigningStep from "@/components/report/SigningStep";

export default function AbsenceFormRoute() {
  return <SigningStep name="absence">{(draft) => <AbsenceForm draft={draft} />}</SigningStep>;
}
