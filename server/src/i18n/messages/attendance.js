import { formatDate, formatMonthDay } from '@lingban/domain/formatting';

const REQUEST_KINDS = {
  leave: { zh: '请假', en: 'Leave' },
  correction: { zh: '补卡', en: 'Clock correction' },
  overtime: { zh: '加班', en: 'Overtime' },
  clock_event: { zh: '异常打卡', en: 'Flagged clock event' },
};

function buildRequestTitle(zhOutcome, enOutcome) {
  return {
    zh: ({ requestKind }) => `${REQUEST_KINDS[requestKind].zh}${zhOutcome}`,
    en: ({ requestKind }) => `${REQUEST_KINDS[requestKind].en} ${enOutcome}`,
  };
}

const REVIEW_BODY = {
  zh: ({ fromDate, reviewNote }) => `日期：${formatMonthDay(fromDate, 'zh')}。${reviewNote ?? ''}`,
  en: ({ fromDate, reviewNote }) => `For ${formatMonthDay(fromDate, 'en')}. ${reviewNote ?? ''}`.trim(),
};

export const messages = {
  employee_record_required: {
    zh: '你的账号还没有关联员工档案，请联系人事',
    en: 'Your account is not linked to an employee record. Ask HR.',
  },
  date_outside_employment: {
    zh: ({ date }) => `${formatDate(date, 'zh')}不在任职期间`,
    en: ({ date }) => `${formatDate(date, 'en')} is outside the period of employment.`,
  },
  own_attendance_review: {
    zh: '不能处理自己的申请或考勤，请交给其他管理员或人事',
    en: 'You cannot review your own request or attendance. Ask another Admin or HR user.',
  },
  attendance_day_needs_no_decision: {
    zh: '所选日期已不是缺勤或缺卡，无需处理',
    en: 'The chosen days are no longer absent or missing, so they need no decision.',
  },
  request_employee_required: { zh: '请选择员工', en: 'Choose an employee.' },
  attendance_request_exists: { zh: '这个时间已经申请过了', en: 'There is already a request for this time.' },
  attendance_request_closed: {
    zh: ({ employeeName, fromDate }) =>
      `${employeeName} ${formatMonthDay(fromDate, 'zh')}的申请已被处理或撤回`,
    en: ({ employeeName, fromDate }) =>
      `${employeeName}'s request for ${formatMonthDay(fromDate, 'en')} has already been decided or withdrawn.`,
  },
  attendance_request_not_cancellable: {
    zh: '这条申请当前不能撤销',
    en: 'This request cannot be cancelled now.',
  },
  attendance_reversal_forbidden: {
    zh: '申请已审批，如需撤销请联系其他管理员或人事',
    en: 'This request has been decided. Ask an Admin or HR colleague to undo it.',
  },
  correction_in_future: { zh: '补卡时间不能晚于现在', en: 'A correction cannot be in the future.' },
  leave_overlaps: { zh: '这段时间已有请假', en: 'There is already leave on these dates.' },
  leave_has_no_workday: {
    zh: '所选日期都是休息日，无需请假',
    en: 'These dates are all days off, so they need no leave.',
  },
  leave_type_disabled: { zh: '该假期类型已停用', en: 'This leave type is no longer in use.' },
  leave_type_name_taken: {
    zh: ({ name }) => `已有名为“${name}”的假期类型`,
    en: ({ name }) => `There is already a leave type named "${name}".`,
  },
  annual_leave_exceeded: {
    zh: ({ year, availableDays, requestedDays }) =>
      `${year} 年年假还可申请 ${availableDays} 天，本次需要 ${requestedDays} 天`,
    en: ({ year, availableDays, requestedDays }) =>
      `Not enough annual leave in ${year}. Days available: ${availableDays}; requested: ${requestedDays}.`,
  },

  leave_type_annual: { zh: '年假', en: 'Annual leave' },
  leave_type_personal: { zh: '事假', en: 'Personal leave' },
  leave_type_sick: { zh: '病假', en: 'Sick leave' },
  leave_type_marriage: { zh: '婚假', en: 'Marriage leave' },
  leave_type_maternity: { zh: '产假', en: 'Maternity leave' },
  leave_type_paternity: { zh: '陪产假', en: 'Paternity leave' },
  leave_type_bereavement: { zh: '丧假', en: 'Bereavement leave' },
  leave_type_injury: { zh: '工伤假', en: 'Work injury leave' },

  notification_attendance_request_submitted_title: buildRequestTitle('申请待审批', 'to approve'),
  notification_attendance_request_submitted_body: {
    zh: ({ employeeName, fromDate }) => `${employeeName}，${formatMonthDay(fromDate, 'zh')}`,
    en: ({ employeeName, fromDate }) => `${employeeName}, ${formatMonthDay(fromDate, 'en')}`,
  },
  notification_attendance_request_entered_title: buildRequestTitle('已由人事录入', 'entered by HR'),
  notification_attendance_request_entered_body: REVIEW_BODY,
  notification_attendance_request_approved_title: buildRequestTitle('已通过', 'approved'),
  notification_attendance_request_approved_body: REVIEW_BODY,
  notification_attendance_request_rejected_title: buildRequestTitle('未通过', 'rejected'),
  notification_attendance_request_rejected_body: REVIEW_BODY,
  notification_attendance_request_cancelled_title: buildRequestTitle('的审批已撤销', 'approval cancelled'),
  notification_attendance_request_cancelled_body: REVIEW_BODY,

  audit_attendance_day_paid: { zh: '缺勤或缺卡照常计薪', en: 'Paid an absent or missing day' },
  audit_attendance_day_docked: { zh: '缺勤或缺卡扣薪', en: 'Docked an absent or missing day' },
  audit_field_attendance_day_date: { zh: '日期', en: 'Date' },
  audit_attendance_request_submitted: { zh: '提交申请', en: 'Submitted a request' },
  audit_attendance_request_entered: { zh: '录入考勤', en: 'Entered attendance' },
  audit_attendance_request_approved: { zh: '通过申请', en: 'Approved a request' },
  audit_attendance_request_rejected: { zh: '驳回申请', en: 'Rejected a request' },
  audit_attendance_request_cancelled: { zh: '撤销申请或审批', en: 'Cancelled a request or decision' },
  audit_field_attendance_request_requestKind: { zh: '类型', en: 'Type' },
  audit_field_attendance_request_fromDate: { zh: '日期', en: 'Date' },
  audit_field_attendance_request_toDate: { zh: '结束日期', en: 'Last day' },
  audit_field_attendance_request_startAt: { zh: '时间', en: 'Time' },
  audit_field_attendance_request_overtimeMin: { zh: '加班分钟数', en: 'Overtime minutes' },
  audit_field_attendance_request_reviewNote: { zh: '审批意见', en: 'Note' },
  audit_value_requestKind_leave: REQUEST_KINDS.leave,
  audit_value_requestKind_correction: REQUEST_KINDS.correction,
  audit_value_requestKind_overtime: REQUEST_KINDS.overtime,
  audit_value_requestKind_clock_event: REQUEST_KINDS.clock_event,
  audit_leave_type_created: { zh: '新建假期类型', en: 'Added a leave type' },
  audit_leave_type_updated: { zh: '修改假期类型', en: 'Changed a leave type' },
  audit_field_leave_type_name: { zh: '名称', en: 'Name' },
  audit_field_leave_type_leaveCategory: { zh: '类别', en: 'Category' },
  audit_field_leave_type_payPercent: { zh: '计薪比例（%）', en: 'Pay (%)' },
  audit_field_leave_type_isEnabled: { zh: '启用', en: 'In use' },
  audit_value_leaveCategory_annual: { zh: '法定年假', en: 'Statutory annual leave' },
  audit_value_leaveCategory_sick: { zh: '病假', en: 'Sick leave' },
  audit_value_leaveCategory_other: { zh: '其他', en: 'Other' },
};
