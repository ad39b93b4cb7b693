CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Formats `value` as ISO 8601 in UTC, the API's time format. JSON built in SQL would use the session's zone.
CREATE FUNCTION format_iso(value timestamptz) RETURNS text STABLE PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Removes case and accents from `value`, in any script and independent of the database's locale.
CREATE FUNCTION normalize_search_text(value text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent', normalize(value, NFC)) COLLATE "und-x-icu") COLLATE "default";

-- For `normalize_search_text(column) LIKE build_like_pattern($1)`. Escapes % and _ in `search_term`.
CREATE FUNCTION build_like_pattern(search_term text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN '%' || regexp_replace(normalize_search_text(search_term), '[\\%_]', '\\\&', 'g') || '%';

-- rate-limiter-flexible requires these columns in this order.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Encrypted because a mail can contain a sign-in code.
  encrypted_payload text NOT NULL,
  due_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
