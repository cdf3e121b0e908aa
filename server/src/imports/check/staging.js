import { finished } from "node:stream/promises";
import { promisify } from "node:util";
import { lengthBand } from "@voltdocket/domain/articles";
import { from as copyFrom } from "pg-copy-streams";

const CREATE_TABLE = `
  CREATE TEMPORARY TABLE delivered (
    action text, article_no text COLLATE "C", new_article_no text COLLATE "C", text text, band smallint, unit text,
    price numeric, price_basis integer, price_kind text, ean text, manufacturer_no text, keywords text,
    main_code text, group_code text, metal_surcharge boolean, file text, line integer, report json
  ) ON COMMIT DROP`;

const ESCAPES = { "\\": "\\\\", "\t": "\\t", "\n": "\\n", "\r": "\\r", "\0": "" };

function copyValue(value) {
  if (typeof value !== "string") return value ?? "\\N";
  return value.replace(/[\\\t\n\r\0]/g, (character) => ESCAPES[character]);
}

const copyLine = (entry) =>
  [
    entry.action,
    entry.articleNo,
    entry.newArticleNo,
    entry.text,
    entry.text && lengthBand(entry.text),
    entry.unit,
    entry.price,
    entry.priceBasis,
    entry.priceKind,
    entry.ean,
    entry.manufacturerNo,
    entry.keywords,
    entry.mainGroup,
    entry.subGroup ?? "",
    entry.metalSurcharge,
    entry.action === "article" ? null : entry.file,
    entry.line,
    entry.report,
  ]
    .map(copyValue)
    .join("\t") + "\n";

function unreadableEntry(row) {
  const { articleNo, file, line } = row;
  return { action: "unreadable", articleNo, file, line, report: JSON.stringify(row) };
}

/** Streams what `read({ onEntries, onUnreadable })` delivers into the temporary table `delivered`. */
export async function stageDelivery(tx, read) {
  await tx.run(CREATE_TABLE);
  const copy = tx.client.query(copyFrom("COPY delivered FROM STDIN"));
  const ended = finished(copy);
  ended.catch(() => {});
  const write = promisify(copy.write).bind(copy);
  // A COPY that PostgreSQL has ended never answers the write.
  const onEntries = (entries) => Promise.race([write(entries.map(copyLine).join("")), ended]);

  const summary = await read({ onEntries, onUnreadable: (rows) => onEntries(rows.map(unreadableEntry)) }).finally(
    () => {
      // Also after a refusal: the connection takes no ROLLBACK while a COPY is open.
      copy.end();
      return ended;
    },
  );
  await tx.run("ANALYZE delivered (action, article_no, main_code, group_code)");
  return summary;
}
