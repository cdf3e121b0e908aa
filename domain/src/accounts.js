import { z } from "zod";
import { id, text } from "./fields.js";

export const ROLES = ["technician", "office"];
export const MESSAGE_LANGUAGES = ["en", "de"];
export const CODE_DIGITS = 8;
export const SHORTEST_PASSWORD = 10;

const LONGEST_PASSWORD = 200;
const EMAIL_ADDRESS = z.email();

export const isMobileNumber = (login) => /^\+[1-9]\d{6,14}$/.test(login);

const withoutSpacing = (number) =>
  number
    .replace("(0)", "")
    .replace(/[\s()./-]/g, "")
    .replace(/^00/, "+");

/** An email address in lower case, or a mobile number such as +491715550123. */
const login = text(254)
  .transform((typed) => (typed.includes("@") ? typed.toLowerCase() : withoutSpacing(typed)))
  .superRefine((value, context) => {
    if (isMobileNumber(value) || EMAIL_ADDRESS.safeParse(value).success) return;
    context.addIssue({ code: "custom", message: /^\+?\d+$/.test(value) ? "notAMobileNumber" : "notAnEmailAddress" });
  });

const password = z.string().min(1, "required").max(LONGEST_PASSWORD, "tooLong");
const newPassword = password.refine((value) => value.length >= SHORTEST_PASSWORD, {
  message: "passwordTooShort",
  params: { minimum: SHORTEST_PASSWORD },
});

const code = text(40)
  .transform((typed) => typed.replace(/[\s-]/g, ""))
  .refine((value) => /^\d+$/.test(value) && value.length === CODE_DIGITS, {
    message: "notACode",
    params: { digits: CODE_DIGITS },
  });

const role = z.enum(ROLES);
const language = z.enum(MESSAGE_LANGUAGES);

export const signInSchema = z.object({ login, password });
export const redeemCodeSchema = z.object({ login, code, password: newPassword });
export const requestCodeSchema = z.object({ login, language: language.optional() });
export const changePasswordSchema = z.object({ currentPassword: password, password: newPassword });
export const installationSchema = z.object({ installationId: id, deviceName: text(100) });

export const newCompanySchema = z.object({ name: text(200) });
export const invitationSchema = z.object({ displayName: text(100), login, role, language: language.default("en") });
export const memberSchema = z.object({ displayName: text(100), role, active: z.boolean() }).partial();

/** People type the bare host name. The result has a scheme and no closing slash. */
export const serverAddressSchema = z.object({
  address: text(200)
    .transform((typed) => (typed.includes("://") ? typed : `https://${typed}`))
    .transform((address) => address.replace(/^.*?\/\/[^/]*/, (origin) => origin.toLowerCase()).replace(/\/+$/, ""))
    .refine(
      (address) => /^https?:\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w.~-]+)*$/.test(address),
      "notAnAddress",
    ),
});
