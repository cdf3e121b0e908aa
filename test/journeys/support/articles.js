// Two articles that every generated catalogue contains. `keypadTaps` enter a quantity and add it.
export const CABLE = {
  articleNo: "0110320",
  name: /^NYM-J 3x1,5 sheathed cable, grey/,
  keypadTaps: ["1", "2", "Add 12 m"],
};
export const FLUSH_BOX = { articleNo: "2204117", name: /^Flush box/, keypadTaps: ["6", "Add 6 pieces"] };

/** Starts and ends on a screen that has an "Add material" button. */
export async function addArticle(phone, { articleNo, name, keypadTaps }) {
  await phone.tap("Add material");
  await phone.type("Search by name or number", articleNo);
  await phone.tapAll(phone.control(name).first(), ...keypadTaps, "Done");
}
