-- Makes a repeated request return the first outcome, so that a retry cannot reboot a fleet twice.
CREATE TABLE bulk_actions (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL,
  outcome jsonb,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
