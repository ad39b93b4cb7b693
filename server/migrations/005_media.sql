CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  kind text NOT NULL CHECK (kind IN ('photo', 'video', 'attachment')),
  object_key text NOT NULL UNIQUE,
  file_name text,
  bytes integer NOT NULL,
  received_bytes integer NOT NULL DEFAULT 0,
  upload_state text NOT NULL DEFAULT 'pending'
    CHECK (upload_state IN ('pending', 'uploading', 'done', 'failed')),
  -- File names of the accepted pieces, in byte order.
  piece_names text[] NOT NULL DEFAULT '{}',
  failure_message text,
  width integer NOT NULL DEFAULT 0,
  height integer NOT NULL DEFAULT 0,
  duration_sec integer,
  -- NULL while a post or a support message references the row.
  erase_at timestamptz,
  -- True once the API answers 404 for the row. The erase job then removes its files.
  is_deleted boolean NOT NULL DEFAULT false
);
CREATE INDEX ON media (erase_at) WHERE erase_at IS NOT NULL;

CREATE TABLE post_media (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  sort_index integer NOT NULL,
  media_id uuid NOT NULL REFERENCES media,
  caption text NOT NULL,
  credit text NOT NULL,
  alt text NOT NULL,
  PRIMARY KEY (post_id, sort_index)
);
CREATE INDEX ON post_media (media_id);
