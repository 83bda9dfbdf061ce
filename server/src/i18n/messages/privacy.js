import { describeRetainedData } from '@lingban/domain/privacy/retentionTexts';

function listRetainedTexts(retainedData, language) {
  return retainedData.map(data => describeRetainedData(data, language));
}

export const messages = {
  closed_account_name: { zh: '已注销用户', en: 'Closed account' },
  closure_last_admin: {
    zh: '你是公司唯一的管理员，公司还有其他人员或没办完的付款、离职手续。请先在“成员与权限”中指定另一位管理员。',
    en: 'You are the only Admin, and the company still has other people or unfinished payments or exits. First make someone else an Admin under Members and roles.',
  },
  closure_payout_account_required: {
    zh: '公司还要向你付款，注销后只能付到银行卡或支付宝。请先添加其中一种收款账户，或等款项结清后再注销。已离职的请联系人事添加。',
    en: 'The company still has to pay you, and after closing it can pay only to a bank card or Alipay. Add one of them first, or wait until you have been paid in full. If you have left, ask HR to add it.',
  },
  candidate_not_erasable: {
    zh: '只能删除已标记为不合适的候选人的资料。',
    en: "Only a rejected candidate's data can be deleted.",
  },

  sms_closure_code: {
    zh: ({ code }) => `【灵班】你正在注销账号，验证码 ${code}，5 分钟内有效。注销后无法恢复，请勿告诉他人。`,
    en: ({ code }) =>
      `[Lingban] ${code} is your code to close your account, which cannot be undone. It is valid for 5 minutes. Do not share it.`,
  },
  sms_account_closed: {
    zh: ({ companyName, retainedData }) => {
      const texts = listRetainedTexts(retainedData, 'zh').map(({ title, period }) => `${title}：${period}。`);
      return `【灵班】你在${companyName}的账号已注销。${texts.join('') || '你的个人信息已删除。'}`;
    },
    en: ({ companyName, retainedData }) => {
      const texts = listRetainedTexts(retainedData, 'en').map(({ title, period }) => `${title}: ${period}.`);
      return `[Lingban] Your account at ${companyName} is closed. ${texts.join(' ') || 'Your personal data has been deleted.'}`;
    },
  },

  notification_account_closed_title: {
    zh: ({ name }) => `${name}注销了账号`,
    en: ({ name }) => `${name} closed their account`,
  },
  notification_account_closed_body: {
    zh: '此人不能再在应用里打卡或签署文件。注销不等于离职，工资仍须照常支付。',
    en: 'They can no longer clock in or sign in the app. This is not a resignation, and their wages are still due.',
  },
  notification_payout_consent_withdrawn_title: {
    zh: ({ name }) => `${name}撤回了收款账户的使用同意`,
    en: ({ name }) => `${name} withdrew consent for their payout accounts`,
  },
  notification_payout_consent_withdrawn_body: {
    zh: '收款账户已删除。请在下次发薪前和本人商量付款方式。',
    en: 'The accounts have been deleted. Agree on how to pay them before the next payday.',
  },

  audit_account_closed: { zh: '注销账号', en: 'Account closed' },
  audit_candidate_erased: { zh: '删除候选人资料', en: "Candidate's data deleted" },
  audit_consent_withdrawn: { zh: '撤回同意', en: 'Consent withdrawn' },
  audit_field_consentKind: { zh: '信息', en: 'Data' },
  audit_value_consentKind_location: { zh: '位置', en: 'Location' },
  audit_value_consentKind_id_number: { zh: '证件号码', en: 'ID number' },
  audit_value_consentKind_payout_account: { zh: '收款账户', en: 'Payout account' },
};
