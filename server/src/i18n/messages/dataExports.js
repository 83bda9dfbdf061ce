export const messages = {
  data_export_not_failed: {
    zh: '这次导出没有失败，不需要重试。',
    en: 'This export has not failed, so it needs no retry.',
  },
  data_export_not_ready: { zh: '压缩包还没有生成好。', en: 'The zip file is not ready yet.' },

  audit_evidence_export_requested: { zh: '导出证据包', en: 'Evidence exported' },
  audit_evidence_export_downloaded: { zh: '下载证据包', en: 'Evidence downloaded' },
  audit_personal_export_requested: { zh: '导出本人数据', en: 'Own data exported' },
  audit_personal_export_downloaded: { zh: '下载本人数据', en: 'Own data downloaded' },
  audit_field_data_export_sha256: { zh: 'SHA-256', en: 'SHA-256' },

  data_export_evidence_title: { zh: '用工证据目录', en: 'Index of employment evidence' },
  data_export_personal_title: { zh: '个人数据目录', en: 'Index of personal data' },
  data_export_evidence_file_name: {
    zh: ({ name, from, to }) => `证据包_${name}_${from}_${to}`,
    en: ({ name, from, to }) => `Evidence ${name} ${from} to ${to}`,
  },
  data_export_personal_file_name: {
    zh: ({ date }) => `我的数据_${date}`,
    en: ({ date }) => `My data ${date}`,
  },
  data_export_unlimited_period: { zh: '全部', en: 'All records' },
  data_export_index_summary: {
    zh: ({ name, companyName, period, requesterName, timestamp }) =>
      `姓名：${name}\n公司：${companyName}\n期间：${period}\n导出人：${requesterName}\n导出时间：${timestamp}`,
    en: ({ name, companyName, period, requesterName, timestamp }) =>
      `Person: ${name}\nCompany: ${companyName}\nPeriod: ${period}\nExported by: ${requesterName}\nExported at: ${timestamp}`,
  },
  data_export_index_instructions: {
    zh: '所有时间均为北京时间。已签署的文件是保存的原件，其他文件在导出时根据灵班中的记录生成。\n核对文件是否被改动：解压后在该文件夹运行 sha256sum -c SHA256SUMS.txt。压缩包本身的 SHA-256 会在每次下载时记入操作日志。',
    en: "All times are China Standard Time (UTC+8). Signed documents are the stored originals; the other files were generated from Lingban's records at export.\nTo check that no file has changed, run sha256sum -c SHA256SUMS.txt in the unzipped folder. The SHA-256 of the zip itself is written to the audit log at each download.",
  },
  data_export_record_count: {
    zh: ({ recordCount }) => `（${recordCount} 条）`,
    en: ({ recordCount }) => ` (${recordCount} ${recordCount === 1 ? 'record' : 'records'})`,
  },
  data_export_document_title: {
    zh: ({ title, voidedAt }) => (voidedAt ? `${title}（已作废）` : title),
    en: ({ title, voidedAt }) => (voidedAt ? `${title} (voided)` : title),
  },
  data_export_payslip_title: {
    zh: ({ title, confirmedAt }) =>
      `${title}（${confirmedAt ? `本人于 ${confirmedAt} 确认` : '本人未确认'}）`,
    en: ({ title, confirmedAt }) =>
      `${title} (${confirmedAt ? `confirmed at ${confirmedAt}` : 'not confirmed'})`,
  },

  data_export_table_documents: { zh: '已签署文件清单', en: 'Signed documents' },
  data_export_table_clock_events: { zh: '打卡记录', en: 'Clock events' },
  data_export_table_attendance: { zh: '每日考勤', en: 'Daily attendance' },
  data_export_table_approvals: { zh: '申请与审批', en: 'Requests and approvals' },
  data_export_table_payslips: { zh: '工资条与确认记录', en: 'Payslips and confirmations' },
  data_export_table_payslip_questions: { zh: '工资条疑问与答复', en: 'Payslip questions' },
  data_export_table_payment_receipts: { zh: '付款凭证', en: 'Payment receipts' },
  data_export_table_audit_log: { zh: '操作日志', en: 'Audit log' },
  data_export_table_profile: { zh: '个人资料', en: 'Profile' },
  data_export_table_consents: { zh: '同意记录', en: 'Consents' },
  data_export_table_employment: { zh: '任职记录', en: 'Employment periods' },
  data_export_table_pay_rates: { zh: '薪资标准', en: 'Pay rates' },
  data_export_table_tax_deductions: { zh: '专项附加扣除', en: 'Tax deductions' },
  data_export_table_shifts: { zh: '排班', en: 'Shifts' },
  data_export_table_gigs: { zh: '零工记录', en: 'Gigs' },
  data_export_table_referrals: { zh: '推荐记录', en: 'Referrals' },
  data_export_table_applications: { zh: '应聘记录', en: 'Applications' },

  data_export_clock_in: { zh: '上班', en: 'Clock-in' },
  data_export_clock_out: { zh: '下班', en: 'Clock-out' },
  data_export_review_mocked_position: { zh: '模拟定位', en: 'Simulated location' },
  data_export_review_no_position: { zh: '没有定位', en: 'No location' },
  data_export_review_no_site: { zh: '未设置工作地点', en: 'No site set' },
  data_export_review_outside_radius: { zh: '不在打卡范围内', en: 'Outside the site' },
  data_export_review_future_time: { zh: '打卡时间晚于发送时间', en: 'Dated after it was sent' },
  data_export_review_clock_skew: { zh: '手机时间不准', en: "The phone's clock was wrong" },
  data_export_decision_pay: { zh: '照常计薪', en: 'Paid' },
  data_export_decision_dock: { zh: '扣薪', en: 'Docked' },
  data_export_request_pending: { zh: '待审批', en: 'Pending' },
  data_export_request_approved: { zh: '已通过', en: 'Approved' },
  data_export_request_rejected: { zh: '已驳回', en: 'Rejected' },
  data_export_request_cancelled: { zh: '已撤销', en: 'Cancelled' },
  data_export_portion_full: { zh: '全天', en: 'Whole day' },
  data_export_portion_first_half: { zh: '上半天', en: 'First half' },
  data_export_portion_second_half: { zh: '下半天', en: 'Second half' },
  data_export_method_alipay_account: { zh: '支付宝', en: 'Alipay' },
  data_export_method_bank_card: { zh: '银行卡转账', en: 'Bank card transfer' },
  data_export_method_wechat: { zh: '微信', en: 'WeChat' },
  data_export_method_bank_file: { zh: '银行代发', en: 'Bank batch file' },
  data_export_method_external: {
    zh: '线下支付（由公司登记）',
    en: 'Paid outside the app, as recorded by the company',
  },
};
