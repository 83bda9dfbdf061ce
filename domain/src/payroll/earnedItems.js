import { findCityRates, findMinimumWage } from '../contributions/cityRates.js';
import {
  calculateContributions,
  getContributionDate,
  overrideContributions,
} from '../contributions/contributions.js';
import { PAY_ITEM_KINDS } from './payItemKinds.js';
import { findPayRate, getMonthlyWage } from './payRates.js';
import { isEmployedBetween } from './paySegments.js';
import { calculateWageItems } from './wageItems.js';

/** `terms` is in order of `fromMonth`. The first terms also cover earlier months. */
export function findEmploymentTerms(terms, month) {
  return terms.findLast(({ fromMonth }) => fromMonth <= month) ?? terms[0];
}

function isPayItemDue({ isRecurring, month: firstMonth, toMonth }, month, isEmployed) {
  if (!isRecurring) {
    return firstMonth === month;
  }
  return isEmployed && firstMonth <= month && (!toMonth || month <= toMonth);
}

function buildPayItemEntry({ id, kind, name, amount, taxExemptAmount }) {
  return {
    code: 'pay_item',
    payItemId: id,
    kind,
    name,
    taxExemptAmount: taxExemptAmount ?? undefined,
    amount: PAY_ITEM_KINDS[kind].isDeduction ? `-${amount}` : amount,
  };
}

/** Returns null if contributions are due and the city has no rates. */
function listDueContributions(employee, month, { payrollTreatment, taxCity }, companyRates) {
  const date = getContributionDate(month);
  if (!isEmployedBetween(employee.employmentPeriods, date, date)) {
    return [];
  }
  const rates = findCityRates(companyRates, taxCity, date);
  if (!rates) {
    return null;
  }
  return calculateContributions({
    schemes: rates.schemes,
    payrollTreatment,
    monthlyWage: getMonthlyWage(findPayRate(employee.payRates, date)),
    declaredBase: employee.declaredBases.findLast(({ fromMonth }) => fromMonth <= month),
  });
}

/** Returns `{ items, cityWithoutRates? }`: all that the employee has earned, and owes in contributions, for a month. */
export function calculateEarnedItems(employee, { month, monthPaidDayCount, segments }, companyRates) {
  const terms = findEmploymentTerms(employee.terms, month);
  if (terms.payrollTreatment === 'excluded') {
    return { items: [] };
  }
  const minimumWage = findMinimumWage(companyRates, terms.taxCity, getContributionDate(month));
  const dueContributions = listDueContributions(employee, month, terms, companyRates);
  const override = employee.contributionOverrides.find(candidate => candidate.month === month);
  const contributions = override ? overrideContributions(dueContributions ?? [], override) : dueContributions;
  return {
    items: [
      ...calculateWageItems({ segments, monthPaidDayCount, monthlyMinimumWage: minimumWage?.monthly }),
      ...employee.payItems
        .filter(payItem => isPayItemDue(payItem, month, segments.length > 0))
        .map(buildPayItemEntry),
      ...(contributions ?? []).map(contribution => ({ code: 'contribution', ...contribution })),
    ],
    cityWithoutRates: contributions ? undefined : terms.taxCity,
  };
}
