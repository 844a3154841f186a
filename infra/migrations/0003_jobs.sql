CREATE TABLE bulk_jobs (
  fleet_id uuid NOT NULL,
  id uuid NOT NULL,
  operator_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('hardware', 'tags', 'mode')),
  payload json NOT NULL,
  -- As they were asked for, so some may name no vehicle.
  vehicle_ids uuid[] NOT NULL,
  -- Vehicle id to reason, for those turned down at once. In a tags or mode job the rest are done.
  refusals json NOT NULL,
  changed_count integer NOT NULL,
  undo_of uuid,
  created_at timestamptz(3) NOT NULL DEFAULT statement_timestamp(),
  PRIMARY KEY (fleet_id, id),
  FOREIGN KEY (fleet_id, operator_id) REFERENCES operators,
  FOREIGN KEY (fleet_id, undo_of) REFERENCES bulk_jobs
);
CREATE INDEX ON bulk_jobs (fleet_id, created_at, id);
CREATE INDEX ON bulk_jobs (fleet_id, operator_id, created_at, id);
CREATE UNIQUE INDEX ON bulk_jobs (fleet_id, undo_of) WHERE undo_of IS NOT NULL;

-- The gateway's queue. A row matters only until it expires, and can be pruned afterwards.
CREATE TABLE commands (
  fleet_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  device_id text NOT NULL,
  action text NOT NULL,
  status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'claimed', 'ok', 'failed')),
  PRIMARY KEY (fleet_id, id)
) WITH (fillfactor = 45);
CREATE INDEX ON commands (fleet_id, expires_at);

-- Only ever added to. A command that expires with no row here has timed out, so no sweep is needed.
CREATE TABLE command_outcomes (
  fleet_id uuid NOT NULL,
  job_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  settled_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  -- Null when the hardware confirmed.
  failure text,
  PRIMARY KEY (fleet_id, job_id, vehicle_id)
);

-- Who did what to each vehicle. Only ever added to; a command's outcome is in command_outcomes.
-- These three tables take 200 rows a job, and a foreign key would cost a query for each.
CREATE TABLE vehicle_activity (
  fleet_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  at timestamptz NOT NULL DEFAULT statement_timestamp(),
  operator_id uuid,
  job_id uuid,
  kind text NOT NULL,
  before jsonb,
  after jsonb,
  -- Why it was turned down, if it was.
  refusal text,
  -- For an undo: the version that an edit left, and the spot that it took the vehicle out of.
  version integer,
  left_spot_id uuid,
  PRIMARY KEY (fleet_id, vehicle_id, id)
);
CREATE INDEX ON vehicle_activity (fleet_id, job_id) WHERE version IS NOT NULL;

CREATE FUNCTION refuse_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON vehicle_activity
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_rewrite();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON command_outcomes
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_rewrite();
