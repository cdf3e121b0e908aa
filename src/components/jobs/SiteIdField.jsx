import Field from "@/components/form/Field";
import ValueButton from "@/components/ui/ValueButton";
import { useWording } from "@/contexts/WordingContext";
import { placeOf } from "./placeOf";

/** The `siteId` field. Shows `siteNames` as a button that clears the selection, or `children` while it is empty. */
export default function SiteIdField({ siteNames, children }) {
  const { t } = useWording();
  const label = t("jobs.form.site");
  return (
    <Field name="siteId" label={label}>
      {({ value, onChange }) =>
        value ? (
          <ValueButton
            label={label}
            value={`${siteNames.customerName}\n${placeOf(siteNames)}`}
            icon="chevron-down"
            onPress={() => onChange(null)}
          />
        ) : (
          children
        )
      }
    </Field>
  );
}
