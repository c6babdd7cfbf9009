-- Superusers and table owners bypass row-level security, so requests run as this role.
-- Roles are cluster-wide: another database may have created it, possibly at this moment.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'markwell_request') THEN
    CREATE ROLE markwell_request NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;

DO $$
BEGIN
  GRANT markwell_request TO CURRENT_USER;
EXCEPTION
  WHEN unique_violation THEN NULL;
  -- A production login has no CREATEROLE: an administrator has granted the role beforehand.
  WHEN insufficient_privilege THEN
    IF NOT pg_has_role('markwell_request', 'MEMBER') THEN RAISE; END IF;
END $$;

DO $$
BEGIN
  EXECUTE format('REVOKE CONNECT ON DATABASE %I FROM PUBLIC', current_database());
END $$;

-- The transaction's context, set by open_session. Each is null without one, so no policy matches.
-- Policies call them as (SELECT ...), which evaluates them once per statement instead of once per row.
-- A role comparison goes inside the (SELECT ...): outside, the planner expects it to remove 99% of the rows.
CREATE FUNCTION current_institute_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('markwell.institute_id', true), '')::uuid;

CREATE FUNCTION current_member_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('markwell.member_id', true), '')::uuid;

CREATE FUNCTION current_member_role() RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('markwell.role', true), '');
