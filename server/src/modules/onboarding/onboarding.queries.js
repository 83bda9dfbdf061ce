import sql, { empty } from 'sql-template-tag';
import { buildEmployeeSearchFilter } from '../../db/search.js';

const SELECT_CHECKLISTS = sql`
  SELECT employee_id, name, phone, job_title, status, hire_date, candidate_id, missing_fields,
    invitation_id, is_invitation_expired, contract_id, contract_status, open_steps
  FROM onboarding_checklists
`;

export function findChecklist(db, employeeId) {
  return db.queryRow(sql`${SELECT_CHECKLISTS} WHERE employee_id = ${employeeId}`);
}

export async function selectChecklistPage(db, { search, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_CHECKLISTS}
    WHERE is_pending
      AND ${await buildEmployeeSearchFilter(db, sql`employee_id`, search)}
      ${cursor ? sql`AND (hire_date, employee_id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY hire_date, employee_id
    LIMIT ${limit + 1}
  `);
}

/** The clock events and contracts of earlier employment periods do not count. */
export function findLatestPeriodRecords(db, employeeId) {
  return db.queryRow(sql`
    SELECT
      EXISTS (
        SELECT FROM clock_events
        WHERE employee_id = ${employeeId} AND gig_task_id IS NULL
          AND (at AT TIME ZONE INTERVAL '8 hours')::date > previous_period.exit_date
      ) AS has_clock_events,
      (
        SELECT coalesce(json_agg(json_build_object('id', id, 'status', status)), '[]')
        FROM documents
        WHERE employee_id = ${employeeId} AND kind = 'contract' AND status <> 'voided'
          AND term_start > previous_period.exit_date
      ) AS contracts
    FROM (
      SELECT coalesce(max(exit_date), '-infinity') AS exit_date
      FROM employment_periods
      WHERE employee_id = ${employeeId} AND NOT is_latest
    ) previous_period
  `);
}
