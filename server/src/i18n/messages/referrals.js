import { formatYuan } from '@lingban/domain/money';

export const messages = {
  pool_membership_required: { zh: '请先加入人才库', en: 'Join the talent pool first.' },
  pool_invitation_required: {
    zh: '需要 HR 重新邀请后才能加入人才库',
    en: 'You need a new invitation from HR to join this talent pool.',
  },
  pool_account_inactive: {
    zh: '这个手机号的账号很久没用了。请先登录灵班验证身份；如果是新办的号码，请联系 HR 移除旧账号',
    en: 'The account with this number has not been used for a long time. Sign in to the app to confirm who you are. If the number is new to you, ask HR to remove the old account.',
  },
  referral_link_invalid: {
    zh: '邀请链接已失效，请向邀请人索取新的二维码',
    en: 'This invitation link is no longer valid. Ask for a new QR code.',
  },
  reward_not_earned: {
    zh: '被推荐人入职满 30 天后才能发放奖励',
    en: 'A reward is earned once the referred person has stayed for 30 days.',
  },
  reward_already_approved: { zh: '这笔奖励已经批准过了', en: 'This reward is already approved.' },
  own_reward_approval: {
    zh: '你自己的奖励需要由其他管理员或 HR 批准',
    en: 'Another Admin or HR user must approve your own reward.',
  },
  reward_title: { zh: ({ name }) => `推荐奖励（${name}）`, en: ({ name }) => `Referral of ${name}` },

  sms_pool_code: {
    zh: ({ companyName, code }) => `【灵班】验证码 ${code}，用于加入${companyName}的人才库，5 分钟内有效。`,
    en: ({ companyName, code }) =>
      `[Lingban] Your code to join the talent pool of ${companyName} is ${code}. It is valid for 5 minutes.`,
  },
  sms_pool_invitation: {
    zh: ({ companyName, url }) => `【灵班】${companyName}邀请你加入人才库，有零工和职位时通知你：${url}`,
    en: ({ companyName, url }) =>
      `[Lingban] ${companyName} invites you to its talent pool for gigs and jobs: ${url}`,
  },
  sms_position_invitation: {
    zh: ({ companyName, title, url }) => `【灵班】${companyName}邀请你应聘“${title}”：${url}`,
    en: ({ companyName, title, url }) =>
      `[Lingban] ${companyName} invites you to apply for "${title}": ${url}`,
  },
  notification_reward_approved_title: { zh: '推荐奖励已批准', en: 'Your referral reward is approved' },
  notification_reward_approved_body: {
    zh: ({ name, reward }) => `推荐${name}，奖励 ${formatYuan(reward)}`,
    en: ({ name, reward }) => `${formatYuan(reward)} for referring ${name}`,
  },
  task_earned_rewards: { zh: '推荐奖励待批准', en: 'Rewards to approve' },
  task_earned_rewards_detail: {
    zh: ({ candidateName, reward }) => `推荐${candidateName} · ${formatYuan(reward)}`,
    en: ({ candidateName, reward }) => `Referred ${candidateName} · ${formatYuan(reward)}`,
  },

  application_field_skillTags: {
    zh: '擅长的工作（选填，用逗号分开）',
    en: 'Your skills (optional, separated by commas)',
  },
  referral_page_title: {
    zh: ({ companyName }) => `来${companyName}工作`,
    en: ({ companyName }) => `Work with ${companyName}`,
  },
  referral_page_invited_by: { zh: ({ name }) => `${name}邀请你`, en: ({ name }) => `Invited by ${name}` },
  referral_page_join: { zh: '加入人才库', en: 'Join the talent pool' },
  referral_page_join_hint: {
    zh: '加入后可以自由接零工，按单结算。',
    en: 'Members choose their own gigs and are paid for each one.',
  },
  referral_page_consent: {
    zh: ({ companyName }) =>
      `我同意${companyName}保存以上信息，并通过短信或电话向我介绍零工和职位。邀请人可以看到我的姓名和应聘进展。`,
    en: ({ companyName }) =>
      `I agree that ${companyName} keeps these details and contacts me about gigs and jobs. The person who invited me can see my name and application status.`,
  },
  referral_page_positions: { zh: '正在招聘', en: 'Open positions' },
  referral_page_positions_hint: {
    zh: '也可以直接应聘。邀请人可以看到你的姓名和应聘进展。',
    en: 'You can also apply for a job. The person who invited you can see your name and application status.',
  },
  referral_page_code_sent: {
    zh: ({ phone }) => `验证码已发送至 ${phone}，5 分钟内有效。`,
    en: ({ phone }) => `We sent a code to ${phone}. It is valid for 5 minutes.`,
  },
  referral_page_joined: { zh: '你已加入人才库', en: 'You are in the talent pool.' },
  referral_page_next_steps: {
    zh: ({ phone }) => `要接单、打卡和收款，请用手机号 ${phone} 登录灵班 App，不需要邀请码。`,
    en: ({ phone }) =>
      `To take gigs, clock in and get paid, sign in to the Lingban app with ${phone}. You need no invitation code.`,
  },
  referral_page_download: { zh: '下载灵班 App', en: 'Get the app' },
  referral_page_leaving_hint: {
    zh: '你可以随时在 App 里退出人才库。',
    en: 'You can leave the pool in the app at any time.',
  },

  audit_pool_joined: { zh: '加入人才库', en: 'Joined the talent pool' },
  audit_pool_member_updated: { zh: '修改人才库资料', en: "Changed a pool member's details" },
  audit_pool_member_left: { zh: '退出人才库', en: 'Left the talent pool' },
  audit_pool_member_removed: { zh: '移出人才库', en: 'Removed a pool member' },
  audit_pool_invitation_sent: { zh: '邀请加入人才库', en: 'Invited someone to the talent pool' },
  audit_position_invitation_sent: { zh: '邀请应聘', en: 'Invited a pool member to apply' },
  audit_reward_approved: { zh: '批准推荐奖励', en: 'Approved a referral reward' },
  audit_field_pool_member_skillTags: { zh: '技能', en: 'Skills' },
  audit_field_pool_member_partnerName: { zh: '所属合作方', en: 'Partner' },
  audit_field_pool_member_phone: { zh: '手机号', en: 'Mobile number' },
  audit_field_pool_member_positionTitle: { zh: '职位', en: 'Position' },
  audit_field_referral_referrerName: { zh: '推荐人', en: 'Referrer' },
  audit_field_referral_reward: { zh: '奖励', en: 'Reward' },
};
