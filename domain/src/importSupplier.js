import { z } from "zod";
import { integerId } from "./fields.js";
import { supplierSchema } from "./masterData.js";

export const NEW_SUPPLIER = "new";

/** Whose files an import reads: one of the office's suppliers, or a new one with its name. */
export const importSupplierSchema = z.object({
  supplier: z.union([integerId, z.literal(NEW_SUPPLIER)], "supplierRequired"),
  name: supplierSchema.shape.name.optional(),
});
