import { addDays, addMonths, getMonth, toInstant } from '@lingban/domain/dates';

/** Completes the exit of the earlier leaver, and starts one for `buyer` whose amounts await confirmation. */
export async function seedStep({
  backend,
  clients: { hr },
  employees,
  extraEmployees: { leaver },
  now,
  today,
}) {
  await backend.setTime(toInstant(addDays(leaver.exitDate, 1), '09:00'));
  const certificate = await hr.post(`/employees/${leaver.id}/exit/certificate`);
  await hr.post(`/documents/${certificate.id}/send`);
  await hr.post(`/employees/${leaver.id}/exit/close`);

  await backend.setTime(now);
  await hr.post(`/employees/${employees.buyer.id}/exit`, {
    exitDate: `${addMonths(getMonth(today), 1)}-10`,
    exitReason: 'mutual_agreement',
  });
}
