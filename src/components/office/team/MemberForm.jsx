import { memberSchema } from "@voltdocket/domain/accounts";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import { useTeamActions } from "@/hooks/account/useTeam";
import { useDraftForm } from "@/hooks/useDraftForm";
import RoleField from "./RoleField";

export default function MemberForm({ member }) {
  const { t } = useWording();
  const { save } = useTeamActions();
  const form = useDraftForm({
    schema: memberSchema,
    defaultValues: { displayName: member.displayName, role: member.role },
    draftKey: `/office/team/${member.id}/edit`,
  });

  async function saveAndClose(changes) {
    await save(member, changes);
    goBack();
  }

  return (
    <FormScreen form={form} title={t("team.member.edit")} submitLabel={t("team.member.save")} onSubmit={saveAndClose}>
      <TextField name="displayName" label={t("team.name")} autoCapitalize="words" />
      <RoleField />
    </FormScreen>
  );
}
