import { formatInterviewTime } from '@lingban/domain/recruiting/interviews';

const CANDIDATE_SUMMARY = {
  zh: ({ name, positionTitle }) => `${name} · ${positionTitle}`,
  en: ({ name, positionTitle }) => `${name} · ${positionTitle}`,
};
const INTERVIEW_SUMMARY = {
  zh: interview => `${interview.positionTitle} · ${formatInterviewTime(interview, 'zh')}`,
  en: interview => `${interview.positionTitle} · ${formatInterviewTime(interview, 'en')}`,
};

export const messages = {
  position_has_no_department: {
    zh: ({ title }) => `“${title}”所属的部门已删除，请先为该职位选择部门`,
    en: ({ title }) =>
      `The department of "${title}" was deleted. Choose a department for the position first.`,
  },
  candidate_phone_taken: {
    zh: ({ name }) => `${name}已用这个手机号应聘该职位`,
    en: ({ name }) => `${name} has already applied for this position with this number.`,
  },
  candidate_already_hired: {
    zh: ({ name }) => `${name}已被录用，请到员工档案中处理`,
    en: ({ name }) => `${name} is already hired. Continue in the employee record.`,
  },
  candidate_already_rejected: {
    zh: ({ name }) => `${name}已标记为不合适，请先移回“已申请”`,
    en: ({ name }) => `${name} was rejected. Move them back to Applied first.`,
  },
  candidate_has_no_offer: {
    zh: ({ name }) => `请先向${name}发出录用通知`,
    en: ({ name }) => `Send ${name} an offer first.`,
  },
  offer_declined: {
    zh: ({ name }) => `${name}已婉拒录用通知，请重新发出后再录用`,
    en: ({ name }) => `${name} declined the offer. Send a new one before hiring.`,
  },
  rehire_needs_id_number: {
    zh: ({ name }) => `这个手机号属于已离职的${name}。请先让候选人填写证件号码，以便沿用原档案`,
    en: ({ name }) =>
      `This number belonged to ${name}, who has left. Have the candidate enter their ID number first, so that the record can be continued.`,
  },
  rehire_name_mismatch: {
    zh: ({ name, formerName }) => `${name}填写的证件号码属于已离职的${formerName}，请核对证件并更正`,
    en: ({ name, formerName }) =>
      `The ID number that ${name} gave belongs to ${formerName}, who has left. Check the ID, and correct the name or the number.`,
  },
  hire_already_withdrawn: {
    zh: ({ name }) => `${name}的录用已撤销，如需入职请办理重新入职`,
    en: ({ name }) => `The hire of ${name} was withdrawn. Rehire them instead.`,
  },
  onboarding_ended: { zh: '该员工没有进行中的入职办理', en: 'This person is not being onboarded.' },
  onboarding_work_started: {
    zh: ({ name }) => `${name}已到岗或已打卡，不能撤销录用。请确认到岗后办理离职，以便结清工资`,
    en: ({ name }) =>
      `${name} has started or clocked in, so the hire cannot be withdrawn. Confirm the arrival and record an exit, so that the work is paid.`,
  },
  onboarding_void_reason: { zh: '未到岗，已撤销录用', en: 'Did not start work; the hire was withdrawn' },

  interview_in_past: {
    zh: '这个时间已经过去，请选择之后的时间',
    en: 'This time has passed. Choose a later one.',
  },
  interview_overlaps: {
    zh: interview =>
      `${interview.interviewerName}在 ${formatInterviewTime(interview, 'zh')} 已安排面试${interview.candidateName}`,
    en: interview =>
      `${interview.interviewerName} already interviews ${interview.candidateName} on ${formatInterviewTime(interview, 'en')}.`,
  },
  interview_already_cancelled: { zh: '这场面试已取消', en: 'This interview was cancelled.' },
  interview_not_assigned: {
    zh: '只有这场面试的面试官才能填写评价',
    en: 'Only the interviewers of this interview can give feedback.',
  },
  interviewer_not_eligible: {
    zh: '面试官必须是在职的管理员、人事或面试官',
    en: 'An interviewer must be a current member with the Admin, HR or Interviewer role.',
  },
  interviewer_has_feedback: {
    zh: ({ name }) => `${name}已填写评价，不能移除`,
    en: ({ name }) => `${name} has given feedback and cannot be removed.`,
  },

  sms_candidate_code: {
    zh: ({ code }) => `【灵班】应聘验证码 ${code}，5 分钟内有效。请勿告诉他人。`,
    en: ({ code }) =>
      `[Lingban] The code for your application is ${code}. It is valid for 5 minutes. Do not share it.`,
  },
  sms_interview_invitation: {
    zh: ({ companyName, positionTitle, place, url, ...times }) =>
      `【灵班】${companyName}邀请你面试“${positionTitle}”：${formatInterviewTime(times, 'zh')}，地点 ${place} 。到场签到：${url}`,
    en: ({ companyName, positionTitle, place, url, ...times }) =>
      `[Lingban] ${companyName} invites you to an interview for ${positionTitle} at ${place} on ${formatInterviewTime(times, 'en')}. Sign in when you arrive: ${url}`,
  },
  sms_interview_rescheduled: {
    zh: ({ companyName, positionTitle, place, url, ...times }) =>
      `【灵班】${companyName}的“${positionTitle}”面试改为：${formatInterviewTime(times, 'zh')}，地点 ${place} 。到场签到：${url}`,
    en: ({ companyName, positionTitle, place, url, ...times }) =>
      `[Lingban] ${companyName} has moved your interview for ${positionTitle} to ${place} on ${formatInterviewTime(times, 'en')}. Sign in when you arrive: ${url}`,
  },
  sms_interview_cancelled: {
    zh: ({ companyName, positionTitle, ...times }) =>
      `【灵班】${companyName}已取消 ${formatInterviewTime(times, 'zh')} 的“${positionTitle}”面试。`,
    en: ({ companyName, positionTitle, ...times }) =>
      `[Lingban] ${companyName} has cancelled your interview for ${positionTitle} on ${formatInterviewTime(times, 'en')}.`,
  },
  sms_offer_sent: {
    zh: ({ companyName, positionTitle, url }) =>
      `【灵班】${companyName}向你发出了“${positionTitle}”的录用通知，请查看并回复：${url}`,
    en: ({ companyName, positionTitle, url }) =>
      `[Lingban] ${companyName} has sent you an offer for ${positionTitle}. Read it and reply: ${url}`,
  },
  sms_offer_changed: {
    zh: ({ companyName, positionTitle, url }) =>
      `【灵班】${companyName}更新了“${positionTitle}”的录用通知，请重新确认：${url}`,
    en: ({ companyName, positionTitle, url }) =>
      `[Lingban] ${companyName} has changed your offer for ${positionTitle}. Read it and reply again: ${url}`,
  },
  sms_offer_withdrawn: {
    zh: ({ companyName, positionTitle }) => `【灵班】${companyName}已撤回“${positionTitle}”的录用通知。`,
    en: ({ companyName, positionTitle }) =>
      `[Lingban] ${companyName} has withdrawn your offer for ${positionTitle}.`,
  },

  notification_candidate_applied_title: { zh: '有新的应聘者', en: 'New application' },
  notification_candidate_applied_body: CANDIDATE_SUMMARY,
  notification_offer_accepted_title: { zh: '候选人已接受录用', en: 'Offer accepted' },
  notification_offer_accepted_body: CANDIDATE_SUMMARY,
  notification_offer_declined_title: { zh: '候选人已婉拒录用', en: 'Offer declined' },
  notification_offer_declined_body: CANDIDATE_SUMMARY,
  notification_onboarding_details_entered_title: { zh: '入职资料已提交', en: 'Onboarding details received' },
  notification_onboarding_details_entered_body: CANDIDATE_SUMMARY,
  notification_interview_assigned_title: { zh: '你有一场新面试', en: 'You have a new interview' },
  notification_interview_assigned_body: INTERVIEW_SUMMARY,
  notification_interview_rescheduled_title: { zh: '面试安排有变动', en: 'An interview was moved' },
  notification_interview_rescheduled_body: INTERVIEW_SUMMARY,
  notification_interview_cancelled_title: {
    zh: '你无需再参加这场面试',
    en: 'An interview is off your schedule',
  },
  notification_interview_cancelled_body: INTERVIEW_SUMMARY,
  notification_interview_signed_in_title: { zh: '候选人已签到', en: 'Your candidate has arrived' },
  notification_interview_signed_in_body: INTERVIEW_SUMMARY,
};
