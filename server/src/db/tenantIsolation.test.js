import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedOnce } from '@lingban/dev/seed/seed';
import { listTestLogins } from '@lingban/dev/seed/testLogins';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql, { raw } from 'sql-template-tag';
import { messages } from '../i18n/translate.js';
import { findFieldLabelKey } from '../modules/audit/auditFormatting.js';

// These are read before the company is known. Every other table must be isolated.
const GLOBAL_TABLES = [
  'code_attempts',
  'companies',
  'job_leases',
  'link_codes',
  'memberships',
  'migrations',
  'one_time_codes',
  'rate_limits',
  'sessions',
];

const backend = await startTestBackend();
await seedOnce(backend.databaseUrl, { now: backend.dependencies.clock.getTime() });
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
    table =>
      !table.is_forced ||
      table.policies.join() !== '(company_id = ( SELECT current_company_id() AS current_company_id))',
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

// The audit log's labels are tested in this file, because it is the one that creates the demo data.
async function listAuditedChanges() {
  const demoAdmin = await backend.signIn(listTestLogins().find(login => login.role === 'admin').phone);
  return backend.runAsUser(demoAdmin, ({ db }) =>
    db.queryRows(sql`
      SELECT DISTINCT record_type, change.key AS field, change.value -> 'from' AS "from", change.value -> 'to' AS "to"
      FROM audit_entries, jsonb_each(changes) change
    `),
  );
}

test('every audited field of the demo data has a label', async () => {
  const changes = await listAuditedChanges();

  const missingKeys = changes
    .filter(({ recordType, field }) => !findFieldLabelKey(recordType, field))
    .map(({ recordType, field }) => `audit_field_${recordType}_${field}`);

  assert.notEqual(changes.length, 0);
  assert.deepEqual([...new Set(missingKeys)], []);
});

test('every audited enum value of the demo data has a label', async () => {
  const changes = await listAuditedChanges();

  const missingKeys = changes
    .flatMap(({ field, from, to }) => [from, to].flat().map(value => ({ field, value })))
    .filter(({ value }) => typeof value === 'string' && /^[a-z_]+$/.test(value))
    .map(({ field, value }) => `audit_value_${field}_${value}`)
    .filter(key => !messages.has(key));

  assert.deepEqual([...new Set(missingKeys)], []);
});
