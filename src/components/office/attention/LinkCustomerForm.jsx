import { jobPlanSchema } from "@voltdocket/domain/office";
import FormScreen from "@/components/form/FormScreen";
import SiteField from "@/components/office/jobs/SiteField";
import Fact from "@/components/ui/Fact";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJobActions } from "@/hooks/office/useOfficeJobs";
import { useDraftForm } from "@/hooks/useDraftForm";

const linkSchema = jobPlanSchema.pick({ siteId: true });

export default function LinkCustomerForm({ job }) {
  const { t } = useWording();
  const { change } = useOfficeJobActions();
  const form = useDraftForm({ schema: linkSchema, defaultValues: { siteId: null, siteNames: {} } });

  async function save(link) {
    if (await change(job, link, t("office.link.saved"))) goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t("office.link.title")}
      subtitle={job.title}
      submitLabel={t("office.link.save")}
      onSubmit={save}
    >
      <Fact
        label={t("office.link.typed")}
        value={job.typedAddress && `${job.typedCustomerName}\n${job.typedAddress}`}
      />
      <SiteField
        form={form}
        addLabel={t("office.link.addCustomer")}
        newCustomerParams={{ name: job.typedCustomerName, addressText: job.typedAddress, linkJobId: job.id }}
      />
    </FormScreen>
  );
}
