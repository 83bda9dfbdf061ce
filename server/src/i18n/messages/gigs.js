import { formatDateRange, formatMonthDay } from '@lingban/domain/formatting';

const TASK_TITLE = { zh: ({ title }) => title, en: ({ title }) => title };
const TASK_WITH_DATES = {
  zh: ({ title, start, end }) => `${title}，${formatDateRange(start, end, 'zh')}`,
  en: ({ title, start, end }) => `${title}, ${formatDateRange(start, end, 'en')}`,
};
const TASK_WITH_REASON = {
  zh: ({ title, reason }) => `${title}：${reason}`,
  en: ({ title, reason }) => `${title}: ${reason}`,
};

export const messages = {
  gig_task_settled: { zh: '任务已结算，不能再更改', en: 'This task is settled and cannot be changed.' },
  gig_task_closed: { zh: '任务已验收，不再招人', en: 'This task is finished and takes no more workers.' },
  gig_task_ended: { zh: '任务的结束日期已过', en: 'The last day of this task has passed.' },
  gig_task_full: {
    zh: ({ headcount }) => `任务已招满 ${headcount} 人`,
    en: ({ headcount }) => `This task is full. Its headcount is ${headcount}.`,
  },
  gig_task_not_offered: { zh: '这个任务需要邀请才能接单', en: 'You need an invitation to take this task.' },
  gig_task_already_taken: { zh: '你已经接了这个任务', en: 'You have already taken this task.' },
  gig_task_not_taken: { zh: '请先接单，再打卡', en: 'Take this task before you clock in for it.' },
  gig_task_has_work: {
    zh: '任务已有打卡、交付或巡检记录，不能取消',
    en: 'This task has clock-ins, proof or inspections, so it cannot be cancelled.',
  },
  gig_task_not_accepted: { zh: '请先完成验收', en: 'Accept the work first.' },
  gig_nothing_submitted: { zh: '没有待验收的交付', en: 'No submitted work is waiting for review.' },
  gig_partner_required: {
    zh: '请先为这个分包任务选择合作方',
    en: 'Choose the partner for this subcontract first.',
  },
  gig_fees_unpaid: {
    zh: ({ unpaidCount }) => `还有 ${unpaidCount} 笔服务费未付。请先发放，或登记为已在别处支付`,
    en: ({ unpaidCount }) => `Fees still unpaid: ${unpaidCount}. Pay them, or record them as paid elsewhere.`,
  },
  gig_headcount_too_low: {
    zh: ({ workerCount }) => `已有 ${workerCount} 人接单，人数不能更少`,
    en: ({ workerCount }) => `The headcount cannot be under the ${workerCount} already signed up.`,
  },
  gig_headcount_exceeded: {
    zh: ({ headcount, workerCount }) => `任务只需要 ${headcount} 人。请先编辑任务，把人数改为 ${workerCount}`,
    en: ({ headcount, workerCount }) =>
      `The headcount is ${headcount}. Edit the task and raise it to ${workerCount} first.`,
  },
  gig_submissions_changed: {
    zh: '刚刚又有人提交，请查看后再验收',
    en: 'More work has just been submitted. Check it, then accept again.',
  },
  gig_mode_locked: {
    zh: '已有人接单，不能更改用工方式',
    en: 'The mode cannot change once a worker has taken the task.',
  },
  gig_fee_locked: {
    zh: '有人接单后服务费只能上调，验收后不能再改',
    en: 'Once a worker has taken the task, the fee can only rise, and only until work is accepted.',
  },
  gig_supervisor_inactive: {
    zh: '不能选择已离职或已移除的成员',
    en: 'Choose people who are still in the company.',
  },
  gig_own_review: {
    zh: '你自己的交付需要由其他管理员或 HR 验收',
    en: 'Another Admin or HR user must review your own work.',
  },
  gig_own_inspection: { zh: '不能巡检自己的工作', en: 'You cannot inspect your own work.' },
  gig_work_is_assigned: { zh: '还没有提交完工照片', en: 'This work has not been submitted yet.' },
  gig_work_is_in_progress: { zh: '工作还在进行，尚未提交', en: 'This work is still in progress.' },
  gig_work_is_submitted: { zh: '已提交，正在等待验收', en: 'This work is submitted and waiting for review.' },
  gig_work_is_accepted: { zh: '已经验收通过', en: 'This work is already accepted.' },
  gig_work_is_rejected: {
    zh: '已退回，正在等待重新提交',
    en: 'This work was rejected and has not been resubmitted.',
  },
  gig_work_is_withdrawn: { zh: '已经退出这个任务', en: 'This sign-up was withdrawn.' },
  gig_work_is_removed: { zh: '这次接单已被 HR 取消', en: 'HR has cancelled this sign-up.' },

  sms_gig_invitation: {
    zh: task => `【灵班】${task.companyName}邀请你接单：${TASK_WITH_DATES.zh(task)}。请打开灵班查看。`,
    en: task =>
      `[Lingban] ${task.companyName} invites you to a gig: ${TASK_WITH_DATES.en(task)}. See it in the app.`,
  },
  sms_gig_added: {
    zh: task => `【灵班】${task.companyName}已为你安排任务：${TASK_WITH_DATES.zh(task)}。请打开灵班查看。`,
    en: task =>
      `[Lingban] ${task.companyName} added you to a gig: ${TASK_WITH_DATES.en(task)}. See it in the app.`,
  },
  sms_gig_payee_missing: {
    zh: ({ companyName, title }) =>
      `【灵班】你在${companyName}的“${title}”已验收。请登录灵班填写收款信息，以便发放服务费。`,
    en: ({ companyName, title }) =>
      `[Lingban] ${companyName} accepted your work on "${title}". Add your payee details in the app to be paid.`,
  },
  sms_gig_changed: {
    zh: task =>
      `【灵班】${task.companyName}调整了任务的时间或地点：${TASK_WITH_DATES.zh(task)}。请打开灵班查看。`,
    en: task =>
      `[Lingban] ${task.companyName} changed the dates or site of a gig: ${TASK_WITH_DATES.en(task)}. See it in the app.`,
  },
  sms_gig_cancelled: {
    zh: task => `【灵班】${task.companyName}取消了任务：${TASK_WITH_DATES.zh(task)}。无需到场。`,
    en: task =>
      `[Lingban] ${task.companyName} cancelled a gig: ${TASK_WITH_DATES.en(task)}. You do not need to come.`,
  },

  notification_gig_invitation_title: { zh: '邀请你接单', en: 'You are invited to a gig' },
  notification_gig_invitation_body: TASK_WITH_DATES,
  notification_gig_added_title: { zh: '已为你安排任务', en: 'You were added to a gig' },
  notification_gig_added_body: TASK_WITH_DATES,
  notification_gig_payee_missing_title: { zh: '请填写收款信息', en: 'Add your payee details to be paid' },
  notification_gig_payee_missing_body: TASK_TITLE,
  notification_gig_changed_title: { zh: '任务时间或地点有调整', en: 'A gig has new dates or a new site' },
  notification_gig_changed_body: TASK_WITH_DATES,
  notification_gig_cancelled_title: { zh: '任务已取消', en: 'A gig was cancelled' },
  notification_gig_cancelled_body: TASK_WITH_DATES,
  notification_gig_supervision_title: { zh: '请你负责巡检', en: 'You supervise a gig' },
  notification_gig_supervision_body: TASK_WITH_DATES,
  notification_gig_inspection_failed_title: { zh: '巡检发现问题', en: 'An inspection found a problem' },
  notification_gig_inspection_failed_body: TASK_WITH_REASON,
  notification_gig_work_assigned_title: { zh: '你的接单已恢复', en: 'You are back on a gig' },
  notification_gig_work_assigned_body: TASK_WITH_DATES,
  notification_gig_work_submitted_title: { zh: '有零工交付待验收', en: 'Gig work is ready for review' },
  notification_gig_work_submitted_body: TASK_TITLE,
  notification_gig_work_accepted_title: { zh: '验收通过', en: 'Your work was accepted' },
  notification_gig_work_accepted_body: TASK_TITLE,
  notification_gig_work_rejected_title: { zh: '交付被退回', en: 'Your work was rejected' },
  notification_gig_work_rejected_body: TASK_WITH_REASON,
  notification_gig_work_removed_title: { zh: '你的接单已被取消', en: 'You were taken off a gig' },
  notification_gig_work_removed_body: TASK_WITH_DATES,

  task_gig_reviews: { zh: '零工待验收', en: 'Gig work to review' },
  task_gig_reviews_detail: {
    zh: ({ submittedCount }) => `${submittedCount} 人已提交`,
    en: ({ submittedCount }) => `${submittedCount} submitted`,
  },
  task_missing_invoices: { zh: '已付款待收发票', en: 'Missing invoices' },
  task_missing_invoices_detail: {
    zh: ({ endDate }) => `${formatMonthDay(endDate, 'zh')}结束`,
    en: ({ endDate }) => `Last day ${formatMonthDay(endDate, 'en')}`,
  },

  audit_gig_task_created: { zh: '发布零工任务', en: 'Posted a gig task' },
  audit_gig_task_updated: { zh: '修改零工任务', en: 'Changed a gig task' },
  audit_gig_task_cancelled: { zh: '取消零工任务', en: 'Cancelled a gig task' },
  audit_gig_task_accepted: { zh: '验收零工任务', en: 'Accepted a gig task' },
  audit_gig_task_settled: { zh: '结算零工任务', en: 'Settled a gig task' },
  audit_gig_invitations_sent: { zh: '邀请接单', en: 'Invited people to a gig' },
  audit_gig_inspected: { zh: '记录巡检', en: 'Logged an inspection' },
  audit_gig_work_assigned: { zh: '零工接单', en: 'Signed up for a gig' },
  audit_gig_work_in_progress: { zh: '零工开工', en: 'Started a gig' },
  audit_gig_work_submitted: { zh: '提交完工照片', en: 'Submitted gig work' },
  audit_gig_work_accepted: { zh: '交付验收通过', en: 'Accepted gig work' },
  audit_gig_work_rejected: { zh: '退回交付', en: 'Rejected gig work' },
  audit_gig_work_withdrawn: { zh: '退出零工任务', en: 'Withdrew from a gig' },
  audit_gig_work_removed: { zh: '取消接单', en: 'Removed a worker from a gig' },
  audit_field_gig_task_title: { zh: '任务名称', en: 'Title' },
  audit_field_gig_task_description: { zh: '工作要求', en: 'Description' },
  audit_field_gig_task_gigMode: { zh: '用工方式', en: 'Mode' },
  audit_field_gig_task_partnerName: { zh: '合作方', en: 'Partner' },
  audit_field_gig_task_siteName: { zh: '地点', en: 'Site' },
  audit_field_gig_task_position: { zh: '坐标', en: 'Position' },
  audit_field_gig_task_radiusM: { zh: '打卡范围（米）', en: 'Radius (m)' },
  audit_field_gig_task_fee: { zh: '服务费', en: 'Fee' },
  audit_field_gig_task_headcount: { zh: '人数', en: 'Headcount' },
  audit_field_gig_task_start: { zh: '开始日期', en: 'First day' },
  audit_field_gig_task_end: { zh: '结束日期', en: 'Last day' },
  audit_field_gig_task_supervisorNames: { zh: '巡检人', en: 'Supervisors' },
  audit_field_gig_task_workerName: { zh: '接单人', en: 'Worker' },
  audit_field_gig_task_reason: { zh: '原因', en: 'Reason' },
  audit_field_gig_task_invitedCount: { zh: '邀请人数', en: 'People invited' },
  audit_field_gig_task_inspectionResult: { zh: '巡检结果', en: 'Result' },
  audit_field_gig_task_invoiceNo: { zh: '发票号码', en: 'Invoice number' },
  audit_value_gigMode_crowdsource: { zh: '众包', en: 'Crowdsource' },
  audit_value_gigMode_subcontract: { zh: '分包', en: 'Subcontract' },
  audit_value_inspectionResult_pass: { zh: '合格', en: 'Passed' },
  audit_value_inspectionResult_fail: { zh: '有问题', en: 'Problem found' },
};
