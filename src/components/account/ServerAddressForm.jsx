import { serverAddressSchema } from "@voltdocket/domain/accounts";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import Banner from "@/components/ui/Banner";
import { goBack } from "@/components/ui/goBack";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";

export default function ServerAddressForm() {
  const { t } = useWording();
  const { account, serverAddress, session } = useAccount();
  const form = useDraftForm({ schema: serverAddressSchema, defaultValues: { address: serverAddress ?? "" } });

  async function save({ address }) {
    await account.setServerAddress(address);
    const wasSignedOut = session && !account.getState().session;
    if (!wasSignedOut) goBack();
  }

  return (
    <FormScreen form={form} title={t("account.server.title")} submitLabel={t("account.server.submit")} onSubmit={save}>
      <TextField
        name="address"
        label={t("account.server.title")}
        hint={t("account.server.hint")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {session && <Banner message={t("account.server.signsOut")} />}
    </FormScreen>
  );
}
