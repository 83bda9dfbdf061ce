export const messages = {
  alert_contract_unsigned_rule: {
    zh: '用工之日起一个月内须订立书面合同，否则此后每月支付二倍工资，最多 11 个月。《劳动合同法》第 10、82 条',
    en: 'A written contract is due within one month of starting. After that, wages are doubled for up to 11 months. Labour Contract Law arts. 10 and 82.',
  },
  alert_contract_expiring_rule: {
    zh: '到期前须续签或办理离职。不续签通常要支付经济补偿；继续用工却不签合同，可能要支付二倍工资。《劳动合同法》第 46、82 条',
    en: 'Renew the contract or record an exit before it ends. Not renewing usually costs severance, and working on without a contract can double the wages. Labour Contract Law arts. 46 and 82.',
  },
  alert_probation_ending_rule: {
    zh: '试用期只能约定一次。期满后不能再以不符合录用条件为由解除合同。《劳动合同法》第 19、39 条',
    en: 'There is only one probation. Once it ends, failing it is no longer a ground for dismissal. Labour Contract Law arts. 19 and 39.',
  },
  alert_contributions_missing_rule: {
    zh: '用工之日起 30 日内须办理社保登记，并按月足额缴纳。《社会保险法》第 58、60 条',
    en: 'Register an employee for social insurance within 30 days of starting, and pay it in full each month. Social Insurance Law arts. 58 and 60.',
  },
  alert_below_minimum_wage_rule: {
    zh: '工资不得低于当地最低工资标准，加班费不计入。北京和上海按扣除个人社保和公积金后的金额比较。《劳动法》第 48 条',
    en: "Pay without overtime must reach the local minimum wage. Beijing and Shanghai compare it after the employee's contributions. Labour Law art. 48.",
  },
  alert_overtime_limit_exceeded_rule: {
    zh: '加班每天不得超过 3 小时，每月不得超过 36 小时。《劳动法》第 41 条',
    en: 'Overtime is limited to 3 hours a day and 36 hours a month. Labour Law art. 41.',
  },
  alert_weekly_rest_missing_rule: {
    zh: '每周至少休息一天。《劳动法》第 38 条',
    en: 'Everyone has at least one rest day a week. Labour Law art. 38.',
  },
  alert_parttime_hours_exceeded_rule: {
    zh: '非全日制用工每周不得超过 24 小时，否则可能被认定为全日制，须签合同并缴社保。《劳动合同法》第 68 条',
    en: 'A part-timer works at most 24 hours a week. Beyond that the job can count as full-time, with a contract and full insurance. Labour Contract Law art. 68.',
  },
  alert_parttime_pay_overdue_rule: {
    zh: '非全日制用工的工资至少每 15 天结算一次。《劳动合同法》第 72 条',
    en: 'A part-timer is paid at least every 15 days. Labour Contract Law art. 72.',
  },
  alert_dispatch_ratio_exceeded_rule: {
    zh: '派遣员工不得超过自有员工与派遣员工总数的 10%。《劳务派遣暂行规定》第 4 条，《劳动合同法》第 92 条',
    en: 'Dispatched staff are limited to 10% of own and dispatched staff together. Interim Provisions on Labour Dispatch art. 4; Labour Contract Law art. 92.',
  },
  alert_final_pay_overdue_rule: {
    zh: '解除或终止劳动合同时，须一次付清工资。《工资支付暂行规定》第 9 条',
    en: 'Wages are paid in full when the contract ends. Interim Provisions on Wage Payment art. 9.',
  },
  alert_contribution_rates_outdated_rule: {
    zh: '各地每年调整缴费基数上下限，通常追溯执行，少缴的部分须补缴。请向当地社保和公积金部门核对。',
    en: 'Each city revises its base limits every year, often with back effect, and any shortfall must be paid. Check the figures with the local bureaus.',
  },
  alert_calendar_year_missing_rule: {
    zh: '法定节假日上班须支付三倍工资。未录入时按周一至周五计算，考勤和加班费会算错。《劳动法》第 44 条',
    en: 'Work on a statutory holiday is paid at 300%. Until the year is entered, Monday to Friday count as workdays, so attendance and overtime will be wrong. Labour Law art. 44.',
  },
};
