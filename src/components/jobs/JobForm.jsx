import { router } from "expo-router";
import DateField from "@/components/form/DateField";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import Banner from "@/components/ui/Banner";
import { goBack } from "@/components/ui/goBack";
import { useAccount } from "@/contexts/AccountContext";
import { useWording } from "@/contexts/WordingContext";
import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useRecordForm } from "@/hooks/jobs/useRecordForm";
import { localDate } from "@/utils/dates";
import CustomerFields from "./CustomerFields";
import LockedBanner from "./LockedBanner";

function startingValues(job) {
  if (!job) return { plannedDate: localDate(), siteId: null, isTypedIn: false, siteNames: {} };
  const { customerName, siteLabel, siteAddress } = job;
  return { ...job, isTypedIn: !job.siteId, siteNames: { customerName, siteLabel, siteAddress } };
}

/** Drops whichever way of naming the customer is not in use. A job that the office has linked keeps both. */
function withOneCustomer(values, job) {
  if (values.isTypedIn) return { ...values, customerId: null, siteId: null };
  return values.siteId && values.siteId === job?.siteId
    ? values
    : { ...values, typedCustomerName: "", typedAddress: "" };
}

const leaveJob = () => router.dismissAll();
const openOfficeJobForm = () => router.dismissTo("/office/jobs/new", { withAnchor: true });

export default function JobForm({ job, records }) {
  const { t } = useWording();
  const { userId } = useWorkspace();
  const isOfficeUser = useAccount().session.user.role === "office";
  const form = useRecordForm({
    entity: "job",
    record: job,
    values: startingValues(job),
    prepare: (values) => withOneCustomer(values, job),
  });
  const isDeletable = job?.userId === userId && Object.values(records).every((list) => list.length === 0);

  async function save(fields) {
    const saved = await form.save(
      fields,
      job ? { message: t("jobs.form.saved") } : { message: t("jobs.form.created"), onUndone: leaveJob },
    );
    if (saved && job) goBack();
    else if (saved) router.replace(`/jobs/${saved.id}`);
    return Boolean(saved);
  }

  async function remove() {
    if (await form.remove({ message: t("jobs.form.deleted") })) leaveJob();
  }

  return (
    <FormScreen
      form={form}
      title={t(job ? "jobs.form.editTitle" : "jobs.new")}
      submitLabel={t(job ? "jobs.form.save" : "jobs.form.create")}
      onSubmit={save}
      otherActions={[
        isDeletable && { kind: "danger", icon: "trash-can-outline", label: t("common.delete"), onPress: remove },
      ]}
    >
      {job && <LockedBanner job={job} />}
      {!job && isOfficeUser && (
        <Banner
          message={t("jobs.form.assignedToYou")}
          action={{ label: t("jobs.form.assignToOther"), onPress: openOfficeJobForm }}
        />
      )}
      <TextField name="title" label={t("jobs.form.title")} placeholder={t("jobs.form.titleExample")} />
      <CustomerFields form={form} />
      <DateField name="plannedDate" label={t("jobs.form.plannedDate")} />
      <TextField name="description" label={t("jobs.form.description")} isOptional multiline />
    </FormScreen>
  );
}
