import escapeHtml from "escape-html";
import { describeReport } from "./describeReport.js";
import { STYLE_SHEET } from "./pageStyle.js";
import { paginate } from "./paginate.js";
import { penWidth } from "./signature.js";
import { withoutEmptyRuns } from "./textLines.js";

const markupOf = (value) =>
  Array.isArray(value) ? value.map(markupOf).join("") : (value.markup ?? withoutEmptyRuns(escapeHtml(value)));

/** A template that escapes every value put into it, other than the result of another such template. */
const safe = (parts, ...values) => ({
  markup: parts.reduce((markup, part, index) => markup + markupOf(values[index - 1]) + part),
});

const opening = ({ company, title, reference, facts }) => safe`
<table class="letterhead"><tr>
<td><p class="company">${company.name}</p><p class="muted">${company.details}</p></td>
<td class="right"><h1>${title}</h1><p class="muted">${reference}</p></td>
</tr></table>
<table class="facts">${facts.map(({ label, value }) => safe`<tr><th>${label}</th><td>${value}</td></tr>`)}</table>`;

function recordTable({ title, columns, rows }) {
  const alignment = (index) => (columns[index].role === "amount" ? "right" : "");
  const head = ({ label, width }, index) =>
    safe`<th class="${alignment(index)}" style="width: ${width ? `${width}px` : "auto"}">${label}</th>`;
  const cell = (value, index) => safe`<td class="${alignment(index)}">${value}</td>`;
  const row = ({ cells, emphasis = "" }) => safe`<tr class="${emphasis}">${cells.map(cell)}</tr>`;
  return safe`
<h2>${title}</h2>
<table class="records"><thead><tr>${columns.map(head)}</tr></thead><tbody>${rows.map(row)}</tbody></table>`;
}

const strokes = (drawing) =>
  safe`<svg viewBox="0 0 ${drawing.width} ${drawing.height}" preserveAspectRatio="xMinYMax meet"><path d="${drawing.path}" stroke-width="${penWidth(drawing)}"/></svg>`;

const closing = ({ confirmation, signatures }) => safe`
<div class="signatures"><p>${confirmation}</p><table>
<tr class="mark">${signatures.map(({ drawing, remark }) => safe`<td>${drawing ? strokes(drawing) : remark}</td>`)}</tr>
<tr>${signatures.map(({ label, caption }) => safe`<td><p class="label">${label}</p><p>${caption}</p></td>`)}</tr>
</table></div>`;

/** A signed report as a self-contained A4 document. */
export function reportHtml(report) {
  const content = describeReport(report);
  const pages = paginate(content);
  const canCountPages = pages.length > 1 && !pages.some((page) => page.overflows);
  const page = ({ tables }, index) => safe`
<section>
<p class="running-head">${canCountPages ? content.pageLabel(index + 1, pages.length) : ""}</p>
${index === 0 ? opening(content) : ""}${tables.map(recordTable)}${index === pages.length - 1 ? closing(content) : ""}
</section>`;

  return safe`<!doctype html>
<html lang="${report.heading.language}">
<head><meta charset="utf-8"><title>${content.documentName}</title><style>${{ markup: STYLE_SHEET }}</style></head>
<body>${pages.map(page)}</body>
</html>`.markup;
}
