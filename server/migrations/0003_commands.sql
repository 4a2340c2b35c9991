CREATE TYPE command_state AS ENUM ('queued', 'delivered', 'running', 'succeeded', 'failed', 'expired', 'cancelled');

-- A command is open while finished_at is null.
CREATE TABLE commands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL,
  -- No foreign key: checking it locks each device's row, which nearly doubles the time to queue a rollout. Only a
  -- retired device is ever deleted; it takes no new commands, and its purge deletes the old ones.
  device_id uuid NOT NULL,
  -- No foreign key: history outlives the administrator. Null when the server queued the command.
  admin_id uuid,
  admin_email text,
  -- True when the administrator sent it to this one device and is waiting for the outcome.
  is_interactive boolean NOT NULL,
  type text NOT NULL,
  subject text,
  payload jsonb NOT NULL,
  state command_state NOT NULL DEFAULT 'queued',
  progress jsonb,
  result jsonb,
  error text,
  error_code text,
  cancel_requested boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  delivered_at timestamptz,
  started_at timestamptz,
  finished_at timestamptz,
  expires_at timestamptz NOT NULL,
  CHECK ((finished_at IS NULL) = (state IN ('queued', 'delivered', 'running')))
) WITH (fillfactor = 90);
CREATE INDEX commands_history_index ON commands (device_id, sequence);
CREATE INDEX commands_open_index ON commands (device_id) WHERE finished_at IS NULL;
CREATE INDEX commands_wipe_index ON commands (device_id, sequence) WHERE type = 'wipe';
CREATE INDEX commands_failed_policy_index ON commands (org_id) WHERE type = 'applyPolicy' AND state = 'failed';
CREATE INDEX commands_finished_index ON commands (finished_at) WHERE finished_at IS NOT NULL;

CREATE TYPE actor_type AS ENUM ('admin', 'device', 'system');

-- Names are copied and IDs have no foreign key, so an entry outlives its device and its actor.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL,
  device_id uuid,
  device_name text,
  actor_type actor_type NOT NULL,
  actor_id uuid,
  actor_name text,
  action text NOT NULL,
  category text NOT NULL,
  command_type text,
  detail text NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX audit_entries_organization_index ON audit_entries (org_id, id);
CREATE INDEX audit_entries_device_index ON audit_entries (device_id, id) WHERE device_id IS NOT NULL;
CREATE INDEX audit_entries_category_index ON audit_entries (org_id, category, id);
CREATE INDEX audit_entries_admin_index ON audit_entries (actor_id, id) WHERE actor_type = 'admin';
CREATE INDEX audit_entries_admin_category_index ON audit_entries (actor_id, category, id) WHERE actor_type = 'admin';
