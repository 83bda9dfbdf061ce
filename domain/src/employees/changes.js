import { DEFAULT_PAYROLL_TREATMENTS, TERMS_FIELDS } from './workerTypes.js';

export function hasAnyField(changes, fields) {
  return fields.some(field => field in changes);
}

/**
 * Returns the `fields` that differ from `employee`. `payrollTreatment` returns to the worker type's default
 * when it is null, or when the worker type changes without it. With `effectiveMonth`, the given terms count as
 * changes even if they equal the latest ones, because those may start later.
 */
export function findChanges(employee, { effectiveMonth, ...fields }) {
  const datedFields = effectiveMonth ? TERMS_FIELDS : [];
  const workerType = fields.workerType ?? employee.workerType;
  const usesDefaultTreatment = fields.payrollTreatment === null || workerType !== employee.workerType;
  const payrollTreatment =
    fields.payrollTreatment ?? (usesDefaultTreatment ? DEFAULT_PAYROLL_TREATMENTS[workerType] : undefined);
  return Object.fromEntries(
    Object.entries({ ...fields, payrollTreatment }).filter(
      ([field, value]) => value !== undefined && (value !== employee[field] || datedFields.includes(field)),
    ),
  );
}
