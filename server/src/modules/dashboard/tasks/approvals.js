import sql from 'sql-template-tag';

export const approvalsTask = {
  kind: 'approvals',
  icon: 'inbox',
  statement: sql`
    SELECT request.id, employees.name, request.kind, request.from_date
    FROM attendance_requests request
    JOIN employees ON employees.id = request.employee_id
    WHERE request.status = 'pending'
    ORDER BY request.sequence_number
  `,
  getTarget: request => ({ screen: 'AttendanceRequest', params: { requestId: request.id } }),
  listTarget: { screen: 'Approvals' },
};
