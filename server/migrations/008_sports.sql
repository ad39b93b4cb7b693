ALTER TABLE matches
  ADD search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(home || E'\n' || away)) STORED;
CREATE INDEX ON matches (starts_at, id);
CREATE INDEX ON matches USING gin (search_text gin_trgm_ops);
CREATE INDEX ON events (match_id) WHERE match_id IS NOT NULL;

CREATE TABLE athletes (
  id text PRIMARY KEY,
  name text NOT NULL
);

CREATE TABLE headshots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  athlete_id text NOT NULL UNIQUE REFERENCES athletes,
  -- Part of the URL, so that caches miss after the image is replaced.
  version integer NOT NULL DEFAULT 1,
  jpeg bytea NOT NULL
);

CREATE TABLE match_athletes (
  match_id text REFERENCES matches,
  athlete_id text REFERENCES athletes,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (match_id, athlete_id)
);

-- The feed's latest version of each incident.
CREATE TABLE feed_incidents (
  match_id text REFERENCES matches,
  external_id text,
  -- An `IncidentContent`. NULL when the withdrawal arrived before the incident.
  content jsonb,
  is_withdrawn boolean NOT NULL DEFAULT false,
  arrival_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (match_id, external_id)
);

-- One event's copy of a feed incident.
CREATE TABLE incidents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  match_id text NOT NULL,
  external_id text NOT NULL,
  content jsonb NOT NULL,
  is_withdrawn boolean NOT NULL DEFAULT false,
  state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'published', 'skipped')),
  post_id uuid UNIQUE REFERENCES posts ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  stamp bigint NOT NULL,
  position bigint NOT NULL,
  UNIQUE (match_id, external_id, event_id),
  FOREIGN KEY (match_id, external_id) REFERENCES feed_incidents
);
CREATE INDEX ON incidents (event_id, stamp);
CREATE INDEX ON incidents (event_id, position);
CREATE INDEX ON incidents (event_id, state, position);
