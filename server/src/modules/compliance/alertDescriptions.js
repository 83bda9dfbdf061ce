import { getAlertId, isAlertOverdue } from '@lingban/domain/compliance/alerts';
import { calculateDoubleWages } from '@lingban/domain/compliance/contracts';
import { calculateMissingContributions } from '@lingban/domain/compliance/contributions';
import { calculateWageShortfall } from '@lingban/domain/compliance/minimumWage';
import { calculateUnpaidFinalPay, calculateUnpaidWages } from '@lingban/domain/compliance/payDeadlines';
import { calculateDispatchFine } from '@lingban/domain/compliance/workforce';
import { translateMessage } from '../../i18n/translate.js';
import { getAlertAction } from './alertActions.js';

function calculateAmountAtRisk(alert, companyRates, today) {
  switch (alert.kind) {
    case 'contract_unsigned':
      return calculateDoubleWages(alert, today);
    case 'contributions_missing':
      return calculateMissingContributions(alert, companyRates, today);
    case 'below_minimum_wage':
      return calculateWageShortfall(alert);
    case 'parttime_pay_overdue':
      return calculateUnpaidWages(alert);
    case 'dispatch_ratio_exceeded':
      return calculateDispatchFine(alert);
    case 'final_pay_overdue':
      return calculateUnpaidFinalPay(alert);
    default:
      return null;
  }
}

/** Returns the API's item for an alert of domain/compliance. */
export function describeAlert({ language, today }, { alert, employeeName }, companyRates) {
  const { kind, employee, dueDate } = alert;
  const amountAtRisk = calculateAmountAtRisk(alert, companyRates, today);
  const { name: actionName, ...target } = getAlertAction(alert, today);
  return {
    id: getAlertId(alert),
    kind,
    employeeId: employee?.id,
    employeeName: employeeName ?? undefined,
    dueDate,
    isOverdue: isAlertOverdue(alert, today),
    detail: translateMessage(language, `alert_${kind}`, alert),
    rule: translateMessage(language, `alert_${kind}_rule`),
    ...(amountAtRisk && {
      amountAtRisk,
      amountBasis: translateMessage(language, `alert_${kind}_amount`, alert),
    }),
    action: { label: translateMessage(language, `alert_action_${actionName}`), ...target },
  };
}
