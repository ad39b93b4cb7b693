-- What has been counted for each page view, so that a repeated or late report adds only the difference.
CREATE TABLE visits (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  visit_id text COLLATE "C" NOT NULL,
  -- The hour of the first report. All of the visit's figures are added to this bucket.
  bucket_start timestamptz NOT NULL,
  seconds integer NOT NULL,
  post_ids uuid[] NOT NULL,
  PRIMARY KEY (event_id, visit_id)
);
CREATE INDEX ON visits (bucket_start);

CREATE TABLE visit_buckets (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  bucket_start timestamptz NOT NULL,
  page_views bigint NOT NULL,
  session_seconds bigint NOT NULL,
  PRIMARY KEY (event_id, bucket_start)
);
CREATE INDEX ON visit_buckets (bucket_start);

-- Separate from `visit_buckets`, so that a chat transaction never waits for a row lock held by visit reports.
CREATE TABLE counter_buckets (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  bucket_start timestamptz NOT NULL,
  chat_messages bigint NOT NULL,
  new_readers bigint NOT NULL,
  PRIMARY KEY (event_id, bucket_start)
);
CREATE INDEX ON counter_buckets (bucket_start);

-- Each view is added to an hour and to a UTC day, so that a 30-day ranking reads at most 53 rows for each post.
CREATE TABLE post_view_buckets (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  granularity text NOT NULL CHECK (granularity IN ('hour', 'day')),
  bucket_start timestamptz NOT NULL,
  post_id uuid NOT NULL,
  views integer NOT NULL,
  PRIMARY KEY (event_id, granularity, bucket_start, post_id)
);
CREATE INDEX ON post_view_buckets (bucket_start);
