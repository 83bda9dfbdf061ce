import sql from 'sql-template-tag';

const IS_OWN = sql`(employee_id = account."employeeId" OR user_id = account."userId")`;

const IS_PAY_OWED = sql`
  EXISTS (SELECT FROM payments WHERE ${IS_OWN} AND status <> 'sent')
  OR EXISTS (
    SELECT FROM exit_statuses WHERE employee_id = account."employeeId" AND stage IN ('settlement', 'final_pay')
  )
  OR EXISTS (
    SELECT FROM pay_items
    JOIN pay_item_statuses item ON item.pay_item_id = pay_items.id
    WHERE employee_id = account."employeeId" AND NOT is_recurring AND item.status <> 'paid'
  )
  -- A change to an approved month can result in back pay.
  OR EXISTS (
    SELECT FROM payroll_invalidations invalidation
    JOIN approved_pay_lines line
      ON line.employee_id = invalidation.employee_id AND invalidation.month = ANY (line.item_months)
    WHERE invalidation.employee_id = account."employeeId"
  )
  OR EXISTS (
    SELECT FROM gig_assignments assignment
    JOIN gig_tasks task ON task.id = assignment.task_id
    WHERE assignment.worker_id = account."userId" AND assignment.status IN ('in_progress', 'submitted')
      AND task.mode = 'crowdsource' AND NOT task.is_closed
  )
  OR EXISTS (
    SELECT FROM referral_statuses
    WHERE referrer_user_id = account."userId" AND reward > 0
      AND (reward_status = 'earned' OR reward_status = 'pending' AND status = 'hired')
  )
`;

function buildLatestDate(column) {
  return sql`(max(${column}) AT TIME ZONE INTERVAL '+08:00')::date`;
}

/** Returns the facts of listRetainedData for each `{ userId, employeeId }` of `accounts`. */
export function selectRetentionFacts(db, accounts) {
  const accountIds = accounts.map(({ userId, employeeId }) => ({ userId, employeeId }));
  return db.queryRows(sql`
    -- A company ends with its last user, and nobody can record an exit or a payment afterwards.
    WITH company AS (
      SELECT CASE WHEN bool_and(removed_at IS NOT NULL) THEN ${buildLatestDate(sql`removed_at`)} END AS end_date
      FROM users
    )
    SELECT account."userId", account."employeeId",
      company.end_date IS NULL AND (employment.status <> 'left') IS TRUE AS is_employed,
      company.end_date IS NULL AND (${IS_PAY_OWED}) AS is_pay_owed,
      CASE WHEN employment.status IS NOT NULL THEN coalesce(employment.exit_date, company.end_date) END
        AS employment_end_date,
      greatest(
        (
          SELECT max(coalesce(exit_date, hire_date)) FROM employment_periods
          WHERE employee_id = account."employeeId" AND is_arrival_confirmed
        ),
        (
          SELECT max(task.end_date) FROM gig_assignments assignment
          JOIN gig_tasks task ON task.id = assignment.task_id
          WHERE assignment.worker_id = account."userId" AND assignment.status NOT IN ('assigned', 'withdrawn')
        )
      ) AS last_work_date,
      (
        SELECT ${buildLatestDate(sql`greatest(sent_at, signed_at)`)} FROM documents WHERE ${IS_OWN} AND status <> 'draft'
      ) AS last_document_date,
      greatest(
        (SELECT max(pay_date) FROM approved_pay_lines WHERE employee_id = account."employeeId"),
        (SELECT ${buildLatestDate(sql`paid_at`)} FROM payments WHERE ${IS_OWN})
      ) AS last_pay_date,
      (
        SELECT ${buildLatestDate(sql`entry.created_at`)}
        FROM audit_entries entry
        WHERE entry.actor_user_id = users.id
          AND (
            entry.record_type IN ('payroll_run', 'payment_batch')
            OR entry.employee_id IS NOT NULL AND entry.employee_id IS DISTINCT FROM users.employee_id
          )
      ) AS last_review_date
    FROM json_to_recordset(${JSON.stringify(accountIds)}) AS account ("userId" uuid, "employeeId" uuid)
    JOIN users ON users.id = account."userId"
    LEFT JOIN employment_statuses employment ON employment.employee_id = account."employeeId"
    CROSS JOIN company
  `);
}
