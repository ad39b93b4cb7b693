CREATE TABLE word_lists (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  blocked text[] NOT NULL,
  allowed text[] NOT NULL
);

CREATE TABLE readers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE bans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  -- Null for a ban from all of the organisation's events.
  event_id uuid REFERENCES events ON DELETE CASCADE,
  reader_id uuid NOT NULL REFERENCES readers,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  -- Null for a permanent ban.
  expires_at timestamptz
);
CREATE INDEX ON bans (reader_id);
CREATE INDEX ON bans (event_id);
CREATE INDEX ON bans (event_id, position) WHERE expires_at IS NULL;
CREATE INDEX ON bans (org_id, position) WHERE expires_at IS NULL AND event_id IS NULL;
CREATE INDEX ON bans (org_id, expires_at) WHERE expires_at IS NOT NULL;

CREATE FUNCTION is_ban_active(ban bans, target_event_id uuid, at_time timestamptz) RETURNS boolean IMMUTABLE PARALLEL SAFE
RETURN ((ban).event_id IS NULL OR (ban).event_id = target_event_id)
  AND ((ban).expires_at IS NULL OR (ban).expires_at > at_time);

-- No foreign key references this table: rows are removed only with their event, and a check for each would slow a purge.
CREATE TABLE messages (
  -- Derived from the event, the sender and the request's `clientId`, so that a repeated request has the same id.
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- Null in the chat room.
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  -- Null for the publisher's reply.
  reader_id uuid REFERENCES readers,
  reader_name text NOT NULL,
  reply_to_id uuid,
  text text NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(reader_name || E'\n' || text)) STORED,
  state text NOT NULL CHECK (state IN ('pending', 'live', 'hidden', 'deleted')),
  state_before_hide text CHECK (state_before_hide IN ('pending', 'live')),
  hidden_by_ban_id uuid,
  is_flagged boolean NOT NULL DEFAULT false,
  flag_reasons jsonb NOT NULL DEFAULT '[]',
  reporter_ids uuid[] NOT NULL DEFAULT '{}',
  decision text,
  decided_by uuid REFERENCES users,
  decided_at timestamptz,
  is_backlog boolean NOT NULL GENERATED ALWAYS AS (state = 'pending' AND NOT is_flagged AND decision IS NULL) STORED,
  created_at timestamptz NOT NULL,
  -- When the sender's burst allowance is full again, counting this message.
  rate_limit_reset_at timestamptz,
  stamp bigint NOT NULL,
  created_stamp bigint NOT NULL,
  -- Null until the message first goes live.
  published_stamp bigint,
  position bigint NOT NULL GENERATED ALWAYS AS (CASE WHEN state = 'live' THEN published_stamp ELSE created_stamp END) STORED
);
CREATE INDEX ON messages (event_id, stamp);
CREATE INDEX ON messages (event_id, stamp) WHERE published_stamp IS NOT NULL;
CREATE INDEX ON messages (event_id, state, position) WHERE post_id IS NULL;
CREATE INDEX ON messages (event_id, state, position) WHERE post_id IS NOT NULL;
CREATE INDEX ON messages (event_id, state, position) WHERE is_flagged AND post_id IS NULL;
CREATE INDEX ON messages (event_id, state, position) WHERE is_flagged AND post_id IS NOT NULL;
CREATE INDEX ON messages (event_id, created_stamp) WHERE is_backlog;
CREATE INDEX ON messages (post_id, state, position) WHERE post_id IS NOT NULL;
CREATE INDEX ON messages (reader_id, event_id, created_stamp);
CREATE INDEX ON messages (reply_to_id) WHERE reply_to_id IS NOT NULL;
CREATE INDEX ON messages (hidden_by_ban_id) WHERE hidden_by_ban_id IS NOT NULL;
-- `startSearchIndexMerge` empties the pending list long before it reaches this limit, which is in kB.
CREATE INDEX messages_search_index ON messages USING gin (event_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 16384);

ALTER TABLE posts
  ADD quoted_message_id uuid,
  ADD CONSTRAINT quoted_message_is_not_copied CHECK (origin <> 'message' OR (body = '' AND quote_by IS NULL));
CREATE INDEX ON posts (quoted_message_id) WHERE quoted_message_id IS NOT NULL;

-- Maintained by the triggers below, so that no request counts rows of `messages`.
CREATE TABLE message_counts (
  -- An event's id for all of its messages, or a post's id for its comments.
  scope_id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- Reader messages in any state. It never decreases.
  received integer NOT NULL,
  pending integer NOT NULL,
  live integer NOT NULL,
  hidden integer NOT NULL,
  flagged_pending integer NOT NULL,
  flagged_live integer NOT NULL,
  backlog integer NOT NULL
);
CREATE INDEX ON message_counts (event_id);

-- Adds the transition table `changed_rows` to the counts, multiplied by the trigger's argument (1 or -1).
CREATE FUNCTION update_message_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  factor integer := TG_ARGV[0];
BEGIN
  INSERT INTO message_counts AS counts
  SELECT scope_id, event_id,
    factor * count(reader_id),
    factor * count(*) FILTER (WHERE state = 'pending'),
    factor * count(*) FILTER (WHERE state = 'live'),
    factor * count(*) FILTER (WHERE state = 'hidden'),
    factor * count(*) FILTER (WHERE state = 'pending' AND is_flagged),
    factor * count(*) FILTER (WHERE state = 'live' AND is_flagged),
    factor * count(*) FILTER (WHERE is_backlog)
  FROM changed_rows, unnest(ARRAY[event_id, post_id]) scope_id
  WHERE scope_id IS NOT NULL
  GROUP BY scope_id, event_id
  ON CONFLICT (scope_id) DO UPDATE SET
    received = counts.received + excluded.received,
    pending = counts.pending + excluded.pending,
    live = counts.live + excluded.live,
    hidden = counts.hidden + excluded.hidden,
    flagged_pending = counts.flagged_pending + excluded.flagged_pending,
    flagged_live = counts.flagged_live + excluded.flagged_live,
    backlog = counts.backlog + excluded.backlog;
  RETURN NULL;
END $$;

CREATE TRIGGER add_inserted_rows AFTER INSERT ON messages REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_message_counts('1');
CREATE TRIGGER add_updated_rows AFTER UPDATE ON messages REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_message_counts('1');
CREATE TRIGGER subtract_replaced_rows AFTER UPDATE ON messages REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_message_counts('-1');

CREATE TABLE chat_read_marks (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  -- `message_counts.received` when the user last had the event's chat open.
  read_count integer NOT NULL,
  PRIMARY KEY (event_id, user_id)
);

CREATE FUNCTION count_unread_chat(target_event_id uuid, target_user_id uuid) RETURNS integer STABLE
RETURN coalesce((SELECT received FROM message_counts WHERE scope_id = target_event_id), 0)
  - coalesce((SELECT read_count FROM chat_read_marks WHERE event_id = target_event_id AND user_id = target_user_id), 0);
