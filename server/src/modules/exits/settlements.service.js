import { findMinimumWage, findSeveranceExemption } from '@lingban/domain/contributions/cityRates';
import { getMonth, getYear } from '@lingban/domain/dates';
import {
  calculateSettlement,
  calculateTaxExemption,
  deriveLocalAverageWage,
} from '@lingban/domain/exits/settlement';
import { ValidationError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { getCompanyLanguage } from '../companies/companies.service.js';
import { listContributionRates } from '../contribution-rates/contributionRates.service.js';
import { getAnnualLeaveBalance } from '../leave/leaveBalances.service.js';
import {
  createSourcedPayItems,
  deleteSourcedPayItems,
  getPayItemStatuses,
} from '../pay-items/payItems.service.js';
import { getAverageMonthlyWage } from '../payroll-runs/payrollRuns.service.js';

// The view exit_statuses reads the same references.
function buildSourceReference({ employmentPeriodId }, kind) {
  return `exit_${kind}:${employmentPeriodId}`;
}

function listSourceReferences(exit) {
  return ['severance', 'unused_leave'].map(kind => buildSourceReference(exit, kind));
}

/** Returns the city's `minimumWage` and `localAverageWage`, each monthly and null if unknown. */
export async function getCityWages(context, { taxCity, exitDate }) {
  const companyRates = await listContributionRates(context);
  const taxExemption = findSeveranceExemption(companyRates, taxCity, exitDate);
  return {
    minimumWage: findMinimumWage(companyRates, taxCity, exitDate)?.monthly ?? null,
    localAverageWage: taxExemption && deriveLocalAverageWage(taxExemption),
  };
}

/** Calculates the settlement from the pay and leave records. `exit` includes the result of getCityWages. */
export async function suggestSettlement(context, exit) {
  const { employeeId, exitDate, localAverageWage } = exit;
  const wages = await getAverageMonthlyWage(context, employeeId, exitDate);
  const { remainingDays } = await getAnnualLeaveBalance(context, employeeId, getYear(exitDate));
  return calculateSettlement(exit, { ...wages, localAverageWage, unusedLeaveDays: remainingDays });
}

export async function isSettlementApproved(context, exit) {
  const statuses = await getPayItemStatuses(context, listSourceReferences(exit));
  return [...statuses.values()].some(status => status !== 'pending');
}

export function deleteSettlementItems(context, exit) {
  return deleteSourcedPayItems(context, listSourceReferences(exit));
}

export async function replaceSettlementItems(context, exit, { inputs, severance, unusedLeave }) {
  const { localAverageWage } = inputs;
  if (Number(severance.amount) > 0 && !localAverageWage) {
    throw new ValidationError('local_average_wage_required', {}, { field: 'localAverageWage' });
  }
  const payItems = [
    {
      kind: 'severance',
      amount: severance.amount,
      taxExemptAmount: localAverageWage && calculateTaxExemption(localAverageWage),
    },
    { kind: 'unused_leave', amount: unusedLeave.amount },
  ];
  const language = await getCompanyLanguage(context);
  await deleteSettlementItems(context, exit);
  await createSourcedPayItems(
    context,
    payItems
      .filter(payItem => Number(payItem.amount) > 0)
      .map(payItem => ({
        ...payItem,
        employeeId: exit.employeeId,
        month: getMonth(exit.exitDate),
        name: translateMessage(language, `exit_item_${payItem.kind}`),
        sourceReference: buildSourceReference(exit, payItem.kind),
      })),
  );
}
