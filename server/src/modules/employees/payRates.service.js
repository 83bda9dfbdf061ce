import { ConflictError, requireRecord, ValidationError } from '../../http/errors.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import { buildEmployeeAuditEntry, getEmployee, lockEmployee } from './employees.service.js';
import { selectEmploymentPeriods } from './employment.queries.js';
import { deletePayRates, selectFuturePayRates, selectPayRates, upsertPayRates } from './payRates.queries.js';

/** The latest rate comes first. */
export async function listPayRates(context, employeeId) {
  const employee = await getEmployee(context, employeeId);
  return selectPayRates(context.db, employee.id);
}

export function listFuturePayRates({ db }) {
  return selectFuturePayRates(db);
}

/** Stores each `{ employeeId, effectiveFrom, payBasis, baseSalary }`, replacing a rate of the same date. */
export async function storePayRates(context, payRates) {
  await upsertPayRates(context.db, payRates);
  await invalidatePayroll(
    context,
    payRates.map(({ employeeId, effectiveFrom }) => ({ employeeId, from: effectiveFrom })),
  );
}

export async function setPayRate(context, employeeId, { effectiveFrom, payBasis, baseSalary }) {
  await lockEmployee(context, employeeId);
  const periods = await selectEmploymentPeriods(context.db, employeeId);
  const period = periods.find(
    ({ hireDate, exitDate }) => hireDate <= effectiveFrom && (!exitDate || effectiveFrom <= exitDate),
  );
  if (!period) {
    throw new ValidationError('pay_rate_outside_employment', {}, { field: 'effectiveFrom' });
  }
  const previousRate = (await selectPayRates(context.db, employeeId)).find(
    rate => rate.effectiveFrom <= effectiveFrom,
  );
  const amounts = { payBasis: payBasis ?? previousRate.payBasis, baseSalary };
  const payRate = { employeeId, effectiveFrom, ...amounts };
  await storePayRates(context, [payRate]);
  const changes = describeChanges(previousRate, { ...amounts, effectiveDate: effectiveFrom });
  await recordAuditEntry(context, buildEmployeeAuditEntry('pay_rate_set', employeeId, changes));
  return { ...payRate, isStartingRate: effectiveFrom === period.hireDate };
}

export async function deletePayRate(context, employeeId, effectiveFrom) {
  await lockEmployee(context, employeeId);
  const payRates = await selectPayRates(context.db, employeeId);
  const { isStartingRate, baseSalary } = requireRecord(
    payRates.find(rate => rate.effectiveFrom === effectiveFrom),
  );
  if (isStartingRate) {
    throw new ConflictError('starting_pay_rate_required');
  }
  await deletePayRates(context.db, { employeeId, from: effectiveFrom, to: effectiveFrom });
  await invalidatePayroll(context, [{ employeeId, from: effectiveFrom }]);
  const changes = describeChanges(
    { baseSalary, effectiveDate: effectiveFrom },
    { baseSalary: null, effectiveDate: null },
  );
  await recordAuditEntry(context, buildEmployeeAuditEntry('pay_rate_deleted', employeeId, changes));
}
