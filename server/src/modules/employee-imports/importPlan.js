import { groupBy, indexBy } from '@lingban/domain/collections';
import { hasAnyField } from '@lingban/domain/employees/changes';
import {
  findRosterChanges,
  matchRoster,
  toNameAndDepartmentKey,
} from '@lingban/domain/employees/rosterMatching';
import { findIdNumberIssue } from '@lingban/domain/employees/schemas';
import { PAY_RATE_FIELDS } from '@lingban/domain/employees/workerTypes';
import { translateMessage } from '../../i18n/translate.js';
import { isValidEntry } from './rosterEntries.js';

// Excel replaces every digit after the 15th with 0, and a CSV file no longer shows that the cell was a number.
const ROUNDED_NUMBER = /^\d{15}0{3,}$/;

// Separates monthly salaries from daily and hourly rates where the row does not state its unit.
const MIN_PLAUSIBLE_MONTHLY_SALARY = 1000;

// The column that provides each field without which no employee can be created.
const REQUIRED_COLUMN_KEYS = {
  departmentId: 'department',
  workerType: 'workerType',
  hireDate: 'hireDate',
  baseSalary: 'baseSalary',
  taxCity: 'taxCity',
};

function addIssue({ language }, entry, columnKey, messageKey, parameters) {
  entry.issues[columnKey] ??= translateMessage(language, messageKey, parameters);
}

function hasLeft({ today }, { fields, employee }) {
  const exitDate = fields.exitDate ?? employee?.exitDate;
  return Boolean(exitDate) && exitDate < today;
}

/** Returns `[columnKey, identity]` for each value that two rows of one file must not share. */
function listIdentities(context, entry) {
  const { idNumber, phone } = entry.fields;
  return [
    ['idNumber', idNumber],
    ['phone', !hasLeft(context, entry) && phone],
    ['name', entry.employee?.id],
  ].filter(([, identity]) => identity);
}

function checkDuplicateRows(context, entries) {
  const firstRowNumbers = { idNumber: new Map(), phone: new Map(), name: new Map() };
  for (const entry of entries) {
    const identities = listIdentities(context, entry);
    const duplicate = identities.find(([columnKey, identity]) => firstRowNumbers[columnKey].has(identity));
    if (duplicate) {
      const [columnKey, identity] = duplicate;
      const messageKey = columnKey === 'name' ? 'roster_person_duplicate' : 'roster_value_duplicate';
      addIssue(context, entry, columnKey, messageKey, {
        rowNumber: firstRowNumbers[columnKey].get(identity),
      });
    } else {
      identities.forEach(([columnKey, identity]) =>
        firstRowNumbers[columnKey].set(identity, entry.rowNumber),
      );
    }
  }
}

function isIdentified({ employee, fields }) {
  return Boolean(employee ?? fields.idNumber ?? fields.phone);
}

// Without an ID number or a phone, a new namesake in one department cannot be told from a repeated row.
function checkNamesakeRows(context, entries) {
  for (const namesakes of groupBy(entries, entry => toNameAndDepartmentKey(entry.fields)).values()) {
    const original = namesakes.find(isIdentified) ?? namesakes[0];
    for (const entry of namesakes.filter(namesake => namesake !== original && !isIdentified(namesake))) {
      addIssue(context, entry, 'name', 'roster_person_duplicate', { rowNumber: original.rowNumber });
    }
  }
}

function planCreation(context, entry, defaults) {
  const employee = { payBasis: 'monthly', idType: 'resident_id', ...defaults, ...entry.fields };
  for (const [field, columnKey] of Object.entries(REQUIRED_COLUMN_KEYS)) {
    if (!employee[field]) {
      addIssue(context, entry, columnKey, 'roster_value_required');
    }
  }
  const idNumberIssue = findIdNumberIssue(employee);
  if (idNumberIssue && ROUNDED_NUMBER.test(employee.idNumber)) {
    addIssue(context, entry, 'idNumber', 'spreadsheet_number_rounded');
  } else if (idNumberIssue) {
    entry.issues.idNumber = idNumberIssue[context.language];
  }
  if (employee.exitDate < employee.hireDate) {
    addIssue(context, entry, 'exitDate', 'exit_before_hire_date', { hireDate: employee.hireDate });
  }
  if (entry.status === 'active' && hasLeft(context, entry)) {
    addIssue(context, entry, 'exitDate', 'roster_exit_contradicts_status');
  }
  return employee;
}

function planUpdate(context, entry, findFieldErrors) {
  const changes = findRosterChanges(entry.employee, entry.fields);
  Object.assign(entry.issues, findFieldErrors({ employee: entry.employee, changes }));
  if (changes.exitDate) {
    addIssue(context, entry, 'exitDate', 'roster_exit_changed');
  }
  return changes;
}

function isPayBasisAmbiguous({ employee, changes, isPayBasisStated }) {
  if (isPayBasisStated || !hasAnyField(changes, PAY_RATE_FIELDS)) {
    return false;
  }
  const { payBasis, baseSalary } = { ...employee, ...changes };
  const amount = Number(baseSalary);
  return payBasis === 'monthly'
    ? amount > 0 && amount < MIN_PLAUSIBLE_MONTHLY_SALARY
    : amount >= MIN_PLAUSIBLE_MONTHLY_SALARY;
}

function checkChanges(context, entry, phoneOwners) {
  const { changes, employee, status } = entry;
  const phoneOwner = changes.phone && !hasLeft(context, entry) && phoneOwners.get(changes.phone);
  if (phoneOwner) {
    addIssue(context, entry, 'phone', 'employee_phone_taken', { name: phoneOwner.name });
  }
  if (isPayBasisAmbiguous(entry)) {
    addIssue(context, entry, 'baseSalary', 'roster_pay_basis_unclear', {
      amount: Number(entry.fields.baseSalary ?? employee.baseSalary),
    });
  }
  if (status === 'left' && !changes.exitDate && !employee?.exitDate) {
    addIssue(context, entry, 'status', employee ? 'roster_exit_changed' : 'roster_exit_date_required');
  }
}

// A real account can end in zeros, but most accounts of one file cannot.
function checkRoundedAccounts(context, entries) {
  const longAccountEntries = entries.filter(({ fields }) => fields.bankAccount?.length >= 18);
  const roundedEntries = longAccountEntries.filter(({ changes }) =>
    ROUNDED_NUMBER.test(changes?.bankAccount),
  );
  if (roundedEntries.length > longAccountEntries.length / 2) {
    roundedEntries.forEach(entry => addIssue(context, entry, 'bankAccount', 'spreadsheet_number_rounded'));
  }
}

/**
 * Completes each entry with `employee`, if it matches one, with further `issues`, and with `changes`: the fields
 * that differ, or all fields of a new employee. `defaults` fill the blank fields of new employees.
 */
export function planImport(context, entries, { employees, defaults, findFieldErrors }) {
  const namedEntries = entries.filter(entry => entry.fields.name);
  const rosterFields = namedEntries.map(({ fields }) => ({ departmentId: defaults.departmentId, ...fields }));
  matchRoster(employees, rosterFields).forEach(({ employee, isAmbiguous }, index) => {
    namedEntries[index].employee = employee;
    if (isAmbiguous) {
      addIssue(context, namedEntries[index], 'name', 'roster_name_ambiguous');
    }
  });
  checkDuplicateRows(context, entries);
  checkNamesakeRows(context, namedEntries);

  const phoneOwners = indexBy(
    employees.filter(employee => employee.status !== 'left'),
    employee => employee.phone,
  );
  for (const entry of entries.filter(isValidEntry)) {
    entry.changes = entry.employee
      ? planUpdate(context, entry, findFieldErrors)
      : planCreation(context, entry, defaults);
    checkChanges(context, entry, phoneOwners);
  }
  checkRoundedAccounts(context, entries);
}
