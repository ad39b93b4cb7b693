-- Microseconds since 1970.
CREATE FUNCTION get_clock_stamp() RETURNS bigint VOLATILE
RETURN (extract(epoch FROM clock_timestamp()) * 1000000)::bigint;

CREATE TABLE matches (
  id text PRIMARY KEY,
  competition text NOT NULL,
  home text NOT NULL,
  away text NOT NULL,
  starts_at timestamptz NOT NULL
);

CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  title text NOT NULL,
  topic text NOT NULL CHECK (topic IN ('sports', 'news', 'tech', 'finance', 'other')),
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'live', 'ended')),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz,
  ended_at timestamptz,
  language text NOT NULL,
  chat_enabled boolean NOT NULL,
  moderation_mode text NOT NULL CHECK (moderation_mode IN ('pre', 'post')),
  chat_controls jsonb NOT NULL
    DEFAULT '{"slowModeSec": 0, "paused": false, "holdFlagged": false, "holdNewReaders": false}',
  pbp_mode text NOT NULL CHECK (pbp_mode IN ('off', 'auto', 'moderated')),
  match_id text REFERENCES matches,
  theme_color text NOT NULL,
  page_url text,
  embed_key text NOT NULL UNIQUE,
  created_by uuid NOT NULL REFERENCES users,
  client_id text,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  -- Stamp of the last change to this row.
  stamp bigint NOT NULL,
  -- The highest stamp given to any row of the event.
  latest_stamp bigint NOT NULL,
  -- Minutes since 1970. Indexed instead of `latest_stamp`, whose index would make every write update all indexes.
  latest_minute bigint NOT NULL GENERATED ALWAYS AS (latest_stamp / 60000000) STORED,
  UNIQUE (org_id, created_by, client_id)
);
CREATE INDEX ON events (org_id, position);
CREATE INDEX ON events (org_id, starts_at, position);
CREATE INDEX ON events (org_id, latest_minute);
CREATE INDEX ON events (org_id, status) WHERE status <> 'ended';
CREATE INDEX ON events (starts_at) WHERE status = 'scheduled';
CREATE INDEX ON events (ends_at) WHERE status = 'live';
CREATE INDEX ON events (deleted_at) WHERE deleted_at IS NOT NULL;

-- The event's status at `at_time`. The stored `status` lags it until the next job sweep.
CREATE FUNCTION get_effective_status(status text, starts_at timestamptz, ends_at timestamptz, at_time timestamptz)
RETURNS text IMMUTABLE PARALLEL SAFE
RETURN CASE
  WHEN ends_at <= at_time THEN 'ended'
  WHEN status = 'scheduled' AND starts_at <= at_time THEN 'live'
  ELSE status
END;

-- The open streams and console sockets of each server process.
CREATE UNLOGGED TABLE presence (
  event_id uuid NOT NULL,
  process_id uuid NOT NULL,
  viewer_count integer NOT NULL,
  members jsonb NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (event_id, process_id)
);

CREATE FUNCTION count_live_viewers(target_event_id uuid) RETURNS integer STABLE
RETURN (SELECT coalesce(sum(viewer_count), 0) FROM presence WHERE event_id = target_event_id AND expires_at > now());
