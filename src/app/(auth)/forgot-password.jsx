import { useLocalSearchParams } from "expo-router";
import ForgotPasswordForm from "@/components/account/ForgotPasswordForm";

export default function ForgotPasswordRoute() {
  return <ForgotPasswordForm login={useLocalSearchParams().login} />;
}
