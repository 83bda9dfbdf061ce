import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedOnce } from '@lingban/dev/seed/seed';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql, { raw } from 'sql-template-tag';

// These are read before the company is known. Every other table must be isolated.
const GLOBAL_TABLES = [
  'code_attempts',
  'companies',
  'link_codes',
  'memberships',
  'migrations',
  'one_time_codes',
  'rate_limits',
  'sessions',
];

const backend = await startTestBackend();
await seedOnce(backend.databaseUrl);
const admin = await backend.createCompany();

const { rows: relations } = await backend.dependencies.pool.query(
  `SELECT relname AS name, relkind = 'v' AS is_view, relrowsecurity AND relforcerowsecurity AS is_forced,
     ARRAY(SELECT pg_get_expr(polqual, polrelid) FROM pg_policy WHERE polrelid = pg_class.oid) AS policies
   FROM pg_class
   WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v') AND relname <> ALL ($1)`,
  [GLOBAL_TABLES],
);
const tables = relations.filter(relation => !relation.is_view);

test('every tenant table forces the company policy, and no other', () => {
  const unprotectedTables = tables.filter(
    table => !table.is_forced || table.policies.join() !== '(company_id = current_company_id())',
  );

  assert.deepEqual(unprotectedTables, []);
});

test("no tenant table or view shows the demo companies' rows to another company", async () => {
  const leakingNames = [];
  for (const { name } of relations) {
    const hasForeignRows = await backend.runAsUser(admin, ({ db, companyId }) =>
      db.queryValue(sql`SELECT EXISTS (SELECT FROM ${raw(name)} WHERE company_id <> ${companyId})`),
    );
    if (hasForeignRows) {
      leakingNames.push(name);
    }
  }

  assert.deepEqual(leakingNames, []);
});

test('every foreign key to a tenant table includes company_id', async () => {
  const { rows } = await backend.dependencies.pool.query(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND confrelid::regclass::text = ANY ($1)
       AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (company_id, %'`,
    [tables.map(table => table.name)],
  );

  assert.deepEqual(rows, []);
});

test('rejects a row written for another company', async () => {
  const otherCompanyId = (await backend.createCompany()).session.company.id;

  const insertion = backend.runAsUser(admin, ({ db }) =>
    db.executeStatement(
      sql`INSERT INTO departments (company_id, name, sort_order) VALUES (${otherCompanyId}, 'Sales', 0)`,
    ),
  );

  await assert.rejects(insertion, /row-level security/);
});

test("answers 404 for a reference to another company's record", async () => {
  const otherAdmin = await backend.createCompany();
  const parent = await otherAdmin.post('/departments', { name: 'Sales' });

  const response = await admin.sendRequest('post', '/departments', { name: 'East', parentId: parent.id });

  assert.equal(response.status, 404);
});
