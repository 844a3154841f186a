CREATE TABLE spots (
  fleet_id uuid NOT NULL REFERENCES fleets,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  radius_m integer NOT NULL,
  capacity integer NOT NULL,
  active boolean NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (fleet_id, id)
);

ALTER TABLE vehicles ADD FOREIGN KEY (fleet_id, spot_id) REFERENCES spots;
CREATE INDEX ON vehicles (fleet_id, spot_id) WHERE spot_id IS NOT NULL;

CREATE TABLE reservations (
  fleet_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  spot_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  operator_id uuid NOT NULL,
  -- A held row is read as expired from expires_at, so no sweep is needed. It is marked so only
  -- when its vehicle is next reserved.
  status text NOT NULL DEFAULT 'held' CHECK (status IN ('held', 'released', 'expired', 'cancelled')),
  created_at timestamptz NOT NULL DEFAULT statement_timestamp(),
  expires_at timestamptz NOT NULL,
  released_at timestamptz CHECK ((released_at IS NOT NULL) = (status = 'released')),
  cancelled_at timestamptz CHECK ((cancelled_at IS NOT NULL) = (status = 'cancelled')),
  cancel_reason text,
  ends_at timestamptz GENERATED ALWAYS AS (coalesce(released_at, cancelled_at, expires_at)) STORED,
  PRIMARY KEY (fleet_id, id),
  FOREIGN KEY (fleet_id, spot_id) REFERENCES spots,
  FOREIGN KEY (fleet_id, vehicle_id) REFERENCES vehicles,
  FOREIGN KEY (fleet_id, operator_id) REFERENCES operators
);
CREATE UNIQUE INDEX one_hold_a_vehicle ON reservations (fleet_id, vehicle_id) WHERE status = 'held';
-- Holds end in the future, so they and the latest history lie together at a spot's end of this.
CREATE INDEX ON reservations (fleet_id, spot_id, ends_at);
CREATE INDEX ON reservations (fleet_id, vehicle_id, released_at) WHERE status = 'released';
-- As for trips: a fleet that the statistics have not seen must still get the narrowest index.
ALTER TABLE reservations ALTER fleet_id SET STATISTICS 0;
