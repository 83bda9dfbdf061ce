-- Up Migration
-- Comprehensive-hours overtime by the month in which its period ended. It follows from every attendance day of a
-- year, which is too much to read for a dashboard, so a nightly job stores it.
CREATE TABLE period_overtime_totals (
  company_id uuid NOT NULL REFERENCES companies,
  month text NOT NULL,
  overtime_min integer NOT NULL,
  PRIMARY KEY (company_id, month)
);
CALL enable_tenant_isolation('period_overtime_totals');

-- What the recruiting funnel still counts once a candidate's personal data is deleted.
CREATE TABLE deleted_applications (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  month text NOT NULL,
  has_interview boolean NOT NULL,
  has_offer boolean NOT NULL,
  is_hired boolean NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON deleted_applications (company_id, month);
CALL enable_tenant_isolation('deleted_applications');

CREATE FUNCTION record_deleted_application() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_applications (company_id, month, has_interview, has_offer, is_hired)
  VALUES (
    OLD.company_id, to_char(OLD.applied_at AT TIME ZONE 'Asia/Shanghai', 'YYYY-MM'),
    OLD.interview_at IS NOT NULL, OLD.offer_at IS NOT NULL, OLD.stage = 'hired'
  );
  RETURN NULL;
END $$;

CREATE TRIGGER candidates_keep_funnel_counts AFTER DELETE ON candidates
  FOR EACH ROW EXECUTE FUNCTION record_deleted_application();

CREATE INDEX ON candidates (company_id, applied_at);
CREATE INDEX ON attendance_days (company_id, date)
  INCLUDE (employee_id, workday_overtime_min, rest_day_overtime_min, holiday_overtime_min)
  WHERE workday_overtime_min + rest_day_overtime_min + holiday_overtime_min > 0;
CREATE INDEX ON pay_lines (company_id, run_id) INCLUDE (overtime_pay) WHERE overtime_pay <> 0;
