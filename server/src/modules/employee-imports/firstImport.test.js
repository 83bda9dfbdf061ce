// Has a database of its own, because the employees table must never have been analyzed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generatePhone } from '@lingban/dev/testing/fictionalData';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { importEmployees } from './employeeImports.service.js';

const ROW_COUNT = 2000;
// The first batch accounts for about 750. With its plans, the second batch would raise the count to 3,000.
const MAX_FETCHES_PER_ROW = 1500;

const backend = await startTestBackend();

function buildRoster() {
  const rows = Array.from(
    { length: ROW_COUNT },
    (_, index) => `员工${index},${generatePhone()},前厅,全职,2026-01-05,8000,上海`,
  );
  return Buffer.from(['姓名,手机号,部门,用工类型,入职日期,基本工资,纳税城市', ...rows].join('\n'));
}

test("a database's first import replans its foreign key checks as the table grows", async () => {
  const admin = await backend.createCompany();
  const { url: fileUrl } = await admin.uploadFile('roster.csv', buildRoster());

  const fetchesPerRow = await backend.runAsUser(admin, async context => {
    const { createdCount } = await importEmployees(context, { fileUrl, dryRun: false, defaults: {} });
    const fetchCount = await context.db.queryValue(
      sql`SELECT idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'employees'`,
    );
    return fetchCount / createdCount;
  });

  assert.ok(fetchesPerRow <= MAX_FETCHES_PER_ROW, `fetchesPerRow is ${fetchesPerRow}`);
});
