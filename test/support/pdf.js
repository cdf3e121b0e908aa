import { execFileSync } from "node:child_process";

const run = (program, options, pdf) => execFileSync(program, options, { input: pdf, maxBuffer: 2 ** 26 }).toString();

/** The text of each page, with all white space as single spaces. Needs poppler-utils. */
export const pageTexts = (pdf) =>
  run("pdftotext", ["-raw", "-", "-"], pdf)
    .split("\f")
    .slice(0, -1)
    .map((text) => text.replace(/\s+/g, " ").trim());

/** How many drawings with a round pen a page holds. Pages count from 1. */
export function countSignatures(pdf, page) {
  const svg = run("pdftocairo", ["-svg", "-f", `${page}`, "-l", `${page}`, "-", "-"], pdf);
  return svg.match(/stroke-linecap(="|:)round/g)?.length ?? 0;
}

export const paperSize = (pdf) => run("pdfinfo", ["-"], pdf).match(/Page size:.*\((\w+)\)/)?.[1];
