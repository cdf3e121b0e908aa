export const SEARCH_FIELD = "Search by name or number";
export const CABLE = "NYM-J 3x1,5 sheathed cable, grey";
export const BOX = "Flush box 60 mm, deep";
export const SOCKET = "Socket outlet 16 A, pure white";

/** The rows of the picker's list that end in Add, which are articles or sets. */
export const getPickerRows = (phone) => phone.control(/. Add$/);

/** Opens the picker of a new job on a phone that has the whole catalogue. `catalogue` goes to `releaseCatalogue`. */
export async function openPicker({ company, office, openPhone }, catalogue) {
  await office.releaseCatalogue(catalogue);
  const job = await office.assignJob();
  const phone = await openPhone(company.technician);
  await phone.tap(job.title);
  await phone.tap("Add material");
  await phone.see("Search for your first article");
  await phone.seeNo("More articles are coming");
  return { phone, job };
}

/** Searches for `query`, opens the result `row` and taps the sheet's `keys`. */
export async function addArticle(phone, query, keys, row = query) {
  await phone.type(SEARCH_FIELD, query);
  await phone.tapAll(row, ...keys);
  await phone.page.getByRole("dialog").waitFor({ state: "detached" });
}
