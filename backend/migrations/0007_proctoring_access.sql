-- Candidates only append: they cannot read, change or delete what their phone has reported.
ALTER TABLE proctor_events ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON proctor_events TO markwell_request;
-- One condition, so that the monitor's lookups evaluate the whole policy in the index.
CREATE POLICY admins_read ON proctor_events FOR SELECT
  USING (institute_id = (SELECT current_institute_id() WHERE current_member_role() = 'admin'));
CREATE POLICY candidates_insert ON proctor_events FOR INSERT
  WITH CHECK (
    institute_id = (SELECT current_institute_id())
    AND EXISTS (
      SELECT FROM attempts a
      WHERE a.id = proctor_events.attempt_id AND a.member_id = (SELECT current_member_id()) AND a.is_proctored
    )
  );

ALTER TABLE proctor_summaries ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON proctor_summaries TO markwell_request;
CREATE POLICY admins_read ON proctor_summaries FOR SELECT
  USING (institute_id = (SELECT current_institute_id() WHERE current_member_role() = 'admin'));

-- Runs as the owner, because candidates may not write their own summary.
CREATE FUNCTION summarize_proctor_events() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO proctor_summaries AS summary
    (attempt_id, institute_id, last_snapshot_at, last_location_at, app_exit_count, revocation_count)
  SELECT attempt_id, institute_id,
    max(at) FILTER (WHERE kind = 'snapshot'),
    max(at) FILTER (WHERE kind = 'location'),
    count(*) FILTER (WHERE kind = 'appExit'),
    count(*) FILTER (WHERE kind IN ('cameraRevoked', 'locationRevoked'))
  FROM new_events
  GROUP BY attempt_id, institute_id
  ON CONFLICT (attempt_id) DO UPDATE SET
    last_snapshot_at = greatest(summary.last_snapshot_at, excluded.last_snapshot_at),
    last_location_at = greatest(summary.last_location_at, excluded.last_location_at),
    app_exit_count = summary.app_exit_count + excluded.app_exit_count,
    revocation_count = summary.revocation_count + excluded.revocation_count;
  RETURN NULL;
END $$;
CREATE TRIGGER proctor_events_summarize AFTER INSERT ON proctor_events
  REFERENCING NEW TABLE AS new_events FOR EACH STATEMENT EXECUTE FUNCTION summarize_proctor_events();

-- An announcement may quote a question, so a candidate reads it only after starting the exam.
ALTER TABLE announcements ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON announcements TO markwell_request;
CREATE POLICY admins_write ON announcements FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'admin'));
CREATE POLICY candidates_read ON announcements FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND EXISTS (
      SELECT FROM attempts a
      WHERE a.exam_id = announcements.exam_id AND a.member_id = (SELECT current_member_id()) AND a.mode = 'exam'
    )
  );

ALTER TABLE accommodation_changes ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON accommodation_changes TO markwell_request;
CREATE POLICY admins_write ON accommodation_changes FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'admin'));
-- An author who assigns a candidate again restores that candidate's accommodation.
CREATE POLICY authors_read ON accommodation_changes FOR SELECT
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'author'));

ALTER TABLE meetings ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (ended_at) ON meetings TO markwell_request;
CREATE POLICY members_read ON meetings FOR SELECT
  USING (institute_id = (SELECT current_institute_id()));
CREATE POLICY admins_write ON meetings FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'admin'));

ALTER TABLE meeting_participants ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON meeting_participants TO markwell_request;
CREATE POLICY members_read ON meeting_participants FOR SELECT
  USING (institute_id = (SELECT current_institute_id()));
CREATE POLICY members_join ON meeting_participants FOR INSERT
  WITH CHECK (institute_id = (SELECT current_institute_id()) AND member_id = (SELECT current_member_id()));
