import { useWorkspace } from "@/contexts/WorkspaceContext";
import { useRecordForm } from "../jobs/useRecordForm";

/** A line keeps the price it was recorded with, until its unit or its typed-in text makes it something else. */
export function useLineForm({ job, record }) {
  const { catalogue } = useWorkspace();
  const form = useRecordForm({
    entity: "materialLine",
    job,
    record,
    values: record ?? { quantity: "1", unit: "piece" },
  });

  async function save(fields, options) {
    if (!record || (fields.unit === record.unit && fields.text === record.text)) return form.save(fields, options);
    const [{ price, priceBasis, priceKind }] = await catalogue.priceLines([fields]);
    return form.save({ ...fields, price, priceBasis, priceKind }, options);
  }

  return { ...form, save };
}
