export const messages = {
  exit_not_found: {
    zh: '该员工没有离职记录，可能已撤销',
    en: 'This employee has no exit. It may have been cancelled.',
  },
  exit_before_arrival: {
    zh: ({ name }) => `${name}尚未确认到岗。已上过班的，请先在入职清单中确认到岗；没来上班的，请撤销录用`,
    en: ({ name }) =>
      `The arrival of ${name} is not confirmed. On the onboarding checklist, confirm it if they have worked, or withdraw the hire.`,
  },
  exit_not_on_payroll: {
    zh: ({ name }) => `${name}不由本公司发薪，无需结算或开具离职证明`,
    en: ({ name }) => `${name} is not on this company's payroll, so there is no final pay or certificate.`,
  },
  local_average_wage_required: {
    zh: '请填写当地上年度职工月平均工资，用于计算补偿上限和免税额',
    en: "Enter last year's local average monthly wage. It sets the cap and the tax-free amount.",
  },
  exit_settlement_unconfirmed: {
    zh: '请先确认经济补偿和未休年假工资',
    en: 'Confirm severance and unused leave first.',
  },
  exit_settlement_outdated: {
    zh: '确认金额后，工资或年假记录有变化。请重新核对金额',
    en: 'Pay or leave records changed after the amounts were confirmed. Review them first.',
  },
  exit_settlement_approved: {
    zh: '这些金额所在的工资单已审批，不能修改。差额请作为薪资项目另行添加',
    en: 'An approved payroll run holds these amounts. Add any difference as a pay item.',
  },
  exit_cancellation_too_late: {
    zh: '经济补偿或未休年假工资已审批，不能撤销离职。尚未发放的请先作废该工资单；已发放的可在离职后办理重新入职',
    en: 'Severance or unused leave has been approved, so the exit cannot be cancelled. Void that run first or, if it is paid, rehire the person.',
  },
  exit_nothing_to_pay: {
    zh: ({ name }) => `${name}目前没有待发的工资，请在最后工作日再计算`,
    en: ({ name }) => `Nothing is owed to ${name} so far. Calculate it again on the last day.`,
  },
  exit_item_severance: { zh: '经济补偿', en: 'Severance' },
  exit_item_unused_leave: { zh: '未休年假工资', en: 'Unused annual leave' },
  exit_certificate_void_reason: {
    zh: '离职已撤销，或最后工作日已变更',
    en: 'The exit was cancelled, or its last day changed.',
  },
  audit_exit_settlement_confirmed: { zh: '确认离职补偿', en: 'Confirmed severance and unused leave' },
  audit_exit_closed: { zh: '标记离职已线下办结', en: 'Marked an exit as handled outside the app' },
  audit_field_employee_severance: { zh: '经济补偿', en: 'Severance' },
  audit_field_employee_unusedLeavePay: { zh: '未休年假工资', en: 'Unused annual leave' },
};
