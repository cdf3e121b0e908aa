import { addArticle, BOX, CABLE, openPicker, SEARCH_FIELD, SOCKET } from "./support/material.js";
import { expect, test } from "./support/test.js";

const TWELVE_METRES = ["1", "2", "Add 12 m"];

/** Records a cable and a box, saves them as the set "Socket point", and ends on the job's screen. */
async function saveSet(phone, job) {
  await addArticle(phone, CABLE, ["5", "Add 5 m"]);
  await addArticle(phone, BOX, ["Add 1 piece"]);
  await phone.tapAll("Done", "Material", "Save as a set");
  await phone.type("Name", "Socket point");
  await phone.tap("Save set");
  await phone.see("Set “Socket point” saved");
  await phone.goTo(`/jobs/${job.id}`);
}

test("acceptance 4: 12 m of cable added offline is saved and raises the pending count by 1", async ({
  company,
  office,
  openPhone,
  server,
}) => {
  const { phone, job } = await openPicker({ company, office, openPhone });
  await phone.goTo("/sync");
  await phone.see("Everything is with the office");
  await phone.setReception(false);

  await phone.goTo(`/jobs/${job.id}/material/add`);
  await addArticle(phone, CABLE, TWELVE_METRES);
  await phone.see("12 m on this job");
  await phone.restart();
  await phone.tap("Sync");
  await phone.see(/\b1 waiting to send/);

  await phone.setReception(true);
  await expect
    .poll(() =>
      server.db.all("SELECT article_no, quantity::float, unit FROM material_lines WHERE job_id = $1", [job.id]),
    )
    .toEqual([{ articleNo: "0110320", quantity: 12, unit: "m" }]);
});

test.describe("tap budgets", () => {
  test("a searched article takes 4 taps, and each further one 3", async ({ company, office, openPhone }) => {
    const { phone } = await openPicker({ company, office, openPhone });
    await phone.tap("Done");

    const firstTapCount = await phone.countTaps(async () => {
      await phone.tapAll("Add material", phone.field(SEARCH_FIELD));
      await phone.pressKeys("nym3x1.5");
      await phone.tapAll(CABLE, "Add 1 m");
      await expect(phone.control(CABLE)).toContainText("1 m on this job");
    });
    const furtherTapCount = await phone.countTaps(async () => {
      await phone.tap("Clear");
      await phone.pressKeys("deep flush");
      await phone.tapAll(BOX, "Add 1 piece");
      await expect(phone.control(BOX)).toContainText("1 piece on this job");
    });

    expect([firstTapCount, furtherTapCount]).toEqual([4, 3]);
  });

  for (const origin of ["the job", "Today"]) {
    test(`a recent article takes 3 taps from ${origin}, and each further one 2`, async ({
      company,
      office,
      openPhone,
    }) => {
      const { phone } = await openPicker({ company, office, openPhone });
      await addArticle(phone, BOX, ["Add 1 piece"]);
      await addArticle(phone, SOCKET, ["Add 1 piece"]);
      await phone.tap("Done");
      if (origin === "Today") await phone.tapAll("Back", "Start work");

      const firstTapCount = await phone.countTaps(() => phone.tapAll("Add material", BOX, "Add 1 piece"));
      const furtherTapCount = await phone.countTaps(() => phone.tapAll(SOCKET, "Add 1 piece"));

      await expect(phone.text("2 pieces on this job")).toHaveCount(2);
      expect([firstTapCount, furtherTapCount]).toEqual([3, 2]);
    });
  }

  test("a set takes 4 taps", async ({ company, office, openPhone }) => {
    const { phone, job } = await openPicker({ company, office, openPhone });
    await saveSet(phone, job);

    const tapCount = await phone.countTaps(() => phone.tapAll("Add material", "Sets", "Socket point", "Add 1 set"));

    await phone.tap("Recent");
    await phone.see("10 m on this job");
    await phone.see("2 pieces on this job");
    expect(tapCount).toBe(4);
  });
});

test("the keypad refuses zero, and points out but accepts an implausible quantity", async ({
  company,
  office,
  openPhone,
}) => {
  const { phone } = await openPicker({ company, office, openPhone });
  await phone.type(SEARCH_FIELD, BOX);

  await phone.tapAll(BOX, "0", "Add");
  await phone.see("Enter more than 0.");
  await phone.tapAll("6", "0", "0");
  await phone.see("600 pieces is a lot. Is that right?");
  await phone.tap("Add 600 pieces");

  await phone.see("600 pieces on this job");
});

test("two quick taps on Add make one line", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone });
  await phone.type(SEARCH_FIELD, BOX);
  await phone.tap(BOX);

  await phone.control("Add 1 piece").dblclick();

  await phone.see("1 piece added");
  await phone.see("1 piece on this job");
});

test("Undo takes back only the last add", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone });
  await addArticle(phone, CABLE, TWELVE_METRES);
  await addArticle(phone, CABLE, ["2", "Decimal point", "5", "Add 2.5 m"]);
  await phone.see("14.5 m on this job");

  await phone.tap("Undo");

  await phone.see("12 m on this job");
});

test("one of the lines behind a sum can be changed, and another removed", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone });
  await addArticle(phone, CABLE, TWELVE_METRES);
  await addArticle(phone, CABLE, ["3", "Add 3 m"]);
  await phone.tapAll("Done", "Material");
  await expect(phone.control(CABLE)).toContainText("15 m");

  await phone.tapAll(CABLE, "12 m", "2", "0", "Save material");
  await expect(phone.control(CABLE)).toContainText("23 m");

  await phone.tapAll(CABLE, "3 m", "Delete");
  await expect(phone.control(CABLE)).toContainText("20 m");
});

test("a wrongly recorded article can be removed from the picker", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone });
  await addArticle(phone, CABLE, TWELVE_METRES);
  await phone.see(`12 m added: ${CABLE}`);

  await phone.tapAll(CABLE, "Change", "Delete");

  await expect(phone.field(SEARCH_FIELD)).toBeVisible();
  await expect(phone.control(CABLE)).not.toContainText("on this job");
});

test("material that is not listed starts from the query", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone });
  await phone.type(SEARCH_FIELD, "Zyxxo 77");
  await phone.see("Nothing found");

  await phone.tap("Not listed? Type it in");
  await expect(phone.field("What is it?")).toHaveValue("Zyxxo 77");
  await phone.type("How much?", "2,5");
  await phone.select("Unit", "kg");
  await phone.tapAll("Add material", "Done", "Material");

  await expect(phone.control("Zyxxo 77")).toContainText(/Typed in.*2\.5\skg/);
});

test("a colleague adds a set several times over, and Undo takes back all of it", async ({
  company,
  office,
  openPhone,
}) => {
  const { phone, job } = await openPicker({ company, office, openPhone });
  await saveSet(phone, job);
  await phone.goTo("/sync");
  await phone.see("Everything is with the office");
  const colleague = await company.addUser();
  await office.assignJob({ title: "Loft", assignedUserId: colleague.id });
  const colleaguePhone = await openPhone(colleague);

  await colleaguePhone.tapAll("Loft", "Add material", "Sets", "Socket point", "3", "Add 3 sets", "Recent");
  await colleaguePhone.see("15 m on this job");
  await colleaguePhone.see("3 pieces on this job");

  await colleaguePhone.tap("Undo");
  await colleaguePhone.see("Search for your first article");
});

test("favourites and sets survive a change of phone", async ({ company, office, openPhone }) => {
  const { phone, job } = await openPicker({ company, office, openPhone });
  await phone.type(SEARCH_FIELD, SOCKET);
  await phone.tapAll(SOCKET, "Favourite");
  await expect(phone.control("Favourite")).toBeChecked();
  await phone.tap("Cancel");
  await saveSet(phone, job);
  await phone.goTo("/sync");
  await phone.see("Everything is with the office");

  const newPhone = await openPhone(company.technician);

  await newPhone.tapAll(job.title, "Add material", "Favourites");
  await newPhone.see(SOCKET);
  await newPhone.tap("Sets");
  await expect(newPhone.control("Socket point")).toContainText("2 articles");
});
