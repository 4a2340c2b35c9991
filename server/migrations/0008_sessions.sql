CREATE TYPE session_state AS ENUM ('requested', 'active', 'denied', 'ended', 'timedOut');

CREATE TYPE session_end_reason AS ENUM (
  'endedByAdmin', 'denied', 'stoppedByUser', 'noAnswer', 'timeLimit', 'deviceUnreachable', 'consoleUnreachable',
  'deviceFailed', 'offForOrganization', 'offInPolicy', 'accessibilityOff', 'adminRemoved', 'deviceUnmanaged'
);

-- A session is open while ended_at is null. Its startSession command has the same id.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  -- No foreign key: history outlives the administrator.
  admin_id uuid NOT NULL,
  admin_email text NOT NULL,
  state session_state NOT NULL DEFAULT 'requested',
  end_reason session_end_reason,
  event_sequence integer NOT NULL DEFAULT 0,
  requested_at timestamptz NOT NULL,
  prompted_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  -- The consent deadline while the session is requested, and the time limit while it is active.
  expires_at timestamptz NOT NULL,
  console_seen_at timestamptz NOT NULL,
  device_seen_at timestamptz,
  CHECK ((ended_at IS NULL) = (state IN ('requested', 'active'))),
  CHECK ((ended_at IS NULL) = (end_reason IS NULL))
);
CREATE UNIQUE INDEX sessions_open_key ON sessions (device_id) WHERE ended_at IS NULL;
CREATE INDEX sessions_device_index ON sessions (device_id);

-- One row for each active session, created on consent and deleted at the end. Frames only update it, so a late one
-- cannot outlive its session. Unlogged, which keeps screen content out of the write-ahead log and off replicas.
CREATE UNLOGGED TABLE session_frames (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  -- 0 until the first frame arrives.
  sequence integer NOT NULL DEFAULT 0,
  -- Null while Android withholds the screen's content.
  jpeg bytea,
  width integer NOT NULL DEFAULT 0,
  height integer NOT NULL DEFAULT 0,
  rotation integer NOT NULL DEFAULT 0,
  received_at timestamptz
);
