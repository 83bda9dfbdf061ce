import { toPercent } from '@lingban/domain/contributions/schemas';
import { formatDate, formatDateRange, formatDuration, formatMonth } from '@lingban/domain/formatting';
import { formatYuan, sumAmounts } from '@lingban/domain/money';
import { HOURS_PER_PAY_UNIT } from '@lingban/domain/payroll/payRates';

function formatMagnitude(amount) {
  return formatYuan(amount).replace('-', '');
}

function formatRange({ from, to }, language) {
  return formatDateRange(from, to, language);
}

function formatDays(dayCount, language) {
  const roundedCount = Number(dayCount.toFixed(4));
  return language === 'zh' ? `${roundedCount} 天` : `${roundedCount} day${roundedCount === 1 ? '' : 's'}`;
}

function formatDaysFormula({ baseSalary, baseAmount, divisor, quantity, amount }, language) {
  return `${formatYuan(baseSalary ?? baseAmount)} ÷ ${formatDays(divisor, language)} × ${formatDays(quantity, language)} = ${formatMagnitude(amount)}`;
}

function formatHoursFormula({ payBasis, baseSalary, minutes, multiplier, amount }, language) {
  const divisor =
    payBasis === 'hourly' ? '' : ` ÷ ${formatDuration(HOURS_PER_PAY_UNIT[payBasis] * 60, language)}`;
  const factor = multiplier ? ` × ${multiplier * 100}%` : '';
  return `${formatYuan(baseSalary)}${divisor} × ${formatDuration(Math.round(minutes), language)}${factor} = ${formatMagnitude(amount)}`;
}

function formatRosteredFormula({ baseAmount, quantity, divisor, amount }, language) {
  return `${formatYuan(baseAmount)} ÷ ${formatDuration(divisor, language)} × ${formatDuration(Math.round(quantity), language)} = ${formatMagnitude(amount)}`;
}

function formatContributionFormula({ base, rate, fixedAmount, amount }) {
  return `${formatYuan(base)} × ${toPercent(rate)}%${fixedAmount ? ` + ${formatYuan(fixedAmount)}` : ''} = ${formatYuan(amount)}`;
}

export const messages = {
  payslip_title: {
    zh: ({ month }) => `${formatMonth(month, 'zh')}工资条`,
    en: ({ month }) => `Payslip for ${formatMonth(month, 'en')}`,
  },
  payslip_pay_date: {
    zh: ({ payDate }) => `发薪日：${formatDate(payDate, 'zh')}`,
    en: ({ payDate }) => `Pay date: ${formatDate(payDate, 'en')}`,
  },
  payslip_section_earnings: { zh: '应发项目', en: 'Earnings' },
  payslip_section_contributions: { zh: '社保和公积金', en: 'Social insurance and housing fund' },
  payslip_section_tax: { zh: '个税', en: 'Tax' },
  payslip_section_adjustments: { zh: '税后增减', en: 'After tax' },

  payslip_label_base_pay: { zh: '基本工资', en: 'Base pay' },
  payslip_label_unpaid_time: { zh: '缺勤和请假扣款', en: 'Unpaid time' },
  payslip_label_sick_pay_supplement: { zh: '病假工资补足', en: 'Sick pay top-up' },
  payslip_label_overtime_workday: { zh: '工作日加班费', en: 'Workday overtime' },
  payslip_label_overtime_rest_day: { zh: '休息日加班费', en: 'Rest day overtime' },
  payslip_label_overtime_holiday: { zh: '法定节假日加班费', en: 'Holiday overtime' },
  payslip_label_overtime_period: { zh: '综合工时加班费', en: 'Overtime for the period' },
  payslip_label_period_overtime_offset: { zh: '改按加班计薪的工时', en: 'Hours moved to overtime' },
  payslip_label_tax_wages: { zh: '个人所得税', en: 'Income tax' },
  payslip_label_tax_annualBonus: { zh: '年终奖个税', en: 'Tax on the annual bonus' },
  payslip_label_tax_severance: { zh: '离职补偿个税', en: 'Tax on severance' },
  payslip_label_carried_in: { zh: '上期结转', en: 'Brought forward' },
  payslip_label_carried_forward: { zh: '结转下期', en: 'Carried forward' },
  payslip_label_back_pay: {
    zh: ({ month, label }) => `补发${formatMonth(month, 'zh')}${label}`,
    en: ({ month, label }) => `Back pay for ${formatMonth(month, 'en')}: ${label}`,
  },
  payslip_label_correction: {
    zh: ({ month, label }) => `调整${formatMonth(month, 'zh')}${label}`,
    en: ({ month, label }) => `Correction for ${formatMonth(month, 'en')}: ${label}`,
  },

  payslip_step_full_salary: {
    zh: item =>
      `${formatRange(item, 'zh')}共 ${item.quantity} 个计薪日，发放全额月薪 ${formatYuan(item.amount)}。`,
    en: item =>
      `Your full monthly salary of ${formatYuan(item.amount)}, for the ${item.quantity} paid days in ${formatRange(item, 'en')}.`,
  },
  payslip_step_base_pay_whole_month: {
    zh: item =>
      `本月工资分段计算，这是${formatRange(item, 'zh')}的部分，按占全月计薪日的比例折算。\n${formatDaysFormula(item, 'zh')}`,
    en: item =>
      `The month is paid in parts. This is the share of its paid days in ${formatRange(item, 'en')}.\n${formatDaysFormula(item, 'en')}`,
  },
  payslip_step_base_pay_partial_month: {
    zh: item => `${formatRange(item, 'zh')}不满整月，按计薪天数折算。\n${formatDaysFormula(item, 'zh')}`,
    en: item =>
      `${formatRange(item, 'en')} is part of a month, so it is paid by the day.\n${formatDaysFormula(item, 'en')}`,
  },
  payslip_step_base_pay_mostly_unpaid: {
    zh: item => `本月不计薪的时间超过一半，改按实际计薪天数计算。\n${formatDaysFormula(item, 'zh')}`,
    en: item =>
      `More than half of the month was unpaid, so your paid days are added up.\n${formatDaysFormula(item, 'en')}`,
  },
  payslip_step_base_pay_daily: {
    zh: item =>
      `${formatRange(item, 'zh')}的出勤和带薪假，按日薪计算。\n${formatYuan(item.baseSalary)} × ${formatDays(item.quantity, 'zh')} = ${formatYuan(item.amount)}`,
    en: item =>
      `Days worked and paid leave in ${formatRange(item, 'en')}, at your daily rate.\n${formatYuan(item.baseSalary)} × ${formatDays(item.quantity, 'en')} = ${formatYuan(item.amount)}`,
  },
  payslip_step_base_pay_hourly: {
    zh: item =>
      `${formatRange(item, 'zh')}的工时和带薪假，按时薪计算。\n${formatHoursFormula({ ...item, payBasis: 'hourly', minutes: item.quantity }, 'zh')}`,
    en: item =>
      `Hours worked and paid leave in ${formatRange(item, 'en')}, at your hourly rate.\n${formatHoursFormula({ ...item, payBasis: 'hourly', minutes: item.quantity }, 'en')}`,
  },
  payslip_step_unpaid_time_days: {
    zh: item => `缺勤以及假期中不带薪的部分，按日工资扣除。\n${formatDaysFormula(item, 'zh')}`,
    en: item =>
      `Absence and the unpaid share of leave, at your salary for a day.\n${formatDaysFormula(item, 'en')}`,
  },
  payslip_step_unpaid_time_rostered: {
    zh: item =>
      `缺勤以及假期中不带薪的部分，按占排班总时长的比例扣除。\n${formatRosteredFormula(item, 'zh')}`,
    en: item =>
      `Absence and the unpaid share of leave, as a share of your scheduled hours.\n${formatRosteredFormula(item, 'en')}`,
  },
  payslip_step_sick_pay_supplement: {
    zh: ({ minutes, minimumWage, amount }) =>
      `病假工资不得低于最低工资（每月 ${formatYuan(minimumWage)}）的 80%。你的病假共 ${formatDuration(minutes, 'zh')}，补足 ${formatYuan(amount)}。`,
    en: ({ minutes, minimumWage, amount }) =>
      `Sick pay is at least 80% of the minimum wage of ${formatYuan(minimumWage)} a month. That adds ${formatYuan(amount)} for your ${formatDuration(minutes, 'en')} of sick leave.`,
  },
  payslip_step_overtime: {
    zh: item => `加班时长按小时工资的 ${item.multiplier * 100}% 计算。\n${formatHoursFormula(item, 'zh')}`,
    en: item =>
      `This overtime is paid at ${item.multiplier * 100}% of your pay for an hour.\n${formatHoursFormula(item, 'en')}`,
  },
  payslip_step_period_overtime_offset: {
    zh: item =>
      `超出周期标准的工时已按正常工资计算过，现改按加班计薪，原金额在此扣回。\n${formatHoursFormula(item, 'zh')}`,
    en: item =>
      `These hours were counted at your normal rate, and are now paid as overtime instead.\n${formatHoursFormula(item, 'en')}`,
  },
  payslip_step_pay_item_earnings: {
    zh: ({ amount }) => `公司登记的金额为 ${formatYuan(amount)}，计入税前工资。`,
    en: ({ amount }) => `The company entered ${formatYuan(amount)}. It counts toward your pay before tax.`,
  },
  payslip_step_pay_item_adjustments: {
    zh: ({ amount }) => `公司登记的金额为 ${formatYuan(amount)}，在税后结算，不影响个税。`,
    en: ({ amount }) =>
      `The company entered ${formatYuan(amount)}. It is settled after tax and does not change your tax.`,
  },
  payslip_step_contribution_base: {
    zh: ({ base }) => `你的缴费基数是 ${formatYuan(base)}。`,
    en: ({ base }) => `Your contribution base is ${formatYuan(base)}.`,
  },
  payslip_step_contribution_base_min: {
    zh: ({ base }) => `缴费基数按本市下限 ${formatYuan(base)} 计算。`,
    en: ({ base }) => `Your base is the city's minimum of ${formatYuan(base)}.`,
  },
  payslip_step_contribution_base_max: {
    zh: ({ base }) => `缴费基数按本市上限 ${formatYuan(base)} 计算。`,
    en: ({ base }) => `Your base is the city's maximum of ${formatYuan(base)}.`,
  },
  payslip_step_contribution: {
    zh: item => `个人缴纳（四舍五入）：${formatContributionFormula(item)}`,
    en: item => `Your share, rounded: ${formatContributionFormula(item)}`,
  },
  payslip_step_contribution_override: {
    zh: ({ amount, overrideReason }) => `人事将本月金额调整为 ${formatYuan(amount)}，原因：${overrideReason}`,
    en: ({ amount, overrideReason }) =>
      `HR set this month's amount to ${formatYuan(amount)}. Reason: ${overrideReason}`,
  },
  payslip_step_employer_share: {
    zh: ({ employerAmount }) => `公司另为你缴纳 ${formatYuan(employerAmount)}，不从工资中扣除。`,
    en: ({ employerAmount }) =>
      `The company pays a further ${formatYuan(employerAmount)}, which is not taken from your pay.`,
  },
  payslip_step_wage_tax_method: {
    zh: '个税按全年累计：先算出今年到目前为止应缴的税，再减去已经缴过的。',
    en: 'Tax is worked out on your whole year so far, less the tax that you have already paid.',
  },
  payslip_step_wage_tax_taxable: {
    zh: item =>
      [
        `今年累计收入 ${formatYuan(item.income)}`,
        `− 减除费用 ${formatYuan(item.basicDeduction)}（¥5,000 × ${item.monthCount}）`,
        `− 社保和公积金 ${formatYuan(item.contributions)}`,
        `− 专项附加扣除 ${formatYuan(item.specialDeductions)}`,
        `= 应纳税所得额 ${formatYuan(item.taxable)}`,
      ].join('\n'),
    en: item =>
      [
        `${formatYuan(item.income)} income this year`,
        `− ${formatYuan(item.basicDeduction)} tax-free (¥5,000 × ${item.monthCount})`,
        `− ${formatYuan(item.contributions)} contributions`,
        `− ${formatYuan(item.specialDeductions)} special deductions`,
        `= ${formatYuan(item.taxable)} taxable`,
      ].join('\n'),
  },
  payslip_step_tax_formula: {
    zh: item =>
      [
        `${formatYuan(item.taxable)} × 税率 ${toPercent(item.rate)}%`,
        `− 速算扣除数 ${formatYuan(item.quickDeduction)}`,
        `− 今年已缴 ${formatYuan(item.withheldTax)}`,
        Number(item.amount) > 0 ? `= 本次扣税 ${formatYuan(item.amount)}` : '本次无需扣税',
      ].join('\n'),
    en: item =>
      [
        `${formatYuan(item.taxable)} × ${toPercent(item.rate)}% tax rate`,
        `− ${formatYuan(item.quickDeduction)} quick deduction`,
        `− ${formatYuan(item.withheldTax)} already paid this year`,
        Number(item.amount) > 0 ? `= ${formatYuan(item.amount)} tax this time` : 'No tax is due this time',
      ].join('\n'),
  },
  payslip_step_tax_annualBonus: {
    zh: '年终奖不并入工资，单独计税，税率按奖金除以 12 确定。',
    en: 'The annual bonus is taxed on its own, at the rate for one twelfth of it.',
  },
  payslip_step_tax_severance: {
    zh: ({ income, exemptAmount }) =>
      `离职补偿共 ${formatYuan(income)}，${formatYuan(exemptAmount)} 以内免税，超出部分单独计税。`,
    en: ({ income, exemptAmount }) =>
      `Your severance is ${formatYuan(income)}. Up to ${formatYuan(exemptAmount)} is tax-free, and the rest is taxed on its own.`,
  },
  payslip_step_carried_in: {
    zh: '上一张工资条未结清的余额，在本次一并结算。',
    en: 'The balance left from your previous payslip is settled here.',
  },
  payslip_step_carried_forward: {
    zh: '本次结余不足 ¥0.10，不转账，余额并入下一张工资条。',
    en: 'Less than ¥0.10 is left, so nothing is transferred. The balance moves to your next payslip.',
  },
  payslip_step_carried_in_shortfall: {
    zh: ({ balance }) => `上一次工资不够扣，还差的 ${formatMagnitude(balance)} 在本次扣回。`,
    en: ({ balance }) =>
      `Your previous pay was ${formatMagnitude(balance)} short of its deductions. That is taken here.`,
  },
  payslip_step_carried_forward_shortfall: {
    zh: ({ balance }) =>
      `本次工资不够扣，没有可发的金额。还差的 ${formatMagnitude(balance)} 将从下一次工资中扣回。`,
    en: ({ balance }) =>
      `Your deductions exceed your pay by ${formatMagnitude(balance)}, so nothing is transferred. That amount is taken from your next pay.`,
  },
  payslip_step_difference: {
    zh: ({ month, amount, approvedAmount }) =>
      `这一项在${formatMonth(month, 'zh')}应为 ${formatYuan(sumAmounts([amount, approvedAmount]))}，之前的工资条已计 ${formatYuan(approvedAmount)}，差额 ${formatYuan(amount)}。`,
    en: ({ month, amount, approvedAmount }) =>
      `This item comes to ${formatYuan(sumAmounts([amount, approvedAmount]))} for ${formatMonth(month, 'en')}. Earlier payslips had ${formatYuan(approvedAmount)}, so the difference is ${formatYuan(amount)}.`,
  },

  payslip_tax_increase_bracket: {
    zh: ({ taxable, rate, increase }) =>
      `个税比上月的 ${formatYuan(increase.previousTax)} 高：今年累计应纳税所得额已达 ${formatYuan(taxable)}，税率从 ${toPercent(increase.previousRate)}% 升到 ${toPercent(rate)}%。只有超出上一档的部分按新税率计算，明年 1 月重新累计。`,
    en: ({ taxable, rate, increase }) =>
      `Tax is up from ${formatYuan(increase.previousTax)} last month: your taxable income this year has reached ${formatYuan(taxable)}, which moves you from the ${toPercent(increase.previousRate)}% bracket to ${toPercent(rate)}%. Only the part above the old bracket has the new rate, and the count restarts in January.`,
  },
  payslip_tax_increase_income: {
    zh: ({ increase }) =>
      `个税比上月的 ${formatYuan(increase.previousTax)} 高，因为本月收入更多，税率没有提高。`,
    en: ({ increase }) =>
      `Tax is up from ${formatYuan(increase.previousTax)} last month because you earned more. Your tax rate has not risen.`,
  },
  payslip_tax_increase_cumulative: {
    zh: ({ rate, increase }) =>
      `个税比上月的 ${formatYuan(increase.previousTax)} 高：本月按 ${toPercent(rate)}% 计税的收入更多，上月有一部分适用更低的税率或被扣除项抵掉了。`,
    en: ({ rate, increase }) =>
      `Tax is up from ${formatYuan(increase.previousTax)} last month because more of your pay is taxed at ${toPercent(rate)}%. Last month, more of it fell in a lower bracket or was covered by deductions.`,
  },

  payslip_voided: { zh: '这张工资条已被公司撤回', en: 'The company has withdrawn this payslip.' },
  payslip_question_open: {
    zh: '你的上一个问题还在等待人事回复',
    en: 'Your previous question is still waiting for an answer.',
  },
  payslip_question_answered: { zh: '这个问题已经有人回复了', en: 'This question has already been answered.' },

  notification_payslip_ready_title: { zh: '工资条已生成', en: 'Your payslip is ready' },
  notification_payslip_ready_body: {
    zh: ({ month }) => `请查看并确认${formatMonth(month, 'zh')}的工资条`,
    en: ({ month }) => `Check and confirm your payslip for ${formatMonth(month, 'en')}.`,
  },
  notification_payslip_voided_title: { zh: '工资条已撤回', en: 'A payslip was withdrawn' },
  notification_payslip_voided_body: {
    zh: ({ month }) => `公司将重新计算${formatMonth(month, 'zh')}的工资`,
    en: ({ month }) => `Your pay for ${formatMonth(month, 'en')} will be calculated again.`,
  },
  notification_payslip_question_title: { zh: '工资条疑问', en: 'Payslip question' },
  notification_payslip_question_body: {
    zh: ({ name, month }) => `${name}对${formatMonth(month, 'zh')}的工资条有疑问`,
    en: ({ name, month }) => `${name} has a question about the payslip for ${formatMonth(month, 'en')}.`,
  },
  notification_payslip_answer_title: { zh: '人事已回复', en: 'HR has answered' },
  notification_payslip_answer_body: {
    zh: ({ month }) => `你对${formatMonth(month, 'zh')}工资条的疑问已有回复`,
    en: ({ month }) => `Your question about the payslip for ${formatMonth(month, 'en')} has an answer.`,
  },
  audit_payslip_confirmed: { zh: '确认工资条', en: 'Confirmed a payslip' },
  audit_payslip_question_created: { zh: '对工资条提出疑问', en: 'Asked about a payslip' },
  audit_payslip_question_answered: { zh: '回复工资条疑问', en: 'Answered a payslip question' },
};
