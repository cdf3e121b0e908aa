import { PRICE_BASES } from "@voltdocket/domain/articles";
import { amountsOf } from "@voltdocket/domain/invoicing";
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
  const { data: prices } = check(linePriceSchema, useWatch({ control: form.control }));
  if (!prices?.price) return null;
  const total = format.money(lineTotal({ ...row, ...prices }), currency);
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
  const { sellingPrice, costPrice } = amountsOf(row);
  const form = useDraftForm({
    schema: linePriceSchema,
    defaultValues: { price: sellingPrice ?? "", costPrice: costPrice ?? "", priceBasis: row.priceBasis },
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
      <NumberField name="price" label={t("office.price.sellingPrice")} unit={job.currency} />
      <NumberField name="costPrice" label={t("office.price.costPrice")} unit={job.currency} isOptional />
      <ChoiceField
        name="priceBasis"
        label={t("office.price.basis")}
        options={bases.map((value) => ({ value, label: format.quantity(value, row.unit) }))}
      />
      <LiveTotal form={form} row={row} currency={job.currency} />
    </FormScreen>
  );
}
