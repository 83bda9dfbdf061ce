import { addDays, addMonths, getEarlierDate, getLaterDate, getMonth } from '@lingban/domain/dates';
import { ConflictError, ValidationError } from '../../http/errors.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import { assertIdentityUnused, buildEmployeeAuditEntry, getEmployee } from './employees.service.js';
import { updateEmployee } from './employeeUpdates.service.js';
import {
  closeUnstartedPeriod,
  findPreviousJob,
  insertLatestPeriod,
  markArrivalConfirmed,
  markExitMonthPartnerPaid,
  restorePreviousPeriod,
  selectEmploymentPeriods,
  selectEmploymentTerms,
  updateExit,
} from './employment.queries.js';
import { deletePayRates } from './payRates.queries.js';
import { storePayRates } from './payRates.service.js';

/** Both lists start with the latest entry. */
export async function getEmploymentHistory(context, employeeId) {
  const employee = await getEmployee(context, employeeId);
  return {
    periods: await selectEmploymentPeriods(context.db, employee.id),
    terms: await selectEmploymentTerms(context.db, employee.id),
  };
}

function assertHireNotWithdrawn({ name, status, isArrivalConfirmed }) {
  if (status === 'left' && !isArrivalConfirmed) {
    throw new ConflictError('hire_already_withdrawn', { name });
  }
}

export async function confirmArrival(context, employeeId, { hireDate } = {}) {
  const employee = await updateEmployee(context, employeeId, { hireDate });
  if (employee.isArrivalConfirmed) {
    throw new ConflictError('employee_already_arrived', { name: employee.name });
  }
  assertHireNotWithdrawn(employee);
  await markArrivalConfirmed(context.db, employeeId);
  await invalidatePayroll(context, [{ employeeId, from: employee.hireDate }]);
  await recordAuditEntry(context, buildEmployeeAuditEntry('employee_arrived', employeeId));
  return getEmployee(context, employeeId);
}

async function storeExit(context, employee, exit, action) {
  await updateExit(context.db, employee.id, exit);
  const from = getEarlierDate(employee.exitDate ?? exit.exitDate, exit.exitDate ?? employee.exitDate);
  await invalidatePayroll(context, [{ employeeId: employee.id, from }]);
  await recordAuditEntry(
    context,
    buildEmployeeAuditEntry(action, employee.id, describeChanges(employee, exit)),
  );
}

/** The department may have been deleted, and the phone given to a colleague, since the employee left. */
async function assertCanReturn(context, { name, departmentId, phone }) {
  if (!departmentId) {
    throw new ValidationError('employee_department_required', { name }, { field: 'departmentId' });
  }
  await assertIdentityUnused(context, { phone });
}

/** Sets or corrects the last day of `employee`, which comes from lockEmployee. */
export async function recordExit(context, employee, { exitDate, exitReason }) {
  assertHireNotWithdrawn(employee);
  // Payroll skips an unconfirmed period, so an exit would leave its worked days unpaid.
  if (!employee.isArrivalConfirmed) {
    throw new ConflictError('exit_before_arrival', { name: employee.name });
  }
  if (exitDate < employee.hireDate) {
    throw new ValidationError(
      'exit_before_hire_date',
      { hireDate: employee.hireDate },
      { field: 'exitDate' },
    );
  }
  if (employee.status === 'left' && exitDate >= context.today) {
    await assertCanReturn(context, employee);
  }
  await storeExit(context, employee, { exitDate, exitReason }, 'exit_recorded');
}

export async function clearExit(context, employee) {
  if (!employee.exitDate) {
    throw new ConflictError('exit_not_recorded', { name: employee.name });
  }
  if (employee.status === 'left') {
    throw new ConflictError('exit_already_effective', { name: employee.name });
  }
  await storeExit(context, employee, { exitDate: null, exitReason: null }, 'exit_cancelled');
}

function pickJobFields({ departmentId, jobTitle, workerType, partnerId, payrollTreatment, taxCity }) {
  return { departmentId, jobTitle, workerType, partnerId, payrollTreatment, taxCity };
}

/** Starts another employment period for `employee`, who has left. `rehire` is the output of rehireSchema. */
export async function startEmploymentPeriod(context, employee, rehire, { isArrivalConfirmed = true } = {}) {
  const { hireDate, payBasis = employee.payBasis, baseSalary = employee.baseSalary, ...fields } = rehire;
  const { id: employeeId, exitDate } = employee;
  if (employee.status !== 'left') {
    throw new ConflictError('employee_has_not_left', { name: employee.name });
  }
  if (hireDate <= exitDate) {
    throw new ValidationError('hire_date_overlaps_period', { exitDate }, { field: 'hireDate' });
  }
  await assertCanReturn(context, { ...employee, ...fields });

  // A month has one set of terms. The exit month keeps the previous ones, unless those paid nothing.
  const wasOffPayroll = employee.payrollTreatment === 'excluded' || !employee.isArrivalConfirmed;
  const replacesExitMonthTerms = wasOffPayroll && getMonth(hireDate) === getMonth(exitDate);
  const firstFreeMonth = addMonths(getMonth(exitDate), replacesExitMonthTerms ? 0 : 1);
  const effectiveMonth = getLaterDate(getMonth(hireDate), firstFreeMonth);
  if (replacesExitMonthTerms) {
    await markExitMonthPartnerPaid(context.db, employeeId);
  }
  const previousJob = { ...pickJobFields(employee), effectiveMonth };
  await insertLatestPeriod(context.db, employeeId, { hireDate, isArrivalConfirmed, previousJob });
  // A raise that was planned for after the exit never took effect.
  await deletePayRates(context.db, { employeeId, from: addDays(exitDate, 1), to: null });
  await storePayRates(context, [{ employeeId, effectiveFrom: hireDate, payBasis, baseSalary }]);
  await updateEmployee(context, employeeId, { ...fields, effectiveMonth });
  const changes = describeChanges(employee, { hireDate, payBasis, baseSalary });
  await recordAuditEntry(context, buildEmployeeAuditEntry('employee_rehired', employeeId, changes));
}

/** Gives `employee`, who never started, the status "left" with no day to pay. */
export async function cancelEmploymentPeriod(context, employee) {
  const { db, today } = context;
  const { id: employeeId, hireDate } = employee;
  const [latestPeriod, previousPeriod] = await selectEmploymentPeriods(db, employeeId);
  if (previousPeriod) {
    const previousJob = await findPreviousJob(db, latestPeriod.id);
    await restorePreviousPeriod(db, latestPeriod.id, previousPeriod.id);
    await deletePayRates(db, { employeeId, from: addDays(previousPeriod.exitDate, 1), to: null });
    await updateEmployee(context, employeeId, previousJob);
  } else {
    // An employee always has a period. It ends before today, and payroll skips it as unconfirmed.
    await updateEmployee(context, employeeId, { hireDate: getEarlierDate(hireDate, addDays(today, -1)) });
    await closeUnstartedPeriod(db, latestPeriod.id);
  }
  await invalidatePayroll(context, [{ employeeId, from: hireDate }]);
  await recordAuditEntry(context, buildEmployeeAuditEntry('hire_withdrawn', employeeId));
}
