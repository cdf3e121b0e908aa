import SignerForm from "@/components/report/SignerForm";
import SigningStep from "@/components/report/SigningStep";

export default function SignerFormRoute() {
  return <SigningStep name="signer">{(draft) => <SignerForm draft={draft} />}</SigningStep>;
}
