CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  records_email text
);

-- Area/Location names only: PostgreSQL reads a name such as CET as a fixed offset, while Go applies daylight saving time.
CREATE TABLE time_zones (name text PRIMARY KEY);
INSERT INTO time_zones SELECT name FROM pg_timezone_names WHERE name ~ '^(UTC$|[A-Z][A-Za-z]+/)';

-- Returns the first instant of local_date in zone_name. Where a clock change repeats midnight (Havana, the Azores),
-- AT TIME ZONE resolves to the second occurrence, so the end of the previous day is considered as well.
CREATE FUNCTION get_day_start(local_date date, zone_name text) RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT least(
    local_date::timestamp AT TIME ZONE zone_name,
    (local_date - interval '1 second') AT TIME ZONE zone_name + interval '1 second'
  )
$$;

CREATE TABLE stores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL CHECK (name <> ''),
  timezone text NOT NULL REFERENCES time_zones,
  code text CHECK (code <> ''),
  UNIQUE (org_id, code)
);

CREATE TABLE user_profiles (
  id text PRIMARY KEY DEFAULT gen_random_uuid()::text,
  org_id uuid NOT NULL REFERENCES organizations,
  phone text NOT NULL UNIQUE CHECK (phone ~ '^\+[1-9][0-9]{1,14}$'),
  display_name text NOT NULL CHECK (display_name <> ''),
  role text NOT NULL CHECK (role IN ('reviewer', 'admin')),
  store_ids uuid[] NOT NULL DEFAULT '{}' CHECK (array_position(store_ids, NULL) IS NULL),
  active boolean NOT NULL DEFAULT true,
  -- No password matches an empty hash.
  password_hash text NOT NULL DEFAULT ''
);
CREATE INDEX user_profiles_organization ON user_profiles (org_id);

-- The access rule: an admin sees every store of the organization, a reviewer the assigned ones, a disabled user none.
CREATE VIEW store_access AS
SELECT u.id AS user_id, s.id AS store_id
FROM user_profiles u JOIN stores s ON s.org_id = u.org_id
WHERE u.active AND u.role = 'admin'
UNION ALL
SELECT u.id AS user_id, s.id AS store_id
FROM user_profiles u JOIN stores s ON s.org_id = u.org_id AND s.id = ANY(u.store_ids)
WHERE u.active AND u.role = 'reviewer';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id text NOT NULL REFERENCES user_profiles ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

-- One fixed window of failed or unfinished sign-in attempts per phone number or IP address.
CREATE TABLE sign_in_attempts (
  throttle_key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
