import { Problem } from "@voltdocket/domain/problem";
import { Parser } from "saxen";

const localName = (name) => name.slice(name.indexOf(":") + 1);

// saxen decodes character references only up to U+FFFF, which would spoil an emoji.
const decodeWideReferences = (text) =>
  text.replace(/&#(x[\da-f]{5}|\d{5,6});/gi, (reference, number) =>
    Number(`0${number}`) > 0xffff ? String.fromCodePoint(Number(`0${number}`)) : reference,
  );

/**
 * Streams one XML part of a workbook through `open(name, attributes)`, `text(value)` and `close(name)`, where
 * `attributes()` gives an object. It pauses after each chunk, and gives the bytes read so far.
 */
export async function* walkXml(fileName, part, { open, text, close }) {
  const parser = new Parser();
  parser.on("openTag", (name, attributes, decode) => open(localName(name), () => attributes() || {}, decode));
  parser.on("closeTag", (name) => close?.(localName(name)));
  parser.on("text", (value, decode) => text?.(value.includes("&") ? decode(decodeWideReferences(value)) : value));
  parser.on("cdata", (value) => text?.(value));
  parser.on("error", () => {
    throw new Problem("fileDamaged", { file: fileName });
  });

  const decoder = new TextDecoder();
  let position = 0;
  for await (const chunk of part.stream()) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield (position += chunk.length);
  }
  parser.end();
}

/** The same without pauses. A part that is missing counts as empty. */
export async function readXml(fileName, part, handlers) {
  if (!part) return;
  const walk = walkXml(fileName, part, handlers);
  while (!(await walk.next()).done);
}
