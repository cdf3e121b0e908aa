import { PRICE_BASES, PRICE_KINDS } from "@voltdocket/domain/articles";
import { lineTotal } from "@voltdocket/domain/material";
import { linePriceSchema } from "@voltdocket/domain/office";
import { check } from "@voltdocket/domain/problem";
import { useWatch } from "react-hook-form";
import ChoiceField from "@/components/form/ChoiceField";
import FormScreen from "@/components/form/FormScreen";
import NumberField from "@/components/form/NumberField";
import { priceRoute } from "@/components/office/jobs/officeRoutes";
import RecordRow from "@/components/office/jobs/RecordRow";
import Banner from "@/components/ui/Banner";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import { useOfficeJobActions } from "@/hooks/office/useOfficeJobs";
import { useDraftForm } from "@/hooks/useDraftForm";

function LiveTotal({ form, row, currency }) {
  const { t, format } = useWording();
  const { data: price } = check(linePriceSchema, useWatch({ control: form.control }));
  if (!price) return null;
  const total = format.money(lineTotal({ ...row, ...price }), currency);
  return (
    <Banner
      icon="calculator"
      message={t("office.price.total", { quantity: format.quantity(row.quantity, row.unit), total })}
    />
  );
}

export default function PriceForm({ job, row }) {
  const { t, format } = useWording();
  const { setPrice } = useOfficeJobActions();
  const form = useDraftForm({
    schema: linePriceSchema,
    defaultValues: { price: row.price ?? "", priceBasis: row.priceBasis, priceKind: row.priceKind ?? "list" },
    draftKey: priceRoute(row),
  });
  const bases = [...new Set([...PRICE_BASES, row.priceBasis])];

  async function save(price) {
    await setPrice(row, price);
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t("office.price.title")}
      subtitle={job.title}
      submitLabel={t("office.price.save")}
      onSubmit={save}
    >
      <RecordRow entity="materialLine" record={row} />
      <NumberField name="price" label={t("office.price.label")} unit={job.currency} />
      <ChoiceField
        name="priceBasis"
        label={t("office.price.basis")}
        options={bases.map((value) => ({ value, label: format.quantity(value, row.unit) }))}
      />
      <ChoiceField
        name="priceKind"
        label={t("office.price.kind")}
        options={PRICE_KINDS.map((value) => ({ value, label: t(`office.price.kinds.${value}`) }))}
      />
      <LiveTotal form={form} row={row} currency={job.currency} />
    </FormScreen>
  );
}
