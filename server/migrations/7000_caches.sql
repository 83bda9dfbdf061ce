-- Up Migration
-- Results that read the whole company. A change to a source table invalidates them in its own transaction, so a
-- reader never gets an outdated one. The tables are unlogged: a crash empties all of them, which loses nothing.
CREATE UNLOGGED TABLE caches (
  company_id uuid NOT NULL,
  name text NOT NULL,
  validity tstzrange NOT NULL,
  -- NULL for a cache that has a table of its own.
  value json,
  PRIMARY KEY (company_id, name)
);
CALL enable_tenant_isolation('caches');

-- No unique key, so that concurrent writers do not wait for each other.
CREATE UNLOGGED TABLE cache_invalidations (
  company_id uuid NOT NULL,
  cache_name text NOT NULL,
  -- NULL invalidates the whole cache.
  employee_id uuid
);
CREATE INDEX ON cache_invalidations (company_id, cache_name);
CALL enable_tenant_isolation('cache_invalidations');

CREATE UNLOGGED TABLE cached_compliance_alerts (
  company_id uuid NOT NULL,
  sort_key text COLLATE "C" NOT NULL,
  kind text NOT NULL,
  employee_id uuid,
  alert json NOT NULL,
  PRIMARY KEY (company_id, sort_key)
);
CREATE INDEX ON cached_compliance_alerts (company_id, employee_id) INCLUDE (kind);
CALL enable_tenant_isolation('cached_compliance_alerts');

CREATE FUNCTION invalidate_company() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cache_invalidations (company_id, cache_name) SELECT DISTINCT company_id, TG_ARGV[0] FROM changed_rows;
  RETURN NULL;
END $$;

-- For a table with a state column.
CREATE FUNCTION invalidate_company_unless_draft() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cache_invalidations (company_id, cache_name)
  SELECT DISTINCT company_id, TG_ARGV[0] FROM changed_rows WHERE state <> 'draft';
  RETURN NULL;
END $$;

-- For a table with an employee_id column.
CREATE FUNCTION invalidate_employees() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cache_invalidations (company_id, cache_name, employee_id)
  SELECT DISTINCT company_id, TG_ARGV[0], employee_id FROM changed_rows WHERE employee_id IS NOT NULL;
  RETURN NULL;
END $$;

-- For the employees table.
CREATE FUNCTION invalidate_employees_by_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cache_invalidations (company_id, cache_name, employee_id) SELECT company_id, TG_ARGV[0], id FROM changed_rows;
  RETURN NULL;
END $$;

-- For a table with an employment_period_id column. A deleted period yields NULL, which invalidates the whole cache.
CREATE FUNCTION invalidate_employees_by_period() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cache_invalidations (company_id, cache_name, employee_id)
  SELECT company_id, TG_ARGV[0], (
    SELECT employee_id FROM employment_periods WHERE company_id = changed_rows.company_id AND id = employment_period_id
  )
  FROM changed_rows;
  RETURN NULL;
END $$;

CREATE FUNCTION invalidate_previous_employee() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO cache_invalidations (company_id, cache_name, employee_id)
  VALUES (OLD.company_id, TG_ARGV[0], OLD.employee_id);
  RETURN NULL;
END $$;

-- trigger_function is one of the functions above that read changed_rows.
CREATE PROCEDURE add_cache_sources(cache_name text, trigger_function regproc, table_names regclass[])
LANGUAGE plpgsql AS $$
DECLARE
  table_name regclass;
  event text;
BEGIN
  FOREACH table_name IN ARRAY table_names LOOP
    -- A trigger with a transition table can have only one event.
    FOREACH event IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
      EXECUTE format(
        'CREATE TRIGGER %I AFTER %s ON %s REFERENCING %s TABLE AS changed_rows EXECUTE FUNCTION %s(%L)',
        cache_name || '_on_' || event, event, table_name, CASE event WHEN 'delete' THEN 'OLD' ELSE 'NEW' END,
        trigger_function, cache_name
      );
    END LOOP;
    -- After an update, changed_rows has only the new employee_id.
    IF trigger_function = 'invalidate_employees'::regproc THEN
      EXECUTE format(
        'CREATE TRIGGER %I AFTER UPDATE OF employee_id ON %s
         FOR EACH ROW EXECUTE FUNCTION invalidate_previous_employee(%L)',
        cache_name || '_on_employee_change', table_name, cache_name
      );
    END IF;
  END LOOP;
END $$;

CALL add_cache_sources('department_counts', 'invalidate_company', '{employees, employment_periods}');
CALL add_cache_sources('tax_cities', 'invalidate_company', '{employees}');
CALL add_cache_sources('rule_counts', 'invalidate_company', '{attendance_rule_assignments, employment_periods}');
CALL add_cache_sources('stage_counts', 'invalidate_company', '{candidates}');

CALL add_cache_sources('company_alerts', 'invalidate_company', '{
  employees, employment_periods, contribution_rates, calendar_days, calendar_years
}');
CALL add_cache_sources('employee_alerts', 'invalidate_company', '{contribution_rates, calendar_days}');
-- Only approved pay_lines are read. They are immutable, and approval changes payroll_runs.
CALL add_cache_sources('employee_alerts', 'invalidate_company_unless_draft', '{payroll_runs}');
CALL add_cache_sources('employee_alerts', 'invalidate_employees_by_period', '{exits}');
CALL add_cache_sources('employee_alerts', 'invalidate_employees_by_id', '{employees}');
CALL add_cache_sources('employee_alerts', 'invalidate_employees', '{
  employment_periods, employment_terms, pay_rates, attendance_rule_assignments, attendance_days, documents,
  contribution_bases, contribution_overrides, pay_items, payments, probation_confirmations
}');
