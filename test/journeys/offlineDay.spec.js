import { recordArticle, CABLE, FLUSH_BOX } from "./support/articles.js";
import { signReport } from "./support/signing.js";
import { expect, test } from "./support/test.js";

const toInstant = (time) => new Date(`2027-01-07T${time}:00+01:00`).toISOString();
const buildTimeEntry = (type, start, end, minutes) => ({ type, start: toInstant(start), end: toInstant(end), minutes });

test("after a full offline day with a restart, the server holds exactly what was entered", async ({
  company,
  office,
  openPhone,
}) => {
  await office.releaseCatalogue();
  const job = await office.assignJob();
  const phone = await openPhone(company.technician, { now: toInstant("07:00") });

  async function tapTimerAt(time, label, expectedNotice) {
    await phone.setClock(toInstant(time));
    await phone.tap(label);
    await phone.see(expectedNotice);
  }

  // A search result proves that the catalogue download has finished.
  await phone.tapAll(job.title, "Add material");
  await phone.type("Search by name or number", CABLE.articleNo);
  await expect(phone.control(CABLE.name).first()).toBeVisible();
  await phone.tap("Done");
  await phone.setReception(false);

  await tapTimerAt("07:36", "Start travel", "Travel started.");
  await tapTimerAt("08:00", "Start work", "Work started.");
  await recordArticle(phone, CABLE);
  await phone.tapAll("Measurements", "Add measurement");
  await phone.type("Length", "4,5");
  await phone.tap("Save measurement");
  await phone.control("Add measurement").waitFor();
  await phone.tap("Back");
  await tapTimerAt("12:00", "Start break", "Break started.");

  await phone.restart();
  await phone.see("On a break since 12:00");
  await phone.tap(job.title);
  await tapTimerAt("12:30", "Stop break", "Break saved");
  await recordArticle(phone, FLUSH_BOX);
  await phone.tapAll("Test readings", "Add reading", "RCD trip time");
  await phone.type("Circuit", "F2 Sockets");
  await phone.type("Value", "28");
  await phone.tap("Save reading");
  await phone.control("Add reading").waitFor();
  await phone.tapAll("Back", "Diary", "Add diary entry");
  await phone.type("Work done", "Set six boxes");
  await phone.tap("Save entry");
  await phone.control("Add diary entry").waitFor();
  await phone.tapAll("Back", "Orders", "New order", "Add what this job used", "Send order", "Send to the office");
  await phone.control("New order").waitFor();
  await phone.tap("Back");
  await tapTimerAt("16:00", "Stop work", "Work saved");
  await phone.tap("Finish and sign");
  await signReport(phone);
  await phone.tap("Done");
  await tapTimerAt("16:10", "Start travel", "Travel started.");
  await tapTimerAt("16:35", "Stop travel", "Travel saved");
  expect(await office.getJob(job.id)).toMatchObject({ status: "open" });

  await phone.setReception(true);

  await expect
    .poll(() => office.getJob(job.id))
    .toMatchObject({
      status: "completed",
      records: {
        timeEntry: [
          buildTimeEntry("travel", "07:36", "08:00", 24),
          buildTimeEntry("work", "08:00", "16:00", 480),
          buildTimeEntry("break", "12:00", "12:30", 30),
          { ...buildTimeEntry("travel", "16:10", "16:35", 25), afterSignature: true },
        ],
        materialLine: [
          { articleNo: CABLE.articleNo, quantity: "12", unit: "m" },
          { articleNo: FLUSH_BOX.articleNo, quantity: "6", unit: "piece" },
        ],
        measurement: [{ position: "1", quantity: "4.50", unit: "m" }],
        testReading: [{ circuit: "F2 Sockets", kind: "rcdTime", value: "28", pass: true }],
        diaryEntry: [{ date: "2027-01-07", workDone: "Set six boxes", staff: "Tom Weber" }],
        materialOrder: [{ status: "sent", lines: [{ quantity: "12" }, { quantity: "6" }] }],
        workReport: [{ signerName: "Ada Marsh", hasPdf: true, stands: true }],
      },
    });
});
