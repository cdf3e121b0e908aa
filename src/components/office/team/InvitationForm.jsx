import { invitationSchema, MESSAGE_LANGUAGES } from "@voltdocket/domain/accounts";
import LoginField from "@/components/account/LoginField";
import ChoiceField from "@/components/form/ChoiceField";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import { useTeamActions } from "@/hooks/account/useTeam";
import { useDraftForm } from "@/hooks/useDraftForm";
import { LANGUAGES } from "@/locales/wording";
import RoleField from "./RoleField";

const LANGUAGE_OPTIONS = MESSAGE_LANGUAGES.map((value) => ({ value, label: LANGUAGES[value] }));

export default function InvitationForm() {
  const { t, language } = useWording();
  const { invite } = useTeamActions();
  const form = useDraftForm({
    schema: invitationSchema,
    defaultValues: { displayName: "", login: "", role: "technician", language },
    draftKey: "/office/team/invite",
  });

  async function send(invitation) {
    await invite(invitation);
    goBack();
  }

  return (
    <FormScreen form={form} title={t("team.invite.title")} submitLabel={t("team.invite.submit")} onSubmit={send}>
      <TextField name="displayName" label={t("team.name")} autoCapitalize="words" />
      <LoginField mobileHint={t("team.invite.mobileHint")} autoComplete="off" />
      <RoleField />
      <ChoiceField name="language" label={t("team.invite.language")} options={LANGUAGE_OPTIONS} />
    </FormScreen>
  );
}
