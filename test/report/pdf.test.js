import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createPrinter } from "../../dev/server/print.js";
import { SIZES } from "../../src/services/report/pageStyle.js";
import { reportHtml } from "../../src/services/report/reportHtml.js";
import { readPdfPages, readPdfText } from "../support/pdf.js";
import { materialLines, sampleReport, TECHNICIAN } from "../support/sampleReport.js";

const printer = createPrinter();
after(printer.close);

const print = (report) => printer.toPdf(reportHtml(report));

/** Prints on a page as small as the one that iOS lays out. */
function printAsOnIos(report) {
  const page = `@page { size: ${SIZES.pageWidth}px ${SIZES.pageHeight}px; margin: 0 }`;
  return printer.toPdf(reportHtml(report).replace("</style>", `${page}</style>`));
}

/** Asserts that no page overflows and that only the last holds signatures and labels. Returns each page's text. */
async function assertPagination(pdf, { signatureCount = 2 } = {}) {
  const pages = await readPdfPages(pdf);
  for (const [index, page] of pages.entries()) {
    const isLast = index === pages.length - 1;
    const pageLabel = `Page ${index + 1} of ${pages.length}`;
    if (pages.length > 1) assert.ok(page.text.includes(pageLabel), `Expected "${pageLabel}" in: ${page.text}`);
    assert.deepEqual(page.text.match(/\w+(?=’s signature)/g), isLast ? ["Customer", "Technician"] : null);
    assert.equal(page.signatureCount, isLast ? signatureCount : 0);
  }
  return pages.map((page) => page.text);
}

test("with 1 to 80 lines, signatures stay with their labels, heads repeat and no page is blank", async () => {
  for (let count = 1; count <= 80; count += 1) {
    const lines = materialLines(count);
    const pages = await assertPagination(await print(sampleReport({ materialLine: lines })));

    for (const text of pages)
      assert.match(text, /Material Article no\. Description Quantity A1\d{3} /, `${count} lines`);
    assert.deepEqual(
      pages.join(" ").match(/A1\d{3}/g),
      lines.map((line) => line.articleNo),
    );
  }
});

test("a report with nothing recorded is one A4 page", async () => {
  const pdf = await print(sampleReport());

  const [{ width, height }] = await readPdfPages(pdf);
  assert.ok(Math.abs(width - 595) < 2 && Math.abs(height - 842) < 2, `Expected 595x842 pt, got ${width}x${height}`);
  const [text, ...more] = await assertPagination(pdf);
  assert.deepEqual(more, []);
  for (const fact of [
    "Brightwire Electrical",
    "Foundry Road 12",
    "B-17",
    "Harbour Bakery",
    "Mill Lane 4",
    "Ada Marsh",
  ]) {
    assert.ok(text.includes(fact), fact);
  }
});

test("wide, long and unbroken texts fit their pages, also on the smaller page of iOS", async () => {
  for (const piece of [
    "WMW ",
    "W",
    "KABELKANAL-DECKEL ",
    "Außenwand 0808 ",
    "😀",
    "配電盤",
    "a\tb ",
    "line of text\n",
  ]) {
    const text = (length) => piece.repeat(Math.floor(length / piece.length));
    const report = sampleReport({
      company: { name: text(60), address: text(100) },
      job: { title: text(120), description: text(200) },
      materialLine: materialLines(30).map((line, index) => ({ ...line, text: text(20 + index * 5) })),
      testReading: Array(9).fill({ circuit: text(120), kind: "rcdCurrent", value: "9999999" }),
      diaryEntry: Array(3).fill({ date: "2027-01-07", workDone: text(400) }),
      signing: { customerSignature: null, customerAbsentReason: text(200) },
    });

    await assertPagination(await printAsOnIos(report), { signatureCount: 1 });
  }
});

test("a text taller than a page runs on, and loses no line", async () => {
  const steps = Array.from({ length: 150 }, (_, index) => `Step${index}`);
  const pdf = await print(sampleReport({ diaryEntry: [{ date: "2027-01-07", workDone: steps.join("\n") }] }));

  const pages = await readPdfPages(pdf);
  assert.deepEqual((await readPdfText(pdf)).match(/Step\d+/g), steps);
  assert.ok(pages.every((page) => page.text !== ""));
  assert.match(pages.at(-1).text, /Technician’s signature/);
  assert.equal(pages.at(-1).signatureCount, 2);
});

test("a run of empty lines makes no blank page", async () => {
  const pdf = await print(sampleReport({ job: { description: `Before${"\n \n".repeat(200)}After` } }));

  assert.equal((await assertPagination(pdf)).length, 1);
});

test("markup, quotes, Ω and emoji print as typed in every field", async () => {
  const typed = [];
  const next = () => {
    typed.push(`<i>"'Ω😀${typed.length + 10}`);
    return typed.at(-1);
  };
  const time = { type: "work", start: "2027-01-07T07:00:00Z", end: "2027-01-07T08:00:00Z" };
  const markup = "</td></table><script>alert(1)</script> &amp; <!-- %{name} $& ${x}";
  const report = sampleReport({
    company: { name: next(), address: next(), phone: next() },
    job: {
      number: next(),
      title: next(),
      description: markup,
      customerName: next(),
      siteLabel: next(),
      siteAddress: next(),
    },
    timeEntry: [
      { ...time, user: { id: crypto.randomUUID(), displayName: next() }, activityName: next(), note: next() },
    ],
    materialLine: [{ articleNo: next(), text: next(), quantity: "1", unit: next() }],
    measurement: [{ position: next(), text: next(), length: "2", unit: next() }],
    testReading: [{ circuit: next(), kind: "insulation", value: "999", greaterThan: true }],
    diaryEntry: [{ date: "2027-01-07", weather: next(), staff: next(), workDone: next(), obstacles: next() }],
    signing: { customerSignature: null, customerAbsentReason: next() },
  });
  report.heading.userNames[TECHNICIAN.id] = next();
  const signed = sampleReport({ signing: { signerName: next() } });

  // Reading a PDF back puts spaces around an emoji, and may turn the Greek letter into the ohm sign.
  const compact = (text) => text.replaceAll(" ", "").normalize();
  const printed = compact((await readPdfText(await print(report))) + (await readPdfText(await print(signed))));
  for (const value of [...typed, markup, ">999 MΩ"]) assert.ok(printed.includes(compact(value)), value);
});
