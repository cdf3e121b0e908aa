-- The customers, sites and circuits written since the last release. Only these need comparing with released_records.
-- Each write adds its own row, so a release never deletes the row of a write that it could not see yet.
CREATE TABLE directory_edits (
  company_id uuid NOT NULL,
  record_id uuid NOT NULL
);
CREATE INDEX directory_edits_by_company ON directory_edits (company_id);

CREATE FUNCTION log_directory_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO directory_edits VALUES (NEW.company_id, NEW.id);
  RETURN NULL;
END
$$;

CREATE TRIGGER log_edit AFTER INSERT OR UPDATE ON customers FOR EACH ROW EXECUTE FUNCTION log_directory_edit();
CREATE TRIGGER log_edit AFTER INSERT OR UPDATE ON sites FOR EACH ROW EXECUTE FUNCTION log_directory_edit();
CREATE TRIGGER log_edit AFTER INSERT OR UPDATE ON circuits FOR EACH ROW EXECUTE FUNCTION log_directory_edit();

INSERT INTO directory_edits
SELECT company_id, id FROM customers
UNION ALL SELECT company_id, id FROM sites
UNION ALL SELECT company_id, id FROM circuits;

CREATE UNIQUE INDEX released_records_by_id ON released_records (kind, id);
