const TERMS_ONLY = `content='', columnsize=0, detail=none, tokenize="ascii tokenchars './+^$='"`;

// FTS5 skips through a long list of row ids page by page, so pages of a quarter of the default make AND faster.
const TERMS_PAGE_BYTES = 1000;

export const ARTICLE_TABLE = `
  CREATE TABLE articles (
    id INTEGER PRIMARY KEY,
    supplier_id INTEGER NOT NULL,
    article_no TEXT NOT NULL,
    text TEXT NOT NULL,
    unit TEXT NOT NULL,
    price TEXT,
    price_basis INTEGER NOT NULL,
    price_kind TEXT,
    ean TEXT,
    manufacturer_no TEXT,
    keywords TEXT,
    group_id INTEGER,
    metal_surcharge INTEGER NOT NULL,
    active INTEGER NOT NULL
  );
  CREATE INDEX articles_by_group ON articles (group_id) WHERE active;
`;

/**
 * Numbers are in an FTS5 table too: it is written in sorted batches, where a B-tree over a million scattered
 * numbers would rewrite thousands of disk pages for each page of a download.
 */
export const CATALOGUE_SCHEMA = `
  ${ARTICLE_TABLE}
  CREATE VIRTUAL TABLE article_terms USING fts5(terms, ${TERMS_ONLY});
  INSERT INTO article_terms (article_terms, rank) VALUES ('pgsz', ${TERMS_PAGE_BYTES});
  CREATE VIRTUAL TABLE article_numbers USING fts5(numbers, ${TERMS_ONLY});
  CREATE VIRTUAL TABLE article_number_list USING fts5vocab(article_numbers, instance);

  CREATE TABLE article_words (word TEXT PRIMARY KEY, backwards TEXT NOT NULL) WITHOUT ROWID;
  CREATE INDEX article_words_backwards ON article_words (backwards);
`;

/** A row id of `article_terms` is `lengthBand * BAND_SIZE + id`, so the index gives short texts first. */
export const BAND_SIZE = 2 ** 31;
