-- Candidates get no policy: they receive signed URLs from the assets stored with a lesson or question.
ALTER TABLE content_images ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON content_images TO markwell_request;
CREATE POLICY authors_write ON content_images FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role()) IN ('admin', 'author'));

