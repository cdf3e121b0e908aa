import { JOB_SEARCH } from "./jobSearch.js";
import { RECORD_TABLES } from "./recordTables.js";
import { SYNC_TABLES } from "./syncTables.js";

/** Add to the end. A migration that has been released never changes. */
export const MIGRATIONS = [RECORD_TABLES + SYNC_TABLES + JOB_SEARCH];
