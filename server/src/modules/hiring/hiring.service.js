import { canManageRole } from '@lingban/domain/accounts/roles';
import { newEmployeeSchema, rehireSchema } from '@lingban/domain/employees/schemas';
import { ConflictError } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { assertStageReachable, lockCandidate, recordStage } from '../candidates/candidates.service.js';
import { createDraftContract } from '../documents/drafts.service.js';
import { changeEmployee } from '../employee-changes/employeeChanges.service.js';
import { createEmployee } from '../employees/employees.service.js';
import { cancelUpcomingInterviews } from '../interviews/interviewScheduling.service.js';
import { createInvitations } from '../invitations/invitations.service.js';
import { rehireEmployee } from '../offboarding/offboarding.service.js';
import { completeOffer, getOffer, getUnmaskedOnboardingDetails } from '../offers/offers.service.js';
import { getPosition } from '../positions/positions.service.js';
import { findUsers } from '../users/users.service.js';
import { findFormerEmployee, findFormerEmployeeByPhone } from './hiring.queries.js';
import { getCandidateDetail } from './pipeline.service.js';

const BEFORE_ARRIVAL = { isArrivalConfirmed: false };

async function buildEmployeeFields(context, { id, name, phone, positionId }, personalFields) {
  const offer = await getOffer(context, id);
  const { title: jobTitle, departmentId } = await getPosition(context, positionId);
  if (offer.status === 'declined') {
    throw new ConflictError('offer_declined', { name });
  }
  if (!departmentId) {
    throw new ConflictError('position_has_no_department', { title: jobTitle });
  }
  const fields = { ...offer, ...personalFields, name, phone, jobTitle, departmentId };
  return parseInput(newEmployeeSchema, fields, context.language);
}

async function createNewHire(context, fields) {
  // Without an ID number, a returning employee would get a second record.
  const previousPhoneOwner = !fields.idNumber && (await findFormerEmployeeByPhone(context.db, fields.phone));
  if (previousPhoneOwner) {
    throw new ConflictError('rehire_needs_id_number', previousPhoneOwner);
  }
  return createEmployee(context, fields, BEFORE_ARRIVAL);
}

function normalizeName(name) {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

async function rehireFormerEmployee(context, formerEmployee, fields, personalFields) {
  // The record gives access to earlier payslips, so an ID number alone does not claim it.
  if (normalizeName(formerEmployee.name) !== normalizeName(fields.name)) {
    throw new ConflictError('rehire_name_mismatch', { name: fields.name, formerName: formerEmployee.name });
  }
  await rehireEmployee(context, formerEmployee.id, rehireSchema.parse(fields), BEFORE_ARRIVAL);
  return changeEmployee(context, formerEmployee.id, {
    ...personalFields,
    attendanceRuleId: fields.attendanceRuleId,
  });
}

/** Skips an employee who has a user, and a phone whose user cannot be linked; the checklist shows the latter. */
async function inviteEmployee(context, { id: employeeId, phone, hasUser }) {
  const [phoneUser] = await findUsers(context, { phones: [phone] });
  if (!hasUser && !phoneUser?.employeeId && canManageRole(context.actor.role, phoneUser?.role)) {
    await createInvitations(context, [{ employeeId, phone, role: 'employee' }]);
  }
}

/** Creates the onboarding employee, or rehires a former one, with an invitation and a draft contract. */
export async function hireCandidate(context, candidateId) {
  const candidate = await lockCandidate(context, candidateId);
  assertStageReachable(candidate, 'hired');
  const personalFields = (await getUnmaskedOnboardingDetails(context, candidateId))?.fields;
  const fields = await buildEmployeeFields(context, candidate, personalFields);
  const formerEmployee = await findFormerEmployee(context.db, candidateId);
  const employee = formerEmployee
    ? await rehireFormerEmployee(context, formerEmployee, fields, personalFields)
    : await createNewHire(context, fields);

  await inviteEmployee(context, employee);
  await createDraftContract(context, employee.id);
  await completeOffer(context, candidateId);
  await cancelUpcomingInterviews(context, candidateId);
  await recordStage(context, candidate, 'hired', employee.id);
  return getCandidateDetail(context, candidateId);
}
