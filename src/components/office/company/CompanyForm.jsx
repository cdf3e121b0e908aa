import { companyDetailsSchema, CURRENCIES } from "@voltdocket/domain/masterData";
import ChoiceField from "@/components/form/ChoiceField";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import { useDraftForm } from "@/hooks/useDraftForm";
import { useOfficeAction } from "@/hooks/useOffice";

const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, label: code }));

const put = (details) => (api) => api.put("/office/company", details);

export default function CompanyForm({ company }) {
  const { t } = useWording();
  const act = useOfficeAction();
  const form = useDraftForm({
    schema: companyDetailsSchema,
    defaultValues: company,
    draftKey: "/office/company/details",
  });

  async function save(details) {
    await act(put(details), { message: t("directory.saved"), undo: put(company) });
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t("directory.company.title")}
      subtitle={t("directory.company.purpose")}
      submitLabel={t("directory.company.save")}
      onSubmit={save}
    >
      <TextField name="name" label={t("directory.company.name")} autoCapitalize="words" />
      <TextField name="address" label={t("directory.address")} autoCapitalize="words" />
      <TextField name="phone" label={t("directory.company.phone")} isOptional inputMode="tel" />
      <TextField name="email" label={t("directory.company.email")} isOptional inputMode="email" autoCapitalize="none" />
      <ChoiceField name="currency" label={t("directory.company.currency")} options={CURRENCY_OPTIONS} />
    </FormScreen>
  );
}
