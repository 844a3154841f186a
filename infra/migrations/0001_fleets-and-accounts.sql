-- Every table carries fleet_id, first in its key where it can, so that fleets can be sharded.

CREATE TABLE fleets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  timezone text NOT NULL,
  battery_low_pct integer NOT NULL DEFAULT 20,
  offline_after_min integer NOT NULL DEFAULT 10,
  idle_after_hours integer NOT NULL DEFAULT 48,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- A transaction that changes what the live feed shows raises this first. The row lock makes
-- stamps commit in order, which neither a sequence nor a clock does.
CREATE TABLE fleet_counters (
  fleet_id uuid PRIMARY KEY REFERENCES fleets,
  stamp bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 10);

CREATE TABLE operators (
  fleet_id uuid NOT NULL REFERENCES fleets,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  auth_id uuid NOT NULL DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('operator', 'supervisor')),
  muted_insight_kinds text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now(),
  disabled_at timestamptz,
  PRIMARY KEY (fleet_id, id)
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  fleet_id uuid NOT NULL,
  operator_id uuid NOT NULL,
  -- Kept here so that it ends with the session. Unique, so that a shared phone serves one person.
  push_token text UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (fleet_id, operator_id) REFERENCES operators
);
CREATE INDEX ON sessions (fleet_id, operator_id);

CREATE TABLE gateway_keys (
  fleet_id uuid NOT NULL REFERENCES fleets,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  key_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz,
  PRIMARY KEY (fleet_id, id)
);

-- The first reply to each Idempotency-Key, committed with the work that it reports.
CREATE TABLE stored_replies (
  fleet_id uuid NOT NULL,
  operator_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  reply json,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (fleet_id, operator_id, key),
  FOREIGN KEY (fleet_id, operator_id) REFERENCES operators
);

-- Codes not yet used. `requester` is the network that asked.
CREATE TABLE sign_in_codes (
  fleet_id uuid NOT NULL,
  operator_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  code_hash text NOT NULL,
  requester text NOT NULL,
  -- False until the mail server has taken the message.
  sent boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (fleet_id, operator_id, id),
  FOREIGN KEY (fleet_id, operator_id) REFERENCES operators
);

CREATE TABLE wrong_guesses (
  fleet_id uuid NOT NULL,
  operator_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  requester text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (fleet_id, operator_id, id),
  FOREIGN KEY (fleet_id, operator_id) REFERENCES operators
);
