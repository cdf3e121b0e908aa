import { router } from "expo-router";
import Pills from "@/components/office/jobs/Pills";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import { useWording } from "@/contexts/WordingContext";
import { articleRoute } from "./catalogueRoutes";

function describePrice({ price, priceKind, priceBasis, unit }, currency, { t, format }) {
  if (price === null) return t("office.price.missing");
  const money = format.money(price, currency);
  return t("material.price", {
    price: priceKind === "net" ? t("catalogue.article.net", { price: money }) : money,
    basis: priceBasis === 1 ? format.unit(unit) : format.quantity(priceBasis, unit),
  });
}

export default function OfficeArticleRow({ article, currency, namesSupplier }) {
  const wording = useWording();
  const { t } = wording;
  const facts = [
    article.articleNo,
    namesSupplier && article.supplierName,
    currency && describePrice(article, currency, wording),
  ];

  return (
    <Row
      title={article.text}
      detail={facts.filter(Boolean).join(" · ")}
      onPress={() => router.navigate(articleRoute(article.id))}
    >
      {(article.isDraft || !article.active) && (
        <Pills>
          {!article.active && <Pill label={t("directory.inactive")} />}
          {article.isDraft && <Pill tone="waiting" label={t("catalogue.article.draft")} />}
        </Pills>
      )}
    </Row>
  );
}
