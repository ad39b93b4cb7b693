CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro')),
  created_at timestamptz NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  -- NULL until the user sets a password.
  password_hash text,
  is_staff boolean NOT NULL DEFAULT false,
  notifications jsonb NOT NULL
    DEFAULT '{"pendingChat": true, "queuedIncidents": true, "supportReplies": true, "expiredConnections": true}'
);

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid REFERENCES users,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('owner', 'editor', 'moderator')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invite_hash bytea UNIQUE,
  invite_expires_at timestamptz,
  UNIQUE (org_id, email)
);
CREATE INDEX ON members (user_id, org_id);
CREATE INDEX ON members (org_id, position) WHERE status <> 'removed';
CREATE INDEX ON members (org_id, role) WHERE status = 'active';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  by_magic_link boolean NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE session_tokens (
  refresh_hash bytea PRIMARY KEY,
  -- Hash of the refresh token that was exchanged for this pair.
  parent_hash bytea,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  access_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (session_id);

CREATE TABLE magic_links (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
