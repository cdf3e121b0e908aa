import SignInForm from "@/components/account/SignInForm";
import Welcome from "@/components/account/Welcome";
import { useAccount } from "@/contexts/AccountContext";

export default function SignInRoute() {
  return useAccount().serverAddress ? <SignInForm /> : <Welcome />;
}
