// An update is `{ employee, changes }`: the unmasked record, and the result of findChanges for it.
import { indexBy } from '@lingban/domain/collections';
import { addMonths, getEarlierDate, getLaterDate, getMonth, getMonthStart } from '@lingban/domain/dates';
import { findChanges, hasAnyField } from '@lingban/domain/employees/changes';
import { findIdNumberIssue } from '@lingban/domain/employees/schemas';
import { PAY_RATE_FIELDS, TERMS_FIELDS } from '@lingban/domain/employees/workerTypes';
import { maskAccount } from '@lingban/domain/identifiers/identifiers';
import { InvalidFieldsError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { describeChanges, recordAuditEntries } from '../audit/audit.service.js';
import {
  getLastPaidMonths,
  invalidatePayroll,
} from '../payroll-invalidations/payrollInvalidations.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { findUsers } from '../users/users.service.js';
import { buildEmployeeRow } from './employeeRecords.js';
import { selectEmployeesByIds, updateEmployeeRows } from './employees.queries.js';
import {
  assertIdentityUnused,
  buildEmployeeAuditEntry,
  getEmployee,
  lockEmployee,
} from './employees.service.js';
import {
  extendEmploymentTerms,
  selectPreviousExitDates,
  updateEmploymentTerms,
  updateHireDates,
} from './employment.queries.js';
import { moveStartingPayRates } from './payRates.queries.js';
import { storePayRates } from './payRates.service.js';
import { enqueueEmployeeIndexing } from './searchIndex.service.js';

const PAYOUT_ACCOUNT_FIELDS = ['bankAccount', 'alipayAccount'];

function filterUpdates(updates, fields) {
  return updates.filter(({ changes }) => hasAnyField(changes, fields));
}

function listEmployeeIds(updates) {
  return updates.map(({ employee }) => employee.id);
}

/** Returns a function that gives `{ field: message }` for the changes of an update that contradict the record. */
export async function createUpdateValidator({ db, language }) {
  const previousPeriods = indexBy(await selectPreviousExitDates(db), period => period.employeeId);

  return function findFieldErrors({ employee, changes }) {
    const fieldErrors = {};
    const { name, exitDate } = employee;
    const previousExitDate = previousPeriods.get(employee.id)?.exitDate;
    if (changes.hireDate && exitDate && changes.hireDate > exitDate) {
      fieldErrors.hireDate = translateMessage(language, 'hire_date_after_exit', { name, exitDate });
    } else if (changes.hireDate && previousExitDate && changes.hireDate <= previousExitDate) {
      fieldErrors.hireDate = translateMessage(language, 'hire_date_overlaps_period', {
        exitDate: previousExitDate,
      });
    }
    const idNumberIssue =
      hasAnyField(changes, ['idType', 'idNumber', 'hireDate']) &&
      findIdNumberIssue({ ...employee, ...changes });
    if (idNumberIssue) {
      fieldErrors.idNumber = idNumberIssue[language];
    }
    return fieldErrors;
  };
}

/** Adds `fromMonth`. Unless `effectiveMonth` names one, it is never a past month or one that is paid. */
async function addEffectiveMonths(context, updates, effectiveMonth) {
  const lastPaidMonths = await getLastPaidMonths(context, listEmployeeIds(updates));
  const currentMonth = getMonth(context.today);
  return updates.map(({ employee, changes }) => {
    const lastPaidMonth = lastPaidMonths.get(employee.id);
    const firstUnpaidMonth = lastPaidMonth
      ? getLaterDate(currentMonth, addMonths(lastPaidMonth, 1))
      : currentMonth;
    const hireMonth = getMonth(changes.hireDate ?? employee.hireDate);
    return { employee, changes, fromMonth: getLaterDate(effectiveMonth ?? firstUnpaidMonth, hireMonth) };
  });
}

async function changeHireDates(context, updates) {
  const hireDateChanges = filterUpdates(updates, ['hireDate']).map(({ employee, changes: { hireDate } }) => ({
    employeeId: employee.id,
    hireDate,
    from: getEarlierDate(hireDate, employee.hireDate),
    to: getLaterDate(hireDate, employee.hireDate),
  }));
  await updateHireDates(context.db, hireDateChanges);
  await moveStartingPayRates(context.db, hireDateChanges);
  await extendEmploymentTerms(context.db, hireDateChanges);
  await invalidatePayroll(context, hireDateChanges);
}

async function changeTerms(context, updates) {
  const termsChanges = filterUpdates(updates, TERMS_FIELDS).map(({ employee, changes, fromMonth }) => {
    const { workerType, payrollTreatment, taxCity } = changes;
    return { employeeId: employee.id, fromMonth, workerType, payrollTreatment, taxCity };
  });
  await updateEmploymentTerms(context.db, termsChanges);
  await invalidatePayroll(
    context,
    termsChanges.map(({ employeeId, fromMonth }) => ({ employeeId, from: getMonthStart(fromMonth) })),
  );
}

// The new rate supersedes the current one, so it cannot start before it.
function buildPayRate({ employee, changes, fromMonth }) {
  const { hireDate, payBasis, baseSalary } = { ...employee, ...changes };
  const isStartingRate = employee.payRateEffectiveFrom === employee.hireDate;
  const currentRateStart = isStartingRate ? hireDate : getLaterDate(employee.payRateEffectiveFrom, hireDate);
  return {
    employeeId: employee.id,
    effectiveFrom: getLaterDate(getMonthStart(fromMonth), currentRateStart),
    payBasis,
    baseSalary,
  };
}

// The sign-in phone is the one number that HR cannot edit. Without a user, the phone before this update is used.
async function announcePayoutAccounts(context, updates) {
  const payoutUpdates = filterUpdates(updates, PAYOUT_ACCOUNT_FIELDS);
  const users = indexBy(
    await findUsers(context, { employeeIds: listEmployeeIds(payoutUpdates) }),
    user => user.employeeId,
  );
  const smsMessages = payoutUpdates.map(({ employee, changes }) => {
    const { bankAccount, alipayAccount } = { ...employee, ...changes };
    return {
      phone: users.get(employee.id)?.phone ?? employee.phone,
      messageKey: 'sms_employee_payout_account_changed',
      parameters: {
        name: employee.name,
        bankAccount: bankAccount && maskAccount(bankAccount),
        alipayAccount: alipayAccount && maskAccount(alipayAccount),
      },
    };
  });
  await enqueueSmsMessages(
    context,
    smsMessages.filter(({ phone }) => phone),
  );
}

async function auditUpdates(context, updates) {
  const updatedRows = indexBy(
    await selectEmployeesByIds(context.db, listEmployeeIds(updates)),
    row => row.id,
  );
  const entries = updates.map(({ employee, changes, fromMonth }) => {
    const { departmentName, partnerName } = updatedRows.get(employee.id);
    const namedChanges = {
      ...changes,
      departmentId: undefined,
      departmentName,
      partnerId: undefined,
      partnerName,
    };
    if (hasAnyField(changes, [...TERMS_FIELDS, ...PAY_RATE_FIELDS])) {
      namedChanges.effectiveMonth = fromMonth;
    }
    return buildEmployeeAuditEntry('employee_updated', employee.id, describeChanges(employee, namedChanges));
  });
  await recordAuditEntries(context, entries);
}

/** The caller holds the "employees" lock and has validated each update. */
export async function updateEmployees(context, undatedUpdates, effectiveMonth) {
  if (undatedUpdates.length === 0) {
    return;
  }
  const updates = await addEffectiveMonths(context, undatedUpdates, effectiveMonth);
  const rows = updates.map(({ employee, changes }) => ({
    ...buildEmployeeRow(context.config, { ...employee, ...changes }),
    payoutAccountChangedAt: hasAnyField(changes, PAYOUT_ACCOUNT_FIELDS) ? context.now : null,
    isSearchTextChanged: hasAnyField(changes, ['name', 'phone']),
  }));
  await updateEmployeeRows(context.db, rows);
  if (rows.some(row => row.isSearchTextChanged)) {
    await enqueueEmployeeIndexing(context);
  }
  await changeHireDates(context, updates);
  await changeTerms(context, updates);
  await storePayRates(context, filterUpdates(updates, PAY_RATE_FIELDS).map(buildPayRate));
  await announcePayoutAccounts(context, updates);
  await auditUpdates(context, updates);
}

export async function updateEmployee(context, employeeId, fields) {
  const employee = await lockEmployee(context, employeeId);
  const changes = findChanges(employee, fields);
  const findFieldErrors = await createUpdateValidator(context);
  const fieldErrors = findFieldErrors({ employee, changes });
  if (Object.keys(fieldErrors).length > 0) {
    throw new InvalidFieldsError(fieldErrors);
  }
  if (Object.keys(changes).length > 0) {
    await assertIdentityUnused(context, changes);
    await updateEmployees(context, [{ employee, changes }], fields.effectiveMonth);
  }
  return getEmployee(context, employeeId);
}
