CREATE TABLE office_settings (
  company_id uuid PRIMARY KEY REFERENCES companies,
  separator text CHECK (separator IN ('semicolon', 'comma')),
  decimal_mark text CHECK (decimal_mark IN ('comma', 'point')),
  checklist_hidden boolean NOT NULL DEFAULT false
);

CREATE TABLE exports (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  number integer NOT NULL,
  file_id uuid NOT NULL UNIQUE REFERENCES uploads,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number)
);

-- The key keeps a job out of a second export, so nothing is billed twice.
CREATE TABLE exported_jobs (
  job_id uuid PRIMARY KEY REFERENCES jobs,
  company_id uuid NOT NULL,
  export_id uuid NOT NULL,
  FOREIGN KEY (company_id, export_id) REFERENCES exports
);
CREATE INDEX exported_jobs_by_export ON exported_jobs (company_id, export_id);

ALTER TABLE late_entries ADD COLUMN moved_to_job_number text;
CREATE INDEX late_entries_by_job ON late_entries (job_id);

-- One index for each of the office's lists and filters, in the order of its pages.
CREATE INDEX jobs_by_plan ON jobs (company_id, planned_date, number);
CREATE INDEX jobs_by_status ON jobs (company_id, status, planned_date, number);
CREATE INDEX jobs_by_person ON jobs (assigned_user_id, planned_date, number);
CREATE INDEX jobs_by_person_and_status ON jobs (assigned_user_id, status, planned_date, number);
CREATE INDEX jobs_unlocked ON jobs (company_id, planned_date, number) WHERE status NOT IN ('exported', 'invoiced');
CREATE INDEX jobs_unlinked ON jobs (company_id, planned_date, number) WHERE site_id IS NULL;
CREATE INDEX material_lines_unpriced ON material_lines (job_id) WHERE price IS NULL;
CREATE INDEX time_entries_running ON time_entries (job_id) WHERE "end" IS NULL;
CREATE INDEX material_orders_by_status ON material_orders (company_id, status, needed_by, id);

-- The job search combines these three.
CREATE INDEX jobs_by_text ON jobs
  USING gin (fold_text(number || ' ' || title || ' ' || typed_customer_name || ' ' || typed_address) gin_trgm_ops);
CREATE INDEX jobs_by_customer ON jobs (customer_id);
CREATE INDEX jobs_by_site ON jobs (site_id);
