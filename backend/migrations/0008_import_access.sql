-- Staged questions hold answer keys, so only those who may read the bank see them.
ALTER TABLE question_imports ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON question_imports TO markwell_request;
CREATE POLICY authors_write ON question_imports FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role()) IN ('admin', 'author'));

ALTER TABLE question_import_items ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON question_import_items TO markwell_request;
CREATE POLICY authors_write ON question_import_items FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role()) IN ('admin', 'author'));

ALTER TABLE roster_imports ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON roster_imports TO markwell_request;
CREATE POLICY admins_write ON roster_imports FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role()) = 'admin');

ALTER TABLE roster_import_rows ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON roster_import_rows TO markwell_request;
CREATE POLICY admins_write ON roster_import_rows FOR ALL
  USING (institute_id = (SELECT current_institute_id()) AND (SELECT current_member_role()) = 'admin');
