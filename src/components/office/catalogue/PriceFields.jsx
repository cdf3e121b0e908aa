import { PRICE_BASES, PRICE_KINDS } from "@voltdocket/domain/articles";
import { useWatch } from "react-hook-form";
import CheckField from "@/components/form/CheckField";
import ChoiceField from "@/components/form/ChoiceField";
import NumberField from "@/components/form/NumberField";
import { useWording } from "@/contexts/WordingContext";
import { useCurrency } from "@/hooks/catalogue/useOfficeCatalogue";

export default function PriceFields({ form }) {
  const { t, format } = useWording();
  const unit = useWatch({ control: form.control, name: "unit" });
  return (
    <>
      <NumberField name="price" label={t("catalogue.article.priceLabel")} unit={useCurrency()} isOptional />
      <ChoiceField
        name="priceBasis"
        label={t("catalogue.article.basis")}
        options={PRICE_BASES.map((value) => ({ value, label: format.quantity(value, unit) }))}
      />
      <ChoiceField
        name="priceKind"
        label={t("catalogue.article.kind")}
        hint={t("catalogue.article.kindHint")}
        options={PRICE_KINDS.map((value) => ({ value, label: t(`catalogue.article.kinds.${value}`) }))}
      />
      <CheckField name="metalSurcharge" label={t("office.price.metalSurcharge")} />
    </>
  );
}
