ALTER TABLE topics ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON topics TO markwell_request;
CREATE POLICY members_read ON topics FOR SELECT
  USING (institute_id = (SELECT current_institute_id()));
CREATE POLICY authors_write ON topics FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));

ALTER TABLE questions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON questions TO markwell_request;
CREATE POLICY authors_write ON questions FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));

-- Versions are immutable and hold the answer keys: no UPDATE grant, and no policy for candidates.
ALTER TABLE question_versions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON question_versions TO markwell_request;
CREATE POLICY authors_write ON question_versions FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));

ALTER TABLE exams ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON exams TO markwell_request;
CREATE POLICY authors_write ON exams FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));
CREATE POLICY examiners_read ON exams FOR SELECT
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'examiner') AND kind = 'paper');
CREATE POLICY candidates_read ON exams FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'candidate') AND published_at IS NOT NULL
    AND EXISTS (
      SELECT FROM exam_assignments a WHERE a.exam_id = exams.id AND a.member_id = (SELECT current_member_id())
    )
  );

ALTER TABLE exam_questions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON exam_questions TO markwell_request;
CREATE POLICY authors_write ON exam_questions FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));

ALTER TABLE exam_candidates ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON exam_candidates TO markwell_request;
CREATE POLICY authors_write ON exam_candidates FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));

ALTER TABLE exam_groups ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON exam_groups TO markwell_request;
CREATE POLICY authors_write ON exam_groups FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));

ALTER TABLE exam_assignments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON exam_assignments TO markwell_request;
CREATE POLICY authors_write ON exam_assignments FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));
CREATE POLICY members_read ON exam_assignments FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND ((SELECT current_member_role() <> 'candidate') OR member_id = (SELECT current_member_id()))
  );
