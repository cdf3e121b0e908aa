import { Problem, PROBLEMS } from "@voltdocket/domain/problem";
import { I18n } from "i18n-js";
import * as de from "./de/index.js";
import * as en from "./en/index.js";
import { createFormats } from "./formats.js";

/** Each language under its own name. */
export const LANGUAGES = { en: "English", de: "Deutsch" };

const HOME_LOCALES = { en: "en-GB", de: "de-DE" };

const problemsIn = (language) =>
  Object.fromEntries(Object.entries(PROBLEMS).map(([code, sentences]) => [code, sentences[language]]));

const i18n = new I18n({ en: { ...en, problems: problemsIn("en") }, de: { ...de, problems: problemsIn("de") } });

// The library replaces one placeholder after another, so it would also fill in braces that a user typed.
i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (_, name) => values[name]);

const languageOf = (tag) => tag.split("-")[0];

/** Words and formats in the `chosen` language, or else in the first of the phone's languages that we have. */
export function createWording(chosen, languageTags = []) {
  const language = chosen ?? languageTags.map(languageOf).find((code) => code in LANGUAGES) ?? "en";
  const locale = languageTags.find((tag) => tag.startsWith(`${language}-`)) ?? HOME_LOCALES[language];
  const t = (key, values) => i18n.t(key, { ...values, locale: language });
  const format = createFormats(locale, t);

  /** The sentence for a problem, thrown or stored. Any other error gets a general one. */
  function describe(error) {
    const { code, params } = error?.code in PROBLEMS ? error : new Problem("unexpected");
    if (code === "timeOverlap" && params?.other) return t("times.overlaps", { entry: format.timeEntry(params.other) });
    return t(`problems.${code}`, params);
  }

  return { language, locale, t, format, describe };
}
