import { changePasswordSchema } from "@voltdocket/domain/accounts";
import FormScreen from "@/components/form/FormScreen";
import PasswordField from "@/components/form/PasswordField";
import { goBack } from "@/components/ui/goBack";
import Text from "@/components/ui/Text";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useAnnounceSaved } from "@/hooks/useAnnounceSaved";
import { useDraftForm } from "@/hooks/useDraftForm";
import NewPasswordField from "./NewPasswordField";

export default function PasswordForm() {
  const { t } = useWording();
  const { account } = useAccount();
  const announceSaved = useAnnounceSaved();
  const form = useDraftForm({ schema: changePasswordSchema, defaultValues: { currentPassword: "", password: "" } });

  async function save(passwords) {
    await account.changePassword(passwords);
    announceSaved({ message: t("account.change.done") });
    goBack();
  }

  return (
    <FormScreen form={form} title={t("account.change.title")} submitLabel={t("account.change.submit")} onSubmit={save}>
      <PasswordField name="currentPassword" label={t("account.change.current")} autoComplete="current-password" />
      <NewPasswordField />
      <Text color="muted">{t("account.change.otherDevices")}</Text>
    </FormScreen>
  );
}
