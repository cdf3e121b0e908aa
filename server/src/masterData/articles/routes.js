import { articleSchema, supplierSchema } from "@voltdocket/domain/masterData";
import { z } from "zod";
import { integerParam, searchQuery } from "../lists.js";
import { found } from "../refusals.js";
import { addArticle, editArticle } from "./save.js";
import { findArticle, searchArticles } from "./search.js";
import { addSupplier, listSuppliers, renameSupplier } from "./suppliers.js";

const described = (summary, inputs) => ({ schema: { summary, tags: ["Catalogue"], ...inputs } });
const params = z.object({ id: integerParam });

export async function articleRoutes(app) {
  app.get("/office/suppliers", described("List the suppliers"), async ({ account }) => ({
    items: await listSuppliers(app.db, account.companyId),
  }));

  app.post("/office/suppliers", described("Add a supplier", { body: supplierSchema }), ({ account, body }) =>
    addSupplier(app.db, account.companyId, body),
  );

  app.put("/office/suppliers/:id", described("Rename a supplier", { params, body: supplierSchema }), (request) =>
    renameSupplier(app.db, request.account.companyId, request.params.id, request.body).then(found),
  );

  app.get(
    "/office/articles",
    described("Search articles", { querystring: searchQuery.extend({ supplierId: integerParam.optional() }) }),
    ({ account, query }) => searchArticles(app.db, account.companyId, query),
  );

  app.get("/office/articles/:id", described("Read an article", { params }), (request) =>
    findArticle(app.db, request.account.companyId, request.params.id).then(found),
  );

  app.post("/office/articles", described("Add an article", { body: articleSchema }), ({ account, body }) =>
    addArticle(app.db, account.companyId, body),
  );

  app.put(
    "/office/articles/:id",
    described("Edit or deactivate an article", { params, body: articleSchema }),
    (request) => editArticle(app.db, request.account.companyId, request.params.id, request.body),
  );
}
