// An import goes reading → checked → applying → used. It may fail, be read again or be cancelled on the way.

export const READING = { task: "readImport", table: "imports", state: "reading" };
export const APPLYING = { task: "applyImport", table: "imports", state: "applying" };
