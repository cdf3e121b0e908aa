// Decimals are text, so that no binary rounding touches them. tables.js reads BOOLEAN and JSON_TEXT columns back
// as booleans and objects. `rev` is 0 until the server has the record.

const COMMON = `
  id TEXT PRIMARY KEY NOT NULL,
  rev INTEGER NOT NULL CHECK (rev >= 0),
  user_id TEXT NOT NULL,
  user_name TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL`;

export const RECORD_TABLES = `
CREATE TABLE jobs (${COMMON},
  number TEXT NOT NULL,
  title TEXT NOT NULL CHECK (title <> ''),
  description TEXT NOT NULL,
  planned_date TEXT NOT NULL,
  customer_id TEXT,
  site_id TEXT,
  typed_customer_name TEXT NOT NULL,
  typed_address TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'in_progress', 'completed', 'exported', 'invoiced')),
  completed_at TEXT,
  assigned_user_id TEXT,
  created_on_device_id TEXT,
  customer_name TEXT NOT NULL,
  site_label TEXT NOT NULL,
  site_address TEXT NOT NULL,
  CHECK (site_id IS NOT NULL OR typed_address <> '')
);
CREATE INDEX jobs_by_age ON jobs (created_at);
CREATE INDEX jobs_by_status_and_age ON jobs (status, created_at);
CREATE INDEX jobs_by_status_and_plan ON jobs (status, planned_date);
CREATE INDEX jobs_by_completion ON jobs (completed_at);

CREATE TABLE time_entries (${COMMON},
  job_id TEXT NOT NULL REFERENCES jobs,
  type TEXT NOT NULL CHECK (type IN ('work', 'travel', 'break')),
  start TEXT NOT NULL,
  "end" TEXT CHECK ("end" > start),
  minutes INTEGER NOT NULL CHECK (minutes >= 0),
  time_zone TEXT NOT NULL,
  activity_type_id TEXT,
  activity_name TEXT NOT NULL,
  note TEXT NOT NULL
);
CREATE INDEX time_entries_by_job ON time_entries (job_id, created_at);
CREATE INDEX time_entries_by_user ON time_entries (user_id, "end", start);

CREATE TABLE material_lines (${COMMON},
  job_id TEXT NOT NULL REFERENCES jobs,
  material_id INTEGER,
  supplier_name TEXT NOT NULL,
  article_no TEXT NOT NULL,
  text TEXT NOT NULL,
  quantity TEXT NOT NULL CHECK (quantity + 0 > 0),
  unit TEXT NOT NULL,
  price TEXT,
  price_basis INTEGER NOT NULL CHECK (price_basis > 0),
  price_kind TEXT CHECK (price_kind IN ('list', 'net')),
  metal_surcharge BOOLEAN NOT NULL
);
CREATE INDEX material_lines_by_job ON material_lines (job_id, created_at);
CREATE INDEX material_lines_by_user ON material_lines (user_id, created_at);

CREATE TABLE measurements (${COMMON},
  job_id TEXT NOT NULL REFERENCES jobs,
  position TEXT NOT NULL,
  text TEXT NOT NULL,
  length TEXT,
  width TEXT,
  count TEXT,
  direct_quantity TEXT,
  quantity TEXT NOT NULL CHECK (quantity + 0 > 0),
  unit TEXT NOT NULL
);
CREATE INDEX measurements_by_job ON measurements (job_id, created_at);

CREATE TABLE test_readings (${COMMON},
  job_id TEXT NOT NULL REFERENCES jobs,
  circuit TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('insulation', 'loopImpedance', 'rcdTime', 'rcdCurrent')),
  value TEXT NOT NULL,
  greater_than BOOLEAN NOT NULL,
  unit TEXT NOT NULL,
  "limit" TEXT,
  pass BOOLEAN
);
CREATE INDEX test_readings_by_job ON test_readings (job_id, created_at);

CREATE TABLE diary_entries (${COMMON},
  job_id TEXT NOT NULL REFERENCES jobs,
  date TEXT NOT NULL,
  weather TEXT NOT NULL,
  staff TEXT NOT NULL,
  work_done TEXT NOT NULL,
  obstacles TEXT NOT NULL
);
CREATE INDEX diary_entries_by_job ON diary_entries (job_id, created_at);

CREATE TABLE material_orders (${COMMON},
  job_id TEXT REFERENCES jobs,
  site_id TEXT,
  delivery_address TEXT NOT NULL,
  needed_by TEXT NOT NULL,
  lines JSON_TEXT NOT NULL CHECK (json_array_length(lines) > 0),
  status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'confirmed')),
  sent_at TEXT,
  confirmed_at TEXT
);
CREATE INDEX material_orders_by_job ON material_orders (job_id, created_at);
CREATE INDEX material_orders_by_age ON material_orders (created_at);

CREATE TABLE work_reports (${COMMON},
  job_id TEXT NOT NULL REFERENCES jobs,
  date TEXT NOT NULL,
  signed_at TEXT NOT NULL,
  signer_name TEXT NOT NULL,
  customer_absent_reason TEXT NOT NULL,
  pdf_ref TEXT NOT NULL,
  heading JSON_TEXT NOT NULL,
  snapshot JSON_TEXT NOT NULL,
  customer_signature JSON_TEXT,
  technician_signature JSON_TEXT NOT NULL
);
CREATE INDEX work_reports_by_job ON work_reports (job_id, created_at);

CREATE TABLE material_sets (${COMMON},
  name TEXT NOT NULL,
  lines JSON_TEXT NOT NULL CHECK (json_array_length(lines) > 0)
);

CREATE TABLE favourites (${COMMON},
  material_id INTEGER NOT NULL
);
CREATE INDEX favourites_by_article ON favourites (material_id);
`;
