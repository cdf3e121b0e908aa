import { PRICE_KINDS } from "@voltdocket/domain/articles";
import { hasNeededPriceListColumns, PRICE_LIST_FIELDS, PRICE_SCALES } from "@voltdocket/domain/catalogueFiles";
import Setting from "@/components/office/importing/Setting";
import SettingsCard from "@/components/office/importing/SettingsCard";
import TableCorrections from "@/components/office/importing/TableCorrections";
import { useWording } from "@/contexts/WordingContext";
import { decimalMarkOptions } from "./priceWords";

const PRICE_LIST = {
  fields: PRICE_LIST_FIELDS,
  mainFields: ["articleNo", "text", "unit", "price"],
  isEnough: hasNeededPriceListColumns,
  question: "whichColumns",
};

const EXAMPLE_PRICE = "12.50";

export default function PriceListCorrections({ delivery, ...actions }) {
  const wording = useWording();
  const { t, format } = wording;
  const { table } = delivery.summary;
  const scales = PRICE_SCALES.map((value) => ({
    value,
    label: value === 1 ? format.number(EXAMPLE_PRICE) : String(EXAMPLE_PRICE * value),
  }));

  return (
    <TableCorrections
      kind={PRICE_LIST}
      table={table}
      options={delivery.options}
      fileName={delivery.fileNames.join(", ")}
      {...actions}
    >
      {(inForce, change) => (
        <SettingsCard title={t("catalogueImport.prices.title")}>
          <Setting
            label={t("catalogueImport.prices.kind")}
            options={PRICE_KINDS.map((value) => ({ value, label: t(`catalogueImport.priceKinds.${value}`) }))}
            value={inForce.priceKind}
            onChange={(priceKind) => change({ priceKind })}
            example={t("catalogueImport.prices.kindHint")}
          />
          <Setting
            label={t("catalogueImport.prices.scale", { amount: format.money(EXAMPLE_PRICE, delivery.currency) })}
            options={scales}
            value={inForce.priceScale}
            onChange={(priceScale) => change({ priceScale })}
          />
          {table.ambiguousPrice && (
            <Setting
              label={t("catalogueImport.prices.meaning", { value: table.ambiguousPrice.value })}
              options={decimalMarkOptions(table.ambiguousPrice, delivery.currency, wording)}
              value={inForce.decimalMark}
              onChange={(decimalMark) => change({ decimalMark })}
            />
          )}
        </SettingsCard>
      )}
    </TableCorrections>
  );
}
