import { ROLES } from "@voltdocket/domain/accounts";
import ChoiceField from "@/components/form/ChoiceField";
import { useWording } from "@/contexts/WordingContext";

export default function RoleField() {
  const { t } = useWording();
  const options = ROLES.map((role) => ({ value: role, label: t(`team.roles.${role}`) }));
  return <ChoiceField name="role" label={t("team.role")} hint={t("team.roleHint")} options={options} />;
}
