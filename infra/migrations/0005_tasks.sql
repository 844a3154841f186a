-- Every change to a task raises this first and takes it as the task's version. The row lock makes
-- versions commit in order, so a phone that asks for those above its last misses none.
CREATE TABLE task_counters (
  fleet_id uuid PRIMARY KEY REFERENCES fleets,
  version bigint NOT NULL
);

CREATE TABLE tasks (
  fleet_id uuid NOT NULL REFERENCES fleets,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  version bigint NOT NULL,
  type text NOT NULL
    CHECK (type IN ('collect', 'charge', 'swap_battery', 'repair', 'rebalance', 'inspect')),
  vehicle_ids uuid[] NOT NULL CHECK (cardinality(vehicle_ids) > 0),
  assignee_id uuid,
  priority text NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'in_progress', 'done', 'cancelled')),
  due_at timestamptz(3),
  -- No foreign key, since insights are pruned and tasks are not.
  insight_id uuid,
  -- The insight's place. Without one it is null, and the first vehicle's is stored as the task ends.
  lat double precision,
  lng double precision,
  notes text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  started_at timestamptz,
  ended_by uuid,
  ended_at timestamptz,
  completion_notes text,
  PRIMARY KEY (fleet_id, id),
  -- An ended task never changes again, so this is also the order of the history.
  UNIQUE (fleet_id, version),
  FOREIGN KEY (fleet_id, assignee_id) REFERENCES operators,
  FOREIGN KEY (fleet_id, created_by) REFERENCES operators,
  FOREIGN KEY (fleet_id, ended_by) REFERENCES operators,
  CHECK ((ended_at IS NULL) = (status IN ('open', 'in_progress'))),
  CHECK (status <> 'in_progress' OR assignee_id IS NOT NULL)
);
CREATE INDEX ON tasks (fleet_id) WHERE ended_at IS NULL;

-- A filter that most of the history passes fills its page from the newest rows. These are for the
-- filters that few pass.
CREATE INDEX ON tasks (fleet_id, status, type, priority) WHERE ended_at IS NOT NULL;
CREATE INDEX ON tasks (fleet_id, assignee_id, version) WHERE ended_at IS NOT NULL;
CREATE INDEX ON tasks (fleet_id, lat, lng) WHERE ended_at IS NOT NULL;
CREATE INDEX ON tasks USING gin (vehicle_ids) WITH (fastupdate = off) WHERE ended_at IS NOT NULL;

CREATE TABLE task_photos (
  fleet_id uuid NOT NULL,
  task_id uuid NOT NULL,
  jpeg bytea NOT NULL,
  PRIMARY KEY (fleet_id, task_id),
  FOREIGN KEY (fleet_id, task_id) REFERENCES tasks
);
