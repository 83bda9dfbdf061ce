import sql from 'sql-template-tag';
import { buildEmployeeFilter } from '../../db/fragments.js';

// A line with nothing to transfer has no payment.
const IS_LINE_SENT = sql`coalesce((SELECT status = 'sent' FROM payment_statuses WHERE payment_id = line.id), true)`;

// Daily and hourly pay omit the days that were still to come at approval.
const LATEST_PAID_RUN = sql`
  SELECT run.through_date,
    least(run.through_date, (run.approved_at AT TIME ZONE 'Asia/Shanghai')::date) AS worked_through_date
  FROM (
    SELECT id, through_date, approval_number, approved_at
    FROM payroll_runs
    WHERE state = 'approved'
    ORDER BY through_date DESC, approval_number DESC
  ) run
  WHERE (SELECT ${IS_LINE_SENT} FROM pay_lines line WHERE line.employee_id = employee.id AND line.run_id = run.id)
  ORDER BY run.through_date DESC, run.approval_number DESC
  LIMIT 1
`;

// A daily rate is for the whole shift, so a shorter shift is scaled to 8 hours.
const PAYABLE_MIN = sql`
  (regular_min + paid_leave_min + paid_sick_leave_min)::float8
    * CASE WHEN employee."payBasis" = 'daily' THEN 480::float8 / least(nullif(scheduled_min, 0), 480) ELSE 1 END
    + 3 * holiday_overtime_min
`;

/** Returns each employee's first unpaid day, the minutes since then, and an approved run that would pay them. */
export function selectUnpaidWork(db, employees) {
  const inputs = employees.map(({ id, hireDate, payBasis }) => ({ id, hireDate, payBasis }));
  return db.queryRows(sql`
    SELECT employee.id AS employee_id, work.payable_min,
      CASE employee."payBasis"
        -- Monthly pay accrues without clock-ins. Months long before the record existed were paid outside the app.
        WHEN 'monthly' THEN (
          SELECT greatest(
            employee."hireDate",
            paid.through_date + 1,
            date_trunc('month', created_at AT TIME ZONE 'Asia/Shanghai' - interval '1 month')::date
          )
          FROM employees
          WHERE id = employee.id
        )
        ELSE work.first_date
      END AS unpaid_from,
      (
        SELECT line.run_id
        FROM approved_pay_lines line
        WHERE line.employee_id = employee.id AND NOT ${IS_LINE_SENT}
          AND line.through_date >= greatest(employee."hireDate", paid.worked_through_date + 1)
        ORDER BY line.approval_number
        LIMIT 1
      ) AS unsent_run_id
    FROM json_to_recordset(${JSON.stringify(inputs)}) AS employee (id uuid, "hireDate" date, "payBasis" text)
    LEFT JOIN LATERAL (${LATEST_PAID_RUN}) paid ON true
    CROSS JOIN LATERAL (
      SELECT min(date) AS first_date, sum(${PAYABLE_MIN}) AS payable_min
      FROM attendance_days
      WHERE employee_id = employee.id AND date >= greatest(employee."hireDate", paid.worked_through_date + 1)
        AND (regular_min + holiday_overtime_min > 0 OR paid_leave_min + paid_sick_leave_min > 0)
    ) work
  `);
}

/** Returns the people whose last day has passed and whose final pay has not been sent. */
export function selectUnpaidExits(db, employeeIds) {
  return db.queryRows(sql`
    SELECT exit.employee_id, exit.exit_date, exit.exit_reason, exit.settlement, exit.final_run_id,
      employees.worker_type,
      (
        SELECT sum(line.transfer_amount)
        FROM approved_pay_lines line
        WHERE exit.final_run_id IS NOT NULL AND line.employee_id = exit.employee_id AND NOT ${IS_LINE_SENT}
      ) AS approved_amount
    FROM exit_statuses exit
    JOIN employees ON employees.id = exit.employee_id
    WHERE exit.exit_date < business_today() AND NOT exit.is_closed AND exit.stage IN ('settlement', 'final_pay')
      AND ${buildEmployeeFilter(employeeIds)}
  `);
}
