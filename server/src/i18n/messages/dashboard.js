import { formatMonth, formatMonthDay } from '@lingban/domain/formatting';
import { formatYuan } from '@lingban/domain/money';

const REQUEST_KINDS = {
  leave: { zh: '请假', en: 'Leave' },
  correction: { zh: '补卡', en: 'Clock correction' },
  overtime: { zh: '加班', en: 'Overtime' },
  clock_event: { zh: '异常打卡', en: 'Flagged clock-in' },
};

const NEXT_ONBOARDING_STEPS = {
  details: { zh: '资料未齐', en: 'Details missing' },
  invitation: { zh: '尚未加入灵班', en: 'Has not joined Lingban' },
  contract: { zh: '合同未签', en: 'Contract not signed' },
  arrival: { zh: '待确认到岗', en: 'Arrival to confirm' },
  none: { zh: '手续已齐', en: 'Ready' },
};

const PAYROLL_RUN_DETAIL = {
  zh: ({ kind, payDate }) =>
    `${kind === 'off_cycle' ? '单独发放 · ' : ''}${formatMonthDay(payDate, 'zh')}发薪`,
  en: ({ kind, payDate }) =>
    `${kind === 'off_cycle' ? 'Off-cycle · ' : ''}Pay date ${formatMonthDay(payDate, 'en')}`,
};

export const messages = {
  task_approvals: { zh: '待审批', en: 'Requests to review' },
  task_approvals_detail: {
    zh: ({ kind, fromDate }) => `${REQUEST_KINDS[kind].zh} · ${formatMonthDay(fromDate, 'zh')}`,
    en: ({ kind, fromDate }) => `${REQUEST_KINDS[kind].en} · ${formatMonthDay(fromDate, 'en')}`,
  },
  task_exits: { zh: '离职办理', en: 'Exits' },
  task_exits_detail: {
    zh: ({ exitDate }) => `最后工作日 ${formatMonthDay(exitDate, 'zh')}`,
    en: ({ exitDate }) => `Last day ${formatMonthDay(exitDate, 'en')}`,
  },
  task_failed_payments: { zh: '工资发放失败', en: 'Failed payments' },
  task_failed_payments_detail: {
    zh: ({ month, transferAmount }) => `${formatMonth(month, 'zh')} · ${formatYuan(transferAmount)}`,
    en: ({ month, transferAmount }) => `${formatMonth(month, 'en')} · ${formatYuan(transferAmount)}`,
  },
  task_onboarding: { zh: '入职办理', en: 'Onboarding' },
  task_onboarding_detail: {
    zh: ({ hireDate, openSteps: [nextStep = 'none'] }) =>
      `${formatMonthDay(hireDate, 'zh')}入职 · ${NEXT_ONBOARDING_STEPS[nextStep].zh}`,
    en: ({ hireDate, openSteps: [nextStep = 'none'] }) =>
      `First day ${formatMonthDay(hireDate, 'en')} · ${NEXT_ONBOARDING_STEPS[nextStep].en}`,
  },
  task_payroll_approval: { zh: '工资待审批', en: 'Payroll to approve' },
  task_payroll_approval_detail: PAYROLL_RUN_DETAIL,
  task_payroll_disbursement: { zh: '工资待发放', en: 'Payroll to pay' },
  task_payroll_disbursement_detail: PAYROLL_RUN_DETAIL,
  task_payslip_questions: { zh: '工资条疑问', en: 'Payslip questions' },
  task_payslip_questions_detail: {
    zh: ({ month }) => `${formatMonth(month, 'zh')}工资条`,
    en: ({ month }) => `${formatMonth(month, 'en')} payslip`,
  },
};
