-- Up Migration
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A superuser bypasses row-level security, so its transactions switch to a role that migrateDatabase creates.
CREATE FUNCTION begin_application_scope(now_text text, today_text text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('app.now', now_text, true), set_config('app.today', today_text, true);
  IF current_setting('is_superuser')::boolean THEN
    PERFORM set_config('role', 'lingban_app', true);
  END IF;
END $$;

CREATE FUNCTION current_company_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
AS $$ SELECT nullif(current_setting('app.company_id', true), '')::uuid $$;

-- The application's clock at the start of the transaction, and its date in UTC+8.
CREATE FUNCTION business_now() RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE
AS $$ SELECT current_setting('app.now')::timestamptz $$;

CREATE FUNCTION business_today() RETURNS date LANGUAGE sql STABLE PARALLEL SAFE
AS $$ SELECT current_setting('app.today')::date $$;

-- "Wang Zhe" gives "wangzhe". For letters outside ASCII, the result depends on the database's locale.
CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(lower(normalize(value, NFKC)), E' \t\r\n', '');

CREATE PROCEDURE enable_tenant_isolation(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ALTER company_id SET DEFAULT current_company_id()', table_name);
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', table_name);
  -- The subquery hides the value from the planner, so every company gets the same plans. Otherwise it expects one
  -- row for a company that the statistics do not know yet, and its joins become quadratic.
  EXECUTE format('CREATE POLICY tenant_isolation ON %s USING (company_id = (SELECT current_company_id()))', table_name);
  -- The planner then expects the largest company's share of the rows instead of the average share.
  EXECUTE format('ALTER TABLE %s ALTER company_id SET (n_distinct = 1)', table_name);
END $$;

-- A trigger function for rows, or columns, that never change.
CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is rejected: the data is immutable', TG_OP, TG_TABLE_NAME;
END $$;

CREATE FUNCTION enqueue_job(job_name text, payload json, delay interval, job_key text, priority integer) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  PERFORM graphile_worker.add_job(job_name, payload, run_at => now() + delay, job_key => job_key, priority => priority);
END $$;

CREATE TABLE job_leases (
  job_id bigint PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  tax_id text NOT NULL,
  address text,
  legal_representative text,
  language text NOT NULL CHECK (language IN ('zh', 'en')),
  created_at timestamptz NOT NULL DEFAULT business_now()
);
