import { randomUUID } from "node:crypto";

const UNUSED_ID = randomUUID();

const buildArticle = (ids, articleNo) => ({ supplierId: ids.supplier, articleNo, text: "Edited", unit: "m" });

const buildJobPlan = (ids) => ({
  siteId: ids.site,
  assignedUserId: ids.member,
  title: "Edited",
  plannedDate: "2025-01-08",
});

/** A valid request for each route that takes an id, built from the `ids` of `seedCompany`. */
export const buildSampleRequests = (ids) => ({
  "PATCH /office/team/:id": { params: { id: ids.member }, body: { displayName: "Edited" } },
  "POST /office/team/:id/code": { params: { id: ids.member } },
  "POST /office/devices/:id/sign-out": { params: { id: ids.device } },

  "PUT /uploads/:id": { params: { id: ids.partialUpload }, body: { purpose: "report", name: "Edited", size: 50 } },
  "PUT /uploads/:id/parts/:start": {
    params: { id: ids.partialUpload, start: 0 },
    headers: { "content-type": "application/octet-stream" },
    body: Buffer.from("Edited"),
  },
  "GET /uploads/:id": { params: { id: ids.reportUpload } },
  "GET /uploads/:id/parts/:start": { params: { id: ids.reportUpload, start: 0 } },

  "POST /orders/:id/send": { role: "technician", params: { id: ids.materialOrder }, body: {} },

  "GET /office/customers/:id": { params: { id: ids.customer } },
  "PUT /office/customers/:id": { params: { id: ids.customer }, body: { name: "Edited" } },
  "GET /office/sites": { query: { customerId: ids.customer } },
  "GET /office/sites/:id": { params: { id: ids.site } },
  "PUT /office/sites/:id": { params: { id: ids.site }, body: { customerId: ids.customer, label: "Edited" } },
  "GET /office/circuits": { query: { siteId: ids.site } },
  "GET /office/circuits/:id": { params: { id: ids.circuit } },
  "PUT /office/circuits/:id": { params: { id: ids.circuit }, body: { siteId: ids.site, name: "Edited" } },
  "GET /office/activity-types/:id": { params: { id: ids.activityType } },
  "PUT /office/activity-types/:id": { params: { id: ids.activityType }, body: { name: "Edited" } },

  "PUT /office/suppliers/:id": { params: { id: ids.supplier }, body: { name: "Edited" } },
  "GET /office/articles": { query: { supplierId: ids.supplier } },
  "POST /office/articles": { body: buildArticle(ids, "200") },
  "GET /office/articles/:id": { params: { id: ids.article } },
  "PUT /office/articles/:id": { params: { id: ids.article }, body: buildArticle(ids, "100") },

  "POST /office/imports": { body: { supplierId: ids.supplier, uploadIds: [ids.catalogueUpload] } },
  "GET /office/imports/:id": { params: { id: ids.import } },
  "GET /office/imports/:id/unreadable": { params: { id: ids.import } },
  "POST /office/imports/:id/read": { params: { id: ids.import }, body: { options: {} } },
  "POST /office/imports/:id/use": { params: { id: ids.importToUse }, body: {} },
  "DELETE /office/imports/:id": { params: { id: ids.importToCancel } },
  "POST /office/customer-imports/check": { body: { uploadId: ids.customerUpload } },
  "POST /office/customer-imports/use": { body: { uploadId: ids.customerUpload } },

  "GET /office/jobs": { query: { after: ids.job, assignedUserId: ids.member } },
  "GET /office/jobs/:id": { params: { id: ids.job } },
  "POST /office/jobs": { body: { ...buildJobPlan(ids), id: ids.job } },
  "PATCH /office/jobs/:id": { params: { id: ids.job }, body: buildJobPlan(ids) },
  "POST /office/jobs/invoiced": { body: { jobIds: [ids.exportedJob] } },
  "GET /office/attention": { query: { after: ids.job } },
  "PUT /office/jobs/:id/prices": {
    params: { id: ids.job },
    body: { lineIds: [ids.materialLine], unit: "m", price: "9" },
  },
  "POST /office/late-entries/:id/reopen": { params: { id: ids.lateEntry } },
  "POST /office/late-entries/:id/move": { params: { id: ids.lateEntryToMove }, body: { jobId: ids.job } },
  "POST /office/late-entries/:id/settle": { params: { id: ids.lateEntry } },

  "GET /office/orders": { query: { after: ids.sentOrder } },
  "GET /office/orders/:id": { params: { id: ids.sentOrder } },
  "GET /office/orders/:id/csv": { params: { id: ids.sentOrder } },
  "POST /office/orders/:id/confirm": { params: { id: ids.sentOrder } },

  "GET /office/export-queue": { query: { after: ids.completedJob } },
  "POST /office/exports": { body: { id: ids.export, jobIds: [ids.exportedJob] } },
  "GET /office/exports": { query: { after: ids.export } },
  "GET /office/exports/:id": { params: { id: ids.export } },
});

/** Routes that insert under a client-generated id take another code path when that id is new. */
export const buildInsertRequests = (ids) => ({
  "PUT /office/sites/:id": { params: { id: UNUSED_ID }, body: { customerId: ids.customer, label: "New" } },
  "PUT /office/circuits/:id": { params: { id: UNUSED_ID }, body: { siteId: ids.site, name: "New" } },
  "POST /office/jobs": { body: { ...buildJobPlan(ids), id: UNUSED_ID } },
  "POST /office/exports": { body: { id: UNUSED_ID, jobIds: [ids.completedJob] } },
});
