// Turns a line's stored items into the labels and calculation steps that the app and the PDF show.
import { listPayslipItems } from '@lingban/domain/payroll/payslipItems';
import { translateMessage } from '../../i18n/translate.js';

function getLabelKey({ code, type, scheme }) {
  return scheme ? `contribution_scheme_${scheme}` : `payslip_label_${code}${type ? `_${type}` : ''}`;
}

function listBasePayStepKeys({ method, quantity, divisor }) {
  const isFullSalary = ['whole_month', 'partial_month'].includes(method) && quantity === divisor;
  return isFullSalary ? ['full_salary'] : [`base_pay_${method}`];
}

function listContributionStepKeys({ overrideReason, limit, employerAmount }) {
  const employerKeys = Number(employerAmount) > 0 ? ['employer_share'] : [];
  if (overrideReason) {
    return ['contribution_override', ...employerKeys];
  }
  return [limit ? `contribution_base_${limit}` : 'contribution_base', 'contribution', ...employerKeys];
}

function listTaxStepKeys({ type }) {
  return type === 'wages'
    ? ['wage_tax_method', 'wage_tax_taxable', 'tax_formula']
    : [`tax_${type}`, 'tax_formula'];
}

function listStepKeys(item) {
  switch (item.code) {
    case 'base_pay':
      return listBasePayStepKeys(item);
    case 'unpaid_time':
      return [`unpaid_time_${item.method}`];
    case 'pay_item':
      return [`pay_item_${item.section}`];
    case 'contribution':
      return listContributionStepKeys(item);
    case 'tax':
      return listTaxStepKeys(item);
    case 'carried_in':
    case 'carried_forward':
      return [Number(item.balance) < 0 ? `${item.code}_shortfall` : item.code];
    default:
      return [item.code];
  }
}

function explainItem(language, item) {
  if (!item.earnedItems) {
    return listStepKeys(item).map(key => translateMessage(language, `payslip_step_${key}`, item));
  }
  return [
    ...item.earnedItems.flatMap(earnedItem =>
      explainItem(language, { ...earnedItem, section: item.section }),
    ),
    translateMessage(language, 'payslip_step_difference', item),
  ];
}

/** Returns `{ section, code, month, label, amount, explanation, notice }` entries, signed like listPayslipItems. */
export function describePayslipItems(language, line) {
  // A scheme that only the employer pays, such as injury insurance, takes nothing from the employee.
  const entries = listPayslipItems(line).filter(
    ({ section, amount, item }) => section !== 'contributions' || Number(amount) !== 0 || item.overrideReason,
  );
  return entries.map(({ section, month = line.month, amount, item }) => {
    const label = item.name ?? translateMessage(language, getLabelKey(item));
    const isBackPay = section === 'earnings' && Number(amount) > 0;
    const earlierMonthKey = isBackPay ? 'payslip_label_back_pay' : 'payslip_label_correction';
    return {
      section,
      code: item.code,
      month,
      label: month === line.month ? label : translateMessage(language, earlierMonthKey, { month, label }),
      amount,
      explanation: explainItem(language, { ...item, section, month }),
      notice: item.increase
        ? translateMessage(language, `payslip_tax_increase_${item.increase.cause}`, item)
        : null,
    };
  });
}
