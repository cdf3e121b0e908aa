import { z } from "zod";
import { text } from "./fields.js";
import { Problem } from "./problem.js";

const MEGABYTE = 1024 * 1024;

export const LARGEST_PART = MEGABYTE;

export const UPLOAD_PURPOSES = {
  catalogue: { megabytes: 1024, officeOnly: true },
  customers: { megabytes: 20, officeOnly: true },
  report: { megabytes: 20, officeOnly: false },
};

export const uploadSchema = z.object({
  purpose: z.enum(Object.keys(UPLOAD_PURPOSES)),
  name: text(255),
  size: z.int().nonnegative(),
});

export function checkUploadSize({ purpose, name, size }) {
  const { megabytes } = UPLOAD_PURPOSES[purpose];
  if (size > megabytes * MEGABYTE) throw new Problem("uploadTooLarge", { name, megabytes });
}
