import { addTypedJob } from "../support/fieldWork.js";
import { addSite } from "../support/officeJobs.js";
import { runAdmin } from "../support/processes.js";
import { openSection } from "./support/officeScreens.js";
import { expect, test } from "./support/officeTest.js";

const UNLICENSED_BANNER = "Sample data – unlicensed";

test.describe("an unlicensed company", () => {
  test.use({ licence: "unlicensed" });

  test("acceptance 11: the banner shows at each start, and export is disabled", async ({ desk, tablet }) => {
    const job = await addTypedJob(desk.phone);
    await desk.sign(job);
    await desk.api.patch(`/office/jobs/${job.id}`, { siteId: (await addSite(desk.api)).id });

    await tablet.restart();
    await tablet.see(UNLICENSED_BANNER);
    await tablet.tap("Office");
    await openSection(tablet, "Export");
    await tablet.see("Export is switched off until a trial or licence starts.");
    await expect(tablet.control("Export 1 job")).toBeDisabled();
    await tablet.tap("Open job");
    await expect(tablet.control("Export this job")).toBeDisabled();
  });

  test("an assigned job reaches the phone only once the trial starts", async ({
    company,
    office,
    tablet,
    openPhone,
  }) => {
    const job = await office.assignJob();
    const phone = await openPhone(company.technician);
    await tablet.see("Jobs you assign will not reach phones until a trial or licence starts.");
    await phone.see(UNLICENSED_BANNER);
    await phone.see("No jobs today");

    await tablet.tap("See licence");
    await tablet.tap("Start 30-day trial");
    await tablet.see("Your trial has started");
    await phone.restart();
    await phone.see(job.title);
    await phone.see("Trial until");
  });

  test("a licence from the admin command removes the banner", async ({ server, company, tablet }) => {
    await tablet.see(UNLICENSED_BANNER);
    await runAdmin(server.databaseUrl, "licence", "grant", company.id);
    await openSection(tablet, "Company and licence");
    await tablet.tap("Licence");
    await tablet.see("Jobs reach every phone, and export is open.");
    await tablet.seeNo(UNLICENSED_BANNER);
  });

  test("Sign-in shows the banner after signing out", async ({ company, openPhone }) => {
    const phone = await openPhone(company.technician);
    await phone.tap("Settings");
    await phone.tap("Sign out");
    await phone.control("I have a code").waitFor();
    await phone.see(UNLICENSED_BANNER);
  });
});

test.describe("a company on trial", () => {
  test.use({ licence: "trial" });

  test("an expired trial keeps its data and cannot be started again", async ({ server, company, office, tablet }) => {
    const job = await office.assignJob();
    await server.db.run("UPDATE companies SET trial_ends_at = now() - interval '1 day' WHERE id = $1", [company.id]);

    await openSection(tablet, "Company and licence");
    await tablet.tap("Licence");
    await tablet.see("Your trial has ended. All your data is still here.");
    await expect(tablet.control("Start 30-day trial")).toBeHidden();
    await openSection(tablet, "Jobs");
    await tablet.see(job.title);
  });
});
