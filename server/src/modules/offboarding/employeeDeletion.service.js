import { ConflictError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { deleteDraft } from '../documents/drafts.service.js';
import { buildEmployeeAuditEntry, lockEmployee } from '../employees/employees.service.js';
import { discardExit } from '../exits/exitChanges.service.js';
import { findExitForUpdate } from '../exits/exits.service.js';
import { recalculatePayrollRun } from '../payroll-runs/payrollRuns.service.js';
import { deleteEmployeeRows, findBlockingRecordKind, selectDraftIds } from './employeeDeletion.queries.js';

/** Deletes an employee who was entered by mistake, with their drafts. Their audit entries stay. */
export async function deleteEmployee(context, employeeId) {
  const { db } = context;
  const { name } = await lockEmployee(context, employeeId);
  const exit = await findExitForUpdate(context, employeeId);
  const recordKind = await findBlockingRecordKind(db, employeeId);
  if (recordKind) {
    throw new ConflictError(`employee_has_${recordKind}`, { name });
  }

  if (exit) {
    await discardExit(context, exit);
  }
  const { documentIds, runIds } = await selectDraftIds(db, employeeId);
  for (const documentId of documentIds) {
    await deleteDraft(context, documentId);
  }
  await deleteEmployeeRows(db, employeeId);
  for (const runId of runIds) {
    await recalculatePayrollRun(context, runId, {});
  }
  await recordAuditEntry(context, {
    ...buildEmployeeAuditEntry('employee_deleted', employeeId),
    recordName: name,
  });
}
