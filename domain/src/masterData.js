import { z } from "zod";
import { MAX_ARTICLE_NO_LENGTH, MAX_ARTICLE_TEXT_LENGTH, PRICE_KINDS } from "./articles.js";
import { flag, id, integerId, optional, optionalText, price, text, unit } from "./fields.js";
import { loopImpedanceLimit } from "./readings.js";

/** Master data other than articles, in the order that phones receive it. */
export const MASTER_RECORD_KINDS = [
  "company",
  "customers",
  "sites",
  "circuits",
  "activityTypes",
  "suppliers",
  "productGroups",
];

export const CURRENCIES = ["EUR", "CHF", "GBP", "DKK", "NOK", "SEK", "PLN", "CZK", "USD", "CAD", "AUD", "NZD"];

const active = z.boolean().default(true);

export const companyDetailsSchema = z.object({
  name: text(120),
  address: optionalText(300),
  phone: optionalText(40),
  email: optionalText(200).refine((value) => value === "" || z.regexes.unicodeEmail.test(value), "notAnEmailAddress"),
  currency: z.enum(CURRENCIES).default(CURRENCIES[0]),
});

export const customerSchema = z.object({ number: optionalText(40), name: text(200), active });

export const siteSchema = z.object({ customerId: id, label: text(200), addressText: optionalText(300), active });

export const circuitSchema = z.object({ siteId: id, name: text(120), loopImpedanceLimit, active });

export const activityTypeSchema = z.object({ name: text(80), active });

export const supplierSchema = z.object({ name: text(120) });

export const articleSchema = z.object({
  supplierId: integerId,
  articleNo: text(MAX_ARTICLE_NO_LENGTH),
  text: text(MAX_ARTICLE_TEXT_LENGTH),
  unit,
  price: optional(price),
  priceBasis: z.int32().positive().default(1),
  priceKind: optional(z.enum(PRICE_KINDS)),
  ean: optional(text(MAX_ARTICLE_NO_LENGTH)),
  manufacturerNo: optional(text(MAX_ARTICLE_NO_LENGTH)),
  keywords: optional(text(MAX_ARTICLE_TEXT_LENGTH)),
  metalSurcharge: flag,
  active,
});
