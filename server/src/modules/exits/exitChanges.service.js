// Keeps what was prepared for an exit in step with the exit itself. Each `exit` is locked.
import { ConflictError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { getCompanyLanguage } from '../companies/companies.service.js';
import { deleteDraft } from '../documents/drafts.service.js';
import { voidDocument, withdrawDocument } from '../documents/sending.service.js';
import { buildEmployeeAuditEntry } from '../employees/employees.service.js';
import { deletePayrollRun } from '../payroll-runs/payrollRuns.service.js';
import { prepareCertificate } from './certificates.service.js';
import { deleteExitRow, findExit, insertExit, updateExitRow } from './exits.queries.js';
import { getExit, lockExit } from './exits.service.js';
import { deleteSettlementItems, isSettlementApproved } from './settlements.service.js';

/** Deletes the draft run and the unapproved amounts. Returns the settlement if an approved run holds it, else null. */
async function discardUnapprovedPay(context, exit) {
  if (exit.draftRunId) {
    await deletePayrollRun(context, exit.draftRunId);
  }
  if (await isSettlementApproved(context, exit)) {
    return exit.settlement;
  }
  await deleteSettlementItems(context, exit);
  return null;
}

/** Leaves the certificate as a draft or, if it was signed, as voided. */
async function revokeCertificate(context, { certificateId, certificateStatus }) {
  if (certificateStatus === 'sent') {
    await withdrawDocument(context, certificateId);
  } else if (certificateStatus === 'signed') {
    await voidDocument(
      context,
      certificateId,
      translateMessage(await getCompanyLanguage(context), 'exit_certificate_void_reason'),
    );
  }
}

export async function prepareExit(context, employeeId) {
  await insertExit(context.db, employeeId);
  if ((await findExit(context.db, employeeId)).isOnPayroll) {
    await prepareCertificate(context, employeeId);
  }
}

/** After another last day or reason, HR confirms the amounts again. The certificate names only the day. */
export async function reviseExit(context, exit, { exitDate, exitReason }) {
  const hasNewDate = exitDate !== exit.exitDate;
  if (!hasNewDate && exitReason === exit.exitReason) {
    return;
  }
  const settlement = await discardUnapprovedPay(context, exit);
  const recordedAt = hasNewDate ? context.now : exit.recordedAt;
  await updateExitRow(context.db, { ...exit, settlement, recordedAt, isClosed: false, isPayCovered: false });
  if (hasNewDate && exit.isOnPayroll) {
    await revokeCertificate(context, exit);
    await prepareCertificate(context, exit.employeeId);
  }
}

export async function discardExit(context, exit) {
  if (await isSettlementApproved(context, exit)) {
    throw new ConflictError('exit_cancellation_too_late');
  }
  await discardUnapprovedPay(context, exit);
  await revokeCertificate(context, exit);
  if (['draft', 'sent'].includes(exit.certificateStatus)) {
    await deleteDraft(context, exit.certificateId);
  }
  await deleteExitRow(context.db, exit.employmentPeriodId);
}

/** Ends the exit's open steps. Unapproved amounts are discarded, because HR has paid them outside the app. */
export async function closeExit(context, employeeId) {
  const exit = await lockExit(context, employeeId);
  const settlement = await discardUnapprovedPay(context, exit);
  await updateExitRow(context.db, { ...exit, settlement, isClosed: true });
  await recordAuditEntry(context, buildEmployeeAuditEntry('exit_closed', employeeId));
  return getExit(context, employeeId);
}
