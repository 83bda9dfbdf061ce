import { toBusinessDate } from '@lingban/domain/dates';
import { formatDocumentTitle } from '@lingban/domain/documents/documentTitles';
import { formatDate, formatMonthDay } from '@lingban/domain/formatting';

function joinFieldNames(fields, language) {
  return fields.map(field => field[language]).join(language === 'zh' ? '、' : ', ');
}

export const messages = {
  template_unbalanced: {
    zh: '模板中有未闭合的标记。每个 {{ 都要有 }}，每个 {{#字段}} 都要有 {{/字段}}',
    en: 'A tag is not closed. Each {{ needs }}, and each {{#field}} needs {{/field}}.',
  },
  template_field_invalid: {
    zh: ({ name }) => `“${name}”不能作为字段。请写成 {{字段名}}，字段名只用文字和数字，最多 30 个字`,
    en: ({ name }) => `"${name}" cannot be a field. Write {{Field name}}, with up to 30 letters and digits.`,
  },
  template_too_many_fields: {
    zh: ({ maxCount }) => `一份模板最多使用 ${maxCount} 处字段`,
    en: ({ maxCount }) => `A template can use fields in at most ${maxCount} places.`,
  },
  template_kind_fixed: { zh: '内置模板的类型不能修改', en: 'The type of a built-in template cannot change.' },
  document_company_incomplete: {
    zh: ({ fields }) => `公司信息缺少：${joinFieldNames(fields, 'zh')}。请管理员在公司设置中补充`,
    en: ({ fields }) => `Company settings lack: ${joinFieldNames(fields, 'en')}. An Admin can add them.`,
  },
  document_record_incomplete: {
    zh: ({ name, fields }) => `${name}的资料缺少：${joinFieldNames(fields, 'zh')}`,
    en: ({ name, fields }) => `The record of ${name} lacks: ${joinFieldNames(fields, 'en')}.`,
  },
  document_draft_incomplete: {
    zh: ({ fields }) => `这份文件还需填写：${joinFieldNames(fields, 'zh')}`,
    en: ({ fields }) => `This document still needs: ${joinFieldNames(fields, 'en')}.`,
  },
  document_too_long: {
    zh: '文件超过 3 万字或 1000 段，请精简内容',
    en: 'The document has over 30,000 characters or 1,000 paragraphs. Shorten it.',
  },
  document_phone_missing: {
    zh: ({ name }) => `${name}没有手机号，无法接收签署通知`,
    en: ({ name }) => `${name} has no mobile number to receive the signing request.`,
  },
  contract_requires_employee: {
    zh: '劳动合同只能发给本公司员工',
    en: 'A labour contract can be sent only to an employee.',
  },
  term_end_before_start: {
    zh: ({ termStart }) => `结束日期不能早于开始日期（${formatDate(termStart, 'zh')}）`,
    en: ({ termStart }) => `The end date cannot be before the start date, ${formatDate(termStart, 'en')}.`,
  },
  probation_outside_term: {
    zh: '试用期必须在合同期限之内',
    en: 'Probation must lie within the contract term.',
  },
  probation_for_parttime: {
    zh: '非全日制用工依法不得约定试用期',
    en: 'The law allows no probation for part-time work.',
  },
  probation_for_short_term: {
    zh: '合同期限不满 3 个月，依法不得约定试用期',
    en: 'The law allows no probation in a contract of under 3 months.',
  },
  probation_too_long: {
    zh: ({ maxMonths, latestEnd }) =>
      `按这份合同的期限，试用期依法最长 ${maxMonths} 个月，即最晚到${formatDate(latestEnd, 'zh')}`,
    en: ({ maxMonths, latestEnd }) =>
      `The law sets a ${maxMonths}-month limit on probation for this term, so it must end by ${formatDate(latestEnd, 'en')}.`,
  },
  probation_repeated: {
    zh: '该员工的另一份合同已约定试用期，依法只能约定一次',
    en: 'Another contract with this person has a probation, and the law allows only one.',
  },
  signed_date_in_future: { zh: '签署日期不能晚于今天', en: 'The signing date cannot be after today.' },
  document_is_draft: {
    zh: '这份文件尚未发出，或已被撤回',
    en: 'This document has not been sent, or was withdrawn.',
  },
  document_is_sent: {
    zh: '这份文件已发出，正在等待签署。如需修改请先撤回',
    en: 'This document has been sent and awaits a signature. Withdraw it to change it.',
  },
  document_is_signed: {
    zh: '这份文件已签署，不能再更改',
    en: 'This document is signed and cannot be changed.',
  },
  document_is_voided: { zh: '这份文件已作废', en: 'This document has been voided.' },
  document_already_reminded: { zh: '今天已经提醒过了，请明天再试', en: 'A reminder was already sent today.' },
  document_signer_required: {
    zh: '只有本人可以签署这份文件',
    en: 'Only its recipient can sign this document.',
  },
  document_changed: {
    zh: '文件内容已更新，请重新打开阅读后再签署',
    en: 'This document has changed. Open and read it again before signing.',
  },
  signature_unreadable: {
    zh: '没有识别到签名，请重新书写',
    en: 'No signature could be read. Draw it again.',
  },
  document_batch_empty: {
    zh: '该部门没有可以接收这份文件的员工',
    en: 'Nobody in this department can receive this document.',
  },

  sms_signing_request: {
    zh: ({ companyName, title }) =>
      `【灵班】${companyName}请你签署《${title}》。请用本手机号登录灵班，在“我的文件”中查看。`,
    en: ({ companyName, ...document }) =>
      `[Lingban] ${companyName} asks you to sign "${formatDocumentTitle(document, 'en')}". Sign in to Lingban with this number and open My documents.`,
  },
  sms_signing_code: {
    zh: ({ code, title }) =>
      `【灵班】验证码 ${code}，用于签署《${title}》，5 分钟内有效。请勿告诉任何人，包括公司人员。`,
    en: ({ code, ...document }) =>
      `[Lingban] ${code} is your code to sign "${formatDocumentTitle(document, 'en')}". It is valid for 5 minutes. Do not share it, even with your employer.`,
  },
  notification_document_sent_title: { zh: '有文件待你签署', en: 'A document needs your signature' },
  notification_document_sent_body: {
    zh: ({ title }) => `请阅读并签署《${title}》`,
    en: document => `Read and sign "${formatDocumentTitle(document, 'en')}".`,
  },
  notification_document_withdrawn_title: { zh: '文件已撤回', en: 'Document withdrawn' },
  notification_document_withdrawn_body: {
    zh: ({ title }) => `《${title}》已撤回，无需签署`,
    en: document => `You no longer need to sign "${formatDocumentTitle(document, 'en')}".`,
  },
  notification_document_voided_title: { zh: '文件已作废', en: 'Document voided' },
  notification_document_voided_body: {
    zh: ({ title }) => `《${title}》已被公司作废，你仍可查看和下载`,
    en: document =>
      `The company voided "${formatDocumentTitle(document, 'en')}". You can still read and download it.`,
  },
  notification_document_signed_title: { zh: '文件已签署', en: 'Document signed' },
  notification_document_signed_body: {
    zh: ({ name, title }) => `${name}已签署《${title}》`,
    en: ({ name, ...document }) => `${name} signed "${formatDocumentTitle(document, 'en')}".`,
  },

  task_unsigned_contracts: { zh: '待签合同', en: 'Unsigned contracts' },
  task_unsigned_contracts_detail: {
    zh: ({ sentAt }) => (sentAt ? `${formatMonthDay(toBusinessDate(sentAt), 'zh')}已发出` : '草稿，尚未发出'),
    en: ({ sentAt }) => (sentAt ? `Sent ${formatMonthDay(toBusinessDate(sentAt), 'en')}` : 'Not sent yet'),
  },

  verification_title: { zh: '文件验证', en: 'Document check' },
  verification_code_unknown: {
    zh: '没有这个编号的文件，请核对二维码',
    en: 'No document has this number. Check the QR code.',
  },
  verification_status_sent: { zh: '已签发，本人尚未签署', en: 'Issued, and not signed yet' },
  verification_status_signed: { zh: '已签署', en: 'Signed' },
  verification_status_voided: { zh: '已作废', en: 'Voided' },
  verification_status_withdrawn: { zh: '已在签署前撤回', en: 'Withdrawn before signing' },
  verification_code: { zh: '文件编号', en: 'Number' },
  verification_issuer: { zh: '签发单位', en: 'Issued by' },
  verification_kind: { zh: '类型', en: 'Type' },
  verification_kind_contract: { zh: '劳动合同', en: 'Labour contract' },
  verification_kind_certificate: { zh: '证明', en: 'Certificate' },
  verification_kind_confirmation: { zh: '确认书', en: 'Confirmation' },
  verification_kind_other: { zh: '其他文件', en: 'Other document' },
  verification_sentAt: { zh: '签发时间', en: 'Issued on' },
  verification_signedAt: { zh: '签署时间', en: 'Signed on' },
  verification_voidedAt: { zh: '作废时间', en: 'Voided on' },
  verification_signedSha256: { zh: '签署后的文件', en: 'The signed file' },
  verification_originalSha256: { zh: '签署前的原文', en: 'The original, before signing' },
  verification_hint: {
    zh: '你手中 PDF 的 SHA-256 与上面一致，才说明内容未被改动。本页不是持牌电子认证机构的认证。',
    en: 'Your PDF is unchanged only if its SHA-256 matches one above. This page is not a certification by a licensed authority.',
  },

  audit_document_template_saved: { zh: '保存文件模板', en: 'Saved a document template' },
  audit_document_template_restored: { zh: '恢复内置模板', en: 'Restored a built-in template' },
  audit_document_template_deleted: { zh: '删除文件模板', en: 'Deleted a document template' },
  audit_document_uploaded: { zh: '归档纸质文件', en: 'Filed a paper document' },
  audit_document_drafted: { zh: '起草文件', en: 'Drafted a document' },
  audit_document_edited: { zh: '修改文件草稿', en: 'Edited a draft document' },
  audit_document_deleted: { zh: '删除文件草稿', en: 'Deleted a draft document' },
  audit_document_sent: { zh: '发起签署', en: 'Sent a document for signing' },
  audit_document_reminded: { zh: '提醒签署', en: 'Sent a signing reminder' },
  audit_document_withdrawn: { zh: '撤回文件', en: 'Withdrew a document' },
  audit_document_signed: { zh: '签署文件', en: 'Signed a document' },
  audit_document_downloaded: { zh: '查看或下载文件', en: 'Opened or downloaded a document' },
  audit_document_voided: { zh: '作废文件', en: 'Voided a document' },
  audit_document_batch_created: { zh: '批量起草文件', en: 'Drafted a batch of documents' },
  audit_document_batch_deleted: { zh: '批量删除文件草稿', en: 'Deleted the drafts of a batch' },
  audit_field_termStart: { zh: '开始日期', en: 'Start date' },
  audit_field_termEnd: { zh: '结束日期', en: 'End date' },
  audit_field_probationEnd: { zh: '试用期截止日期', en: 'Last day of probation' },
  audit_field_voidReason: { zh: '作废原因', en: 'Reason' },
  audit_field_documentCount: { zh: '份数', en: 'Documents' },
};
