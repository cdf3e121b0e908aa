CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid NOT NULL REFERENCES users,
  purpose text NOT NULL CHECK (purpose IN ('catalogue', 'customers', 'report', 'export')),
  name text NOT NULL,
  size bigint NOT NULL,
  received bigint NOT NULL DEFAULT 0,
  complete boolean NOT NULL GENERATED ALWAYS AS (received = size) STORED,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK (received BETWEEN 0 AND size)
);

CREATE TABLE upload_parts (
  upload_id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
  start bigint NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (upload_id, start)
);
-- Uncompressed, PostgreSQL reads a range of a part without loading all of it.
ALTER TABLE upload_parts ALTER COLUMN bytes SET STORAGE EXTERNAL;
