CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  licence_state text NOT NULL DEFAULT 'unlicensed' CHECK (licence_state IN ('unlicensed', 'trial', 'licensed')),
  trial_ends_at timestamptz,
  master_data_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  login text NOT NULL UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('technician', 'office')),
  active boolean NOT NULL DEFAULT true
);

-- One row for each user on each installation of the app.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  user_id uuid NOT NULL REFERENCES users,
  installation_id uuid NOT NULL,
  name text NOT NULL,
  -- Starts the numbers of jobs made on this device, which keeps them unique offline.
  code text NOT NULL,
  last_sync_at timestamptz,
  master_data_version_received integer NOT NULL DEFAULT 0,
  signed_out_at timestamptz,
  UNIQUE (user_id, installation_id),
  UNIQUE (company_id, code)
);
