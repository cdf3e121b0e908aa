import { articleSchema, supplierSchema } from "@voltdocket/domain/masterData";
import Field from "@/components/form/Field";
import FormScreen from "@/components/form/FormScreen";
import TextField from "@/components/form/TextField";
import UnitSelect from "@/components/material/UnitSelect";
import Banner from "@/components/ui/Banner";
import { goBack } from "@/components/ui/goBack";
import { useWording } from "@/contexts/WordingContext";
import { useSaveArticle } from "@/hooks/catalogue/useOfficeCatalogue";
import { useDraftForm } from "@/hooks/useDraftForm";
import { NEW } from "@/utils/routes";
import { articleRoute } from "./catalogueRoutes";
import PriceFields from "./PriceFields";
import SupplierFields from "./SupplierFields";

// The form knows the supplier by name, because it may be a new one.
const schema = articleSchema.omit({ supplierId: true }).extend({ supplierName: supplierSchema.shape.name });
const prepare = (values) => ({ ...values, supplierName: values.listedSupplier || values.supplierName });

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false };

/** An `article` with no id is new, and goes to one of the `suppliers` or to a new one. */
export default function ArticleForm({ article, suppliers }) {
  const { t } = useWording();
  const saveArticle = useSaveArticle(article);
  const isNew = !article.id;
  const form = useDraftForm({
    schema,
    prepare,
    defaultValues: { ...article, priceKind: article.priceKind ?? "list" },
    draftKey: articleRoute(article.id ?? NEW),
  });

  async function save(values, message = t("directory.saved")) {
    await saveArticle(values, message);
    goBack();
  }

  const switchAction = article.active
    ? {
        kind: "danger",
        label: t("directory.deactivate"),
        onPress: () => save({ active: false }, t("directory.deactivated")),
      }
    : { label: t("directory.activate"), onSubmit: (values) => save({ ...values, active: true }) };

  return (
    <FormScreen
      form={form}
      title={isNew ? t("catalogue.article.add") : t("catalogue.article.edit")}
      subtitle={isNew ? undefined : article.supplierName}
      submitLabel={t("catalogue.article.save")}
      onSubmit={save}
      otherActions={[!isNew && switchAction]}
    >
      {!article.active && <Banner tone="waiting" message={t("directory.inactiveNote")} />}
      {isNew && <SupplierFields form={form} suppliers={suppliers} />}
      <TextField name="articleNo" label={t("catalogue.article.number")} {...AS_TYPED} />
      <TextField name="text" label={t("catalogue.article.text")} multiline />
      <Field name="unit" label={t("material.unit")}>
        {({ value, onChange }) => <UnitSelect value={value} onChange={onChange} />}
      </Field>
      <PriceFields form={form} />
      <TextField name="ean" label={t("catalogue.article.ean")} inputMode="numeric" isOptional />
      <TextField name="manufacturerNo" label={t("catalogue.article.manufacturerNo")} isOptional {...AS_TYPED} />
      <TextField
        name="keywords"
        label={t("catalogue.article.keywords")}
        hint={t("catalogue.article.keywordsHint")}
        isOptional
      />
    </FormScreen>
  );
}
