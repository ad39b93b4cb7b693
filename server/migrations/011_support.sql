CREATE TABLE support_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  author_id uuid NOT NULL REFERENCES users,
  client_id text,
  from_staff boolean NOT NULL,
  text text NOT NULL,
  media_id uuid REFERENCES media,
  device jsonb,
  created_at timestamptz NOT NULL,
  UNIQUE (org_id, author_id, client_id)
);
CREATE INDEX ON support_messages (org_id, position);
CREATE INDEX ON support_messages (org_id, created_at) WHERE NOT from_staff;
CREATE INDEX ON support_messages (media_id) WHERE media_id IS NOT NULL;

-- One row for each organisation that has a message, so that the inbox does not scan the messages.
CREATE TABLE support_threads (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  -- The `position` of the last message.
  position bigint NOT NULL UNIQUE,
  is_waiting boolean NOT NULL
);
CREATE INDEX ON support_threads (position) WHERE is_waiting;
