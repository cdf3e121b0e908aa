-- Changes when the server is restored from a backup, which tells phones to compare what they hold.
CREATE TABLE server_epoch (
  epoch uuid NOT NULL,
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row)
);
INSERT INTO server_epoch VALUES (gen_random_uuid());

-- Every writer of job data locks its company's row here, so stamps are committed in order and a cursor skips none.
CREATE TABLE change_counters (
  company_id uuid PRIMARY KEY REFERENCES companies,
  last_stamp bigint NOT NULL DEFAULT 0,
  last_job_number integer NOT NULL DEFAULT 1000,
  changed_at timestamptz,
  -- The time of the newest change that the last restored backup held.
  restored_to timestamptz
);

-- The latest change of every record, which is what phones pull. A deleted record lives on only here.
CREATE TABLE record_changes (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  entity text NOT NULL,
  job_id uuid,
  user_id uuid NOT NULL,
  created_on_device_id uuid,
  -- Who last changed its content on a phone. Empty when the office did.
  changed_by_user_id uuid,
  rev integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  size integer NOT NULL,
  stamp bigint NOT NULL,
  UNIQUE (company_id, stamp)
);
CREATE INDEX record_changes_by_job ON record_changes (job_id);

CREATE TABLE op_results (
  user_id uuid NOT NULL,
  op_id uuid NOT NULL,
  result json NOT NULL,
  PRIMARY KEY (user_id, op_id)
);

CREATE TABLE jobs (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES change_counters,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  number text NOT NULL CHECK (number <> ''),
  title text NOT NULL CHECK (title <> ''),
  description text NOT NULL,
  planned_date date NOT NULL,
  customer_id uuid,
  site_id uuid,
  typed_customer_name text NOT NULL,
  typed_address text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'in_progress', 'completed', 'exported', 'invoiced')),
  completed_at timestamptz,
  invoiced_at timestamptz,
  assigned_user_id uuid REFERENCES users,
  created_on_device_id uuid REFERENCES devices,
  UNIQUE (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, customer_id) REFERENCES customers (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id),
  CHECK (site_id IS NOT NULL OR typed_address <> '')
);

-- Everyone who has ever been assigned to a job, since they may still have something to deliver.
CREATE TABLE job_members (
  user_id uuid NOT NULL REFERENCES users,
  job_id uuid NOT NULL,
  PRIMARY KEY (user_id, job_id)
);

CREATE TABLE time_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  job_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('work', 'travel', 'break')),
  start timestamptz NOT NULL,
  "end" timestamptz CHECK ("end" > start),
  minutes integer NOT NULL CHECK (minutes >= 0),
  time_zone text NOT NULL,
  activity_type_id uuid,
  activity_name text NOT NULL,
  note text NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX time_entries_by_job ON time_entries (job_id);
CREATE INDEX time_entries_by_user ON time_entries (user_id, "end");

CREATE TABLE material_lines (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  job_id uuid NOT NULL,
  material_id integer,
  supplier_name text NOT NULL,
  article_no text NOT NULL,
  text text NOT NULL,
  quantity numeric NOT NULL CHECK (quantity > 0),
  unit text NOT NULL,
  price numeric CHECK (price >= 0),
  price_basis integer NOT NULL CHECK (price_basis > 0),
  price_kind text CHECK (price_kind IN ('list', 'net')),
  metal_surcharge boolean NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX material_lines_by_job ON material_lines (job_id);

CREATE TABLE measurements (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  job_id uuid NOT NULL,
  position text NOT NULL,
  text text NOT NULL,
  length numeric CHECK (length > 0),
  width numeric CHECK (width > 0),
  count numeric CHECK (count > 0),
  direct_quantity numeric CHECK (direct_quantity > 0),
  quantity numeric NOT NULL CHECK (quantity > 0),
  unit text NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX measurements_by_job ON measurements (job_id);

CREATE TABLE test_readings (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  job_id uuid NOT NULL,
  circuit text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('insulation', 'loopImpedance', 'rcdTime', 'rcdCurrent')),
  value numeric NOT NULL CHECK (value >= 0),
  greater_than boolean NOT NULL,
  unit text NOT NULL,
  "limit" numeric,
  pass boolean,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX test_readings_by_job ON test_readings (job_id);

CREATE TABLE diary_entries (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  job_id uuid NOT NULL,
  date date NOT NULL,
  weather text NOT NULL,
  staff text NOT NULL,
  work_done text NOT NULL,
  obstacles text NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX diary_entries_by_job ON diary_entries (job_id);

CREATE TABLE material_orders (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  job_id uuid,
  site_id uuid,
  delivery_address text NOT NULL,
  needed_by date NOT NULL,
  lines jsonb NOT NULL CHECK (jsonb_array_length(lines) > 0),
  status text NOT NULL CHECK (status IN ('draft', 'sent', 'confirmed')),
  sent_at timestamptz,
  confirmed_at timestamptz,
  FOREIGN KEY (company_id, site_id) REFERENCES sites (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX material_orders_by_job ON material_orders (job_id);

CREATE TABLE work_reports (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  job_id uuid NOT NULL,
  date date NOT NULL,
  signed_at timestamptz NOT NULL,
  heading jsonb NOT NULL,
  snapshot jsonb NOT NULL,
  signer_name text NOT NULL,
  customer_signature jsonb,
  customer_absent_reason text NOT NULL,
  technician_signature jsonb NOT NULL,
  -- The id of an upload, which arrives after the report.
  pdf_ref uuid NOT NULL,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE INDEX work_reports_by_job ON work_reports (job_id);

CREATE TABLE material_sets (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES change_counters,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  name text NOT NULL,
  lines jsonb NOT NULL CHECK (jsonb_array_length(lines) > 0)
);

CREATE TABLE favourites (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES change_counters,
  rev integer NOT NULL CHECK (rev > 0),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  material_id integer NOT NULL
);

-- What phones sent for jobs that were already exported. For a delete, the payload is the record as exported.
CREATE TABLE late_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  job_id uuid NOT NULL,
  entity text NOT NULL,
  record_id uuid NOT NULL,
  change text NOT NULL CHECK (change IN ('new', 'edit', 'delete')),
  payload jsonb NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  device_id uuid NOT NULL REFERENCES devices,
  received_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs (company_id, id)
);
CREATE UNIQUE INDEX late_entries_open ON late_entries (company_id, device_id, record_id) WHERE resolved_at IS NULL;
