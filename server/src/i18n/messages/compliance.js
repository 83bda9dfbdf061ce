// Each alert kind has its facts (`alert_<kind>`) and, if it has an amount, that amount's basis (`_amount`).
import { formatCity } from '@lingban/domain/employees/cities';
import { formatDate, formatDateRange, formatDuration, formatMonth } from '@lingban/domain/formatting';
import { formatYuan } from '@lingban/domain/money';

const CONTRIBUTION_CAUSES = {
  no_rates: {
    zh: ({ taxCity }) => `${formatCity(taxCity, 'zh')}还没有缴费比例，无法计算社保。`,
    en: ({ taxCity }) =>
      `${formatCity(taxCity, 'en')} has no contribution rates, so no insurance is calculated.`,
  },
  injury_only: {
    zh: () => '不是非全日制员工，却只缴工伤保险。',
    en: () => 'Has injury insurance only, but is not a part-timer.',
  },
  zero_override: {
    zh: ({ zeroOverrideMonth }) => `${formatMonth(zeroOverrideMonth, 'zh')}的社保被手动改为 0。`,
    en: ({ zeroOverrideMonth }) =>
      `Social insurance for ${formatMonth(zeroOverrideMonth, 'en')} was set to zero by hand.`,
  },
};

/** `texts` receive the alert's `dates` and `duration` as display text. */
function buildWorkingHoursMessage(texts) {
  function formatFacts({ from, to, actualMin = 0 }, language) {
    return texts[language]({
      dates: formatDateRange(from, to, language),
      duration: formatDuration(actualMin, language),
    });
  }

  return {
    zh: alert =>
      formatFacts(alert, 'zh') + (alert.occurrenceCount > 1 ? `近期共 ${alert.occurrenceCount} 次。` : ''),
    en: alert =>
      formatFacts(alert, 'en') + (alert.occurrenceCount > 1 ? ` ${alert.occurrenceCount} times in all.` : ''),
  };
}

export const messages = {
  alert_contract_unsigned: {
    zh: ({ uncoveredFrom }) => `自${formatDate(uncoveredFrom, 'zh')}起没有已签署的劳动合同。`,
    en: ({ uncoveredFrom }) => `Working without a signed contract since ${formatDate(uncoveredFrom, 'en')}.`,
  },
  alert_contract_unsigned_amount: {
    zh: '二倍工资差额，按现在的工资估算，不足一个月按一个月计',
    en: 'Extra wages that can be claimed, at the current pay, counting at least one month',
  },
  alert_contract_expiring: {
    zh: ({ dueDate }) => `合同于${formatDate(dueDate, 'zh')}到期，还没有续签。`,
    en: ({ dueDate }) => `The contract ends on ${formatDate(dueDate, 'en')}, and no renewal is signed.`,
  },
  alert_probation_ending: {
    zh: ({ dueDate }) => `试用期于${formatDate(dueDate, 'zh')}结束，请在此之前决定是否转正。`,
    en: ({ dueDate }) =>
      `Probation ends on ${formatDate(dueDate, 'en')}. Decide before then whether they stay.`,
  },
  alert_contributions_missing: {
    zh: ({ cause, employee }) => CONTRIBUTION_CAUSES[cause].zh(employee),
    en: ({ cause, employee }) => CONTRIBUTION_CAUSES[cause].en(employee),
  },
  alert_contributions_missing_amount: {
    zh: '单位每月少缴的社保和公积金，不含滞纳金',
    en: "The employer's missing contributions for each month, before late fees",
  },
  alert_below_minimum_wage: {
    zh: ({ employee, unit, wage, requiredWage, isNet }) =>
      `${isNet ? '扣除个人社保和公积金后，' : ''}${unit === 'hour' ? '时薪' : '月薪'} ${formatYuan(wage)}，低于${formatCity(employee.taxCity, 'zh')}最低工资 ${formatYuan(requiredWage)}。`,
    en: ({ employee, unit, wage, requiredWage, isNet }) =>
      `Earns ${formatYuan(wage)} per ${unit}${isNet ? ' after contributions' : ''}. The minimum in ${formatCity(employee.taxCity, 'en')} is ${formatYuan(requiredWage)}.`,
  },
  alert_below_minimum_wage_amount: {
    zh: ({ unit }) => `${unit === 'hour' ? '每小时' : '每月'}应补足的差额`,
    en: ({ unit }) => `The shortfall for each ${unit}`,
  },
  alert_overtime_limit_exceeded: buildWorkingHoursMessage({
    zh: ({ dates, duration }) => `${dates}加班 ${duration}。`,
    en: ({ dates, duration }) => `${dates}: ${duration} of overtime.`,
  }),
  alert_weekly_rest_missing: buildWorkingHoursMessage({
    zh: ({ dates }) => `${dates}这一周没有休息日。`,
    en: ({ dates }) => `${dates}: work on all seven days.`,
  }),
  alert_parttime_hours_exceeded: buildWorkingHoursMessage({
    zh: ({ dates, duration }) => `${dates}这一周工时 ${duration}。`,
    en: ({ dates, duration }) => `${dates}: ${duration} of work.`,
  }),
  alert_parttime_pay_overdue: {
    zh: ({ unpaidFrom }) => `${formatDate(unpaidFrom, 'zh')}以来的工资还没有发放。`,
    en: ({ unpaidFrom }) => `Work since ${formatDate(unpaidFrom, 'en')} has not been paid.`,
  },
  alert_parttime_pay_overdue_amount: {
    zh: '未发工时的税前工资，按现在的标准估算',
    en: 'The unpaid hours at the current rate, before tax',
  },
  alert_dispatch_ratio_exceeded: {
    zh: ({ dispatchedCount, totalCount, excessCount }) =>
      `用工总数 ${totalCount} 人，其中派遣 ${dispatchedCount} 人，超出 ${excessCount} 人。`,
    en: ({ dispatchedCount, totalCount, excessCount }) =>
      `Dispatched staff make up ${dispatchedCount} of ${totalCount}, which is ${excessCount} too many.`,
  },
  alert_dispatch_ratio_exceeded_amount: {
    zh: '被责令改正后仍不改正的最高罚款',
    en: 'The highest fine if an order to correct it is ignored',
  },
  alert_final_pay_overdue: {
    zh: ({ dueDate, areWagesSent }) =>
      `已于${formatDate(dueDate, 'zh')}离职，${areWagesSent ? '离职补偿' : '工资'}还没有结清。`,
    en: ({ dueDate, areWagesSent }) =>
      `Left on ${formatDate(dueDate, 'en')}, and the ${areWagesSent ? 'severance or leave pay' : 'final pay'} has not been sent.`,
  },
  alert_final_pay_overdue_amount: {
    zh: ({ approvedAmount }) =>
      approvedAmount ? '已审批但未发放的金额' : '已确认的经济补偿和未休年假工资，不含当月工资',
    en: ({ approvedAmount }) =>
      approvedAmount
        ? 'Approved but not sent'
        : 'Confirmed severance and unused leave, without the last wages',
  },
  alert_contribution_rates_outdated: {
    zh: ({ city, effectiveFrom }) =>
      `${formatCity(city, 'zh')}仍在使用${formatDate(effectiveFrom, 'zh')}的比例和基数。`,
    en: ({ city, effectiveFrom }) =>
      `${formatCity(city, 'en')} still uses the rates and base limits of ${formatDate(effectiveFrom, 'en')}.`,
  },
  alert_calendar_year_missing: {
    zh: ({ year }) => `${year}年的节假日和调休还没有录入。`,
    en: ({ year }) => `The holidays and make-up workdays of ${year} have not been entered.`,
  },

  alert_action_add_rates: { zh: '添加缴费比例', en: 'Add the rates' },
  alert_action_change_pay: { zh: '去调薪', en: 'Change the pay' },
  alert_action_check_attendance: { zh: '核对考勤', en: 'Check the attendance' },
  alert_action_create_run: { zh: '单独发薪', en: 'Start an off-cycle run' },
  alert_action_edit_employee: { zh: '修改员工信息', en: 'Edit the employee' },
  alert_action_edit_schedule: { zh: '调整排班', en: 'Change the schedule' },
  alert_action_list_dispatched: { zh: '查看派遣员工', en: 'View dispatched staff' },
  alert_action_open_calendar: { zh: '录入节假日', en: 'Enter the holidays' },
  alert_action_open_exit: { zh: '办理离职结算', en: 'Settle the exit' },
  alert_action_open_job: { zh: '查看任职信息', en: 'View the job record' },
  alert_action_open_payroll: { zh: '打开工资表', en: 'Open payroll' },
  alert_action_renew_contract: { zh: '续签合同', en: 'Renew the contract' },
  alert_action_sign_contract: { zh: '发送或上传合同', en: 'Send or upload a contract' },
  alert_action_update_rates: { zh: '更新比例和基数', en: 'Update the rates' },

  audit_probation_confirmed: { zh: '确认转正', en: 'Probation passed' },
  probation_not_running: {
    zh: ({ name }) => `${name}没有待确认的试用期。`,
    en: ({ name }) => `${name} has no probation to confirm.`,
  },
};
