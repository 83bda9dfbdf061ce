import { isManagerRole } from '@lingban/domain/accounts/roles';
import { addDays, getEarlierDate } from '@lingban/domain/dates';
import { ForbiddenError } from '../../http/errors.js';
import { recalculateAttendance } from '../attendance-days/recalculation.service.js';
import { withdrawContractsAfter } from '../documents/sending.service.js';
import { getEmployee, lockEmployee } from '../employees/employees.service.js';
import {
  cancelEmploymentPeriod,
  clearExit,
  recordExit,
  startEmploymentPeriod,
} from '../employees/employment.service.js';
import { discardCertificateDraft } from '../exits/certificates.service.js';
import { discardExit, prepareExit, reviseExit } from '../exits/exitChanges.service.js';
import { findExitForUpdate } from '../exits/exits.service.js';
import { removeShiftsAfter } from '../shift-assignments/shiftAssignments.service.js';
import { assertAdminRemains, findUsers } from '../users/users.service.js';

// An exit suspends the user's role and a rehire restores it, and only an Admin changes Admin and HR access.
async function assertCanChangeAccess(context, employee) {
  const [user] = await findUsers(context, { employeeIds: [employee.id] });
  if (user && isManagerRole(user.role) && context.actor.role !== 'admin') {
    throw new ForbiddenError('manager_employment_requires_admin', { name: employee.name });
  }
}

/** Records the last day and the reason, or corrects them. */
export async function startExit(context, employeeId, exit) {
  const employee = await lockEmployee(context, employeeId);
  await assertAdminRemains(context, { employeeId });
  await assertCanChangeAccess(context, employee);
  const previousExit = await findExitForUpdate(context, employeeId);
  await recordExit(context, employee, exit);
  await removeShiftsAfter(context, employeeId, exit.exitDate);
  await withdrawContractsAfter(context, employeeId, exit.exitDate);
  const from = getEarlierDate(exit.exitDate, employee.exitDate ?? exit.exitDate);
  await recalculateAttendance(context, [{ employeeId, from }]);
  if (previousExit) {
    await reviseExit(context, previousExit, exit);
  } else {
    await prepareExit(context, employeeId);
  }
  return getEmployee(context, employeeId);
}

export async function cancelExit(context, employeeId) {
  const employee = await lockEmployee(context, employeeId);
  await assertCanChangeAccess(context, employee);
  const exit = await findExitForUpdate(context, employeeId);
  await clearExit(context, employee);
  // Nothing is prepared for an imported last day.
  if (exit) {
    await discardExit(context, exit);
  }
  await recalculateAttendance(context, [{ employeeId, from: employee.exitDate }]);
  return getEmployee(context, employeeId);
}

/** `options.isArrivalConfirmed` is false for a hired candidate. */
export async function rehireEmployee(context, employeeId, rehire, options) {
  const employee = await lockEmployee(context, employeeId);
  await assertCanChangeAccess(context, employee);
  await discardCertificateDraft(context, employeeId);
  await startEmploymentPeriod(context, employee, rehire, options);
  await recalculateAttendance(context, [{ employeeId, from: rehire.hireDate }]);
  return getEmployee(context, employeeId);
}

/** For `employee`, from lockEmployee, who never started work. There is no final pay and no certificate. */
export async function cancelEmployment(context, employee) {
  const { id: employeeId, hireDate } = employee;
  await assertAdminRemains(context, { employeeId });
  await assertCanChangeAccess(context, employee);
  if (employee.exitDate) {
    await cancelExit(context, employeeId);
  }
  await cancelEmploymentPeriod(context, employee);
  await removeShiftsAfter(context, employeeId, addDays(hireDate, -1));
  await recalculateAttendance(context, [{ employeeId, from: hireDate }]);
}
