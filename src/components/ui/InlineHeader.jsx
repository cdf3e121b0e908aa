import { createContext, use } from "react";
import Button from "./Button";
import ScreenTitle from "./ScreenTitle";

/** `{ title, subtitle, action }` when Screen has moved them from the fixed header to the scroll content, else null. */
export const InlineHeaderContext = createContext(null);

export default function InlineHeader() {
  const header = use(InlineHeaderContext);
  if (!header) return null;
  return (
    <>
      <ScreenTitle title={header.title} subtitle={header.subtitle} variant="heading" />
      {header.action && <Button {...header.action} />}
    </>
  );
}
