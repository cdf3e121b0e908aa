import { addArticle } from "./material.js";

// Two articles that every generated catalogue contains. `keypadTaps` enter a quantity and add it.
export const CABLE = {
  articleNo: "0110320",
  name: /^NYM-J 3x1,5 sheathed cable, grey/,
  keypadTaps: ["1", "2", "Add 12 m"],
};
export const FLUSH_BOX = { articleNo: "2204117", name: /^Flush box/, keypadTaps: ["6", "Add 6 pieces"] };

/** Starts and ends on a screen that has an "Add material" button. */
export async function recordArticle(phone, { articleNo, name, keypadTaps }) {
  await phone.tap("Add material");
  await addArticle(phone, articleNo, keypadTaps, phone.control(name).first());
  await phone.tap("Done");
}
