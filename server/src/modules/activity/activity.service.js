import { indexBy } from '@lingban/domain/collections';
import { buildPage } from '../../http/pagination.js';
import { getAuditEntries } from '../audit/audit.service.js';
import { getEmployee } from '../employees/employees.service.js';
import { selectActivityPage } from './activity.queries.js';

// A worker learns of a document when it is sent, and of a pay item from the approved payslip.
export const MANAGER_ONLY_ACTIONS = [
  'document_drafted',
  'document_edited',
  'document_deleted',
  'exit_settlement_confirmed',
  'pay_item_created',
  'pay_item_updated',
  'pay_item_deleted',
];

/** Each item is `{ id, at, workDate, auditEntry, clockEvent }`, and one of the last two is null. */
export async function listEmployeeActivity(context, employeeId, query) {
  const employee = await getEmployee(context, employeeId);
  const excludedActions = context.actor.isManager ? [] : MANAGER_ONLY_ACTIONS;
  const rows = await selectActivityPage(context.db, employee.id, { ...query, excludedActions });
  const auditEntries = await getAuditEntries(context, rows.map(row => row.auditEntryId).filter(Boolean));
  const auditEntriesById = indexBy(auditEntries, entry => entry.id);
  const items = rows.map(({ auditEntryId, ...item }) => ({
    ...item,
    auditEntry: auditEntriesById.get(auditEntryId) ?? null,
  }));
  return buildPage(items, query.limit, item => [item.at, item.id]);
}
