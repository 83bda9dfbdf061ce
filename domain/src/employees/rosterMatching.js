import { groupBy, indexBy } from '../collections.js';
import { findChanges } from './changes.js';

/** Removes the differences that a spreadsheet does not preserve: character width, spaces and invisible characters. */
export function toComparableText(text) {
  return text?.normalize('NFKC').replace(/[\s\u200B-\u200F\u202A-\u202E]/g, '');
}

function toNameKey(name) {
  return toComparableText(name).toLowerCase();
}

export function toNameAndDepartmentKey({ name, departmentId }) {
  return `${departmentId ?? ''} ${toNameKey(name)}`;
}

function hasConflict(employee, fields, field) {
  return Boolean(employee[field] && fields[field]) && employee[field] !== fields[field];
}

/** Like findChanges, but compares through toComparableText. */
export function findRosterChanges(employee, fields) {
  const changes = Object.entries(findChanges(employee, fields));
  return Object.fromEntries(
    changes.filter(([field, value]) => toComparableText(value) !== toComparableText(employee[field])),
  );
}

// A phone can pass to another person, so under another name it matches neither a leaver nor another hire date.
function selectPhoneOwner(owners, fields) {
  const candidates = owners.filter(owner => !hasConflict(owner, fields, 'idNumber'));
  const namesakes = candidates.filter(owner => toNameKey(owner.name) === toNameKey(fields.name));
  return (
    namesakes.find(owner => owner.hireDate === fields.hireDate) ??
    namesakes.find(owner => owner.status !== 'left') ??
    candidates.find(owner => owner.status !== 'left' && !hasConflict(owner, fields, 'hireDate')) ??
    namesakes[0]
  );
}

function isDifferentPerson(employee, fields) {
  return (
    hasConflict(employee, fields, 'idNumber') ||
    (hasConflict(employee, fields, 'phone') && hasConflict(employee, fields, 'hireDate'))
  );
}

function selectNamesake(candidates, fields) {
  if (candidates.length <= 1) {
    return { employee: candidates[0] };
  }
  const employee = candidates.find(
    candidate => Object.keys(findRosterChanges(candidate, fields)).length === 0,
  );
  return employee ? { employee } : { isAmbiguous: true };
}

/**
 * Matches each entry of `rosterFields` to one of `employees`: by ID number, else phone, else name and department.
 * Returns `{ employee?, isAmbiguous? }` for each entry; with neither, the entry is a new person.
 */
export function matchRoster(employees, rosterFields) {
  const employeesByIdNumber = indexBy(employees, employee => employee.idNumber);
  const employeesByPhone = groupBy(employees, employee => employee.phone);
  const identifiedEmployees = rosterFields.map(
    fields =>
      (fields.idNumber && employeesByIdNumber.get(fields.idNumber)) ??
      (fields.phone && selectPhoneOwner(employeesByPhone.get(fields.phone) ?? [], fields)),
  );

  const matchedEmployees = new Set(identifiedEmployees);
  const employeesByName = groupBy(employees, toNameAndDepartmentKey);
  return rosterFields.map((fields, index) => {
    if (identifiedEmployees[index]) {
      return { employee: identifiedEmployees[index] };
    }
    const candidates = (employeesByName.get(toNameAndDepartmentKey(fields)) ?? []).filter(
      employee => !matchedEmployees.has(employee) && !isDifferentPerson(employee, fields),
    );
    const match = selectNamesake(candidates, fields);
    matchedEmployees.add(match.employee);
    return match;
  });
}
