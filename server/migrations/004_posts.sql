CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  author_id uuid REFERENCES users,
  client_id text NOT NULL,
  origin text NOT NULL DEFAULT 'written'
    CHECK (origin IN ('written', 'curated', 'auto-post', 'incident', 'message')),
  headline text,
  body text NOT NULL DEFAULT '',
  quote_by text,
  correction text,
  pinned boolean NOT NULL DEFAULT false,
  key_moment boolean NOT NULL DEFAULT false,
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'published')),
  cross_post jsonb NOT NULL DEFAULT '{"twitter": false, "facebook": false}',
  version integer NOT NULL DEFAULT 1,
  edit_ids text[] NOT NULL DEFAULT '{}',
  -- All text fields and captions, passed through `normalize_search_text`.
  search_text text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  -- Set when the post arrived more than two minutes after it was written.
  filed_at timestamptz,
  published_at timestamptz,
  edited_at timestamptz,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz,
  -- True while the content that the post references, such as a quoted message, is not public.
  is_suppressed boolean NOT NULL DEFAULT false,
  is_public boolean GENERATED ALWAYS AS (state = 'published' AND deleted_at IS NULL AND NOT is_suppressed) STORED,
  stamp bigint NOT NULL,
  position bigint NOT NULL,
  UNIQUE (event_id, author_id, client_id)
);
CREATE INDEX ON posts (event_id, stamp);
CREATE INDEX ON posts (event_id, position) WHERE deleted_at IS NULL;
CREATE INDEX ON posts (event_id, position) WHERE pinned;
CREATE INDEX ON posts (event_id, position) WHERE key_moment;
CREATE INDEX ON posts (event_id, position) WHERE state = 'draft';
CREATE INDEX ON posts USING gin (event_id, search_text gin_trgm_ops) WHERE search_text <> '';

-- A post's text as it was before an edit.
CREATE TABLE post_revisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  version integer NOT NULL,
  headline text,
  body text NOT NULL,
  quote_by text,
  correction text,
  captions text[] NOT NULL,
  replaced_by uuid REFERENCES users,
  replaced_at timestamptz NOT NULL,
  UNIQUE (post_id, version)
);
