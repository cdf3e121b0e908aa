import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";

// "LC 1" in a PDF graphics state is a round line cap, which only signatures use.
const hasRoundLineCap = (graphicsState) => graphicsState.some(([key, value]) => key === "LC" && value === 1);

async function parsePage(page) {
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const { width, height } = page.getViewport({ scale: 1 });

  const rawText = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join("");
  const signatures = fnArray.filter(
    (operator, index) => operator === OPS.setGState && hasRoundLineCap(argsArray[index][0]),
  );
  return { text: rawText.replace(/\s+/g, " ").trim(), signatureCount: signatures.length, width, height };
}

/** Returns `{ text, signatureCount, width, height }` for each page. Whitespace is collapsed; sizes are in points. */
export async function readPdfPages(bytes) {
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    pages.push(await parsePage(await document.getPage(pageNumber)));
  }
  await document.destroy();
  return pages;
}

export async function readPdfText(bytes) {
  const pages = await readPdfPages(bytes);
  return pages.map((page) => page.text).join(" ");
}
