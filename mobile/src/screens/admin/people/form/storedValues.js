import { formatCity } from '@lingban/domain/employees/cities';
import { DEFAULT_PAYROLL_TREATMENTS } from '@lingban/domain/employees/workerTypes';

/** Returns the values of PositionFields and TermsFields for `employee`. A null treatment follows the worker type. */
export function buildJobValues(employee, language) {
  const { phone, departmentId, jobTitle, hireDate, workerType, partnerId, payrollTreatment, taxCity } =
    employee;
  return {
    phone,
    departmentId,
    jobTitle,
    hireDate,
    workerType,
    partnerId,
    payrollTreatment: payrollTreatment === DEFAULT_PAYROLL_TREATMENTS[workerType] ? null : payrollTreatment,
    taxCity: formatCity(taxCity, language),
  };
}
