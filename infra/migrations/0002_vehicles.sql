-- What changes seldom. A change to `stamp` sends the whole record through the live feed.
-- The stamp has no index, since with one each edit would write to every index of the table.
CREATE TABLE vehicles (
  fleet_id uuid NOT NULL REFERENCES fleets,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Stands for the id in the live feed.
  key integer NOT NULL,
  code text NOT NULL,
  -- Lower-cased by the server, since what lower() does depends on the database's locale.
  folded_code text COLLATE "C" NOT NULL,
  device_id text COLLATE "C" NOT NULL,
  -- When a swapped unit was fitted. What it reported before then is of some other vehicle.
  device_fitted_at timestamptz,
  model text NOT NULL,
  mode text NOT NULL DEFAULT 'live'
    CHECK (mode IN ('live', 'maintenance', 'collect', 'storage', 'retired')),
  tags text[] NOT NULL DEFAULT '{}',
  spot_id uuid,
  version integer NOT NULL DEFAULT 1,
  -- The last change to live mode or release into a spot. Registration is neither.
  went_live_at timestamptz,
  -- Copies for the feed: when its hold expires, and the kinds of its open findings.
  held_until timestamptz,
  flags text[] NOT NULL DEFAULT '{}',
  stamp bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (fleet_id, id),
  UNIQUE (fleet_id, key),
  UNIQUE (fleet_id, folded_code),
  UNIQUE (fleet_id, device_id)
) WITH (fillfactor = 80);

-- What reports change, one row a vehicle. None of it is indexed, and pages keep room,
-- so that an update stays in its page and touches no index. A row starts out empty and more
-- than doubles with its first reports, so this fillfactor leaves pages about two thirds full.
CREATE TABLE vehicle_telemetry (
  fleet_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  stamp bigint NOT NULL,
  first_seen_at timestamptz,
  last_seen_at timestamptz,
  lat double precision,
  lng double precision,
  fix_at timestamptz,
  -- Reports are partial and come in any order, so each reading keeps its own time.
  range_at timestamptz,
  battery_at timestamptz,
  signal_at timestamptz,
  locked_at timestamptz,
  alarm_at timestamptz,
  headlight_at timestamptz,
  tipped_at timestamptz,
  firmware_at timestamptz,
  range_km double precision,
  battery_pct smallint,
  signal_dbm smallint,
  in_trip boolean NOT NULL DEFAULT false,
  locked boolean,
  alarm_on boolean,
  headlight_on boolean,
  tipped_over boolean,
  firmware text,
  -- Copies from `vehicles`, so that a report finds its row without a join.
  device_id text COLLATE "C" NOT NULL,
  device_fitted_at timestamptz(3),
  PRIMARY KEY (fleet_id, vehicle_id),
  UNIQUE (device_id, fleet_id),
  FOREIGN KEY (fleet_id, vehicle_id) REFERENCES vehicles
) WITH (fillfactor = 30);

CREATE TABLE trips (
  fleet_id uuid NOT NULL,
  -- The sender's own id.
  id text NOT NULL,
  vehicle_id uuid NOT NULL,
  started_at timestamptz NOT NULL,
  start_lat double precision,
  start_lng double precision,
  ended_at timestamptz,
  end_lat double precision,
  end_lng double precision,
  distance_km double precision,
  PRIMARY KEY (fleet_id, id),
  FOREIGN KEY (fleet_id, vehicle_id) REFERENCES vehicles
);
CREATE INDEX ON trips (fleet_id, vehicle_id, started_at DESC);
