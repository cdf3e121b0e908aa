import { CODE_DIGITS, redeemCodeSchema } from "@voltdocket/domain/accounts";
import { router } from "expo-router";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import Banner from "@/components/ui/Banner";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import LoginField from "./LoginField";
import NewPasswordField from "./NewPasswordField";

/** Accepts an invitation or replaces a forgotten password. */
export default function CodeForm({ login = "", wasJustRequested }) {
  const { t } = useWording();
  const { account } = useAccount();
  const form = useDraftForm({ schema: redeemCodeSchema, defaultValues: { login, code: "", password: "" } });
  const askAgain = () => router.replace({ pathname: "/forgot-password", params: { login: form.getValues("login") } });

  return (
    <FormScreen
      form={form}
      title={t("account.code.title")}
      submitLabel={t("account.code.submit")}
      onSubmit={account.redeemCode}
      otherActions={[{ label: t("account.code.askAgain"), onPress: askAgain }]}
    >
      {wasJustRequested && <Banner tone="good" message={t("account.code.sent", { login })} />}
      <LoginField />
      <TextField
        name="code"
        label={t("account.code.label")}
        hint={t("account.code.hint", { digits: CODE_DIGITS })}
        variant="heading"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField />
    </FormScreen>
  );
}
