import { text } from "./fields.js";
import { customerSchema, siteSchema } from "./masterData.js";

/** A customer together with their first site, since a job needs both. */
export const newCustomerSchema = customerSchema.extend({ label: siteSchema.shape.label, addressText: text(300) });
