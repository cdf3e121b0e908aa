import { FILE_LIMITS } from "@voltdocket/domain/catalogueFiles";
import { Problem } from "@voltdocket/domain/problem";
import { cleanText, shorten } from "./files/text.js";

const BATCH_SIZE = 2000;
const EXCERPT_LENGTH = 160;

/** Thrown for one row that cannot be read. It is no Error, since a million stack traces would take minutes. */
export class UnreadableRow {
  constructor(code, params = {}) {
    this.code = code;
    this.params = "value" in params ? { ...params, value: shorten(cleanText(params.value), 40) } : params;
  }
}

export function refuseTooManyArticles(count) {
  if (count > FILE_LIMITS.articles) throw new Problem("tooManyArticles", { millions: FILE_LIMITS.articles / 1e6 });
}

/** Gathers what a reader finds, and hands entries and unreadable rows on in batches. */
export function createFindings({ signal, onEntries, onUnreadable, onProgress }) {
  const entries = [];
  const unreadableRows = [];
  const warnings = new Map();
  const groups = new Map();
  const totals = { entryCount: 0, articleCount: 0, unreadableCount: 0, looksCutOff: false };

  function addGroup(mainGroup, subGroup, name = null) {
    const key = `${mainGroup}\n${subGroup ?? ""}`;
    if (groups.has(key) && !name) return;
    if (subGroup) addGroup(mainGroup, null);
    // The clone lets go of the whole piece of the file that these strings were cut from.
    groups.set(key, structuredClone({ mainGroup, subGroup, name }));
    if (groups.size > FILE_LIMITS.groups) throw new Problem("tooManyGroups", { maximum: FILE_LIMITS.groups });
  }

  function addEntry(entry) {
    refuseTooManyArticles(++totals.entryCount);
    if (entry.action === "article") totals.articleCount++;
    if (entry.mainGroup) addGroup(entry.mainGroup, entry.subGroup);
    entries.push(entry);
  }

  /** Takes what a `catch` caught, and lets everything but an UnreadableRow pass on. */
  function addUnreadable(reason, { file, line, articleNo, excerpt }) {
    if (!(reason instanceof UnreadableRow)) throw reason;
    totals.unreadableCount++;
    unreadableRows.push({
      file,
      line,
      articleNo: articleNo ? shorten(articleNo, EXCERPT_LENGTH) : null,
      ...reason,
      excerpt: shorten(cleanText(excerpt), EXCERPT_LENGTH),
    });
  }

  /** One warning for all the places that have the same flaw, with their number and the first of them. */
  function count(code, { file, line }) {
    if (!warnings.has(code)) warnings.set(code, { count: 0, file, line });
    const params = warnings.get(code);
    params.count++;
    if (file === params.file && line < params.line) params.line = line;
  }

  const warn = (code, params = {}) => warnings.set(code, params);

  function warnOfCutOff(code, params) {
    totals.looksCutOff = true;
    warn(code, params);
  }

  async function flush(progress) {
    signal?.throwIfAborted();
    while (entries.length > 0) {
      const batch = entries.splice(0, BATCH_SIZE);
      await onEntries?.(batch);
    }
    while (unreadableRows.length > 0) {
      const batch = unreadableRows.splice(0, BATCH_SIZE);
      await onUnreadable?.(batch);
    }
    onProgress?.(Math.min(1, progress));
  }

  async function finish() {
    await flush(1);
    return {
      ...totals,
      groups: [...groups.values()],
      warnings: [...warnings].map(([code, params]) => ({ code, params })),
    };
  }

  return { addEntry, addGroup, addUnreadable, count, warn, warnOfCutOff, flush, finish };
}
