-- Candidates get no policy: they receive signed URLs from the assets stored with a lesson or question.
ALTER TABLE content_images ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON content_images TO markwell_request;
CREATE POLICY authors_write ON content_images FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));

ALTER TABLE lessons ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON lessons TO markwell_request;
CREATE POLICY authors_write ON lessons FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));
CREATE POLICY candidates_read ON lessons FOR SELECT
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'candidate'));

ALTER TABLE lesson_imports ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON lesson_imports TO markwell_request;
CREATE POLICY candidates_write ON lesson_imports FOR ALL
  USING (
    institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'candidate')
    AND member_id = (SELECT current_member_id())
  );
