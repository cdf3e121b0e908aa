import { randomUUID } from "node:crypto";
import { customerSchema, siteSchema } from "@voltdocket/domain/masterData";
import { parse, Problem } from "@voltdocket/domain/problem";
import { parseRecord } from "@voltdocket/domain/records";
import { syncRequestSchema } from "@voltdocket/domain/sync";

export function addAuthRoutes(app, companies) {
  const accountsByToken = new Map();
  const accountsByRefreshToken = new Map();

  function createSession(account) {
    const { company, device } = account;
    const { password, ...user } = account.user;
    const [token, refreshToken] = [randomUUID(), randomUUID()];
    accountsByToken.set(token, account);
    accountsByRefreshToken.set(refreshToken, account);
    return {
      token,
      refreshToken,
      user,
      device,
      company: { id: company.id, name: company.name },
      licence: company.licence,
    };
  }

  app.decorateRequest("account", null);
  app.addHook("onRequest", async (request) => {
    if (request.url.startsWith("/auth/")) return;
    request.account = accountsByToken.get(request.headers.authorization?.replace("Bearer ", ""));
    if (!request.account) throw new Problem("notSignedIn");
    if (request.url.startsWith("/office/") && request.account.user.role !== "office") throw new Problem("officeOnly");
  });

  app.post("/auth/login", async ({ body }) => {
    const accounts = companies.flatMap((company) =>
      [company.office, company.technician].map((user) => ({ company, user })),
    );
    const account = accounts.find(({ user }) => user.login === body.login && user.password === body.password);
    if (!account) throw new Problem("wrongLogin", {}, "password");
    return createSession({ ...account, device: { id: body.installationId, code: "A" } });
  });

  app.post("/auth/refresh", async ({ body }) => {
    const account = accountsByRefreshToken.get(body.refreshToken);
    if (!account) throw new Problem("signInExpired");
    return createSession(account);
  });
}

export function addSyncRoutes(app, faults) {
  const epoch = randomUUID();

  app.post("/sync", async ({ account: { company, user }, body }) => {
    const { ops, cursor, limit } = parse(syncRequestSchema, body);
    const { records, licence, masterDataVersion } = company;
    const results = ops.map((op) => records.applyOp(op, user, faults));
    const { id, displayName, role } = user;
    return {
      epoch,
      licence,
      masterDataVersion,
      user: { id, displayName, role },
      results,
      ...records.readPage(cursor, limit),
    };
  });

  app.post("/orders/:id/send", async ({ account, params, body }) =>
    account.company.records.sendOrder(params.id, body?.rev),
  );

  app.get("/master", async ({ account: { company }, query }, reply) => {
    const since = Number(query.since ?? 0);
    if (since >= company.masterDataVersion) return reply.code(304).send();
    const rows = [...company.masterRows.values()].filter(
      ({ version }) => version > since && version <= company.masterDataVersion,
    );
    const records = {};
    for (const { kind, record } of rows) (records[kind] ??= []).push(record);
    return { version: company.masterDataVersion, remaining: rows.length, records, articles: [], next: null };
  });
}

export function addOfficeRoutes(app) {
  for (const [kind, schema] of Object.entries({ customers: customerSchema, sites: siteSchema })) {
    app.put(`/office/${kind}/:id`, async ({ account: { company }, params, body }) => {
      const record = { id: params.id, ...parse(schema, body) };
      company.masterRows.set(record.id, { kind, record, version: company.masterDataVersion + 1 });
      return record;
    });
  }

  const describeRelease = (company) => ({ version: company.masterDataVersion, release: { state: "released" } });
  app.get("/office/release", async ({ account }) => describeRelease(account.company));
  app.post("/office/release", async ({ account: { company } }) => {
    company.masterDataVersion = Math.max(0, ...[...company.masterRows.values()].map((row) => row.version));
    return describeRelease(company);
  });

  app.post("/office/jobs", async ({ account: { company, user }, body }) => {
    const { customerId } = company.masterRows.get(body.siteId).record;
    const fields = { ...parseRecord("job", { ...body, customerId }), assignedUserId: body.assignedUserId };
    return company.records.writeRevision("job", body.id, fields, user);
  });

  app.get("/office/licence", async ({ account }) => account.company.licence);

  // This backend derives no job status, so no job is ever ready for export.
  app.get("/office/export-queue", async () => ({ items: [] }));
  app.post("/office/exports", async ({ account }) => {
    throw new Problem(account.company.licence.state === "unlicensed" ? "exportNeedsLicence" : "notFound");
  });
}
