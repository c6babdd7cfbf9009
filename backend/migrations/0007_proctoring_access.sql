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
