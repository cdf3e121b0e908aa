import { RECORD_KINDS } from "@voltdocket/domain/records";
import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useDevice } from "@/contexts/DeviceContext";
import { formRoute } from "@/utils/routes";
import { useDraftForm } from "../useDraftForm";
import { useSaveRecords } from "../useSaveRecords";

/**
 * A form that edits `record`, or with none adds one to `job`, starting from `values`.
 * `prepare` shapes the values for the schema, and `verify` may refuse the result by throwing a problem.
 */
export function useRecordForm({ entity, job, record, values, prepare, verify }) {
  const { randomId } = useDevice();
  const saveRecords = useSaveRecords();
  const [opened] = useState(record);
  const form = useDraftForm({
    schema: RECORD_KINDS[entity].schema,
    defaultValues: { jobId: job?.id, ...values },
    draftKey: formRoute(entity, record ?? { jobId: job?.id }),
    prepare,
  });

  return {
    ...form,
    entity,
    job,
    record,
    /** Writes only what was changed here, and so keeps what a sync has brought meanwhile. */
    async save(fields, options) {
      await verify?.(fields);
      const changed = Object.entries(fields).filter(([name, value]) => !isEqual(value, opened?.[name]));
      const saved = await saveRecords(
        [{ entity, id: record?.id ?? randomId(), fields: Object.fromEntries(changed) }],
        options,
      );
      return saved?.[0];
    },
    remove: (options) => saveRecords([{ entity, id: record.id, remove: true }], options),
  };
}
