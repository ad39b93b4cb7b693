CREATE FUNCTION count_unread_chat(target_event_id uuid, target_user_id uuid) RETURNS integer STABLE
RETURN 0;
