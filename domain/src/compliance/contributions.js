// `companyRates` is every dated rate set of a company, in order of `effectiveFrom`.
import { findCityRates } from '../contributions/cityRates.js';
import { calculateContributions, getContributionDate } from '../contributions/contributions.js';
import { findCityPreset } from '../contributions/presets.js';
import { addDays, addMonthsToDate, getEarlierDate, getMonth, getMonthEnd } from '../dates.js';
import { sumAmounts, toAmount } from '../money.js';
import { getMonthlyWage } from '../payroll/payRates.js';
import { isWithinNotice } from './alerts.js';

// 社会保险法 art. 58.
const REGISTRATION_DAYS = 30;

function findSettingCause({ payrollTreatment, taxCity }, companyRates) {
  if (payrollTreatment === 'injury_only') {
    return 'injury_only';
  }
  return companyRates.some(rates => rates.city === taxCity) ? null : 'no_rates';
}

// In the hire month, the previous employer has often paid already.
function hasSkippedMonth({ zeroOverrideMonth, hireDate, exitDate }) {
  return (
    Boolean(zeroOverrideMonth) &&
    zeroOverrideMonth > getMonth(hireDate) &&
    (!exitDate || exitDate >= getContributionDate(zeroOverrideMonth))
  );
}

/** `employee.zeroOverrideMonth` is a recent month whose social insurance HR has set to zero, or null. */
export function findContributionAlert(employee, companyRates, today) {
  if (employee.payrollTreatment === 'excluded' || employee.workerType === 'parttime') {
    return null;
  }
  const kind = 'contributions_missing';
  const cause = findSettingCause(employee, companyRates);
  if (cause) {
    const dueDate = addDays(employee.hireDate, REGISTRATION_DAYS);
    return isWithinNotice(dueDate, today) ? { kind, employee, dueDate, cause } : null;
  }
  return hasSkippedMonth(employee)
    ? { kind, employee, dueDate: getMonthEnd(employee.zeroOverrideMonth), cause: 'zero_override' }
    : null;
}

/** Returns one month's employer contributions that are not being charged, or null for a city without figures. */
export function calculateMissingContributions({ employee, cause }, companyRates, today) {
  const rates = findCityRates(companyRates, employee.taxCity, today) ?? findCityPreset(employee.taxCity);
  const contributions = calculateContributions({
    schemes: (rates?.schemes ?? []).filter(({ scheme }) => cause !== 'injury_only' || scheme !== 'injury'),
    payrollTreatment: 'full',
    monthlyWage: getMonthlyWage(employee),
  });
  const total = sumAmounts(contributions.map(contribution => contribution.employerAmount));
  return total.gt(0) ? toAmount(total) : null;
}

/** A city's latest rates are outdated after 12 months, or once a newer preset is in force. */
export function findOutdatedRatesAlert(city, companyRates, today) {
  const effectiveFrom = companyRates.findLast(rates => rates.city === city)?.effectiveFrom;
  if (!effectiveFrom) {
    return null;
  }
  const anniversary = addMonthsToDate(effectiveFrom, 12);
  const presetDate = findCityPreset(city)?.effectiveFrom;
  const dueDate = presetDate > effectiveFrom ? getEarlierDate(presetDate, anniversary) : anniversary;
  return dueDate <= today ? { kind: 'contribution_rates_outdated', dueDate, city, effectiveFrom } : null;
}
