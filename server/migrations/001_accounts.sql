CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  licence_state text NOT NULL DEFAULT 'unlicensed' CHECK (licence_state IN ('unlicensed', 'trial', 'licensed')),
  -- Stays after the trial, which marks it as used.
  trial_ends_at timestamptz,
  master_data_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (licence_state <> 'trial' OR trial_ends_at IS NOT NULL)
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  login text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('technician', 'office')),
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'de')),
  -- Null until the invitation is accepted.
  password_hash text,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_company ON users (company_id);
-- Someone who has left one company can join another under the same login.
CREATE UNIQUE INDEX users_login ON users (login) WHERE active;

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

-- Apart from the company's row, so that signing in never waits for a release.
CREATE TABLE device_counters (
  company_id uuid PRIMARY KEY REFERENCES companies,
  codes_used integer NOT NULL DEFAULT 0
);

CREATE TABLE tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices,
  predecessor_id uuid,
  access_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL,
  -- A revoked token is kept, so that its device can be told why.
  revoked_because text
);
CREATE INDEX tokens_device ON tokens (device_id);

-- The newest invitation or password reset of a user.
CREATE TABLE sign_in_codes (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  sending_failed boolean NOT NULL DEFAULT false
);

-- Rate limits that hold across server processes.
CREATE TABLE attempts (
  kind text NOT NULL,
  subject_hash bytea NOT NULL,
  count integer NOT NULL,
  forgotten_at timestamptz NOT NULL,
  PRIMARY KEY (kind, subject_hash)
);

-- Each running server reports here, so that the others can take over the tasks of one that died.
CREATE TABLE task_runners (
  id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);
