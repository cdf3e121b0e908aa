import { screen } from "@testing-library/react-native";
import { renderApp } from "./support/renderApp";

async function seedExportedJob({ addJob, records }) {
  const job = await addJob();
  await records.db.run("UPDATE jobs SET status = 'exported'");
  return job;
}

const SUBPATHS = ["", "/times", "/material", "/measurements", "/readings", "/diary", "/orders", "/report"];

test.each(SUBPATHS)("an exported job is read-only at /jobs/:jobId%s", async (subpath) => {
  await renderApp({ seed: seedExportedJob, path: (job) => `/jobs/${job.id}${subpath}` });

  expect(await screen.findByText(/The office has exported this job/)).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /Edit|Add |New |Start |Get signatures/ })).toEqual([]);
});
