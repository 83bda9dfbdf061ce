// Has a database of its own, because the planner's choice depends on the sizes of whole tables.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAttendanceCompany } from '@lingban/dev/testing/attendanceBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { listDates } from '@lingban/domain/dates';
import sql from 'sql-template-tag';
import { recalculateAttendance } from '../modules/attendance-days/recalculation.service.js';
import { selectDailyRows } from '../modules/attendance-reports/attendanceReports.queries.js';
import { createEmployees } from '../modules/employees/employees.service.js';
import { createPayrollRun } from '../modules/payroll-runs/payrollRuns.service.js';

const FROM = '2026-03-02';
// PostgreSQL caches a plan on the sixth execution.
const WARM_UP_COUNT = 6;
const MAX_SCANS_PER_ROW = 10;

const backend = await startTestBackend();

function insertShiftsAndDays(db, employeeIds, dates) {
  return db.executeStatement(sql`
    WITH assignments AS (
      INSERT INTO shift_assignments (employee_id, date, template_id, published)
      SELECT employee_id, date, shift_templates.id, true
      FROM unnest(${employeeIds}::uuid[]) AS employee_id, unnest(${dates}::date[]) AS date, shift_templates
      RETURNING employee_id, date
    )
    INSERT INTO attendance_days (employee_id, date, is_rostered) SELECT employee_id, date, true FROM assignments
  `);
}

function countSequentiallyScannedRows(db) {
  return db.queryValue(sql`
    SELECT sum(seq_tup_read)::integer
    FROM pg_stat_xact_user_tables
    WHERE relname IN ('shift_assignments', 'attendance_days')
  `);
}

/** Calls `warmUp` on empty tables, fills them, and returns how many times `runBulkWork` then scans each row. */
async function countScansPerRow({ employeeCount, to, warmUp, runBulkWork }) {
  const { admin, worker } = await createAttendanceCompany(backend);
  await backend.dependencies.pool.query('TRUNCATE shift_assignments, attendance_days');
  await backend.dependencies.pool.query('ANALYZE shift_assignments, attendance_days');

  return backend.runAsUser(admin, async context => {
    const employeeIds = await createEmployees(context, Array(employeeCount).fill(worker.employee));
    const ranges = employeeIds.map(employeeId => ({ employeeId, from: FROM, to }));
    for (let index = 0; index < WARM_UP_COUNT; index += 1) {
      await warmUp(context, ranges);
    }
    const rowCount = await insertShiftsAndDays(context.db, employeeIds, listDates(FROM, to));
    const initialCount = await countSequentiallyScannedRows(context.db);
    await runBulkWork(context, ranges);
    return ((await countSequentiallyScannedRows(context.db)) - initialCount) / rowCount;
  });
}

function recalculateOneDay(context, [{ employeeId }]) {
  return recalculateAttendance(context, [{ employeeId, from: FROM, to: FROM }]);
}

function calculatePayroll(context) {
  return createPayrollRun(context, { month: '2026-03' });
}

test('recalculating many employees does not reuse a plan made for empty tables', async () => {
  const scansPerRow = await countScansPerRow({
    employeeCount: 150,
    to: '2026-03-15',
    warmUp: recalculateOneDay,
    runBulkWork: recalculateAttendance,
  });

  assert.ok(scansPerRow <= MAX_SCANS_PER_ROW, `scansPerRow is ${scansPerRow}`);
});

test('recalculating many days does not reuse a plan made for empty tables', async () => {
  const scansPerRow = await countScansPerRow({
    employeeCount: 30,
    to: '2026-08-31',
    warmUp: recalculateOneDay,
    runBulkWork: recalculateAttendance,
  });

  assert.ok(scansPerRow <= MAX_SCANS_PER_ROW, `scansPerRow is ${scansPerRow}`);
});

test('a payroll run does not reuse a plan made for empty tables', async () => {
  const scansPerRow = await countScansPerRow({
    employeeCount: 100,
    to: '2026-03-31',
    warmUp: calculatePayroll,
    runBulkWork: calculatePayroll,
  });

  assert.ok(scansPerRow <= MAX_SCANS_PER_ROW, `scansPerRow is ${scansPerRow}`);
});

test("the daily list looks up each employee's day on a date that the statistics lack", async () => {
  const { admin, worker } = await createAttendanceCompany(backend);
  await backend.runAsUser(admin, async context => {
    const employeeIds = await createEmployees(context, Array(100).fill(worker.employee));
    await insertShiftsAndDays(context.db, employeeIds, [FROM]);
  });
  await backend.dependencies.pool.query('ANALYZE employees, attendance_days');

  const plan = await backend.runAsUser(admin, ({ db }) => {
    const explainingDb = { ...db, queryRows: statement => db.queryRows(sql`EXPLAIN ${statement}`) };
    return selectDailyRows(explainingDb, { date: '2026-12-01', limit: 100 });
  });

  assert.doesNotMatch(JSON.stringify(plan), /Join Filter/);
});
