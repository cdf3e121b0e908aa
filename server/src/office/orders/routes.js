import { z } from "zod";
import { findCsvFormat } from "../../exports/csvFormat.js";
import { idParams as params, pageQuery } from "../pages.js";
import { orderFile } from "./file.js";
import { confirmOrder, findOrder, listOrders } from "./store.js";

const described = (summary, inputs) => ({ schema: { summary, tags: ["Office orders"], ...inputs } });

const orderFilter = pageQuery.extend({ status: z.enum(["sent", "confirmed"]).default("sent") });

export async function orderRoutes(app) {
  const { db } = app;

  app.get("/office/orders", described("Sent or confirmed orders", { querystring: orderFilter }), ({ account, query }) =>
    listOrders(db, account.companyId, query),
  );

  app.get("/office/orders/:id", described("An order", { params }), ({ account, params }) =>
    findOrder(db, account.companyId, params.id),
  );

  app.get("/office/orders/:id/csv", described("An order as CSV text", { params }), async ({ account, params }) =>
    orderFile(await findOrder(db, account.companyId, params.id), await findCsvFormat(db, account.companyId)),
  );

  app.post("/office/orders/:id/confirm", described("Confirms a sent order", { params }), ({ account, params }) =>
    confirmOrder(db, account.companyId, params.id),
  );
}
