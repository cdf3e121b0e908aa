import { id } from "@voltdocket/domain/fields";
import { Problem } from "@voltdocket/domain/problem";
import { checkUploadSize, LARGEST_PART, UPLOAD_PURPOSES, uploadSchema } from "@voltdocket/domain/uploads";
import { z } from "zod";
import { announceUpload, appendPart, findUpload, readPart } from "./store.js";

const tags = ["Files"];
const BYTES = "application/octet-stream";
const fileParams = z.object({ id });
const partParams = z.object({ id, start: z.coerce.number().int().nonnegative() });
const partLength = z.object({ length: z.coerce.number().int().min(1).max(LARGEST_PART).default(LARGEST_PART) });

export async function routes(app) {
  const { db } = app;
  app.addContentTypeParser(BYTES, { parseAs: "buffer", bodyLimit: LARGEST_PART }, async (_request, body) => body);

  async function findReadable({ companyId, userId, role }, uploadId) {
    const upload = await findUpload(db, companyId, uploadId);
    const isOwnReport = upload?.userId === userId && upload.purpose === "report";
    if (!upload || !(role === "office" || isOwnReport)) throw new Problem("notFound");
    if (!upload.complete) throw new Problem("uploadIncomplete");
    return upload;
  }

  app.put(
    "/uploads/:id",
    {
      schema: {
        summary: "Announces a file, and tells how many bytes have arrived",
        tags,
        params: fileParams,
        body: uploadSchema,
      },
    },
    async ({ account, params, body }) => {
      if (UPLOAD_PURPOSES[body.purpose].officeOnly && account.role !== "office") throw new Problem("officeOnly");
      checkUploadSize(body);
      return { received: await db.transaction((tx) => announceUpload(tx, account, { ...body, id: params.id })) };
    },
  );

  app.put(
    "/uploads/:id/parts/:start",
    { schema: { summary: `Adds the next part of a file, sent as ${BYTES}`, tags, params: partParams } },
    async ({ account, params, body }) => {
      if (!Buffer.isBuffer(body) || body.length === 0) throw new Problem("unreadableRequest");
      return { received: await db.transaction((tx) => appendPart(tx, account, params.id, params.start, body)) };
    },
  );

  app.get(
    "/uploads/:id",
    { schema: { summary: "A whole file's name and size", tags, params: fileParams } },
    async ({ account, params }) => {
      const { name, size } = await findReadable(account, params.id);
      return { name, size };
    },
  );

  app.get(
    "/uploads/:id/parts/:start",
    {
      compress: false,
      schema: { summary: "Up to `length` bytes of a file", tags, params: partParams, querystring: partLength },
    },
    async ({ account, params, query }, reply) => {
      await findReadable(account, params.id);
      const bytes = await readPart(db, account.companyId, params.id, params.start, query.length);
      return reply.type(BYTES).send(bytes);
    },
  );
}
