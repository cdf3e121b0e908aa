import { act, screen } from "@testing-library/react-native";
import { search } from "@/database/catalogue/search/search";
import { storeArticles } from "../support/catalogue.js";
import { renderApp, tap, type } from "./support/renderApp";

jest.mock("@/database/catalogue/search/search", () => {
  const actual = jest.requireActual("@/database/catalogue/search/search");
  return { ...actual, search: jest.fn(actual.search) };
});

const SEARCH_FIELD = "Search by name or number";

function renderPicker(articles) {
  async function seed({ master, addJob }) {
    await storeArticles(master, articles);
    return addJob();
  }
  return renderApp({ seed, path: (job) => `/jobs/${job.id}/material/add` });
}

/** Holds back the result of the next search until the returned function is called. */
function delayNextSearch() {
  const actualSearch = search.getMockImplementation();
  let resolveSearch;
  search.mockImplementationOnce(
    (...args) => new Promise((resolve) => (resolveSearch = async () => resolve(await actualSearch(...args)))),
  );
  return () =>
    act(async () => {
      await resolveSearch();
      // TanStack Query notifies its observers in a timer.
      await new Promise((resolve) => setTimeout(resolve, 50));
    });
}

test("a slow answer never replaces a newer one", async () => {
  await renderPicker([{ text: "Flush box" }, { text: "Round clip" }]);
  await screen.findByText("Search for your first article");
  const finishSlowSearch = delayNextSearch();
  await type(SEARCH_FIELD, "box");
  await type(SEARCH_FIELD, "clip");
  await screen.findByText("Round clip");

  await finishSlowSearch();

  expect(screen.getByText("Round clip")).toBeOnTheScreen();
  expect(screen.queryByText("Flush box")).toBeNull();
});

test("with no catalogue the picker says so, and material can still be typed in", async () => {
  const { records, seeded: job } = await renderPicker([]);
  await screen.findByText("Catalogue not yet received – sync when online");

  await tap("Not listed? Type it in");
  await type("What is it?", "Brass bell push");
  await tap("Add material");

  await screen.findByText(/1\spiece added/);
  expect((await records.ofJob(job.id)).materialLine).toMatchObject([
    { text: "Brass bell push", materialId: null, price: null },
  ]);
});
