import { requestCodeSchema } from "@voltdocket/domain/accounts";
import { router } from "expo-router";
import FormScreen from "@/components/form/FormScreen";
import Text from "@/components/ui/Text";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import LoginField from "./LoginField";

export default function ForgotPasswordForm({ login: typedLogin = "" }) {
  const { t, language } = useWording();
  const { account } = useAccount();
  const form = useDraftForm({ schema: requestCodeSchema, defaultValues: { login: typedLogin } });

  async function requestCode({ login }) {
    await account.requestCode({ login, language });
    router.replace({ pathname: "/code", params: { login, requested: "yes" } });
  }

  return (
    <FormScreen
      form={form}
      title={t("account.forgot.title")}
      submitLabel={t("account.forgot.submit")}
      onSubmit={requestCode}
    >
      <Text>{t("account.forgot.message")}</Text>
      <LoginField />
    </FormScreen>
  );
}
