import { createContext, use, useMemo } from "react";
import { createWording } from "@/locales/wording";
import { useDevice } from "./DeviceContext";

const WordingContext = createContext(null);

/** With no `language`, it follows the phone. */
export function WordingProvider({ language, children }) {
  const device = useDevice();
  const wording = useMemo(() => createWording(language, device.languageTags()), [language, device]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

/** `{ t, format, describe, language, locale }` */
export const useWording = () => use(WordingContext);
