import { materialTotals, pricedMaterial } from "@voltdocket/domain/invoicing";
import { isLocked } from "@voltdocket/domain/jobs";
import { router } from "expo-router";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import RowCard from "@/components/ui/RowCard";
import Text from "@/components/ui/Text";
import { useWording } from "@/contexts/WordingContext";
import { inOneLine } from "./inOneLine";
import { priceRoute } from "./officeRoutes";
import Pills from "./Pills";

function PricedRow({ row, currency, onPress }) {
  const { t, format } = useWording();
  const per = row.priceBasis === 1 ? format.unit(row.unit) : format.quantity(row.priceBasis, row.unit);
  const price = row.price && t("office.price.per", { price: format.money(row.price, currency), per });
  const cost = row.costTotal && { total: format.money(row.costTotal, currency) };

  return (
    <Row
      title={row.text}
      detail={inOneLine(
        format.quantity(row.quantity, row.unit),
        row.sellingPrice && price,
        row.articleNo,
        row.supplierName,
      )}
      trailing={row.sellingTotal && <Text variant="strong">{format.money(row.sellingTotal, currency)}</Text>}
      onPress={onPress}
    >
      <Pills>
        {!row.price && <Pill tone="waiting" label={t("office.price.missing")} />}
        {cost && !row.sellingPrice && <Pill tone="waiting" label={t("office.price.costOnly", cost)} />}
        {cost && row.sellingPrice && <Pill label={t("office.price.cost", cost)} />}
        {row.metalSurcharge && <Pill label={t("office.price.metalSurcharge")} />}
      </Pills>
    </Row>
  );
}

export default function PricedMaterial({ job }) {
  const { t, format } = useWording();
  const { sellingTotal, withoutSellingPrice } = materialTotals(job.records.materialLine);

  return (
    <RowCard>
      {pricedMaterial(job.records.materialLine).map((row) => (
        <PricedRow
          key={row.id}
          row={row}
          currency={job.currency}
          onPress={isLocked(job) ? undefined : () => router.navigate(priceRoute(row))}
        />
      ))}
      <Row
        title={t("office.price.materialTotal")}
        detail={withoutSellingPrice > 0 && t("office.price.notIncluded", { count: withoutSellingPrice })}
        trailing={<Text variant="heading">{format.money(sellingTotal, job.currency)}</Text>}
      />
    </RowCard>
  );
}
