import { Problem } from "@voltdocket/domain/problem";

const MARGIN = 6;
const SMALLEST_SIGNATURE = 24;
// A small scribble is not blown up to fill its box.
const SMALLEST_BOX = { width: 240, height: 80 };
// Some minutes of writing, and within the length that a report's schema allows a path.
const MAX_POINTS = 5000;

function extentOf(points, axis) {
  const values = points.map((point) => point[axis]);
  const start = Math.min(...values);
  return { start, length: Math.max(...values) - start };
}

/** The pad's strokes as SVG path data, cropped to the ink. A stray touch is not a signature. */
export function traceStrokes(strokes) {
  const points = strokes.flat();
  if (points.length > MAX_POINTS) throw new Problem("signatureTooLong", {}, "signature");
  const [across, down] = [extentOf(points, "x"), extentOf(points, "y")];
  if (Math.max(across.length, down.length) < SMALLEST_SIGNATURE) throw new Problem("signatureEmpty", {}, "signature");

  const place = ({ x, y }) => `${Math.round(x - across.start + MARGIN)} ${Math.round(y - down.start + MARGIN)}`;
  // Each stroke starts with a line to its own first point, so that the dot on an i is drawn too.
  const trace = (stroke) => `M${[stroke[0], ...stroke].map(place).join("L")}`;
  return {
    width: Math.max(SMALLEST_BOX.width, Math.ceil(across.length) + 2 * MARGIN),
    height: Math.max(SMALLEST_BOX.height, Math.ceil(down.length) + 2 * MARGIN),
    path: strokes
      .filter((stroke) => stroke.length > 0)
      .map(trace)
      .join(""),
  };
}

/** The stroke width, in the drawing's own units, that looks like the same pen however large it was drawn. */
export const penWidth = ({ width, height }) => 1.6 * Math.max(width / SMALLEST_BOX.width, height / SMALLEST_BOX.height);
