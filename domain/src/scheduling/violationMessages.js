// The app and the server word a violation identically. Each text takes the violation and `employeeName`.
import { formatDateRange, formatDuration } from '../formatting.js';

export const VIOLATION_MESSAGES = {
  schedule_not_employed: {
    zh: ({ employeeName, from, to }) => `${employeeName}在${formatDateRange(from, to, 'zh')}不在职，不能排班`,
    en: ({ employeeName, from, to }) =>
      `${employeeName} is not employed on ${formatDateRange(from, to, 'en')}.`,
  },
  schedule_shifts_overlap: {
    zh: ({ employeeName, from, to }) =>
      `${employeeName}在${formatDateRange(from, to, 'zh')}的班次时间重叠，中间没有休息`,
    en: ({ employeeName, from, to }) =>
      `${employeeName}, ${formatDateRange(from, to, 'en')}: the shifts overlap, which leaves no rest between them.`,
  },
  schedule_split_shift_span: {
    zh: ({ employeeName, from, to, spanMin, minRestHours }) =>
      `${employeeName}在${formatDateRange(from, to, 'zh')}的班次前后跨 ${formatDuration(spanMin, 'zh')}，不符合“至少休息 ${minRestHours} 小时”的规则`,
    en: ({ employeeName, from, to, spanMin, minRestHours }) =>
      `${employeeName}, ${formatDateRange(from, to, 'en')}: the split shift spans ${formatDuration(spanMin, 'en')}, which leaves less than the minimum rest of ${minRestHours} h.`,
  },
  schedule_min_rest_hours: {
    zh: ({ employeeName, from, to, restMin, minRestHours }) =>
      `${employeeName}在${formatDateRange(from, to, 'zh')}的两个班次之间只休息 ${formatDuration(restMin, 'zh')}，不符合“至少休息 ${minRestHours} 小时”的规则`,
    en: ({ employeeName, from, to, restMin, minRestHours }) =>
      `${employeeName}, ${formatDateRange(from, to, 'en')}: only ${formatDuration(restMin, 'en')} of rest between shifts. The minimum rest is ${minRestHours} h.`,
  },
  schedule_max_consecutive_days: {
    zh: ({ employeeName, from, to, dayCount, maxConsecutiveDays }) =>
      `${employeeName}在${formatDateRange(from, to, 'zh')}连续上班 ${dayCount} 天，不符合“最多连续上班 ${maxConsecutiveDays} 天”的规则`,
    en: ({ employeeName, from, to, dayCount, maxConsecutiveDays }) =>
      `${employeeName}, ${formatDateRange(from, to, 'en')}: ${dayCount} consecutive days of work. The maximum is ${maxConsecutiveDays}.`,
  },
};

export function getViolationCode(violation) {
  return `schedule_${violation.kind}`;
}

export function describeViolation(violation, employeeName, language) {
  return VIOLATION_MESSAGES[getViolationCode(violation)][language]({ ...violation, employeeName });
}
