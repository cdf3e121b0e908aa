import { randomUUID } from "node:crypto";
import { addCustomer, checkCatalogue, importCatalogue, releaseMasterData } from "../../../dev/demo/masterData.js";
import { addLine, addOrder, addTime } from "../../support/fieldWork.js";
import { article, datanormOf, waitUntil } from "../../support/masterData.js";
import { openDesk } from "../../support/officeDesk.js";

async function uploadText(api, purpose, name, text) {
  const id = randomUUID();
  const bytes = Buffer.from(text);
  await api.put(`/uploads/${id}`, { purpose, name, size: bytes.length });
  await api.put(`/uploads/${id}/parts/0`, bytes);
  return id;
}

async function seedDirectory(api, marker) {
  const customer = await addCustomer(api, { name: marker, sites: [{ label: marker, circuits: [{ name: marker }] }] });
  const activityType = await api.put(`/office/activity-types/${randomUUID()}`, { name: marker });
  return {
    customer: customer.id,
    site: customer.sites[0].id,
    circuit: customer.sites[0].circuits[0].id,
    activityType: activityType.id,
    customerUpload: await uploadText(api, "customers", "customers.csv", `Name;Address\n${marker} Ltd;Mill Lane 4\n`),
  };
}

async function seedCatalogue(api, marker) {
  const buildDelivery = (supplier) => datanormOf([article("100", { text: marker })], { supplier });
  const delivery = buildDelivery(marker);
  const { supplierId } = await importCatalogue(api, delivery);
  await releaseMasterData(api);
  return {
    supplier: supplierId,
    article: (await api.get("/office/articles")).items[0].id,
    import: (await checkCatalogue(api, buildDelivery(`${marker} 2`))).id,
    importToUse: (await checkCatalogue(api, buildDelivery(`${marker} 3`))).id,
    importToCancel: (await checkCatalogue(api, buildDelivery(`${marker} 4`))).id,
    catalogueUpload: await uploadText(api, "catalogue", "DATANORM.001", delivery.files[0].bytes),
  };
}

async function seedOpenJob({ phone, assignJob }, plan, marker, materialId) {
  const job = await assignJob(plan);
  const lines = [{ text: marker, quantity: "1", unit: "m" }];
  const addRecord = async (entity, fields) => (await phone.add(entity, fields)).id;
  const ids = {
    job: job.id,
    timeEntry: (await addTime(phone, job, "08:00", "09:00")).id,
    materialLine: (await addLine(phone, job, lines[0])).id,
    measurement: await addRecord("measurement", { jobId: job.id, position: "1", text: marker, length: "2", unit: "m" }),
    testReading: await addRecord("testReading", { jobId: job.id, circuit: marker, kind: "insulation", value: "5" }),
    diaryEntry: await addRecord("diaryEntry", { jobId: job.id, date: "2025-01-07", workDone: marker }),
    materialOrder: (await addOrder(phone, { lines })).id,
    sentOrder: (await addOrder(phone, { lines })).id,
    materialSet: await addRecord("materialSet", { name: marker, lines }),
    favourite: await addRecord("favourite", { materialId }),
  };
  await phone.records.sendOrder(ids.sentOrder);
  return ids;
}

async function seedSignedJobs({ phone, assignJob, sign, exportJobs, detailOf }, plan, marker) {
  const completedJob = await assignJob(plan);
  const report = await sign(completedJob);
  const exportedJob = await assignJob(plan);
  await sign(exportedJob);
  const jobExport = await exportJobs([exportedJob]);
  await addLine(phone, exportedJob, { text: marker });
  await addLine(phone, exportedJob, { text: marker });
  await phone.syncFully();
  const { lateEntries } = await detailOf(exportedJob);
  return {
    completedJob: completedJob.id,
    workReport: report.id,
    reportUpload: report.pdfRef,
    exportedJob: exportedJob.id,
    export: jobExport.id,
    lateEntry: lateEntries[0].id,
    lateEntryToMove: lateEntries[1].id,
  };
}

/** Creates a company with one resource of every kind. Their texts contain `marker`, and `ids` lists them by kind. */
export async function seedCompany(server, marker) {
  const company = await server.createCompany({ name: marker });
  const member = await company.addUser({ displayName: marker });
  const desk = await openDesk(server, company);
  const { api, phone } = desk;

  const ids = { member: member.id, device: (await member.signIn()).session.device.id, partialUpload: randomUUID() };
  await api.put(`/uploads/${ids.partialUpload}`, { purpose: "report", name: marker, size: 100 });
  Object.assign(ids, await seedDirectory(api, marker), await seedCatalogue(api, marker));
  const plan = { title: marker, siteId: ids.site };
  Object.assign(ids, await seedOpenJob(desk, plan, marker, ids.article), await seedSignedJobs(desk, plan, marker));
  await waitUntil(async () => (await server.db.run("SELECT FROM graphile_worker.jobs")) === 0);

  return {
    companyId: company.id,
    ids,
    phone,
    officeToken: (await company.office.signIn()).token,
    technicianToken: phone.account.getState().tokens.token,
  };
}
