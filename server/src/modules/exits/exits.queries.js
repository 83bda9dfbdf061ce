import sql, { empty } from 'sql-template-tag';
import { buildOpaqueIdArray } from '../../db/fragments.js';
import { buildEmployeeSearchFilter } from '../../db/search.js';

export function findExit(db, employeeId) {
  return db.queryRow(sql`
    SELECT exit.employee_id, exit.employment_period_id, exit.exit_date, exit.exit_reason, exit.stage,
      exit.is_closed, exit.recorded_at, exit.settlement, exit.certificate_id, exit.certificate_status, exit.final_run_id,
      exit.is_pay_covered, employees.name, employees.worker_type, employees.tax_city,
      employment.hire_date, employment.status,
      employees.payroll_treatment <> 'excluded' AS is_on_payroll,
      (
        SELECT id FROM payroll_runs
        WHERE state = 'draft' AND employee_ids = ARRAY[exit.employee_id] AND through_date = exit.exit_date
        LIMIT 1
      ) AS draft_run_id
    FROM exit_statuses exit
    JOIN employees ON employees.id = exit.employee_id
    JOIN employment_statuses employment ON employment.employee_id = exit.employee_id
    WHERE exit.employee_id = ${employeeId}
  `);
}

export async function selectExitKeyPage(db, { search, cursor, limit }) {
  return db.queryRows(sql`
    SELECT id AS period_id, exit_date, employee_id
    FROM employment_periods period
    WHERE is_latest AND exit_date IS NOT NULL AND (SELECT true FROM exits WHERE employment_period_id = period.id)
      AND ${await buildEmployeeSearchFilter(db, sql`employee_id`, search)}
      ${cursor ? sql`AND (exit_date, employee_id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY exit_date DESC, employee_id DESC
    LIMIT ${limit + 1}
  `);
}

// A statement of its own, so that the stage is calculated only for the rows of the page.
export function selectSortedExits(db, periodIds) {
  return db.prepared.queryRows(sql`
    SELECT exit.employee_id, (SELECT name FROM employees WHERE id = exit.employee_id), exit_date, exit_reason, stage
    FROM exit_statuses exit
    WHERE employment_period_id = ANY (${buildOpaqueIdArray(periodIds)})
    ORDER BY exit_date DESC, exit.employee_id DESC
  `);
}

export function insertExit(db, employeeId) {
  return db.executeStatement(sql`
    INSERT INTO exits (employment_period_id)
    SELECT id FROM employment_periods WHERE employee_id = ${employeeId} AND is_latest
  `);
}

export function updateExitRow(db, exit) {
  const { employmentPeriodId, settlement, certificateId, isClosed, isPayCovered, recordedAt } = exit;
  return db.executeStatement(sql`
    UPDATE exits
    SET settlement = ${settlement}, certificate_id = ${certificateId}, is_closed = ${isClosed},
      is_pay_covered = ${isPayCovered}, recorded_at = ${recordedAt}
    WHERE employment_period_id = ${employmentPeriodId}
  `);
}

export function deleteExitRow(db, employmentPeriodId) {
  return db.executeStatement(sql`DELETE FROM exits WHERE employment_period_id = ${employmentPeriodId}`);
}

export function lockCertificateDrafts(db, exitDate) {
  return db.queryRows(sql`
    SELECT id
    FROM documents
    WHERE status = 'draft'
      AND id IN (SELECT certificate_id FROM exit_statuses WHERE exit_date = ${exitDate} AND NOT is_closed)
    FOR UPDATE
  `);
}
