import { SHORTEST_PASSWORD } from "@voltdocket/domain/accounts";
import PasswordField from "@/components/form/PasswordField";
import { useWording } from "@/contexts/WordingContext";

export default function NewPasswordField() {
  const { t } = useWording();
  return (
    <PasswordField
      name="password"
      label={t("account.newPassword")}
      hint={t("account.newPasswordHint", { minimum: SHORTEST_PASSWORD })}
      autoComplete="new-password"
    />
  );
}
