import { formatYuan } from '@lingban/domain/money';

function buildPayRateMessage(zhUnit, enUnit) {
  return {
    zh: ({ baseSalary }) => `${formatYuan(baseSalary)}/${zhUnit}`,
    en: ({ baseSalary }) => `${formatYuan(baseSalary)} ${enUnit}`,
  };
}

export const messages = {
  application_link_invalid: {
    zh: '这个应聘链接无效，请重新扫码或联系招聘方',
    en: 'This application link is not valid. Scan the code again, or ask the company.',
  },
  application_not_found: {
    zh: '这个手机号还没有应聘该职位',
    en: 'This number has not applied for this position.',
  },
  candidate_session_ended: {
    zh: '验证已过期，请重新获取验证码',
    en: 'Your session has ended. Get a new code to continue.',
  },
  position_closed: { zh: '该职位已停止招聘', en: 'This position is closed to new applications.' },
  interview_sign_in_closed: { zh: '请在面试当天签到', en: 'You can sign in on the day of the interview.' },
  offer_changed: {
    zh: '录用通知已有变动，请查看最新内容',
    en: 'The offer has changed. Check its current status below.',
  },
  offer_not_accepted: {
    zh: '请先接受录用通知，再填写入职资料',
    en: 'Accept the offer before you enter your details.',
  },
  onboarding_details_closed: {
    zh: '入职资料已归档，如需修改请联系人事',
    en: 'Your details are on file. Ask HR to change them.',
  },
  onboarding_id_number_refused: {
    zh: '无法保存这个证件号码，请核对或联系人事',
    en: 'This ID number cannot be saved. Check it, or contact HR.',
  },

  application_field_name: { zh: '姓名', en: 'Full name' },
  application_field_phone: { zh: '手机号', en: 'Mobile number' },
  application_field_introduction: {
    zh: '工作经历和可到岗时间（选填）',
    en: 'Your experience and when you can start (optional)',
  },
  application_field_resume: { zh: '简历（选填）', en: 'Résumé (optional)' },
  application_field_consent: {
    zh: ({ companyName }) => `我同意${companyName}保存以上信息，用于本次招聘并通过短信或电话联系我。`,
    en: ({ companyName }) =>
      `I agree that ${companyName} keeps these details to consider my application and to contact me.`,
  },
  application_field_code: { zh: '验证码', en: 'Code' },
  application_field_note: { zh: '想对面试官说的话', en: 'Your note to the interviewers' },
  application_field_idNumber: { zh: '证件号码', en: 'ID number' },
  application_field_idNumberConsent: {
    zh: ({ companyName }) =>
      `我单独同意${companyName}加密保存我的证件号码，用于签订合同、缴纳社保和申报个税。`,
    en: ({ companyName }) =>
      `I agree that ${companyName} stores my ID number, encrypted, for my contract, social insurance and tax.`,
  },
  application_field_address: { zh: '现住址', en: 'Home address' },
  application_field_bankAccount: {
    zh: '工资卡号（可稍后提供）',
    en: 'Bank account for pay (can be given later)',
  },
  application_field_bankName: { zh: '开户银行（选填）', en: 'Bank name (optional)' },
  application_field_bankAccountConsent: {
    zh: ({ companyName }) => `我单独同意${companyName}加密保存我的银行卡号，并在发薪时提供给银行或支付机构。`,
    en: ({ companyName }) =>
      `I agree that ${companyName} stores my bank account, encrypted, and passes it to the bank or payment provider to pay me.`,
  },
  application_field_emergencyContactName: { zh: '紧急联系人', en: "Emergency contact's name" },
  application_field_emergencyContactPhone: { zh: '紧急联系人手机号', en: "Emergency contact's mobile" },

  application_form_title: { zh: '应聘登记', en: 'Apply' },
  application_resume_hint: {
    zh: 'PDF、Word 或照片，不超过 20 MB',
    en: 'A PDF, Word file or photo, up to 20 MB',
  },
  application_resume_again: {
    zh: '如需上传简历，请重新选择文件',
    en: 'If you chose a file, choose it again.',
  },
  application_privacy_notice: { zh: '隐私政策', en: 'Privacy notice' },
  application_submit: { zh: '提交申请', en: 'Send application' },
  application_received: {
    zh: '提交成功，感谢你的申请',
    en: 'Thank you. Your application has been received.',
  },
  application_next_steps: {
    zh: '面试邀请和录用通知会通过短信发给你。',
    en: 'An interview invitation or an offer comes by SMS.',
  },
  application_repeat_hint: {
    zh: '同一手机号重复提交时，以第一次为准。',
    en: 'If a number applies more than once, its first application counts.',
  },
  application_continue_title: { zh: '已经申请过？', en: 'Already applied?' },
  application_continue_hint: {
    zh: '面试签到、回复录用通知或填写入职资料。',
    en: 'Sign in for your interview, answer your offer or enter your details.',
  },
  application_continue: { zh: '查看我的申请', en: 'Open my application' },
  application_phone_hint: {
    zh: '请输入应聘时填写的手机号，我们会发送验证码。',
    en: 'Enter the number that you applied with, and we will text you a code.',
  },
  application_send_code: { zh: '获取验证码', en: 'Get the code' },
  application_not_applied: { zh: '我还没有申请', en: 'I have not applied yet' },
  application_code_sent: {
    zh: ({ phone }) => `验证码已发送至 ${phone}，5 分钟内有效。`,
    en: ({ phone }) => `We sent a code to ${phone}. It is valid for 5 minutes.`,
  },
  application_verify: { zh: '继续', en: 'Continue' },
  application_resend_code: { zh: '重新发送', en: 'Send a new code' },
  application_change_phone: { zh: '换一个手机号', en: 'Use another number' },
  application_sign_out: { zh: '退出', en: 'Log out' },

  application_stage_applied: {
    zh: '你的申请已收到，有进展会短信通知你。',
    en: 'We have your application, and will text you about the next step.',
  },
  application_stage_interview: { zh: '你已进入面试环节。', en: 'You are at the interview stage.' },
  application_stage_hired: {
    zh: '欢迎加入！请用本手机号登录灵班 App，签合同、打卡和查看工资条。',
    en: 'Welcome! Sign in to the Lingban app with this number for your contract, clock-ins and payslips.',
  },
  application_stage_rejected: {
    zh: '本次应聘已结束，感谢你的关注。',
    en: 'This application has ended. Thank you for your interest.',
  },

  application_interview_title: { zh: '面试', en: 'Interview' },
  application_interview_time: { zh: '时间', en: 'Time' },
  application_interview_place: { zh: '地点', en: 'Place' },
  application_interview_sign_in: { zh: '我已到达，签到', en: 'I have arrived' },
  application_interview_signed_in: {
    zh: ({ signInTime }) => `已于 ${signInTime} 签到`,
    en: ({ signInTime }) => `Signed in at ${signInTime}`,
  },
  application_interview_note_add: { zh: '填写面试留言', en: 'Leave a note' },
  application_interview_note_edit: { zh: '修改留言', en: 'Change my note' },
  application_interview_note_submit: { zh: '保存留言', en: 'Save note' },
  application_interview_note_saved: { zh: '我的留言', en: 'Your note' },

  application_offer_title: { zh: '录用通知', en: 'Offer' },
  application_offer_sent: {
    zh: '你收到了录用通知，请查看并回复。',
    en: 'You have an offer. Read it and reply.',
  },
  application_offer_accepted: { zh: '你已接受录用通知。', en: 'You have accepted the offer.' },
  application_offer_declined: { zh: '你已婉拒录用通知。', en: 'You have declined the offer.' },
  application_offer_pay: { zh: '税前工资', en: 'Pay before tax' },
  application_offer_pay_monthly: buildPayRateMessage('月', 'a month'),
  application_offer_pay_daily: buildPayRateMessage('天', 'a day'),
  application_offer_pay_hourly: buildPayRateMessage('小时', 'an hour'),
  application_offer_start: { zh: '入职日期', en: 'Start date' },
  application_offer_city: { zh: '城市', en: 'City' },
  application_offer_accept: { zh: '接受录用', en: 'Accept the offer' },
  application_offer_decline: { zh: '不打算入职', en: 'I do not want this job' },
  application_offer_decline_hint: {
    zh: '婉拒后不能再接受这份录用通知，已填写的入职资料会被删除。',
    en: 'You cannot accept this offer afterwards, and any details you gave for it are deleted.',
  },
  application_offer_decline_confirm: { zh: '确认婉拒', en: 'Decline the offer' },

  application_details_title: { zh: '入职资料', en: 'Your details' },
  application_details_hint: {
    zh: '这些内容会写入合同，姓名请与证件保持一致。',
    en: 'These go into your contract, so write your name as on your ID.',
  },
  application_details_submit: { zh: '提交资料', en: 'Send my details' },
  application_details_received: { zh: '入职资料已提交', en: 'Your details have been received.' },
  application_details_correct: { zh: '修改资料', en: 'Correct my details' },
  application_details_correct_hint: {
    zh: '为保护你的信息，证件号码和银行卡号需要重新输入。',
    en: 'For your safety, enter your ID number and bank account again.',
  },
  application_not_given: { zh: '未填写', en: 'Not given' },
};
