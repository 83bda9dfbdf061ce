import { formatYuan } from '@lingban/domain/money';

export const messages = {
  partner_fee_attempted: {
    zh: '已经向合作方发起付款，不能再改合作方或金额',
    en: 'The payment to the partner has started, so the partner and the fee cannot change.',
  },
  task_unpaid_fees: { zh: '服务费与奖励待发放', en: 'Fees and rewards to pay' },
  task_unpaid_fees_detail: {
    zh: ({ amount, failedCount }) =>
      `${formatYuan(amount)}${failedCount > 0 ? ` · ${failedCount} 笔发放失败` : ''}`,
    en: ({ amount, failedCount }) =>
      `${formatYuan(amount)}${failedCount > 0 ? ` · ${failedCount} failed` : ''}`,
  },
  audit_fees_exported: { zh: '导出服务费或代扣个税', en: 'Exported fees or withholding' },
  fee_export_fees: { zh: '服务费与奖励', en: 'Fees and rewards' },
  fee_export_withholding: { zh: '劳务报酬代扣个税', en: 'Labour remuneration tax' },
  fee_column_title: { zh: '事项', en: 'For' },
  fee_column_kind: { zh: '类型', en: 'Kind' },
  fee_column_payeeName: { zh: '收款人', en: 'Payee' },
  fee_column_method: { zh: '支付方式', en: 'Paid as' },
  fee_column_gross: { zh: '税前金额', en: 'Gross' },
  fee_column_tax: { zh: '代扣个税', en: 'Tax withheld' },
  fee_column_net: { zh: '实付金额', en: 'Net' },
  fee_column_status: { zh: '状态', en: 'Status' },
  fee_column_paidDate: { zh: '到账日期', en: 'Paid on' },
  fee_column_idType: { zh: '证件类型', en: 'ID type' },
  fee_column_idNumber: { zh: '证件号码', en: 'ID number' },
  fee_column_unpaidAmount: { zh: '其中尚未到账', en: 'Not yet received' },
  fee_kind_gig_fee: { zh: '零工服务费', en: 'Gig fee' },
  fee_kind_referral_reward: { zh: '推荐奖励', en: 'Referral reward' },
  fee_method_payroll: { zh: '并入工资', en: 'Wages' },
  fee_method_individual: { zh: '劳务报酬', en: 'Labour remuneration' },
  fee_method_partner: { zh: '付给合作方', en: 'Partner payment' },
  fee_status_unpaid: { zh: '待发放', en: 'Not paid yet' },
  fee_status_pending: { zh: '发放中', en: 'Sending' },
  fee_status_failed: { zh: '发放失败', en: 'Failed' },
  fee_status_in_payroll: { zh: '随工资发放', en: 'In payroll' },
  fee_status_paid: { zh: '已发放', en: 'Paid' },
};
