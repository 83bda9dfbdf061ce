export const messages = {
  code_incorrect: { zh: '验证码不正确或已过期', en: 'The code is wrong or has expired.' },
  phone_locked: {
    zh: ({ minuteCount }) => `验证码输错次数过多，请 ${minuteCount} 分钟后再试`,
    en: ({ minuteCount }) => `Too many wrong codes. Try again in ${minuteCount} min.`,
  },
  too_many_codes: {
    zh: '验证码发送次数过多，请一小时后再试',
    en: 'Too many codes were sent. Try again in an hour.',
  },
  sms_unavailable: {
    zh: '短信发送失败，请稍后重试',
    en: 'The text message could not be sent. Try again shortly.',
  },
  id_number_suffix_required: {
    zh: '你已很久没有登录，请输入证件号码后 6 位',
    en: 'You have not signed in for a long time. Enter the last 6 characters of your ID number.',
  },
  id_number_suffix_incorrect: {
    zh: '证件号码后 6 位不正确',
    en: 'These are not the last 6 characters of your ID number.',
  },
  invitation_invalid: {
    zh: '邀请码无效、已过期，或不是发给这个手机号的',
    en: 'This invitation code is wrong, has expired or was sent to another phone number.',
  },
  admin_required: {
    zh: '只有管理员可以设置管理员和人事账号',
    en: 'Only an Admin can grant or change Admin and HR access.',
  },
  employee_already_linked: { zh: '该员工已有登录账号', en: 'This employee already has an account.' },
  phone_already_member: {
    zh: ({ phone }) => `${phone} 已是公司成员`,
    en: ({ phone }) => `${phone} is already a member of this company.`,
  },
  sms_sign_in_code: {
    zh: ({ code }) => `【灵班】登录验证码 ${code}，5 分钟内有效。请勿告诉他人。`,
    en: ({ code }) => `[Lingban] Your sign-in code is ${code}. It is valid for 5 minutes. Do not share it.`,
  },
  sms_invitation: {
    zh: ({ companyName, code }) =>
      `【灵班】${companyName}邀请你加入。用本手机号登录灵班并输入邀请码 ${code}，7 天内有效。`,
    en: ({ companyName, code }) =>
      `[Lingban] ${companyName} invites you. Sign in to Lingban with this number and enter ${code} within 7 days.`,
  },
  audit_company_created: { zh: '创建公司', en: 'Created the company' },
  audit_invitation_created: { zh: '发出邀请', en: 'Sent an invitation' },
  audit_invitation_accepted: { zh: '接受邀请', en: 'Accepted an invitation' },
};
