import sql from 'sql-template-tag';

// A line with nothing to transfer has no payment.
const IS_LINE_SENT = sql`coalesce((SELECT status = 'sent' FROM payment_statuses WHERE payment_id = line.id), true)`;

/** Returns the part-timers whose first unpaid day is before `unpaidBefore`. */
export function selectUnpaidParttimeWork(db, unpaidBefore) {
  return db.queryRows(sql`
    SELECT employees.id AS employee_id, work.unpaid_from, work.payable_min,
      (
        SELECT line.run_id
        FROM approved_pay_lines line
        WHERE line.employee_id = employees.id AND line.through_date >= work.unpaid_from AND NOT ${IS_LINE_SENT}
        ORDER BY line.approval_number
        LIMIT 1
      ) AS unsent_run_id
    FROM employees
    JOIN employment_statuses employment ON employment.employee_id = employees.id
    LEFT JOIN LATERAL (
      -- Daily and hourly pay omit the days that were still to come at approval.
      SELECT run.through_date, least(run.through_date, run.approval_date) AS worked_through_date
      FROM (
        SELECT id, through_date, approval_number, (approved_at AT TIME ZONE 'Asia/Shanghai')::date AS approval_date
        FROM payroll_runs
        WHERE state = 'approved'
        ORDER BY through_date DESC, approval_number DESC
      ) run
      WHERE (SELECT ${IS_LINE_SENT} FROM pay_lines line WHERE line.employee_id = employees.id AND line.run_id = run.id)
      ORDER BY run.through_date DESC, run.approval_number DESC
      LIMIT 1
    ) paid ON true
    CROSS JOIN LATERAL (
      SELECT sum(regular_min + paid_leave_min + paid_sick_leave_min + 3 * holiday_overtime_min) AS payable_min,
        CASE (
          SELECT pay_basis
          FROM pay_rates
          WHERE employee_id = employees.id AND effective_from <= business_today()
          ORDER BY effective_from DESC
          LIMIT 1
        )
          -- Monthly pay accrues without clock-ins. Months long before the record existed were paid outside the app.
          WHEN 'monthly' THEN greatest(
            employment.hire_date,
            paid.through_date + 1,
            date_trunc('month', employees.created_at AT TIME ZONE 'Asia/Shanghai' - interval '1 month')::date
          )
          ELSE min(date)
        END AS unpaid_from
      FROM attendance_days
      WHERE employee_id = employees.id AND date >= greatest(employment.hire_date, paid.worked_through_date + 1)
        AND regular_min + paid_leave_min + paid_sick_leave_min + holiday_overtime_min > 0
    ) work
    WHERE employees.worker_type = 'parttime' AND employees.payroll_treatment <> 'excluded'
      AND employment.status IN ('active', 'leaving') AND work.unpaid_from < ${unpaidBefore}
  `);
}

/** Returns the people whose last day has passed and whose final pay has not been sent. */
export function selectUnpaidExits(db) {
  return db.queryRows(sql`
    SELECT exit.employee_id, exit.exit_date, exit.settlement,
      (SELECT name FROM employees WHERE id = exit.employee_id) AS name,
      (
        SELECT sum(line.transfer_amount)
        FROM approved_pay_lines line
        WHERE exit.final_run_id IS NOT NULL AND line.employee_id = exit.employee_id AND NOT ${IS_LINE_SENT}
      ) AS approved_amount
    FROM exit_statuses exit
    WHERE exit.exit_date < business_today() AND NOT exit.is_closed AND exit.stage IN ('settlement', 'final_pay')
  `);
}
