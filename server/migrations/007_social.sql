CREATE TABLE connections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  network text NOT NULL CHECK (network IN ('twitter', 'facebook', 'instagram', 'youtube')),
  account_name text NOT NULL,
  -- An encrypted `NetworkAccount`, which contains the tokens.
  encrypted_account text NOT NULL,
  -- Equal for connections that one revocation would invalidate together.
  consent_key text,
  status text NOT NULL DEFAULT 'ok' CHECK (status IN ('ok', 'expired', 'error')),
  last_error text,
  last_error_at timestamptz,
  UNIQUE (org_id, network)
);

-- An OAuth flow in progress. The callback replaces `state_hash` with `grant_hash`.
CREATE TABLE connection_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid NOT NULL REFERENCES users,
  network text NOT NULL,
  state_hash bytea UNIQUE,
  grant_hash bytea UNIQUE,
  encrypted_accounts text,
  expires_at timestamptz NOT NULL
);

CREATE TABLE social_settings (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  muted_authors text[] NOT NULL DEFAULT '{}',
  muted_words text[] NOT NULL DEFAULT '{}',
  read_budget integer NOT NULL DEFAULT 2000,
  read_count integer NOT NULL DEFAULT 0,
  next_auto_post_at timestamptz NOT NULL DEFAULT 'epoch'
);

CREATE TABLE social_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  keywords text[] NOT NULL,
  sources text[] NOT NULL,
  -- `sources`, plus the searches for `keywords`.
  polled_keys text[] NOT NULL,
  sources_only boolean NOT NULL,
  -- NULL while auto-post is off.
  auto_post_since timestamptz
);
CREATE INDEX ON social_rules (event_id);

CREATE TABLE social_sources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  key text NOT NULL,
  network text NOT NULL,
  target text NOT NULL,
  -- NULL until the first successful read.
  cursor jsonb,
  -- NULL for a source that can never be read.
  due_at timestamptz,
  last_success_at timestamptz,
  failure_count integer NOT NULL DEFAULT 0,
  error text
);
-- Hashed because a feed URL can exceed the size limit of an index entry.
CREATE UNIQUE INDEX ON social_sources (event_id, md5(key));
CREATE INDEX ON social_sources (event_id) WHERE error IS NOT NULL;

CREATE TABLE social_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  network text NOT NULL CHECK (network IN ('twitter', 'facebook', 'instagram', 'youtube', 'reddit', 'news')),
  external_id text NOT NULL,
  -- The id that the network's API takes, where it differs from `external_id`.
  lookup_id text,
  source_keys text[] NOT NULL DEFAULT '{}',
  author text NOT NULL DEFAULT '',
  author_handle text,
  avatar_url text,
  text text NOT NULL DEFAULT '',
  -- The `ShortLink`s of a post on X.
  short_links jsonb NOT NULL DEFAULT '[]',
  media_url text,
  media_alt text NOT NULL DEFAULT '',
  permalink text NOT NULL,
  posted_at timestamptz,
  first_seen_at timestamptz NOT NULL,
  state text NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'added', 'dismissed')),
  post_id uuid UNIQUE REFERENCES posts ON DELETE SET NULL,
  hold_reason text,
  -- False for a source's first read, for a pasted link, and once an editor has acted on the item.
  is_auto_eligible boolean NOT NULL DEFAULT false,
  is_queued boolean NOT NULL DEFAULT false,
  -- When to check that an added item still exists at its source.
  verify_at timestamptz,
  -- How many link checks in a row did not find it. NULL until the link is known to have worked.
  miss_count integer,
  -- True once it was deleted at its source. Its content is then erased.
  is_removed boolean NOT NULL DEFAULT false,
  stamp bigint NOT NULL,
  position bigint NOT NULL,
  UNIQUE (event_id, network, external_id)
);
CREATE INDEX ON social_items (event_id, stamp);
CREATE INDEX ON social_items (event_id, state, network, position) WHERE NOT is_removed;
CREATE INDEX ON social_items (event_id, first_seen_at) WHERE is_auto_eligible;
CREATE INDEX ON social_items (event_id) WHERE is_queued;
CREATE INDEX ON social_items (verify_at) WHERE verify_at IS NOT NULL;
CREATE INDEX ON social_items USING gin (event_id, normalize_search_text(author || ' ' || text) gin_trgm_ops)
  WHERE state = 'added';

-- Copies of an added item's images, because the networks' image URLs expire.
CREATE TABLE social_images (
  item_id uuid NOT NULL REFERENCES social_items ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('avatar', 'media')),
  jpeg bytea NOT NULL,
  PRIMARY KEY (item_id, kind)
);

CREATE TABLE cross_posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  -- NULL once the blog post is deleted, so that the pending deletion outlives a purge of the event.
  event_id uuid REFERENCES events ON DELETE CASCADE,
  -- Not a foreign key, for the same reason.
  post_id uuid NOT NULL,
  network text NOT NULL CHECK (network IN ('twitter', 'facebook')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'failed')),
  external_id text,
  url text,
  error text,
  -- Committed before the first create call. Once set, every later run looks the post up before sending.
  first_sent_at timestamptz,
  failure_count integer NOT NULL DEFAULT 0,
  -- Identifies the run that holds the row until `due_at`.
  claim_id uuid,
  due_at timestamptz,
  is_withdrawn boolean NOT NULL GENERATED ALWAYS AS (event_id IS NULL) STORED,
  UNIQUE (post_id, network)
);
CREATE INDEX ON cross_posts (event_id);
CREATE INDEX ON cross_posts (due_at) WHERE due_at IS NOT NULL;
