import { generateArticles } from "../../dev/demo/articles.js";
import { BOX, CABLE, getPickerRows, openPicker, SEARCH_FIELD } from "./support/material.js";
import { expect, test } from "./support/test.js";

const findEan = (text) => [...generateArticles({ count: 300 })].find((article) => article.text === text).ean;

const createClips = (count) =>
  Array.from({ length: count }, (_, index) => ({
    articleNo: `C${1000 + index}`,
    text: `Clip ${1000 + index}`,
    unit: "piece",
    price: "1.00",
  }));

test("a hand scanner opens one article after another with no tap on the field between", async ({
  company,
  office,
  openPhone,
}) => {
  const { phone } = await openPicker({ company, office, openPhone });
  await phone.tap(phone.field(SEARCH_FIELD));

  await phone.pressKeys(`${findEan(CABLE)}\n`);
  await expect(phone.page.getByRole("dialog", { name: CABLE })).toBeVisible();
  await phone.tap("Add 1 m");
  await expect(phone.field(SEARCH_FIELD)).toBeFocused();
  await phone.pressKeys(`${findEan(BOX)}\n`);

  await expect(phone.page.getByRole("dialog", { name: BOX })).toBeVisible();
});

test("a typo is corrected, and the notice names the word that was searched", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone });

  await phone.type(SEARCH_FIELD, "juntion box");

  await phone.see("Searched for “Junction” instead of “juntion”.");
  await expect(getPickerRows(phone).first()).toContainText("Junction box");
});

test("results that lack a typed word offer to type the article in without scrolling", async ({
  company,
  office,
  openPhone,
}) => {
  const { phone } = await openPicker({ company, office, openPhone }, { articles: createClips(60) });

  await phone.type(SEARCH_FIELD, "zyxxo clip");

  await phone.see("Searched without “zyxxo”.");
  await expect(phone.control("Not listed? Type it in")).toBeInViewport();
});

test("the matched parts of a text are bold", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone });

  await phone.type(SEARCH_FIELD, "nym3x1.5");

  const row = phone.control(CABLE);
  await expect(row.getByText("3x1,5", { exact: true })).toHaveCSS("font-family", /Bold/);
  await expect(row.getByText(CABLE)).not.toHaveCSS("font-family", /Bold/);
});

test("with several suppliers a row names its own, and never shows a net price", async ({
  company,
  office,
  openPhone,
}) => {
  const clip = { articleNo: "1", unit: "piece", price: "7.77" };
  await office.releaseCatalogue({ supplier: "North", articles: [{ ...clip, text: "Round clip" }] });
  const { phone } = await openPicker(
    { company, office, openPhone },
    { supplier: "South", articles: [{ ...clip, text: "Flat clip", priceKind: "net" }] },
  );

  await phone.type(SEARCH_FIELD, "clip");

  await expect(phone.control("Round clip")).toContainText("1 · €7.77 per piece · North");
  await expect(phone.control("Flat clip")).toContainText("1 · per piece · South");
});

test("groups lead down to their articles, and Back goes up one level", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone });

  await phone.tapAll("Groups", "Installation", "Boxes and enclosures", BOX, "Add 1 piece");
  await phone.see("1 piece on this job");
  await phone.tap("Back");

  await phone.see("Terminals and connectors");
});

test("more results load on scrolling, down to the last one", async ({ company, office, openPhone }) => {
  const { phone } = await openPicker({ company, office, openPhone }, { articles: createClips(130) });
  await phone.type(SEARCH_FIELD, "clip");
  await phone.control("Clip 1000").hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.control("Clip 1129")).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test("search works during the first download, says that more is coming, and then shows it", async ({
  company,
  office,
  openPhone,
}) => {
  const lastArticle = { articleNo: "Z1", text: "Clip 1007 for beams, with a long name", unit: "piece", price: "1.00" };
  await office.releaseCatalogue({ articles: [...createClips(1500), lastArticle] });
  const job = await office.assignJob();
  const phone = await openPhone();
  let resumeDownload;
  const resumed = new Promise((resolve) => (resumeDownload = resolve));
  let hasArticles = false;
  await phone.page.route(/\/master\?/, async (route) => {
    if (hasArticles) await resumed;
    const response = await route.fetch();
    hasArticles = (await response.json()).articles.length > 0;
    await route.fulfill({ response });
  });
  await phone.signIn(company.technician);

  await phone.tapAll(job.title, "Add material");
  await phone.type(SEARCH_FIELD, "clip 1007");
  await phone.see(/More articles are coming: \d+% received/);
  await expect(getPickerRows(phone)).toHaveCount(1);
  resumeDownload();

  await phone.see(lastArticle.text);
  await phone.seeNo("More articles are coming");
});
