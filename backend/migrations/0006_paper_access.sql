ALTER TABLE papers ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON papers TO markwell_request;
-- The subquery is subject to the policies on exams, so a candidate reaches only assigned, published papers.
CREATE POLICY members_read ON papers FOR SELECT
  USING (institute_id = (SELECT current_institute_id()) AND EXISTS (SELECT FROM exams WHERE exams.id = papers.exam_id));
CREATE POLICY authors_insert ON papers FOR INSERT
  WITH CHECK (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'author')));
CREATE POLICY staff_update ON papers FOR UPDATE
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() <> 'candidate'));

ALTER TABLE answer_sheets ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON answer_sheets TO markwell_request;
CREATE POLICY members_read ON answer_sheets FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND ((SELECT current_member_role() <> 'candidate') OR member_id = (SELECT current_member_id()))
  );
CREATE POLICY examiners_write ON answer_sheets FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'examiner')));
CREATE POLICY candidates_insert ON answer_sheets FOR INSERT
  WITH CHECK (institute_id = (SELECT current_institute_id()) AND member_id = (SELECT current_member_id()) AND state = 'uploaded');
CREATE POLICY candidates_update ON answer_sheets FOR UPDATE
  USING (institute_id = (SELECT current_institute_id()) AND member_id = (SELECT current_member_id()) AND state = 'uploaded');

ALTER TABLE sheet_arrivals ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON sheet_arrivals TO markwell_request;
CREATE POLICY candidates_write ON sheet_arrivals FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND member_id = (SELECT current_member_id()));

ALTER TABLE sheet_drafts ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON sheet_drafts TO markwell_request;
CREATE POLICY examiners_write ON sheet_drafts FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'examiner')));

ALTER TABLE sheet_results ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON sheet_results TO markwell_request;
CREATE POLICY members_read ON sheet_results FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND (
      (SELECT current_member_role() <> 'candidate')
      OR (member_id = (SELECT current_member_id()) AND released_at IS NOT NULL)
    )
  );
CREATE POLICY examiners_write ON sheet_results FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'examiner')));
CREATE POLICY authors_release ON sheet_results FOR UPDATE
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'author') AND released_at IS NULL)
  WITH CHECK (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() = 'author') AND released_at IS NOT NULL);

-- Amendments are an audit trail: no UPDATE or DELETE grant. A candidate sees only those made after release.
ALTER TABLE sheet_amendments ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON sheet_amendments TO markwell_request;
CREATE POLICY members_read ON sheet_amendments FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND (
      (SELECT current_member_role() <> 'candidate')
      OR EXISTS (
        SELECT FROM sheet_results r
        WHERE r.sheet_id = sheet_amendments.sheet_id AND r.released_at <= sheet_amendments.amended_at
      )
    )
  );
CREATE POLICY examiners_insert ON sheet_amendments FOR INSERT
  WITH CHECK (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role() IN ('admin', 'examiner')));
