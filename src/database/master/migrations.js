import { CATALOGUE_SCHEMA } from "../catalogue/schema.js";
import { createTrigramIndex } from "../trigramIndex.js";

// `confirmed` and unconfirmed_articles matter only after the server was restored: see deliveries.js.
const FLAGS = "active INTEGER NOT NULL, confirmed INTEGER NOT NULL DEFAULT 1";

// Rows are only ever written with REPLACE, which fires insert triggers and assigns a new rowid.
const SITE_SEARCH = `
  ${createTrigramIndex("site_search")};
  CREATE TRIGGER site_search_before_site BEFORE INSERT ON sites BEGIN
    DELETE FROM site_search WHERE rowid = (SELECT rowid FROM sites WHERE id = new.id);
  END;
  CREATE TRIGGER site_search_after_site AFTER INSERT ON sites BEGIN
    REPLACE INTO site_search (rowid, text) SELECT new.rowid, folded || ' ' || new.folded FROM customers WHERE id = new.customer_id;
  END;
  CREATE TRIGGER site_search_after_customer AFTER INSERT ON customers BEGIN
    REPLACE INTO site_search (rowid, text) SELECT rowid, new.folded || ' ' || folded FROM sites WHERE customer_id = new.id;
  END;`;

export const MASTER_MIGRATIONS = [
  `
  CREATE TABLE download (
    version INTEGER NOT NULL,
    cursor TEXT,
    received INTEGER NOT NULL,
    total INTEGER NOT NULL,
    is_recovering INTEGER NOT NULL
  );
  INSERT INTO download VALUES (0, NULL, 0, 0, 0);

  CREATE TABLE company (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    currency TEXT NOT NULL,
    ${FLAGS}
  );
  CREATE TABLE customers (id TEXT PRIMARY KEY, number TEXT NOT NULL, name TEXT NOT NULL, folded TEXT NOT NULL, ${FLAGS});
  CREATE INDEX customers_by_name ON customers (folded, id);
  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    customer_id TEXT NOT NULL,
    label TEXT NOT NULL,
    address_text TEXT NOT NULL,
    folded TEXT NOT NULL,
    ${FLAGS}
  );
  CREATE INDEX sites_by_customer ON sites (customer_id, folded);
  ${SITE_SEARCH}
  CREATE TABLE circuits (id TEXT PRIMARY KEY, site_id TEXT NOT NULL, name TEXT NOT NULL, loop_impedance_limit TEXT, ${FLAGS});
  CREATE INDEX circuits_by_site ON circuits (site_id);
  CREATE TABLE activity_types (id TEXT PRIMARY KEY, name TEXT NOT NULL, folded TEXT NOT NULL, ${FLAGS});
  CREATE TABLE suppliers (id INTEGER PRIMARY KEY, name TEXT NOT NULL, ${FLAGS});
  CREATE TABLE product_groups (id INTEGER PRIMARY KEY, supplier_id INTEGER NOT NULL, parent_id INTEGER, name TEXT NOT NULL, ${FLAGS});
  CREATE INDEX product_groups_by_parent ON product_groups (parent_id);

  CREATE TABLE unconfirmed_articles (id INTEGER PRIMARY KEY);
  ${CATALOGUE_SCHEMA}`,
];
