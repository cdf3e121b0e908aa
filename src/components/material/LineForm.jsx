import { isLocked } from "@voltdocket/domain/jobs";
import { View } from "react-native";
import Field from "@/components/form/Field";
import RecordForm from "@/components/jobs/RecordForm";
import Heading from "@/components/ui/Heading";
import { useWording } from "@/contexts/WordingContext";
import { useLineForm } from "@/hooks/material/useLineForm";
import ArticleFacts from "./ArticleFacts";
import Keypad from "./Keypad";
import LargeAmountWarning from "./LargeAmountWarning";
import MaterialList from "./MaterialList";
import UnitSelect from "./UnitSelect";
import UnlistedFields from "./UnlistedFields";

export default function LineForm({ job, records, record }) {
  const { t } = useWording();
  const form = useLineForm({ job, record });
  if (isLocked(job)) return <MaterialList job={job} records={records} />;

  return (
    <RecordForm
      form={form}
      title={t("jobs.sections.materialLine")}
      labels={{
        save: t("material.lines.save"),
        saved: t("material.lines.saved"),
        deleted: t("material.lines.deleted"),
      }}
    >
      {record?.materialId ? (
        <>
          <View>
            <Heading>{record.text}</Heading>
            <ArticleFacts article={record} />
          </View>
          <Field name="quantity" label={t("material.howMuch")}>
            {(quantity) => (
              <Keypad
                label={t("material.howMuch")}
                unit={
                  <Field name="unit">{({ value, onChange }) => <UnitSelect value={value} onChange={onChange} />}</Field>
                }
                note={<LargeAmountWarning form={form} />}
                {...quantity}
              />
            )}
          </Field>
        </>
      ) : (
        <UnlistedFields form={form} />
      )}
    </RecordForm>
  );
}
