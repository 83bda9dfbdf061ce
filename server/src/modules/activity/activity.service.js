import { indexBy } from '@lingban/domain/collections';
import { buildPage } from '../../http/pagination.js';
import { getAuditEntries } from '../audit/audit.service.js';
import { getEmployee } from '../employees/employees.service.js';
import { selectActivityPage } from './activity.queries.js';

/** Each item is `{ id, at, auditEntry, clockEvent }`, and one of the last two is null. */
export async function listEmployeeActivity(context, employeeId, query) {
  const employee = await getEmployee(context, employeeId);
  const rows = await selectActivityPage(context.db, employee.id, query);
  const auditEntries = await getAuditEntries(context, rows.map(row => row.auditEntryId).filter(Boolean));
  const auditEntriesById = indexBy(auditEntries, entry => entry.id);
  const items = rows.map(({ auditEntryId, ...item }) => ({
    ...item,
    auditEntry: auditEntriesById.get(auditEntryId) ?? null,
  }));
  return buildPage(items, query.limit, item => [item.at, item.id]);
}
