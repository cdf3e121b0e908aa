import { palettes } from "../../styles/colors.js";

const { ink, muted, outline, accent, bad } = palettes.light;

/**
 * Sizes in CSS pixels, shared by the style sheet and the page breaks. The page is what fits inside A4's margins on
 * iOS, which prints a pixel as 0.8 pt; Android prints it as 0.75 pt and so has a little room to spare.
 */
export const SIZES = {
  pageWidth: 636,
  pageHeight: 940,
  runningHead: 30,
  text: { fontSize: 12, lineHeight: 16 },
  title: { fontSize: 20, lineHeight: 26, isBold: true },
  titleWidth: 200,
  letterheadRule: 27,
  factLabelWidth: 110,
  tableTitle: 40,
  cellPadding: { x: 5, y: 3 },
  signaturesGap: 22,
  signatureHeight: 80,
};

const { text, title, cellPadding } = SIZES;

// Only iOS knows -webkit-touch-callout, and it gets the same margins from the print call instead.
// With less room than the body's least width, both phones scale the page down and wrap no differently.
export const STYLE_SHEET = `
@supports not (-webkit-touch-callout: none) { @page { size: A4; margin: 15mm; } }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; color: ${ink}; }
body { min-width: ${SIZES.pageWidth}px; font: ${text.fontSize}px/${text.lineHeight}px Arial, Helvetica, Roboto, sans-serif; font-variant-ligatures: none; }
p, h1, h2, th, td { white-space: pre-wrap; overflow-wrap: break-word; tab-size: 4; }
section + section { page-break-before: always; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: ${cellPadding.y}px ${cellPadding.x}px; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th:last-child, td:last-child { padding-right: 0; }
.right { text-align: right; }
.muted { color: ${muted}; }
.running-head { height: ${SIZES.runningHead}px; color: ${muted}; font-size: 10px; text-align: right; }
.letterhead { margin-bottom: 12px; padding-bottom: 6px; border-bottom: 3px solid ${accent}; }
.letterhead .right { width: ${SIZES.titleWidth}px; }
h1, .company { font-size: ${title.fontSize}px; line-height: ${title.lineHeight}px; font-weight: bold; }
.facts th { width: ${SIZES.factLabelWidth}px; color: ${muted}; font-weight: normal; }
h2 { padding: 18px 0 4px; font-size: 14px; line-height: 18px; }
.records th { border-bottom: 1px solid ${ink}; }
.records td { border-bottom: 1px solid #d4d4d8; }
.total, .failed { font-weight: bold; }
.failed { color: ${bad}; }
.signatures { padding-top: ${SIZES.signaturesGap}px; page-break-inside: avoid; }
.signatures td:first-child { padding-right: 15px; }
.signatures td:last-child { padding-left: 15px; }
.signatures .mark td { height: ${SIZES.signatureHeight}px; vertical-align: bottom; }
.signatures svg { display: block; width: 100%; height: ${SIZES.signatureHeight}px; }
.signatures path { fill: none; stroke: ${ink}; stroke-linecap: round; stroke-linejoin: round; }
.signatures .label { padding-top: 3px; border-top: 1px solid ${outline}; font-weight: bold; }
`;
