CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which search compares text: without case, accents or width variants.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent'::regdictionary, normalize(value, NFKC)) COLLATE natural_order);

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text COLLATE natural_order NOT NULL
);
CREATE UNIQUE INDEX groups_name_key ON groups (org_id, lower(name));

CREATE TYPE kiosk_mode AS ENUM ('off', 'single', 'multi');

CREATE TABLE policies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text COLLATE natural_order NOT NULL,
  version integer NOT NULL,
  passcode_min_length integer NOT NULL,
  camera_allowed boolean NOT NULL,
  usb_transfer_allowed boolean NOT NULL,
  lock_timeout_sec integer NOT NULL,
  max_patch_age_days integer NOT NULL,
  kiosk_mode kiosk_mode NOT NULL,
  kiosk_packages text[] NOT NULL,
  kiosk_exit_pin_hash text,
  location_interval_min integer NOT NULL,
  remote_control boolean NOT NULL,
  geofence_ids uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX policies_name_key ON policies (org_id, lower(name));

-- settings never holds the kiosk PIN hash; is_pin_changed records that the PIN was replaced.
CREATE TABLE policy_versions (
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  version integer NOT NULL,
  settings jsonb NOT NULL,
  is_pin_changed boolean NOT NULL,
  author_email text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (policy_id, version)
);

CREATE TYPE management_state AS ENUM ('enrolled', 'wiped', 'retired');
CREATE TYPE form_factor AS ENUM ('phone', 'tablet');
CREATE TYPE passcode_status AS ENUM ('sufficient', 'insufficient', 'unverifiable');

-- No column that a check-in writes is indexed, and pages keep free space, so check-ins stay heap-only updates.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  policy_id uuid NOT NULL REFERENCES policies,
  secret_hash text NOT NULL UNIQUE,
  hardware_id text NOT NULL,
  name text COLLATE natural_order NOT NULL,
  model text NOT NULL,
  search_text text GENERATED ALWAYS AS (fold_text(name || ' ' || model)) STORED,
  form_factor form_factor NOT NULL,
  management_state management_state NOT NULL DEFAULT 'enrolled',
  enrolled_at timestamptz NOT NULL,
  superseded_at timestamptz,
  retired_at timestamptz,
  retirement_delivered_at timestamptz,
  last_seen_at timestamptz,
  os_version text NOT NULL,
  patch_date date,
  battery_pct integer,
  is_charging boolean NOT NULL DEFAULT false,
  capabilities text[] NOT NULL DEFAULT '{}',
  passcode_status passcode_status,
  applied_policy_id uuid,
  applied_policy_version integer,
  kiosk_active boolean NOT NULL DEFAULT false,
  push_token text,
  violations text[] NOT NULL DEFAULT '{}'
) WITH (fillfactor = 80);
CREATE UNIQUE INDEX devices_name_key ON devices (org_id, lower(name))
  WHERE superseded_at IS NULL AND retired_at IS NULL;
CREATE INDEX devices_list_index ON devices (org_id, name, id);
CREATE INDEX devices_hardware_index ON devices (org_id, hardware_id);
CREATE INDEX devices_group_index ON devices (group_id);
CREATE INDEX devices_policy_index ON devices (policy_id);
CREATE INDEX devices_retired_index ON devices (retired_at) WHERE retired_at IS NOT NULL;
CREATE INDEX devices_search_index ON devices USING gin (search_text gin_trgm_ops);

-- The last suffix given to a default name, as in "Pixel 8 (3)".
CREATE TABLE device_name_counters (
  org_id uuid NOT NULL REFERENCES organizations,
  base_name text NOT NULL,
  last_suffix integer NOT NULL,
  PRIMARY KEY (org_id, base_name)
);

-- Outlives the purged record of a retired device, so that a device that connects late is still released.
CREATE TABLE retired_credentials (secret_hash text PRIMARY KEY);

CREATE TABLE enrollment_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  code_hash text NOT NULL UNIQUE,
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  policy_id uuid NOT NULL REFERENCES policies ON DELETE CASCADE,
  creator_email text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  revoked boolean NOT NULL DEFAULT false,
  used_at timestamptz,
  device_id uuid REFERENCES devices ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX enrollment_tokens_open_index ON enrollment_tokens (org_id, created_at, id)
  WHERE used_at IS NULL AND NOT revoked;
CREATE INDEX enrollment_tokens_device_index ON enrollment_tokens (device_id);
