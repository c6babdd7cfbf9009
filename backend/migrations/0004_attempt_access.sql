-- No grant: the server reads and writes question sets as the owner, together with their keys.
ALTER TABLE question_sets ENABLE ROW LEVEL SECURITY;

-- Every save updates the attempt's row. Free space in the page keeps those updates heap-only.
ALTER TABLE attempts SET (fillfactor = 70);
ALTER TABLE attempts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON attempts TO markwell_request;
CREATE POLICY owners_and_authors_read ON attempts FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND (member_id = (SELECT current_member_id()) OR (SELECT current_member_role() IN ('admin', 'author')))
  );
CREATE POLICY owners_and_authors_update ON attempts FOR UPDATE
  USING (
    institute_id = (SELECT current_institute_id())
    AND (member_id = (SELECT current_member_id()) OR (SELECT current_member_role() IN ('admin', 'author')))
  );
CREATE POLICY candidates_insert ON attempts FOR INSERT
  WITH CHECK (
    institute_id = (SELECT current_institute_id())
    AND member_id = (SELECT current_member_id()) AND (SELECT current_member_role() = 'candidate')
  );

-- An administrator writes answers by accepting late changes.
ALTER TABLE attempt_answers ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON attempt_answers TO markwell_request;
CREATE POLICY owners_and_admins_write ON attempt_answers FOR ALL
  USING (
    institute_id = (SELECT current_institute_id())
    AND (member_id = (SELECT current_member_id()) OR (SELECT current_member_role() = 'admin'))
  );
CREATE POLICY authors_read ON attempt_answers FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND (SELECT current_member_role() = 'author')
  );

ALTER TABLE late_changes ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON late_changes TO markwell_request;
CREATE POLICY owners_and_admins_write ON late_changes FOR ALL
  USING (
    institute_id = (SELECT current_institute_id())
    AND (member_id = (SELECT current_member_id()) OR (SELECT current_member_role() = 'admin'))
  );

ALTER TABLE attempt_events ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON attempt_events TO markwell_request;
CREATE POLICY admins_write ON attempt_events FOR ALL
  USING (
    institute_id = (SELECT current_institute_id())
    AND (SELECT current_member_role() = 'admin')
  );
CREATE POLICY owners_insert ON attempt_events FOR INSERT
  WITH CHECK (
    institute_id = (SELECT current_institute_id())
    AND member_id = (SELECT current_member_id()) AND actor_id IS NULL
  );

ALTER TABLE exam_grants ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON exam_grants TO markwell_request;
CREATE POLICY admins_write ON exam_grants FOR ALL
  USING (
    institute_id = (SELECT current_institute_id())
    AND (SELECT current_member_role() = 'admin')
  );
