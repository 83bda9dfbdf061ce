import { formatDateRange, formatDuration, formatMonthDay } from '@lingban/domain/formatting';
import { formatShiftHours } from '@lingban/domain/scheduling/shifts';
import { VIOLATION_MESSAGES } from '@lingban/domain/scheduling/violationMessages';

const DAY_TEXTS = {
  zh: { flexible: '弹性工时', off: '休息', separator: '；' },
  en: { flexible: 'flexible hours', off: 'off', separator: '; ' },
};

function formatDayList(plans, language) {
  const { flexible, off, separator } = DAY_TEXTS[language];
  return plans
    .map(({ date, shifts, isWorkExpected }) => {
      const hours = shifts.map(shift => formatShiftHours(shift, language)).join(' + ');
      return `${formatMonthDay(date, language)} ${hours || (isWorkExpected ? flexible : off)}`;
    })
    .join(separator);
}

export const messages = {
  ...VIOLATION_MESSAGES,
  schedule_too_far_ahead: {
    zh: ({ yearCount }) => `最多提前 ${yearCount} 年排班，请核对年份`,
    en: ({ yearCount }) => `Shifts can be at most ${yearCount} years ahead. Check the year.`,
  },
  schedule_overtime_limit_exceeded: {
    zh: ({ employeeName, from, to, period, actualMin, limitMin }) =>
      `${employeeName}在${formatDateRange(from, to, 'zh')}加班 ${formatDuration(actualMin, 'zh')}，超过${period === 'day' ? '每天' : '每月'} ${formatDuration(limitMin, 'zh')}的法定上限`,
    en: ({ employeeName, from, to, period, actualMin, limitMin }) =>
      `${employeeName}, ${formatDateRange(from, to, 'en')}: ${formatDuration(actualMin, 'en')} of overtime. The legal limit is ${formatDuration(limitMin, 'en')} a ${period}.`,
  },
  schedule_weekly_rest_missing: {
    zh: ({ employeeName, from, to }) =>
      `${employeeName}在${formatDateRange(from, to, 'zh')}没有休息日，法律要求每周至少休息一天`,
    en: ({ employeeName, from, to }) =>
      `${employeeName}, ${formatDateRange(from, to, 'en')}: no rest day. The law requires one each week.`,
  },
  schedule_parttime_hours_exceeded: {
    zh: ({ employeeName, from, to, actualMin, limitMin }) =>
      `${employeeName}在${formatDateRange(from, to, 'zh')}排班 ${formatDuration(actualMin, 'zh')}，超过非全日制每周 ${formatDuration(limitMin, 'zh')}的法定上限`,
    en: ({ employeeName, from, to, actualMin, limitMin }) =>
      `${employeeName}, ${formatDateRange(from, to, 'en')}: ${formatDuration(actualMin, 'en')} of work. The legal limit for a part-timer is ${formatDuration(limitMin, 'en')} a week.`,
  },
  schedule_day_list: {
    zh: ({ plans }) => formatDayList(plans, 'zh'),
    en: ({ plans }) => formatDayList(plans, 'en'),
  },
  notification_shifts_published_title: { zh: '排班已更新', en: 'Your schedule was updated' },
  notification_shifts_published_body: {
    zh: ({ from, to }) => `请查看你${formatDateRange(from, to, 'zh')}的班次。`,
    en: ({ from, to }) => `Check your shifts for ${formatDateRange(from, to, 'en')}.`,
  },
  sms_shifts_changed: {
    zh: ({ dayList }) => `【灵班】你的排班有变动：${dayList}。详情请在灵班查看。`,
    en: ({ dayList }) => `[Lingban] Your shifts have changed: ${dayList}. Open Lingban for details.`,
  },

  audit_shifts_published: { zh: '发布排班', en: 'Published shifts' },
  audit_field_schedule_shifts: { zh: '班次', en: 'Shifts' },
  audit_schedule_rule_updated: { zh: '修改排班规则', en: 'Changed the scheduling rules' },
  audit_field_schedule_rule_maxConsecutiveDays: { zh: '最多连续上班天数', en: 'Maximum consecutive days' },
  audit_field_schedule_rule_minRestHours: { zh: '班次间最少休息（小时）', en: 'Minimum rest (hours)' },
};
