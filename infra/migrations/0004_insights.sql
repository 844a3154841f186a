CREATE TABLE insights (
  fleet_id uuid NOT NULL REFERENCES fleets,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- The feed's order: by run, and within a run by severity.
  seq bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN
    ('demand_gap', 'low_battery_cluster', 'idle_too_long', 'damage_suspected', 'misparked')),
  vehicle_ids uuid[] NOT NULL,
  -- A demand gap's H3 cell, by which the next run knows it. Others are known by their vehicles.
  cell text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  score double precision NOT NULL CHECK (score BETWEEN 0 AND 1),
  title text NOT NULL,
  message text NOT NULL,
  demand jsonb,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  closed_at timestamptz,
  dismissed_at timestamptz,
  dismissed_by uuid,
  PRIMARY KEY (fleet_id, id),
  FOREIGN KEY (fleet_id, dismissed_by) REFERENCES operators
);
CREATE INDEX ON insights (fleet_id, seq) WHERE closed_at IS NULL;
CREATE INDEX ON insights (fleet_id, dismissed_at) WHERE dismissed_at IS NOT NULL;

-- The moment that a fleet's findings describe. A run stores its own under this row's lock.
CREATE TABLE latest_analyses (
  fleet_id uuid PRIMARY KEY REFERENCES fleets,
  analysed_at timestamptz NOT NULL
);

-- A push that the relay has not taken yet. It goes with its session, so a sign-out ends it.
CREATE TABLE waiting_pushes (
  fleet_id uuid NOT NULL,
  insight_id uuid NOT NULL,
  token_hash text NOT NULL REFERENCES sessions ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- While an instance is sending it.
  claimed_until timestamptz,
  PRIMARY KEY (fleet_id, id),
  FOREIGN KEY (fleet_id, insight_id) REFERENCES insights ON DELETE CASCADE
);

CREATE TABLE rider_events (
  fleet_id uuid NOT NULL REFERENCES fleets,
  -- The sender's own id.
  id text NOT NULL,
  at timestamptz NOT NULL,
  kind text NOT NULL CHECK (kind IN ('search', 'unlock_failed', 'damage_report', 'parking_report')),
  vehicle_id uuid,
  lat double precision,
  lng double precision,
  PRIMARY KEY (fleet_id, id),
  FOREIGN KEY (fleet_id, vehicle_id) REFERENCES vehicles
);
CREATE INDEX ON rider_events (fleet_id, kind, at);

-- For counting an hour's starts, and for finding the starts near a place by squares of 0.001°.
-- On plain started_at, the first would tempt the planner when it seeks one vehicle's last trip.
CREATE INDEX trips_by_start_hour ON trips (fleet_id, date_bin('1 hour', started_at, 'epoch'))
  WHERE start_lat IS NOT NULL;
CREATE INDEX trips_by_start_square
  ON trips (fleet_id, (floor(start_lat * 1000)::int), (floor(start_lng * 1000)::int), started_at)
  WHERE start_lng IS NOT NULL;

-- Statistics say that a fleet added since they were taken has no rows, and then any index that
-- starts with fleet_id looks as good as the right one. Without them, the narrowest index wins.
ALTER TABLE trips ALTER fleet_id SET STATISTICS 0;
ALTER TABLE rider_events ALTER fleet_id SET STATISTICS 0;

-- Starts and arrivals by H3 cell, one row an hour, so that a run need not read weeks of trips.
CREATE TABLE hourly_trips (
  fleet_id uuid NOT NULL REFERENCES fleets,
  hour timestamptz NOT NULL,
  cells json NOT NULL,
  -- New with every recount, which tells a cached forecast that it is out of date.
  revision bigserial,
  PRIMARY KEY (fleet_id, hour)
);

-- The hours to count again. Trips arrive late and in any order, so each write notes its own hours.
-- Rows repeat: were they unique, a run could clear one that an uncommitted write relies on.
CREATE TABLE uncounted_hours (
  fleet_id uuid NOT NULL,
  hour timestamptz NOT NULL
);
CREATE INDEX ON uncounted_hours (fleet_id, hour);

CREATE FUNCTION note_added_trips() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO uncounted_hours
  SELECT DISTINCT fleet_id, date_bin('1 hour', at, 'epoch')
  FROM added, LATERAL (VALUES (started_at), (ended_at)) stop(at) WHERE at IS NOT NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER note_added_trips AFTER INSERT ON trips REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION note_added_trips();

-- A trip's end leaves the hour of its start alone, and with it the cached forecast.
CREATE FUNCTION note_changed_trip() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  times timestamptz[] := ARRAY[OLD.ended_at, NEW.ended_at];
BEGIN
  IF (OLD.started_at, OLD.start_lat, OLD.start_lng)
    IS DISTINCT FROM (NEW.started_at, NEW.start_lat, NEW.start_lng) THEN
    times := times || OLD.started_at || NEW.started_at;
  END IF;
  INSERT INTO uncounted_hours
  SELECT DISTINCT NEW.fleet_id, date_bin('1 hour', at, 'epoch')
  FROM unnest(times) at WHERE at IS NOT NULL;
  RETURN NULL;
END $$;
CREATE TRIGGER note_changed_trip AFTER UPDATE ON trips
  FOR EACH ROW EXECUTE FUNCTION note_changed_trip();
