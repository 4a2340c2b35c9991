-- Sorts "Van 7" before "Van 12" and makes lower() work in every script, whatever the database's locale.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn');

CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  owner_id uuid NOT NULL,
  remote_control_allowed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE TYPE admin_role AS ENUM ('owner', 'admin');

CREATE TABLE admins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  email text NOT NULL UNIQUE,
  role admin_role NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX admins_organization_index ON admins (org_id);

-- Deferred, because an organization and its owner refer to each other.
ALTER TABLE organizations ADD FOREIGN KEY (owner_id) REFERENCES admins DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Keyed by address and not by administrator, because sign-in precedes membership.
CREATE TABLE auth_tokens (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX auth_tokens_email_index ON auth_tokens (email);

-- rate-limiter-flexible defines the columns and their order.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  email text NOT NULL,
  inviter_email text NOT NULL,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  accepted_at timestamptz
);
CREATE UNIQUE INDEX invites_pending_key ON invites (email, org_id) WHERE accepted_at IS NULL;
CREATE INDEX invites_organization_index ON invites (org_id);
