import { findCityRates } from '@lingban/domain/contributions/cityRates';
import { isHousingFund } from '@lingban/domain/contributions/contributions';
import { toPercent } from '@lingban/domain/contributions/schemas';
import { getMonth, getMonthStart } from '@lingban/domain/dates';
import { formatCity } from '@lingban/domain/employees/cities';
import { formatYuan, sumAmounts } from '@lingban/domain/money';
import { requireRecord } from '../../http/errors.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { invalidateCityPayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import {
  deleteContributionRatesRow,
  selectContributionRates,
  upsertContributionRates,
} from './contributionRates.queries.js';

function addRateTotals(rates) {
  const insurance = rates.schemes.filter(scheme => !isHousingFund(scheme));
  const { baseMin, baseMax } = insurance[0] ?? rates.schemes[0];
  return {
    ...rates,
    siRate: sumAmounts(insurance.map(scheme => scheme.employeeRate)).toFixed(),
    hfRate: rates.schemes.find(isHousingFund)?.employeeRate ?? '0',
    baseMin,
    baseMax,
  };
}

/** Returns every dated rate set, by city and then by `effectiveFrom`. */
export async function listContributionRates({ db }) {
  return (await selectContributionRates(db)).map(addRateTotals);
}

function buildAuditValues({ effectiveFrom, monthlyMinimumWage, hourlyMinimumWage, schemes }) {
  const schemeEntries = schemes.map(({ scheme, employeeRate, employerRate, baseMin, baseMax }) => [
    scheme,
    `${toPercent(employeeRate)}% / ${toPercent(employerRate)}%, ${formatYuan(baseMin)}–${formatYuan(baseMax)}`,
  ]);
  return { effectiveFrom, monthlyMinimumWage, hourlyMinimumWage, ...Object.fromEntries(schemeEntries) };
}

async function recordRatesChange(context, companyRates, { id, city, effectiveFrom }, auditEntry) {
  // A city's earliest rates also cover earlier months.
  const isEarliest = !companyRates.some(rates => rates.city === city && rates.effectiveFrom < effectiveFrom);
  await invalidateCityPayroll(context, city, isEarliest ? null : getMonth(effectiveFrom));
  await recordAuditEntry(context, {
    ...auditEntry,
    recordType: 'contribution_rates',
    recordId: id,
    recordName: formatCity(city, context.language),
  });
}

/** Replaces the city's rates that have the same `effectiveFrom`, which defaults to the start of this month. */
export async function saveContributionRates(context, fields) {
  await context.db.acquireLock('payroll');
  const companyRates = await listContributionRates(context);
  const effectiveFrom = fields.effectiveFrom ?? getMonthStart(getMonth(context.today));
  const previousRates = findCityRates(companyRates, fields.city, effectiveFrom);
  const rates = await upsertContributionRates(context.db, { ...fields, effectiveFrom });
  await recordRatesChange(context, companyRates, rates, {
    action: 'contribution_rates_saved',
    changes: describeChanges(previousRates ? buildAuditValues(previousRates) : {}, buildAuditValues(rates)),
  });
  return addRateTotals(rates);
}

export async function deleteContributionRates(context, ratesId) {
  await context.db.acquireLock('payroll');
  const rates = requireRecord(await deleteContributionRatesRow(context.db, ratesId));
  await recordRatesChange(context, await listContributionRates(context), rates, {
    action: 'contribution_rates_deleted',
    changes: describeChanges(rates, { effectiveFrom: null }),
  });
}
