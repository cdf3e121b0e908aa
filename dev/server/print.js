import { chromium } from "@playwright/test";
import { z } from "zod";
import { chromiumOptions } from "../chromium.js";

/** Prints HTML to A4 with Chromium, which is also what prints on Android. It starts with the first page. */
export function createPrinter() {
  let launching;
  return {
    async toPdf(html) {
      launching ??= chromium.launch({ ...chromiumOptions(), handleSIGINT: false, handleSIGTERM: false });
      const page = await (await launching).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        return await page.pdf({ format: "A4", preferCSSPageSize: true, printBackground: true });
      } finally {
        await page.close();
      }
    },
    close: async () => (await launching)?.close(),
  };
}

export async function printRoute(app) {
  const printer = createPrinter();
  app.addHook("onClose", printer.close);
  app.post(
    "/dev/print",
    { config: { public: true }, bodyLimit: 20_000_000, schema: { hide: true, body: z.object({ html: z.string() }) } },
    async (request, reply) => reply.type("application/pdf").send(await printer.toPdf(request.body.html)),
  );
}
