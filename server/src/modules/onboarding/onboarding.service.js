import { ConflictError, NotFoundError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { translateMessage } from '../../i18n/translate.js';
import { getCandidate, lockRecruiting, recordStage } from '../candidates/candidates.service.js';
import { deleteDraft } from '../documents/drafts.service.js';
import { voidDocument, withdrawDocument } from '../documents/sending.service.js';
import { getEmployee, lockEmployee } from '../employees/employees.service.js';
import { revokeInvitation } from '../invitations/invitations.service.js';
import { cancelEmployment } from '../offboarding/offboarding.service.js';
import { discardOffer } from '../offers/offers.service.js';
import { findChecklist, findLatestPeriodRecords, selectChecklistPage } from './onboarding.queries.js';

export async function getChecklist({ db }, employeeId) {
  const checklist = await findChecklist(db, employeeId);
  if (!checklist) {
    throw new NotFoundError('onboarding_ended');
  }
  return checklist;
}

export async function listPendingChecklists({ db }, query) {
  const rows = await selectChecklistPage(db, query);
  return buildPage(rows, query.limit, checklist => [checklist.hireDate, checklist.employeeId]);
}

async function cancelContract(context, { id, status }) {
  if (status === 'signed') {
    await voidDocument(context, id, translateMessage(context.language, 'onboarding_void_reason'));
    return;
  }
  if (status === 'sent') {
    await withdrawDocument(context, id);
  }
  await deleteDraft(context, id);
}

/** Undoes the hire of someone who never started work, and returns the employee record. */
export async function withdrawHire(context, employeeId) {
  await lockRecruiting(context);
  const employee = await lockEmployee(context, employeeId);
  const { candidateId, invitationId } = await getChecklist(context, employeeId);
  const { hasClockEvents, contracts } = await findLatestPeriodRecords(context.db, employeeId);
  if (employee.status !== 'onboarding' || hasClockEvents) {
    throw new ConflictError('onboarding_work_started', { name: employee.name });
  }
  if (invitationId) {
    await revokeInvitation(context, invitationId);
  }
  for (const contract of contracts) {
    await cancelContract(context, contract);
  }
  if (candidateId) {
    await discardOffer(context, candidateId);
    await recordStage(context, await getCandidate(context, candidateId), 'rejected');
  }
  await cancelEmployment(context, employee);
  return getEmployee(context, employeeId);
}
