/**
 * Loads route parameter values from the demo company; `api` is an office user's client.
 * Returns a function that maps a route pattern to its values. The value "new" opens a create form.
 */
export async function loadRouteSamples({ api, idOf }) {
  const getRecordIds = (entity) => [idOf("job", "kitchen", entity, 0), "new"];
  const getFirstId = async (path) => (await api.get(path)).items[0].id;
  const signedJob = await api.get(`/office/jobs/${idOf("job", "surgery")}`);
  const exportedJob = await api.get(`/office/jobs/${idOf("job", "stairwell")}`);

  const defaults = {
    jobId: [idOf("job", "kitchen"), idOf("job", "board"), signedJob.id, exportedJob.id],
    timeEntryId: getRecordIds("timeEntry"),
    materialLineId: getRecordIds("materialLine"),
    measurementId: getRecordIds("measurement"),
    testReadingId: getRecordIds("testReading"),
    diaryEntryId: getRecordIds("diaryEntry"),
    materialOrderId: getRecordIds("materialOrder"),
    userId: [signedJob.assignedUserId],
    customerId: [idOf("customer", "Harbour Bakery")],
    siteId: [idOf("site", "Bakehouse")],
    circuitId: [idOf("circuit", "F1 Oven"), "new"],
    activityTypeId: [idOf("activityType", "Installation"), "new"],
    exportId: [idOf("export", "stairwell")],
    articleId: [await getFirstId("/office/articles"), "new"],
    supplierId: [await getFirstId("/office/suppliers")],
  };

  const overridesByPatternPart = {
    "[workReportId]": { jobId: [signedJob.id], workReportId: [signedJob.records.workReport[0].id] },
    "[lateEntryId]": { jobId: [exportedJob.id], lateEntryId: [exportedJob.lateEntries[0].id] },
    "/price/": { jobId: [idOf("job", "shop")], materialLineId: [idOf("job", "shop", "materialLine", 0)] },
    "/attention/[jobId]/customer": { jobId: [idOf("job", "callOut")] },
    "/office/orders/": { materialOrderId: [idOf("job", "shop", "materialOrder", 0)] },
  };

  return function getSamples(pattern) {
    const patternPart = Object.keys(overridesByPatternPart).find((part) => pattern.includes(part));
    return { ...defaults, ...overridesByPatternPart[patternPart] };
  };
}
