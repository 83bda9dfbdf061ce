import { formatYuan } from '@lingban/domain/money';

export const messages = {
  alipay_channel_unavailable: {
    zh: '尚未连接支付宝，需由管理员在“发薪渠道”中添加商户信息',
    en: 'Alipay is not connected. An Admin can add it in Payment channels.',
  },
  wechat_channel_unavailable: {
    zh: '尚未连接微信支付，需由管理员在“发薪渠道”中添加商户信息',
    en: 'WeChat Pay is not connected. An Admin can add it in Payment channels.',
  },
  bank_channel_unavailable: {
    zh: '需要连接支付宝并开通“转账到银行卡”',
    en: "Needs Alipay's transfer to bank card product in Payment channels.",
  },
  payment_not_payable: {
    zh: '这些款项已经发放或正在发放中',
    en: 'These payments have been sent or are being sent.',
  },
  payment_not_failed: { zh: '只有发放失败的款项才能重试', en: 'Only a failed payment can be retried.' },
  payment_date_in_future: { zh: '付款日期不能晚于今天', en: 'The payment date cannot be in the future.' },
  payment_unresolved: {
    zh: ({ name }) => `给${name}的上一次转账仍可能到账。请勿另行付款，待支付平台确认后（约 10 分钟）再试`,
    en: ({ name }) =>
      `The earlier transfer to ${name} may still arrive. Do not pay another way until the provider confirms it, in about 10 minutes.`,
  },
  payment_batch_attempted: {
    zh: '已经发起转账、生成代发文件或登记付款，不能再作废',
    en: 'This cannot be voided, because a transfer was attempted, a bank file was created or a payment was recorded.',
  },
  merchant_has_unresolved_payments: {
    zh: ({ paymentCount }) => `还有 ${paymentCount} 笔转账未确认结果，确认之前不能更换或删除商户`,
    en: ({ paymentCount }) =>
      `The merchant cannot be changed or removed while transfers wait for a result (${paymentCount} now).`,
  },
  credential_missing: {
    zh: '首次连接时，密钥和证书都需要提供',
    en: 'Each key and certificate is needed the first time.',
  },
  credential_file_invalid: { zh: '这不是密钥或证书文件', en: 'This is not a key or certificate file.' },
  credential_not_private_key: {
    zh: '无法识别这个私钥。请使用未加密的 .pem 或 .txt 私钥',
    en: 'This is not a private key. Use the .pem or .txt key without a password.',
  },
  credential_not_public_key: {
    zh: '无法识别这个公钥。请使用 pub_key.pem',
    en: 'This is not a public key. Use pub_key.pem.',
  },
  credential_not_certificate: {
    zh: '无法识别这个证书。请使用 .crt 或 .pem 证书',
    en: 'This is not a certificate. Use the .crt or .pem certificate.',
  },
  credential_key_mismatch: {
    zh: '私钥与你的应用或商户证书不是一对',
    en: 'This private key does not belong to your app or merchant certificate.',
  },
  credential_not_alipay_certificate: {
    zh: '这里需要支付宝公钥证书 alipayCertPublicKey_RSA2.crt',
    en: "This field needs Alipay's own certificate, alipayCertPublicKey_RSA2.crt.",
  },
  payee_id_number_required: { zh: '请填写证件号码', en: 'Enter the ID number.' },
  wechat_link_expired: {
    zh: '链接已失效，请回到灵班重新获取',
    en: 'This link has expired. Get a new one in Lingban.',
  },

  bank_file_empty: { zh: '没有等待生成代发文件的款项', en: 'No payment is waiting for a bank file.' },
  bank_file_has_results: {
    zh: '这份文件已有银行结果。为避免重复付款，不能再次导出',
    en: 'This file already has results. It cannot be exported again, so that nobody is paid twice.',
  },
  bank_result_recorded: { zh: '这些款项的结果已经登记过', en: 'These payments already have a result.' },
  bank_return_not_sent: {
    zh: '只有已到账的款项才能登记退回',
    en: 'Only a paid line can be recorded as returned.',
  },
  bank_result_unmatched: {
    zh: '代发文件中没有账号和金额都相同的款项',
    en: 'The bank file has no line with this account and amount.',
  },
  bank_result_repeated: {
    zh: '相同账号和金额的行数多于代发文件，请向银行核实是否重复付款',
    en: 'This account and amount appear more often than in the bank file. Ask the bank whether it paid twice.',
  },
  bank_result_ambiguous: {
    zh: '多笔款项的账号和金额相同，无法区分。请删除这些行，再手动登记它们的结果',
    en: 'Several lines have this account and amount. Delete these rows and record their results by hand.',
  },
  bank_result_conflict: {
    zh: '与已登记的结果相反，请向银行核实',
    en: 'This contradicts the result already recorded. Check with the bank.',
  },
  bank_result_other_file: {
    zh: '备注中的编号属于另一份代发文件',
    en: 'The code in this remark belongs to another bank file.',
  },
  bank_result_has_errors: {
    zh: ({ rowNumber, columnName, message }) =>
      `未导入任何结果。第 ${rowNumber} 行“${columnName}”：${message}`,
    en: ({ rowNumber, columnName, message }) =>
      `Nothing was imported. Row ${rowNumber}, "${columnName}": ${message}`,
  },

  notification_payment_sent_title: { zh: '款项已发放', en: 'You have been paid' },
  notification_payment_sent_body: {
    zh: ({ title, amount }) => `${title}：${formatYuan(amount)}`,
    en: ({ title, amount }) => `${title}: ${formatYuan(amount)}`,
  },
  notification_payment_confirmation_title: { zh: '请到微信确认收款', en: 'Accept your payment in WeChat' },
  notification_payment_confirmation_body: {
    zh: ({ title, amount }) => `${title}：${formatYuan(amount)}，24 小时内有效`,
    en: ({ title, amount }) => `${title}: ${formatYuan(amount)}. Accept it within 24 hours.`,
  },
  notification_payment_returned_title: { zh: '银行退回了一笔款项', en: 'The bank returned a payment' },
  notification_payment_returned_body: {
    zh: ({ name, title, amount }) => `${name}的${title} ${formatYuan(amount)} 未到账，请核对银行卡后重试`,
    en: ({ name, title, amount }) =>
      `${name} did not receive ${formatYuan(amount)} for ${title}. Check the account and retry.`,
  },
  sms_payment_confirmation: {
    zh: ({ title, amount, url }) =>
      `【灵班】${title} ${formatYuan(amount)} 待收款，请在 24 小时内用微信打开 ${url}`,
    en: ({ title, amount, url }) =>
      `[Lingban] ${title}: ${formatYuan(amount)} is waiting. Open this in WeChat within 24 hours: ${url}`,
  },
  sms_wechat_linked: {
    zh: ({ companyName }) => `【灵班】你在${companyName}绑定了收款微信。如非本人操作，请立即联系人事。`,
    en: ({ companyName }) =>
      `[Lingban] A WeChat account was linked for your payments from ${companyName}. If this was not you, tell HR now.`,
  },
  sms_payee_account_changed: {
    zh: '【灵班】你的收款账户已变更。如非本人操作，请立即联系公司。',
    en: '[Lingban] Your payout account was changed. If this was not you, tell the company now.',
  },

  page_wechat_payer: { zh: '付款方', en: 'From' },
  page_wechat_payee: { zh: '收款人', en: 'To' },
  page_wechat_purpose: { zh: '用途', en: 'For' },
  page_wechat_amount: { zh: '金额', en: 'Amount' },
  page_wechat_required: {
    zh: '请用最新版微信打开本页面。',
    en: 'Open this page in the latest version of WeChat.',
  },
  page_wechat_link_title: { zh: '绑定收款微信', en: 'Link WeChat for payments' },
  page_wechat_link_hint: {
    zh: '请用收款人本人实名认证的微信打开本页面。灵班只获取用于转账的微信标识，不读取昵称、头像或好友。',
    en: "Open this page in the payee's own verified WeChat. Lingban receives only an identifier for transfers, not your name, photo or contacts.",
  },
  page_wechat_link_action: { zh: '绑定这个微信', en: 'Link this WeChat' },
  page_wechat_link_done: {
    zh: '绑定成功，可以回到灵班了。',
    en: 'WeChat is linked. You can go back to Lingban.',
  },
  page_wechat_link_failed: {
    zh: '微信授权没有成功。请再试一次，仍不成功请联系公司管理员。',
    en: "WeChat did not authorize the link. Try again, or tell your company's Admin.",
  },
  page_wechat_transfer_title: { zh: '微信收款', en: 'WeChat payment' },
  page_wechat_transfer_action: { zh: '确认收款', en: 'Accept payment' },
  page_wechat_transfer_sent: { zh: '已存入你的微信零钱。', en: 'The money is in your WeChat balance.' },
  page_wechat_transfer_failed: {
    zh: '这笔转账已过期或未能完成。请在灵班查看最新状态，或联系人事。',
    en: 'This transfer expired or could not be completed. See its status in Lingban, or ask HR.',
  },

  audit_payments_started: { zh: '发起付款', en: 'Started payments' },
  audit_payments_recorded_external: { zh: '登记线下付款', en: 'Recorded payments made outside the app' },
  audit_bank_file_created: { zh: '生成银行代发文件', en: 'Created a bank file' },
  audit_bank_file_exported: {
    zh: '导出银行代发文件（含完整账号）',
    en: 'Exported a bank file with full account numbers',
  },
  audit_bank_payments_withdrawn: { zh: '撤回银行代发', en: 'Withdrew bank payments' },
  audit_bank_results_recorded: { zh: '登记银行结果', en: 'Recorded bank results' },
  audit_alipay_merchant_saved: { zh: '保存支付宝商户信息', en: 'Saved the Alipay credentials' },
  audit_alipay_merchant_removed: { zh: '删除支付宝商户信息', en: 'Removed the Alipay credentials' },
  audit_wechat_merchant_saved: { zh: '保存微信支付商户信息', en: 'Saved the WeChat Pay credentials' },
  audit_wechat_merchant_removed: { zh: '删除微信支付商户信息', en: 'Removed the WeChat Pay credentials' },
  audit_wechat_linked: { zh: '绑定收款微信', en: 'Linked WeChat for payments' },
  audit_wechat_unlinked: { zh: '解绑收款微信', en: 'Unlinked WeChat' },
  audit_payee_profile_saved: { zh: '保存收款信息', en: 'Saved payee details' },
  audit_field_payment_batch_channel: { zh: '发放方式', en: 'Channel' },
  audit_field_payment_batch_payeeName: { zh: '收款人', en: 'Payee' },
  audit_field_payment_batch_paymentCount: { zh: '笔数', en: 'Payments' },
  audit_field_payment_batch_amount: { zh: '金额', en: 'Amount' },
  audit_field_payment_batch_note: { zh: '说明', en: 'Note' },
  audit_field_payment_batch_sentCount: { zh: '成功笔数', en: 'Paid' },
  audit_field_payment_batch_failedCount: { zh: '失败笔数', en: 'Not paid' },
  audit_field_merchant_account_appId: { zh: 'AppID', en: 'App ID' },
  audit_field_merchant_account_merchantId: { zh: '商户号', en: 'Merchant ID' },
  audit_field_merchant_account_publicKeyId: { zh: '公钥 ID', en: 'Public key ID' },
  audit_field_merchant_account_transferScene: { zh: '转账场景', en: 'Transfer scene' },
  audit_field_merchant_account_transferSceneId: { zh: '转账场景 ID', en: 'Transfer scene ID' },
  audit_field_merchant_account_isBankCardEnabled: { zh: '转账到银行卡', en: 'Transfers to bank cards' },
  audit_field_merchant_account_transferLimit: { zh: '单笔限额', en: 'Limit per transfer' },
  audit_field_merchant_account_payeeDailyLimit: { zh: '每人每日限额', en: 'Limit per person per day' },
  audit_field_payee_profile_legalName: { zh: '真实姓名', en: 'Legal name' },
  audit_field_payee_profile_idType: { zh: '证件类型', en: 'ID type' },
  audit_field_payee_profile_idNumber: { zh: '证件号码', en: 'ID number' },
  audit_field_payee_profile_alipayAccount: { zh: '支付宝账号', en: 'Alipay account' },
  audit_field_payee_profile_bankAccount: { zh: '银行卡号', en: 'Bank account' },
  audit_field_payee_profile_bankName: { zh: '开户行', en: 'Bank' },
  audit_value_channel_alipay: { zh: '支付宝', en: 'Alipay' },
  audit_value_channel_wechat: { zh: '微信支付', en: 'WeChat Pay' },
  audit_value_channel_bank: { zh: '银行卡', en: 'Bank transfer' },
  audit_value_channel_bank_file: { zh: '银行代发文件', en: 'Bank file' },
};
