import { jobPlanSchema } from "@voltdocket/domain/office";
import { useState } from "react";
import ChoiceField from "@/components/form/ChoiceField";
import DateField from "@/components/form/DateField";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import { goBack } from "@/components/ui/goBack";
import { useDevice } from "@/contexts/DeviceContext";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJobActions } from "@/hooks/office/useOfficeJobs";
import { useDraftForm } from "@/hooks/useDraftForm";
import { localDate } from "@/utils/dates";
import { NEW } from "@/utils/routes";
import { jobRoute } from "./officeRoutes";
import SiteField from "./SiteField";
import UnlicensedBanner from "./UnlicensedBanner";

function startingValues(job, people) {
  if (!job) {
    const technicians = people.filter(({ role }) => role === "technician");
    return {
      siteId: null,
      siteNames: {},
      plannedDate: localDate(),
      assignedUserId: technicians.length === 1 ? technicians[0].id : null,
    };
  }
  const { title, description, plannedDate, siteId, assignedUserId, customerName, siteLabel, siteAddress } = job;
  return {
    title,
    description,
    plannedDate,
    siteId,
    assignedUserId,
    siteNames: { customerName, siteLabel, siteAddress },
  };
}

export default function OfficeJobForm({ job, team }) {
  const { t } = useWording();
  const { randomId } = useDevice();
  const actions = useOfficeJobActions();
  const people = team.filter(({ id, active }) => active || id === job?.assignedUserId);
  // `job` keeps refreshing, but what the user changed is judged against what the form first showed.
  const [start] = useState(() => ({ id: job?.id ?? randomId(), ...startingValues(job, people) }));
  const isTypedIn = Boolean(job) && !start.siteId;
  const form = useDraftForm({
    schema: isTypedIn ? jobPlanSchema.omit({ siteId: true }) : jobPlanSchema,
    defaultValues: start,
    draftKey: jobRoute(job?.id ?? NEW),
  });

  async function create(plan) {
    await actions.create(start.id, plan);
    goBack();
  }

  async function save(plan) {
    const isSaved = Boolean(await actions.change(start, plan));
    if (isSaved) goBack();
    return isSaved;
  }

  return (
    <FormScreen
      form={form}
      title={t(job ? "jobs.form.editTitle" : "jobs.new")}
      submitLabel={t(job ? "jobs.form.save" : "jobs.form.create")}
      onSubmit={job ? save : create}
    >
      <UnlicensedBanner message={t("office.unlicensed.jobs")} />
      <TextField name="title" label={t("jobs.form.title")} placeholder={t("jobs.form.titleExample")} />
      {!isTypedIn && <SiteField form={form} addLabel={t("office.form.addCustomer")} />}
      <ChoiceField
        name="assignedUserId"
        label={t("office.jobs.assignedTo")}
        options={people.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
      <DateField name="plannedDate" label={t("jobs.form.plannedDate")} />
      <TextField name="description" label={t("jobs.form.description")} isOptional multiline />
    </FormScreen>
  );
}
