-- Corrections hold answer keys: no policy for candidates. Without an UPDATE grant, both tables are append-only.
ALTER TABLE corrections ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON corrections TO markwell_request;
GRANT USAGE ON SEQUENCE corrections_sequence_number_seq TO markwell_request;
CREATE POLICY authors_write ON corrections FOR ALL
  USING (
    institute_id = (SELECT current_institute_id())
    AND (SELECT current_member_role() IN ('admin', 'author'))
  );

ALTER TABLE score_changes ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON score_changes TO markwell_request;
CREATE POLICY authors_write ON score_changes FOR ALL
  USING (
    institute_id = (SELECT current_institute_id())
    AND (SELECT current_member_role() IN ('admin', 'author'))
  );
CREATE POLICY owners_read ON score_changes FOR SELECT
  USING (
    institute_id = (SELECT current_institute_id())
    AND member_id = (SELECT current_member_id())
  );
