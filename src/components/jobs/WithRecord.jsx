import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import LoadedScreen from "@/components/ui/LoadedScreen";
import { useWording } from "@/contexts/WordingContext";
import { NEW } from "@/utils/routes";
import WithJob from "./WithJob";

function RecordOfJob({ entity, id, form: Form, job, records }) {
  const { t } = useWording();
  // Kept as it was opened, so the form does not vanish under the user when the record is deleted.
  const [record] = useState(() => records[entity].find((candidate) => candidate.id === id));
  if (!record && id !== NEW) return <LoadedScreen query={{ data: null }} title={t("jobs.job")} />;
  return <Form job={job} records={records} record={record} />;
}

/** Shows `form` with the route's `job`, its `records` and the `record` that the route names, which a new one lacks. */
export default function WithRecord({ entity, form }) {
  const id = useLocalSearchParams()[`${entity}Id`];
  return <WithJob key={id} screen={RecordOfJob} entity={entity} id={id} form={form} />;
}
