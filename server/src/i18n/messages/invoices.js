import { formatYuan } from '@lingban/domain/money';

export const messages = {
  invoice_number_required: {
    zh: '请先填写发票号码，再结算',
    en: 'Enter the invoice number to settle this task.',
  },
  invoice_number_taken: { zh: '已有另一张发票使用这个号码', en: 'Another invoice has this number.' },
  invoice_amount_exceeded: {
    zh: ({ invoiceNo, amount, usedAmount }) =>
      `发票 ${invoiceNo} 的金额为 ${formatYuan(amount)}，不足以覆盖合计 ${formatYuan(usedAmount)} 的服务费`,
    en: ({ invoiceNo, amount, usedAmount }) =>
      `Invoice ${invoiceNo} is for ${formatYuan(amount)} and cannot cover fees of ${formatYuan(usedAmount)} in total.`,
  },
  invoice_amount_differs: {
    zh: ({ invoiceNo, amount }) =>
      `发票 ${invoiceNo} 已按 ${formatYuan(amount)} 登记。如有误，请先到发票台账更正`,
    en: ({ invoiceNo, amount }) =>
      `Invoice ${invoiceNo} is recorded as ${formatYuan(amount)}. If that is wrong, correct it under Invoices first.`,
  },
  invoice_vat_too_large: { zh: '税额不能大于价税合计', en: 'The VAT cannot exceed the total.' },
  invoice_export: { zh: '发票台账', en: 'Invoices' },

  audit_invoice_saved: { zh: '登记发票', en: 'Recorded an invoice' },
  audit_field_invoice_invoiceNo: { zh: '发票号码', en: 'Invoice number' },
  audit_field_invoice_invoiceCode: { zh: '发票代码', en: 'Invoice code' },
  audit_field_invoice_invoiceType: { zh: '发票类型', en: 'Type' },
  audit_field_invoice_issuer: { zh: '开票方', en: 'Issuer' },
  audit_field_invoice_issueDate: { zh: '开票日期', en: 'Issue date' },
  audit_field_invoice_amount: { zh: '价税合计', en: 'Total with VAT' },
  audit_field_invoice_vatAmount: { zh: '税额', en: 'VAT' },
  audit_field_invoice_usedAmount: { zh: '已用金额', en: 'Amount used' },
  audit_field_invoice_taskTitles: { zh: '对应任务', en: 'Tasks' },
  audit_value_invoiceType_special: { zh: '增值税专用发票', en: 'Special VAT invoice' },
  audit_value_invoiceType_ordinary: { zh: '普通发票', en: 'Ordinary invoice' },
};
