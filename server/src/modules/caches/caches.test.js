import assert from 'node:assert/strict';
import { beforeEach, describe, mock, test } from 'node:test';
import { clockShift } from '@lingban/dev/testing/attendanceBuilders';
import { uploadPaperContract } from '@lingban/dev/testing/documentBuilders';
import { createAttendanceRule } from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { migrateDatabase } from '../../db/migrations.js';
import { countEmployeesByRule } from '../attendance-rules/attendanceRules.queries.js';
import { refreshCompanyAlerts, refreshEmployeeAlerts } from '../compliance/compliance.service.js';
import { selectDepartmentCounts } from '../departments/departments.queries.js';
import { selectTaxCities } from '../employees/employees.queries.js';
import { selectStageCounts } from '../positions/positions.queries.js';
import { getCachedValue, refreshCachedRows } from './caches.service.js';

const backend = await startTestBackend();
let admin;

beforeEach(async () => {
  admin = await backend.createCompany();
});

describe('getCachedValue', () => {
  function readCities(calculateValue) {
    return backend.runAsUser(admin, context => getCachedValue(context, 'tax_cities', calculateValue));
  }

  test('returns the stored value while no source table changes', async () => {
    await readCities(() => ['first']);

    assert.deepEqual(await readCities(() => ['second']), ['first']);
  });

  test('calculates again after a source table changes', async () => {
    await readCities(() => ['first']);

    await backend.createEmployee(admin);

    assert.deepEqual(await readCities(() => ['second']), ['second']);
  });

  test('calculates again after a change that committed during the calculation', async () => {
    await readCities(async () => {
      await backend.createEmployee(admin);
      return ['first'];
    });

    assert.deepEqual(await readCities(() => ['second']), ['second']);
  });

  test('calculates again after a change that was uncommitted during the calculation', async () => {
    await backend.createEmployee(admin);

    await backend.runAsUser(admin, async ({ db }) => {
      await db.executeStatement(sql`UPDATE employees SET tax_city = '北京'`);
      await readCities(() => ['first']);
    });

    assert.deepEqual(await readCities(() => ['second']), ['second']);
  });

  test('calculates again after midnight', async () => {
    await readCities(() => ['first']);

    await backend.setTime('2026-03-03T00:00:00+08:00');

    assert.deepEqual(await readCities(() => ['second']), ['second']);
  });

  test('calculates again after a refresh that was rolled back', async () => {
    await readCities(() => ['first']);
    await backend.createEmployee(admin);

    await assert.rejects(readCities(() => Promise.reject(new Error('calculateValue failed'))));

    assert.deepEqual(await readCities(() => ['second']), ['second']);
  });

  test('calculates again after an upgrade', async () => {
    await readCities(() => ['first']);

    await migrateDatabase({ databaseUrl: backend.databaseUrl, logger: backend.dependencies.logger });

    assert.deepEqual(await readCities(() => ['second']), ['second']);
  });

  test("does not wait for another transaction's calculation", async () => {
    const value = await readCities(() => readCities(() => ['concurrent']));

    assert.deepEqual(value, ['concurrent']);
  });

  test("keeps the value when another company's source table changes", async () => {
    await readCities(() => ['first']);

    await backend.createEmployee(await backend.createCompany());

    assert.deepEqual(await readCities(() => ['second']), ['first']);
  });
});

describe('refreshCachedRows', () => {
  /** Returns the `employeeIds` argument of each call of `replaceRows`. */
  async function refreshRows({ expiresAt } = {}) {
    const replaceRows = mock.fn(() => ({ expiresAt }));
    await backend.runAsUser(admin, context => refreshCachedRows(context, 'employee_alerts', replaceRows));
    return replaceRows.mock.calls.map(call => call.arguments[0]);
  }

  test('replaces no rows while no source table changes', async () => {
    await refreshRows();

    assert.deepEqual(await refreshRows(), []);
  });

  test('replaces only the rows of the employee whose document changed', async () => {
    const employee = await backend.createEmployee(admin);
    await backend.createEmployee(admin);
    await refreshRows();

    await uploadPaperContract(admin, employee.id);

    assert.deepEqual(await refreshRows(), [[employee.id]]);
  });

  test('replaces only the rows of the employee whose record was edited', async () => {
    const employee = await backend.createEmployee(admin);
    await backend.createEmployee(admin);
    await refreshRows();

    await admin.patch(`/employees/${employee.id}`, { jobTitle: '店长' });

    assert.deepEqual(await refreshRows(), [[employee.id]]);
  });

  test('replaces only the rows of the employee whose exit changed', async () => {
    const employee = await backend.createEmployee(admin);
    await admin.post(`/employees/${employee.id}/exit`, { exitDate: '2026-03-31', exitReason: 'resignation' });
    await refreshRows();

    await backend.runAsUser(admin, ({ db }) => db.executeStatement(sql`UPDATE exits SET is_closed = true`));

    assert.deepEqual(await refreshRows(), [[employee.id]]);
  });

  test('replaces only the rows of the employee whose probation was confirmed', async () => {
    const employee = await backend.createEmployee(admin);
    await uploadPaperContract(admin, employee.id, { probationEnd: '2026-03-31' });
    await refreshRows();

    await admin.post(`/employees/${employee.id}/confirm-probation`);

    assert.deepEqual(await refreshRows(), [[employee.id]]);
  });

  test('replaces no rows after a payroll run is drafted', async () => {
    await backend.createEmployee(admin);
    await refreshRows();

    await admin.post('/payroll-runs', { month: '2026-03' });

    assert.deepEqual(await refreshRows(), []);
  });

  test('replaces all rows after changes to more than 1,000 employees', async () => {
    await refreshRows();

    await backend.runAsUser(admin, ({ db }) =>
      db.executeStatement(sql`
        INSERT INTO cache_invalidations (cache_name, employee_id)
        SELECT 'employee_alerts', gen_random_uuid() FROM generate_series(1, 1001)
      `),
    );

    assert.deepEqual(await refreshRows(), [undefined]);
  });

  test('replaces all rows at expiresAt', async () => {
    const expiresAt = new Date('2026-03-02T12:00:00+08:00');
    await refreshRows({ expiresAt });

    await backend.setTime(expiresAt);

    assert.deepEqual(await refreshRows(), [undefined]);
  });
});

describe('source tables', () => {
  // The cache's own tables, and pay lines, which are read only once they are approved and immutable.
  const EXEMPT_TABLES = ['caches', 'cache_invalidations', 'cached_compliance_alerts', 'pay_lines'];
  const CALCULATIONS = {
    department_counts: ({ db }) => selectDepartmentCounts(db),
    tax_cities: ({ db }) => selectTaxCities(db),
    rule_counts: ({ db }) => countEmployeesByRule(db),
    stage_counts: ({ db }) => selectStageCounts(db),
    company_alerts: refreshCompanyAlerts,
    employee_alerts: refreshEmployeeAlerts,
  };

  // A transaction holds a lock on every table that it has read.
  function selectUndeclaredSources(db, cacheName) {
    return db.queryRows(sql`
      SELECT DISTINCT relname
      FROM pg_locks
      JOIN pg_class ON pg_class.oid = relation
      WHERE pid = pg_backend_pid() AND relrowsecurity AND relname <> ALL (${EXEMPT_TABLES})
        AND NOT EXISTS (SELECT FROM pg_trigger WHERE tgrelid = relation AND tgname = ${`${cacheName}_on_update`})
    `);
  }

  // Some alert queries run only for comprehensive hours, or for a part-timer with daily pay.
  async function createConditionalQueryInputs() {
    const rule = await createAttendanceRule(admin, { system: 'comprehensive', periodMonths: 1 });
    const worker = await backend.createWorker(admin, { attendanceRuleId: rule.id });
    await clockShift(backend, worker, '2026-03-02', '09:00', '18:00');
    await backend.createEmployee(admin, { workerType: 'parttime', payBasis: 'daily', baseSalary: '200' });
  }

  for (const [cacheName, runCalculation] of Object.entries(CALCULATIONS)) {
    test(`every table that ${cacheName} reads invalidates it`, async () => {
      await createConditionalQueryInputs();

      const undeclaredSources = await backend.runAsUser(admin, async context => {
        await runCalculation(context);
        return selectUndeclaredSources(context.db, cacheName);
      });

      assert.deepEqual(undeclaredSources, []);
    });
  }
});
