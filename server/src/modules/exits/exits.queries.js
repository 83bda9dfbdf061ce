import sql, { empty } from 'sql-template-tag';
import { buildPageLimit } from '../../db/fragments.js';
import { buildMatchCondition, searchEmployees } from '../../db/search.js';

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

export async function selectExitPage(db, { search, cursor, limit }) {
  const employeeIds = search && (await searchEmployees(db, search));
  return db.prepared.queryRows(sql`
    SELECT exit.employee_id, employees.name, exit.exit_date, exit.exit_reason, exit.stage
    FROM exit_statuses exit
    JOIN employees ON employees.id = exit.employee_id
    WHERE true
      ${search ? sql`AND ${buildMatchCondition(sql`exit.employee_id`, employeeIds)}` : empty}
      ${cursor ? sql`AND (exit.exit_date, exit.employee_id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY exit.exit_date DESC, exit.employee_id DESC
    ${buildPageLimit(limit)}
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
