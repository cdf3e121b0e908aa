import { z } from "zod";
import { MAX_ARTICLE_NO_LENGTH, MAX_ARTICLE_TEXT_LENGTH, PRICE_KINDS } from "./articles.js";
import { flag, id, integerId, optional, optionalText, price, quantity, recordSchema, text, unit } from "./fields.js";
import { divideDecimal, multiplyDecimals, sumDecimals, toHundredths } from "./numbers.js";

const MAX_LIST_LINES = 200;

// Material that is not listed has no materialId, supplier or number.
const articleAmount = {
  materialId: optional(integerId),
  supplierName: optionalText(120),
  articleNo: optionalText(MAX_ARTICLE_NO_LENGTH),
  text: text(MAX_ARTICLE_TEXT_LENGTH),
  quantity,
  unit,
};

/** The lines of a set or an order. */
export const articleList = z.array(z.object(articleAmount)).min(1, "noLines").max(MAX_LIST_LINES, "tooManyLines");

export const materialLineSchema = recordSchema({
  jobId: id,
  ...articleAmount,
  price: optional(price),
  priceBasis: z.int32().positive().default(1),
  priceKind: optional(z.enum(PRICE_KINDS)),
  metalSurcharge: flag,
});

export const materialSetSchema = recordSchema({ name: text(80), lines: articleList });

export const favouriteSchema = recordSchema({ materialId: integerId });

/** A line copies the article, so later releases never change it. The price holds only for the article's own unit. */
export function lineFromArticle(article, { quantity, unit = article.unit }) {
  const isPriced = unit === article.unit && article.price != null;
  return {
    materialId: article.id,
    supplierName: article.supplierName,
    articleNo: article.articleNo,
    text: article.text,
    quantity,
    unit,
    price: isPriced ? article.price : null,
    priceBasis: isPriced ? article.priceBasis : 1,
    priceKind: isPriced ? article.priceKind : null,
    metalSurcharge: Boolean(article.metalSurcharge),
  };
}

/** Null for a line with no price. */
export function lineTotal({ quantity, price, priceBasis }) {
  return price == null ? null : toHundredths(divideDecimal(multiplyDecimals([quantity, price]), priceBasis));
}

/** One row for each article, unit and price, with the summed quantity and the `lines` behind it. */
export function sumLines(lines) {
  const groups = new Map();
  for (const line of lines) {
    const pricing = [line.price, line.priceBasis, line.priceKind, line.costPrice];
    const key = JSON.stringify([line.materialId ?? line.text, line.unit, pricing]);
    groups.set(key, [...(groups.get(key) ?? []), line]);
  }
  return [...groups.values()].map((group) => ({
    ...group[0],
    quantity: sumDecimals(group.map((line) => line.quantity)),
    lines: group,
  }));
}
