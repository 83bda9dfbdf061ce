import sql, { empty } from 'sql-template-tag';

const STORED_RUN_COLUMNS = sql`
  id, kind, month, through_date, employee_ids, pay_date, state, revision, fingerprint, summary, confirmed_nets
`;

const RUN_COLUMNS = sql`
  id, sequence_number, kind, month, through_date, pay_date, status, revision, summary, created_at, approved_at,
  void_reason
`;

export function findStoredRun(db, runId) {
  return db.queryRow(sql`SELECT ${STORED_RUN_COLUMNS} FROM payroll_runs WHERE id = ${runId}`);
}

/** Finds the month's regular run, or an off-cycle draft for the same employees and days. */
export function findEquivalentRun(db, { kind, month, throughDate, employeeIds }) {
  return db.queryRow(sql`
    SELECT ${STORED_RUN_COLUMNS}
    FROM payroll_runs
    WHERE kind = ${kind} AND month = ${month} AND state <> 'voided'
      AND (kind = 'regular' OR (state = 'draft' AND through_date = ${throughDate} AND employee_ids = ${employeeIds}))
  `);
}

export function findRun(db, runId) {
  return db.queryRow(sql`
    SELECT ${RUN_COLUMNS}, (SELECT employee_ids FROM payroll_runs WHERE id = ${runId})
    FROM payroll_run_statuses
    WHERE id = ${runId}
  `);
}

export function selectRunPage(db, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${RUN_COLUMNS}
    FROM payroll_run_statuses
    ${cursor ? sql`WHERE (month, sequence_number) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY month DESC, sequence_number DESC
    LIMIT ${limit + 1}
  `);
}

export function selectApprovedRuns(db) {
  return db.queryRows(sql`
    SELECT id, kind, month, pay_date, approved_at FROM payroll_runs WHERE state = 'approved' ORDER BY approval_number
  `);
}

/** Finds a draft with an earlier tax month than `taxMonth`, or an approved run with a later one. */
export function findOutOfOrderRun(db, taxMonth) {
  return db.queryRow(sql`
    SELECT state, month, pay_date
    FROM payroll_runs
    WHERE (state = 'draft' AND to_char(pay_date, 'YYYY-MM') < ${taxMonth})
      OR (state = 'approved' AND to_char(pay_date, 'YYYY-MM') > ${taxMonth})
    ORDER BY pay_date DESC
    LIMIT 1
  `);
}

export function insertRun(db, { kind, month, throughDate, employeeIds, payDate }) {
  return db.queryRow(sql`
    INSERT INTO payroll_runs (kind, month, through_date, employee_ids, pay_date)
    VALUES (${kind}, ${month}, ${throughDate}, ${employeeIds}, ${payDate})
    RETURNING ${STORED_RUN_COLUMNS}
  `);
}

export function updateRunCalculation(db, { id, payDate, confirmedNets, fingerprint, summary }) {
  return db.executeStatement(sql`
    UPDATE payroll_runs
    SET pay_date = ${payDate}, confirmed_nets = ${JSON.stringify(confirmedNets)}, summary = ${JSON.stringify(summary)},
      revision = revision + (fingerprint IS DISTINCT FROM ${fingerprint})::integer, fingerprint = ${fingerprint}
    WHERE id = ${id}
  `);
}

export function markRunApproved(db, runId) {
  return db.executeStatement(sql`
    UPDATE payroll_runs
    SET state = 'approved', approved_at = business_now(),
      approval_number = (SELECT coalesce(max(approval_number), 0) + 1 FROM payroll_runs)
    WHERE id = ${runId}
  `);
}

export function markRunVoided(db, runId, reason) {
  return db.executeStatement(
    sql`UPDATE payroll_runs SET state = 'voided', void_reason = ${reason} WHERE id = ${runId}`,
  );
}

export function deleteRunRow(db, runId) {
  return db.executeStatement(sql`DELETE FROM payroll_runs WHERE id = ${runId}`);
}
