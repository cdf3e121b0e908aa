import { once } from "node:events";
import { stat } from "node:fs/promises";
import { basename } from "node:path";
import { PRICE_KINDS } from "@voltdocket/domain/articles";
import {
  CHARACTER_SETS,
  DECIMAL_MARKS,
  PRICE_LIST_FIELDS,
  PRICE_SCALES,
  priceListOptions,
  SEPARATORS,
} from "@voltdocket/domain/catalogueFiles";
import { Problem } from "@voltdocket/domain/problem";
import { Command, InvalidArgumentError, Option } from "commander";
import { readDelivery } from "../../catalogueFiles/readDelivery.js";

const SEPARATOR_NAMES = SEPARATORS.map((separator) => separator.replace("\t", "tab"));
const HOW_TO_ANSWER = {
  columns: "Answer with, for example, --columns articleNo=1,text=2,price=3",
  priceColumn: "Answer with, for example, --columns articleNo=1,text=2,price=3 --price-kind list",
  decimalMark: "Answer with --decimal-mark , or --decimal-mark .",
};

function parseColumns(list) {
  const pairs = list.split(",").map((pair) => pair.split("="));
  const columns = Object.fromEntries(pairs.map(([field, number]) => [field.trim(), number - 1]));
  if (priceListOptions.safeParse({ columns }).success) return columns;
  throw new InvalidArgumentError(
    `Write FIELD=NUMBER, counting from 1. The fields are ${PRICE_LIST_FIELDS.join(", ")}.`,
  );
}

const sentence = (finding) => Problem.from(finding).message;

async function print(stream, lines) {
  if (!stream.write(lines.map((line) => `${line}\n`).join(""))) await once(stream, "drain");
}

function toJson({ action, articleNo, newArticleNo, file, line, ...values }) {
  if (action === "delete") return JSON.stringify({ articleNo, deleted: true });
  if (action === "renumber") return JSON.stringify({ articleNo, newArticleNo });
  return JSON.stringify({ articleNo, ...values, ...(action === "update" && { update: true }) });
}

function describeColumns({ headings, rows }) {
  const cells = rows[0]?.cells ?? [];
  const describe = (_, column) => `  ${column + 1}: ${[headings[column], cells[column]].filter(Boolean).join(" = ")}`;
  return Array.from({ length: Math.max(headings.length, cells.length) }, describe);
}

async function check(paths, { separator, priceScale, ...others }, command) {
  const options = {
    ...others,
    ...(separator && { separator: SEPARATORS[SEPARATOR_NAMES.indexOf(separator)] }),
    ...(priceScale && { priceScale: Number(priceScale) }),
  };
  if (!priceListOptions.safeParse(options).success)
    command.error("--heading-line takes a line number, and --sheet a name.");

  const sources = [];
  for (const path of paths) {
    const stats = await stat(path).catch(() => null);
    if (!stats?.isFile()) command.error(`${path} is not a file.`);
    sources.push({ name: basename(path), size: stats.size, path });
  }

  // Updates are the result of a price file alone. Beside articles, they are numbers that the delivery does not explain.
  const updates = [];
  const summary = await readDelivery(sources, {
    options,
    onEntries(entries) {
      updates.push(...entries.filter(({ action }) => action === "update"));
      return print(process.stdout, entries.filter(({ action }) => action !== "update").map(toJson));
    },
    onUnreadable: (rows) =>
      print(
        process.stderr,
        rows.map((row) => `Unreadable: ${row.file}, line ${row.line}: ${sentence(row)} [${row.excerpt}]`),
      ),
  });

  const [question] = summary.questions;
  if (question) {
    const columns = question.option === "decimalMark" ? [] : describeColumns(summary.table);
    command.error([sentence(question), ...columns, HOW_TO_ANSWER[question.option]].join("\n"));
  }

  const asWarning = ({ file, line, articleNo }) =>
    `Warning: ${file}, line ${line}: ${articleNo} is not among these articles, and changes only if the supplier already has it.`;
  await (summary.articleCount === 0
    ? print(process.stdout, updates.map(toJson))
    : print(process.stderr, updates.map(asWarning)));
  await print(
    process.stderr,
    summary.warnings.map((warning) => `Warning: ${sentence(warning)}`),
  );
  if (summary.entryCount + summary.groups.length === 0) command.error("No row could be read.");
}

const catalogue = new Command("catalogue").description("look into suppliers' files");

catalogue
  .command("check")
  .description("read a delivery as an import would, with no database, and print a JSON line per article")
  .argument("<file...>", "DATANORM files or one price list, loose or zipped")
  .option("--columns <list>", "columns of a price list, counted from 1, as in articleNo=3,text=4,price=9", parseColumns)
  .option("--heading-line <number>", "the line with the headings, or 0 for none", Number)
  .option("--sheet <name>", "the sheet of an XLSX file")
  .addOption(new Option("--separator <sign>", "what stands between columns").choices(SEPARATOR_NAMES))
  .addOption(new Option("--character-set <name>", "how letters are stored").choices(CHARACTER_SETS))
  .addOption(new Option("--price-scale <divisor>", "100 for prices in cents").choices(PRICE_SCALES.map(String)))
  .addOption(new Option("--decimal-mark <sign>", "decides prices such as 1.234").choices(DECIMAL_MARKS))
  .addOption(new Option("--price-kind <kind>", "what the price column holds").choices(PRICE_KINDS))
  .action(check);

export default catalogue;
