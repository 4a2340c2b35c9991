-- id comes from the agent, so that a report that is sent twice is stored once.
CREATE TABLE location_points (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  recorded_at timestamptz NOT NULL,
  PRIMARY KEY (device_id, id)
);
CREATE INDEX location_points_history_index ON location_points (device_id, recorded_at, sequence);
CREATE INDEX location_points_purge_index ON location_points (recorded_at);

CREATE TYPE crossing_direction AS ENUM ('enter', 'exit');
CREATE TYPE geofence_action AS ENUM ('alert', 'lock', 'altPolicy');

CREATE TABLE geofences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text COLLATE natural_order NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  radius_m integer NOT NULL,
  trigger crossing_direction NOT NULL,
  action geofence_action NOT NULL,
  alt_policy_id uuid REFERENCES policies,
  CHECK ((alt_policy_id IS NOT NULL) = (action = 'altPolicy'))
);
CREATE UNIQUE INDEX geofences_name_key ON geofences (org_id, lower(name));
CREATE INDEX geofences_alt_policy_index ON geofences (alt_policy_id);

CREATE TYPE crossing_outcome AS ENUM ('alerted', 'locked', 'lockFailed', 'policyApplied', 'policyFailed', 'policyLifted');

-- The name is copied, because the geofence may be gone by the time an offline device reports the crossing.
CREATE TABLE geofence_crossings (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  id uuid NOT NULL,
  geofence_name text NOT NULL,
  direction crossing_direction NOT NULL,
  outcome crossing_outcome NOT NULL,
  occurred_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  dismissed_at timestamptz,
  PRIMARY KEY (device_id, id)
);
CREATE INDEX geofence_crossings_purge_index ON geofence_crossings (received_at);

-- The geofence whose alternate policy the device reports to be enforcing.
ALTER TABLE devices ADD COLUMN active_geofence_id uuid;
