import { getYear } from '@lingban/domain/dates';
import { formatDate, formatMonth } from '@lingban/domain/formatting';

function formatPeople(count) {
  return count === 1 ? '1 person has' : `${count} people have`;
}

const FIELD_NAMES = {
  employeeName: { zh: '姓名', en: 'Name' },
  departmentName: { zh: '部门', en: 'Department' },
  workerType: { zh: '用工类型', en: 'Worker type' },
  taxCity: { zh: '参保城市', en: 'City' },
  employeeCount: { zh: '人数', en: 'People' },
  basePay: { zh: '出勤工资', en: 'Base pay' },
  overtimePay: { zh: '加班费', en: 'Overtime' },
  payItemTotal: { zh: '奖金补贴及扣款', en: 'Pay items' },
  gross: { zh: '应发工资', en: 'Gross pay' },
  siEmployee: { zh: '个人社保', en: 'Social insurance' },
  hfEmployee: { zh: '个人公积金', en: 'Housing fund' },
  tax: { zh: '个人所得税', en: 'Income tax' },
  net: { zh: '税后工资', en: 'Net pay' },
  afterTaxTotal: { zh: '税后增减', en: 'After-tax items' },
  carriedIn: { zh: '上期结转', en: 'Brought forward' },
  carriedForward: { zh: '结转下期', en: 'Carried forward' },
  transferAmount: { zh: '实发金额', en: 'Amount to pay' },
  siEmployer: { zh: '单位社保', en: 'Employer social insurance' },
  hfEmployer: { zh: '单位公积金', en: 'Employer housing fund' },
  employerCost: { zh: '用工成本', en: 'Employer cost' },
};

export const messages = {
  ...Object.fromEntries(
    Object.entries(FIELD_NAMES).map(([field, texts]) => [`payroll_field_${field}`, texts]),
  ),

  payroll_blocker_undecided_days: {
    zh: ({ employeeCount }) => `${employeeCount} 人有缺勤或缺卡尚未处理`,
    en: ({ employeeCount }) => `${formatPeople(employeeCount)} absent or incomplete days without a decision.`,
  },
  payroll_blocker_pending_requests: {
    zh: ({ employeeCount }) => `${employeeCount} 人有请假、加班或打卡申请尚未审批`,
    en: ({ employeeCount }) =>
      `${formatPeople(employeeCount)} leave, overtime or clock-ins awaiting approval.`,
  },
  payroll_blocker_missing_contribution_rates: {
    zh: ({ cityNames }) => `${cityNames.join('、')}还没有设置社保公积金比例`,
    en: ({ cityNames }) => `There are no contribution rates for ${cityNames.join(', ')}.`,
  },
  payroll_blocker_missing_opening_balance: {
    zh: ({ employeeCount }) => `${employeeCount} 人在本月之前已入职，需要填写今年已发工资的期初数据`,
    en: ({ employeeCount }) =>
      `${formatPeople(employeeCount)} no opening balance for this year's pay outside Lingban.`,
  },
  payroll_blocker_negative_net: {
    zh: ({ employeeCount }) => `${employeeCount} 人的税后工资为负数，需要确认`,
    en: ({ employeeCount }) => `${formatPeople(employeeCount)} negative net pay that needs confirming.`,
  },

  pay_date_too_early: {
    zh: '发薪日不能早于工资所属月份',
    en: 'The pay date cannot be before the month worked.',
  },
  pay_line_not_failed: {
    zh: '只有发放失败的工资可以重试。发放中的工资无需操作，系统会自动查询结果',
    en: 'Only a failed payment can be retried. A payment in progress is checked automatically.',
  },
  payroll_month_approved: {
    zh: ({ month }) => `${formatMonth(month, 'zh')}的工资已审批。之后的变动会自动计入下一次，也可以单独发放`,
    en: ({ month }) =>
      `Payroll for ${formatMonth(month, 'en')} is already approved. Later changes go into the next run, or an off-cycle run.`,
  },
  payroll_run_locked: {
    zh: '这份工资表已审批或作废，不能再修改',
    en: 'This run has been approved or voided, and is locked.',
  },
  payroll_run_changed: {
    zh: '工资数据在你查看之后有变动，请核对最新金额后再试',
    en: 'The figures changed after you opened this run. Check them and try again.',
  },
  payroll_run_blocked: {
    zh: ({ message }) => `还不能审批：${message}`,
    en: ({ message }) => `This run cannot be approved yet. ${message}`,
  },
  payroll_earlier_draft: {
    zh: ({ month }) => `个税按发薪月份累计，请先审批或删除${formatMonth(month, 'zh')}的工资表草稿`,
    en: ({ month }) =>
      `Tax builds up month by month. Approve or delete the draft for ${formatMonth(month, 'en')} first.`,
  },
  payroll_later_run_approved: {
    zh: ({ payDate }) => `已有发薪日为${formatDate(payDate, 'zh')}的工资表通过审批，请把发薪日改到该月或之后`,
    en: ({ payDate }) =>
      `A run paid on ${formatDate(payDate, 'en')} is already approved. Move the pay date to that month or later.`,
  },
  payroll_run_not_latest: {
    zh: '只能作废最近一次审批的工资表',
    en: 'Only the latest approved run can be voided.',
  },
  payroll_run_is_draft: { zh: '工资表审批后才能发放', en: 'Approve this run before paying it.' },
  payroll_run_is_disbursing: {
    zh: '工资正在发放中，请等待结果',
    en: 'This run is being paid. Wait for the result.',
  },
  payroll_run_is_paid: { zh: '这份工资已全部发放', en: 'This run has already been paid.' },
  payroll_run_is_voided: { zh: '这份工资表已作废', en: 'This run has been voided.' },
  payroll_tax_year_changed: {
    zh: ({ payDate }) => `这份工资按 ${getYear(payDate)} 年计税，不能跨年发放。请管理员作废后重新计算`,
    en: ({ payDate }) =>
      `This run was taxed for ${getYear(payDate)} and cannot be paid in another year. An Admin can void and recalculate it.`,
  },

  payroll_payment_title: {
    zh: ({ month }) => `${formatMonth(month, 'zh')}工资`,
    en: ({ month }) => `Pay for ${formatMonth(month, 'en')}`,
  },
  payroll_export_register: { zh: '工资表', en: 'Payroll register' },
  payroll_export_tax: { zh: '个税申报导入表', en: 'Tax client sheet' },
  payroll_export_contributions: { zh: '社保公积金明细', en: 'Contributions' },
  payroll_export_departments: { zh: '部门用工成本', en: 'Cost by department' },
  payroll_scheme_column_base: {
    zh: ({ schemeName }) => `${schemeName}基数`,
    en: ({ schemeName }) => `${schemeName}: base`,
  },
  payroll_scheme_column_employee: {
    zh: ({ schemeName }) => `${schemeName}（个人）`,
    en: ({ schemeName }) => `${schemeName}: employee`,
  },
  payroll_scheme_column_employer: {
    zh: ({ schemeName }) => `${schemeName}（单位）`,
    en: ({ schemeName }) => `${schemeName}: employer`,
  },

  audit_payroll_run_created: { zh: '新建工资表', en: 'Created a payroll run' },
  audit_payroll_pay_date_changed: { zh: '修改发薪日', en: 'Changed a pay date' },
  audit_payroll_run_deleted: { zh: '删除工资表草稿', en: 'Deleted a draft payroll run' },
  audit_payroll_run_approved: { zh: '审批工资表', en: 'Approved a payroll run' },
  audit_payroll_run_voided: { zh: '作废工资表', en: 'Voided a payroll run' },
  audit_payroll_run_exported: { zh: '导出工资数据', en: 'Exported payroll data' },
  audit_negative_nets_confirmed: { zh: '确认负数工资结转下期', en: 'Confirmed negative net pay' },
  audit_contributions_overridden: { zh: '调整当月社保公积金', en: "Overrode a month's contributions" },
  audit_contribution_override_removed: {
    zh: '恢复自动计算社保公积金',
    en: 'Restored calculated contributions',
  },
  audit_field_payroll_run_payDate: { zh: '发薪日', en: 'Pay date' },
  audit_field_payroll_run_transferTotal: FIELD_NAMES.transferAmount,
  audit_field_payroll_run_reason: { zh: '原因', en: 'Reason' },
  audit_field_payroll_run_exportName: { zh: '文件', en: 'File' },
  audit_field_pay_line_siEmployee: FIELD_NAMES.siEmployee,
  audit_field_pay_line_siEmployer: FIELD_NAMES.siEmployer,
  audit_field_pay_line_hfEmployee: FIELD_NAMES.hfEmployee,
  audit_field_pay_line_hfEmployer: FIELD_NAMES.hfEmployer,
  audit_field_pay_line_reason: { zh: '原因', en: 'Reason' },
};
