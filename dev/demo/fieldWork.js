import { lineFromArticle } from "@voltdocket/domain/material";
import { addDays } from "date-fns/addDays";
import { previewReport } from "../../src/services/report/previewReport.js";
import { ensurePdf } from "../../src/services/report/reportPdf.js";
import { createSigning } from "../../src/services/report/signing.js";
import { localDate, localTimeZone } from "../../src/utils/dates.js";
import { scribble } from "../../test/support/sampleReport.js";

export const dayFromToday = (days) => localDate(addDays(new Date(), days));
const momentOf = (day, time) => new Date(`${dayFromToday(day)}T${time}`).toISOString();

function linesOf({ catalogue }, quantities = {}) {
  const toLine = async ([articleNo, quantity]) =>
    lineFromArticle((await catalogue.search(articleNo)).articles[0], { quantity });
  return Promise.all(Object.entries(quantities).map(toLine));
}

async function recordsOf(phone, job, plan) {
  const { times, material, materialLine = [], measurement = [], testReading = [], diary, order } = plan;
  const delivery = { siteId: job.siteId, deliveryAddress: `${job.customerName}, ${job.siteAddress}` };
  return {
    timeEntry: times.map(([type, day, from, to]) => ({
      type,
      start: momentOf(day, from),
      end: momentOf(day, to),
      timeZone: localTimeZone(),
    })),
    materialLine: [...(await linesOf(phone, material)), ...materialLine],
    measurement,
    testReading,
    diaryEntry: diary ? [{ ...diary, date: dayFromToday(-1) }] : [],
    materialOrder: order ? [{ ...delivery, neededBy: dayFromToday(2), lines: await linesOf(phone, order) }] : [],
  };
}

async function sign(phone, job, signerName) {
  const records = await phone.records.ofJob(job.id);
  const heading = {
    company: await phone.master.company(),
    user: phone.session.user,
    language: "en",
    timeZone: localTimeZone(),
  };
  const signing = createSigning(phone, job.id);
  await signing.begin(previewReport({ job, records, ...heading }));
  await signing.nameSigner(signerName);
  await signing.signAsCustomer(scribble(7));
  const endOfWork = Math.max(...records.timeEntry.map((entry) => Date.parse(entry.end)));
  await ensurePdf(phone.device, await signing.signAsTechnician(scribble(4), new Date(endOfWork)));
}

/** Records one of jobs.js on a technician's phone, and syncs it. */
export async function doFieldWork(phone, jobId, plan, idOf) {
  await phone.syncFully();
  const job = await phone.records.get("job", jobId);
  if (job.status !== "open") return;

  for (const [entity, list] of Object.entries(await recordsOf(phone, job, plan))) {
    for (const [index, fields] of list.entries()) await phone.edit(entity, idOf(entity, index), { jobId, ...fields });
  }
  if (plan.set) {
    const lines = await linesOf(phone, plan.set.material);
    await phone.edit("materialSet", idOf("materialSet"), { name: plan.set.name, lines });
  }
  if (plan.isOrderSent) await phone.records.sendOrder(idOf("materialOrder", 0));
  if (plan.signer) await sign(phone, job, plan.signer);
  await phone.syncFully();
}
