export const messages = {
  attendance_rule_has_employees: {
    zh: ({ name, employeeCount }) => `还有 ${employeeCount} 名员工使用“${name}”，请先为他们更换考勤规则`,
    en: ({ name, employeeCount }) =>
      `"${name}" still applies to ${employeeCount} ${employeeCount === 1 ? 'person' : 'people'}. Give them another rule first.`,
  },
  shift_template_is_default: {
    zh: ({ name, ruleName }) => `“${name}”是考勤规则“${ruleName}”的默认班次，请先修改该规则`,
    en: ({ name, ruleName }) => `"${name}" is the default shift of "${ruleName}". Change that rule first.`,
  },
  shift_template_is_scheduled: {
    zh: ({ name, shiftCount }) => `“${name}”还有 ${shiftCount} 个未结束或未发布的排班，请先移除并发布`,
    en: ({ name, shiftCount }) =>
      `"${name}" is still on the schedule (${shiftCount} upcoming or draft). Remove those shifts and publish first.`,
  },
  calendar_year_without_holidays: {
    zh: ({ year }) => `请先标出 ${year} 年的法定节假日`,
    en: ({ year }) => `Mark the statutory holidays of ${year} first.`,
  },

  audit_attendance_rule_created: { zh: '新建考勤规则', en: 'Added an attendance rule' },
  audit_attendance_rule_updated: { zh: '修改考勤规则', en: 'Changed an attendance rule' },
  audit_attendance_rule_deleted: { zh: '删除考勤规则', en: 'Deleted an attendance rule' },
  audit_field_attendance_rule_name: { zh: '名称', en: 'Name' },
  audit_field_attendance_rule_system: { zh: '工时制度', en: 'Hour system' },
  audit_field_attendance_rule_dailyHours: { zh: '每日工时', en: 'Daily hours' },
  audit_field_attendance_rule_coreStart: { zh: '核心时段开始', en: 'Core hours start' },
  audit_field_attendance_rule_coreEnd: { zh: '核心时段结束', en: 'Core hours end' },
  audit_field_attendance_rule_graceMin: { zh: '迟到宽限（分钟）', en: 'Grace period (min)' },
  audit_field_attendance_rule_periodMonths: { zh: '计算周期（月）', en: 'Accounting period (months)' },
  audit_field_attendance_rule_breakMin: { zh: '休息时长（分钟）', en: 'Break (min)' },
  audit_field_attendance_rule_defaultShift: { zh: '默认班次', en: 'Default shift' },
  audit_field_attendance_rule_sites: { zh: '打卡地点', en: 'Sites' },
  audit_value_system_standard: { zh: '标准工时', en: 'Standard' },
  audit_value_system_flexible: { zh: '弹性工时', en: 'Flexible' },
  audit_value_system_comprehensive: { zh: '综合工时', en: 'Comprehensive' },

  audit_shift_template_created: { zh: '新建班次', en: 'Added a shift template' },
  audit_shift_template_updated: { zh: '修改班次', en: 'Changed a shift template' },
  audit_shift_template_deleted: { zh: '删除班次', en: 'Deleted a shift template' },
  audit_field_shift_template_name: { zh: '名称', en: 'Name' },
  audit_field_shift_template_start: { zh: '上班时间', en: 'Start' },
  audit_field_shift_template_end: { zh: '下班时间', en: 'End' },
  audit_field_shift_template_breakMin: { zh: '休息时长（分钟）', en: 'Break (min)' },

  audit_calendar_day_changed: { zh: '修改节假日历', en: 'Changed the holiday calendar' },
  audit_calendar_year_completed: { zh: '确认全年节假日', en: "Confirmed a year's holidays" },
  audit_field_calendar_dayType: { zh: '日期类型', en: 'Day type' },
  audit_value_dayType_workday: { zh: '工作日', en: 'Workday' },
  audit_value_dayType_rest_day: { zh: '休息日', en: 'Day off' },
  audit_value_dayType_statutory_holiday: { zh: '法定节假日', en: 'Statutory holiday' },
};
