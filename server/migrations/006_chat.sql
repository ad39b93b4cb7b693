CREATE FUNCTION count_unread_chat(target_event_id uuid, target_user_id uuid) RETURNS integer STABLE
RETURN 0;

CREATE TABLE word_lists (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  blocked text[] NOT NULL,
  allowed text[] NOT NULL
);
