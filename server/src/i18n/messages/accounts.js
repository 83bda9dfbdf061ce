const ROLE_NAMES = {
  admin: { zh: '管理员', en: 'Admin' },
  hr: { zh: '人事', en: 'HR' },
  interviewer: { zh: '面试官', en: 'Interviewer' },
  employee: { zh: '员工', en: 'Employee' },
  leader: { zh: '团长', en: 'Group leader' },
};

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
  last_admin: {
    zh: '公司至少要保留一位未在办理离职的管理员，请先把其他成员设为管理员',
    en: 'The company needs at least one Admin who is not leaving. Make another member an Admin first.',
  },
  name_from_employee_record: {
    zh: '你的姓名来自员工档案，请联系人事修改',
    en: 'Your name comes from your employee record. Ask HR to change it.',
  },
  phone_unchanged: { zh: '这就是你当前的手机号', en: 'This is already your number.' },
  phone_taken_in_company: {
    zh: ({ companyName }) => `该手机号已是${companyName}的成员`,
    en: ({ companyName }) => `This number already belongs to a member of ${companyName}.`,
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
  sms_phone_change_code: {
    zh: ({ code }) => `【灵班】更换手机号的验证码 ${code}，5 分钟内有效。请勿告诉他人。`,
    en: ({ code }) =>
      `[Lingban] Your code to change your number is ${code}. It is valid for 5 minutes. Do not share it.`,
  },
  sms_phone_changed: {
    zh: ({ maskedPhone }) =>
      `【灵班】你的登录手机号已改为 ${maskedPhone}。如非本人操作，请立即联系公司管理员。`,
    en: ({ maskedPhone }) =>
      `[Lingban] Your sign-in number is now ${maskedPhone}. If you did not change it, tell your company's Admin at once.`,
  },
  sms_invitation: {
    zh: ({ companyName, code }) =>
      `【灵班】${companyName}邀请你加入。用本手机号登录灵班并输入邀请码 ${code}，7 天内有效。`,
    en: ({ companyName, code }) =>
      `[Lingban] ${companyName} invites you. Sign in to Lingban with this number and enter ${code} within 7 days.`,
  },
  notification_role_changed_title: { zh: '你的角色已变更', en: 'Your role has changed' },
  notification_role_changed_body: {
    zh: ({ role }) => `你现在的角色是${ROLE_NAMES[role].zh}。`,
    en: ({ role }) => `Your role is now ${ROLE_NAMES[role].en}.`,
  },
  audit_company_created: { zh: '创建公司', en: 'Created the company' },
  audit_invitation_created: { zh: '发出邀请', en: 'Sent an invitation' },
  audit_invitation_accepted: { zh: '接受邀请', en: 'Accepted an invitation' },
  audit_invitation_revoked: { zh: '撤销邀请', en: 'Revoked an invitation' },
  audit_company_updated: { zh: '修改公司设置', en: 'Changed the company settings' },
  audit_user_access_changed: { zh: '修改成员权限', en: "Changed a member's access" },
  audit_user_removed: { zh: '移除成员', en: 'Removed a member' },
  audit_user_renamed: { zh: '修改显示名称', en: 'Changed their display name' },
  audit_user_phone_changed: { zh: '更换登录手机号', en: 'Changed their sign-in number' },
  audit_field_company_name: { zh: '公司名称', en: 'Company name' },
  audit_field_company_taxId: { zh: '统一社会信用代码', en: 'Tax ID' },
  audit_field_company_address: { zh: '地址', en: 'Address' },
  audit_field_company_legalRepresentative: { zh: '法定代表人', en: 'Legal representative' },
  audit_field_company_language: { zh: '公司默认语言', en: 'Company language' },
  audit_field_invitation_phone: { zh: '手机号', en: 'Mobile number' },
  audit_field_invitation_role: { zh: '角色', en: 'Role' },
  audit_field_user_role: { zh: '角色', en: 'Role' },
  audit_field_user_employeeName: { zh: '员工档案', en: 'Employee record' },
  audit_field_user_name: { zh: '显示名称', en: 'Display name' },
  audit_field_user_phone: { zh: '手机号', en: 'Mobile number' },
  audit_value_language_zh: { zh: '简体中文', en: 'Chinese' },
  audit_value_language_en: { zh: '英文', en: 'English' },
  audit_value_role_admin: ROLE_NAMES.admin,
  audit_value_role_hr: ROLE_NAMES.hr,
  audit_value_role_interviewer: ROLE_NAMES.interviewer,
  audit_value_role_employee: ROLE_NAMES.employee,
  audit_value_role_leader: ROLE_NAMES.leader,
  audit_value_true: { zh: '是', en: 'Yes' },
  audit_value_false: { zh: '否', en: 'No' },
};
