-- The request role has no grant on these tables: only the owner and open_session read them.
ALTER TABLE users ENABLE ROW LEVEL SECURITY;
ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
ALTER TABLE sign_in_codes ENABLE ROW LEVEL SECURITY;
ALTER TABLE rate_limits ENABLE ROW LEVEL SECURITY;

-- Counters need not survive a crash, and a sign-in then waits for no extra disk flush.
ALTER TABLE rate_limits SET UNLOGGED;

-- Resolves a token hash, extends the session and sets the context that every policy reads.
CREATE FUNCTION open_session(request_token_hash text, request_time timestamptz)
RETURNS TABLE (session_id uuid, user_id uuid, institute_id uuid, member_id uuid, role text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  session_expires_at timestamptz;
  ignored text;
BEGIN
  SELECT s.id, s.user_id, s.expires_at, m.institute_id, m.id, m.role
  INTO session_id, user_id, session_expires_at, institute_id, member_id, role
  FROM sessions s
  LEFT JOIN members m ON m.id = s.member_id AND m.user_id = s.user_id AND m.status = 'active'
  WHERE s.token_hash = request_token_hash AND s.expires_at > request_time;
  IF NOT FOUND THEN
    RETURN;
  END IF;

  -- At most one write an hour, and none that waits for another request of the same session.
  IF session_expires_at < request_time + interval '719 hours' THEN
    UPDATE sessions SET expires_at = request_time + interval '720 hours'
    WHERE id = (SELECT id FROM sessions WHERE id = session_id FOR NO KEY UPDATE SKIP LOCKED);
  END IF;

  ignored := set_config('markwell.institute_id', coalesce(institute_id::text, ''), true);
  ignored := set_config('markwell.member_id', coalesce(member_id::text, ''), true);
  ignored := set_config('markwell.role', coalesce(role, ''), true);
  RETURN NEXT;
END $$;
REVOKE EXECUTE ON FUNCTION open_session FROM PUBLIC;
GRANT EXECUTE ON FUNCTION open_session TO markwell_request;

ALTER TABLE mail_outbox ENABLE ROW LEVEL SECURITY;
GRANT INSERT ON mail_outbox TO markwell_request;
CREATE POLICY members_enqueue ON mail_outbox FOR INSERT
  WITH CHECK ((SELECT current_member_id()) IS NOT NULL);

ALTER TABLE institutes ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE ON institutes TO markwell_request;
CREATE POLICY members_read ON institutes FOR SELECT
  USING (id = (SELECT current_institute_id()));
CREATE POLICY admins_update ON institutes FOR UPDATE
  USING (id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'admin'));

ALTER TABLE members ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON members TO markwell_request;
-- Candidates see themselves and the staff, whose names appear on lessons and corrected sheets.
CREATE POLICY members_read ON members FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND ((SELECT current_member_role() <> 'candidate') OR id = (SELECT current_member_id()) OR role <> 'candidate')
  );
CREATE POLICY admins_insert ON members FOR INSERT
  WITH CHECK (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'admin'));
CREATE POLICY admins_update ON members FOR UPDATE
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'admin'));

ALTER TABLE groups ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON groups TO markwell_request;
CREATE POLICY staff_read ON groups FOR SELECT
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() <> 'candidate'));
CREATE POLICY admins_write ON groups FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'admin'));

ALTER TABLE group_members ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON group_members TO markwell_request;
CREATE POLICY staff_read ON group_members FOR SELECT
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() <> 'candidate'));
CREATE POLICY admins_write ON group_members FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'admin'));
