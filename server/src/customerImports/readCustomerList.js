import { FILE_LIMITS, hasNeededCustomerColumns } from "@voltdocket/domain/catalogueFiles";
import { customerSchema, siteSchema } from "@voltdocket/domain/masterData";
import { check, Problem } from "@voltdocket/domain/problem";
import { looksMisdecoded } from "../catalogueFiles/files/text.js";
import { withFiles } from "../catalogueFiles/files/withFiles.js";
import { UnreadableRow } from "../catalogueFiles/findings.js";
import { chooseTableFile } from "../catalogueFiles/tables/chooseTableFile.js";
import { identifierIn, saysTotal, wordsIn } from "../catalogueFiles/tables/cells.js";
import { openTable } from "../catalogueFiles/tables/openTable.js";
import { CUSTOMER_LIST_HEADINGS } from "./headings.js";

const rowSchema = customerSchema.extend({ label: siteSchema.shape.label, addressText: siteSchema.shape.addressText });

const join = (separator, ...parts) => parts.filter(Boolean).join(separator);

const BRITISH_POSTCODE = /^[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}$/i;

/** The postcode decides between "4 Mill Lane, Leeds LS1 4AP" and "Mühlweg 4, 20095 Hamburg"; failing that, the columns. */
function formatAddress(getText, columns) {
  const [street, houseNumber, postcode, city] = ["street", "houseNumber", "postcode", "city"].map(getText);
  const isBritishOrder = postcode ? BRITISH_POSTCODE.test(postcode) : columns.houseNumber < columns.street;
  return isBritishOrder
    ? { street: join(" ", houseNumber, street), town: join(" ", city, postcode) }
    : { street: join(" ", street, houseNumber), town: join(" ", postcode, city) };
}

function readRow(row, columns) {
  const text = (field) => wordsIn(row, columns[field]) ?? "";
  const name = join(" ", text("name") || join(" ", text("firstName"), text("lastName")), text("name2"));
  if (!name) throw new UnreadableRow("rowWithoutName");

  const { street, town } = formatAddress(text, columns);
  const values = {
    number: columns.number === undefined ? "" : identifierIn(row, columns.number),
    name,
    label: text("siteLabel") || street || text("city") || name,
    addressText: join(", ", street, town),
  };
  const [problem] = check(rowSchema, values).problems ?? [];
  if (problem) throw new UnreadableRow("cellTooLong", { ...problem.params, value: values[problem.field] });
  return { ...values, hasOwnLabel: Boolean(text("siteLabel")) };
}

/** Beside a column of first names, a lone "Name" is the last name. */
function settleColumns({ name, ...others }) {
  const field = "firstName" in others && !("lastName" in others) ? "lastName" : "name";
  return name === undefined ? others : { ...others, [field]: name };
}

/** Reads a table with one row for each site, or for each customer. It needs no database. */
export function readCustomerList(source, options, findings) {
  return withFiles([source], { maxBytes: FILE_LIMITS.customerFileBytes }, async (files) => {
    const file = chooseTableFile(files, "notACustomerList");
    const table = await openTable(file, CUSTOMER_LIST_HEADINGS, options);
    if (!table.isTable && Object.keys(options).length === 0) throw new Problem("notACustomerList", { file: file.name });

    const columns = options.columns ?? settleColumns(table.recognisedColumns);
    const list = { format: table.format, table: table.preview({ columns }), questions: [], rows: [] };
    if (!hasNeededCustomerColumns(columns)) {
      return { ...list, questions: [{ option: "columns", code: "whichCustomerColumns", params: {} }] };
    }
    if (table.sampleRows.length === 0) throw new Problem("noCustomersInFile");
    if ((columns.street ?? columns.city) === undefined) findings.warn("listWithoutAddresses");

    let rowCount = 0;
    const maximum = FILE_LIMITS.customerRows;
    await table.eachRow({ neededColumns: [columns.number, columns.name, columns.street], findings }, (row, place) => {
      if (++rowCount > maximum) throw new Problem("tooManyCustomerRows", { maximum });
      const words = row.cells.filter((cell) => /\p{L}/u.test(cell));
      if (words.length === 1 && saysTotal(words[0])) return findings.count("headingsAndTotalsSkipped", place);
      list.rows.push({ ...readRow(row, columns), ...place });
      if (words.some(looksMisdecoded)) findings.count("strangeCharacters", place);
    });
    return list;
  });
}
