/** Adds the consents behind the worker's ID number and accounts, and one finished evidence export. */
export async function seedStep({ clients, employees, startDate, today }) {
  await clients.employee.post('/consents', { kind: 'id_number' });
  await clients.employee.post('/consents', { kind: 'payout_account' });
  await clients.hr.post('/evidence-exports', {
    employeeId: employees.employee.id,
    from: startDate,
    to: today,
  });
}
