CREATE TYPE kiosk_event_type AS ENUM ('exited', 'resumed');

-- id comes from the agent, so that a report that is sent twice is audited once.
CREATE TABLE kiosk_events (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  type kiosk_event_type NOT NULL,
  occurred_at timestamptz NOT NULL,
  PRIMARY KEY (device_id, id)
);
