export const DELETE_KEY = "delete";

const QUANTITY_SO_FAR = /^\d{0,6}(\.\d{0,3})?$/;

/** The number after a digit, "." or DELETE_KEY. A key that would make it invalid changes nothing. */
export function pressKey(typed, key) {
  if (key === DELETE_KEY) return typed.slice(0, -1);
  const next = `0${typed}${key}`.replace(/^0+(?=\d)/, "");
  return QUANTITY_SO_FAR.test(next) ? next : typed;
}
