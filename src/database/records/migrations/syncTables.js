export const SYNC_TABLES = `
CREATE TABLE sync_state (
  epoch TEXT,
  cursor TEXT,
  last_sync_at TEXT,
  last_job_number INTEGER NOT NULL DEFAULT 0
);
INSERT INTO sync_state DEFAULT VALUES;

-- A record's first op names the revision that it builds on. A successor gets its own from the answer to the first.
CREATE TABLE ops (
  position INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  entity TEXT NOT NULL,
  record_id TEXT NOT NULL,
  job_id TEXT,
  op TEXT NOT NULL CHECK (op IN ('upsert', 'delete', 'send')),
  rev INTEGER,
  is_new_record BOOLEAN NOT NULL,
  was_attempted BOOLEAN NOT NULL,
  problem JSON_TEXT,
  state TEXT GENERATED ALWAYS AS (iif(problem IS NULL, 'pending', 'failed')),
  record JSON_TEXT NOT NULL
);
CREATE INDEX ops_by_record ON ops (record_id, state);
CREATE INDEX ops_by_job ON ops (job_id);

-- The server's version of each record that is not shown as the server has it: edited here, deleted or hidden.
CREATE TABLE server_copies (
  id TEXT PRIMARY KEY NOT NULL,
  entity TEXT NOT NULL,
  job_id TEXT,
  record JSON_TEXT NOT NULL
);
CREATE INDEX server_copies_by_job ON server_copies (job_id);

-- What the user entered and the server did not take. Closed ones stay, for Undo and for a restore.
CREATE TABLE notices (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('conflict', 'late', 'notSent')),
  entity TEXT NOT NULL,
  record_id TEXT NOT NULL,
  job_id TEXT,
  is_open BOOLEAN NOT NULL,
  details JSON_TEXT NOT NULL,
  record JSON_TEXT NOT NULL
);
CREATE INDEX notices_open ON notices (job_id) WHERE is_open;

CREATE TABLE files (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  report_id TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('pending', 'sent', 'failed')),
  problem JSON_TEXT
);
CREATE INDEX files_by_state ON files (state);

CREATE TABLE left_jobs (id TEXT PRIMARY KEY NOT NULL);

-- Colleagues' records that this phone changed. After a restore they count as its own.
CREATE TABLE adopted_records (id TEXT PRIMARY KEY NOT NULL);

-- Records, and files with no entity, that are yet to be compared with a restored server.
CREATE TABLE restore_checks (id TEXT PRIMARY KEY NOT NULL, entity TEXT);

CREATE TABLE drafts (id TEXT PRIMARY KEY NOT NULL, typed TEXT NOT NULL);
`;
