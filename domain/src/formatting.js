// Display formats for the app, server messages and PDFs. `language` is "zh" or "en".
import { getIsoWeekday, toBusinessDate, toBusinessTime } from './dates.js';

const ENGLISH_MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = {
  zh: ['周一', '周二', '周三', '周四', '周五', '周六', '周日'],
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
};

export function formatMonth(month, language) {
  const [year, monthNumber] = month.split('-').map(Number);
  return language === 'zh' ? `${year}年${monthNumber}月` : `${ENGLISH_MONTHS[monthNumber - 1]} ${year}`;
}

export function formatMonthDay(date, language) {
  const [, monthNumber, day] = date.split('-').map(Number);
  return language === 'zh' ? `${monthNumber}月${day}日` : `${day} ${ENGLISH_MONTHS[monthNumber - 1]}`;
}

export function formatDate(date, language) {
  const year = date.slice(0, 4);
  const monthDay = formatMonthDay(date, language);
  return language === 'zh' ? `${year}年${monthDay}` : `${monthDay} ${year}`;
}

/** Omits the year, and gives one date if `from` equals `to`. */
export function formatDateRange(from, to, language) {
  const separator = language === 'zh' ? '至' : ' – ';
  return [...new Set([from, to])].map(date => formatMonthDay(date, language)).join(separator);
}

export function formatWeekday(date, language) {
  return WEEKDAYS[language][getIsoWeekday(date) - 1];
}

export function formatWeekdayDate(date, language) {
  const [monthDay, weekday] = [formatMonthDay(date, language), formatWeekday(date, language)];
  return language === 'zh' ? `${monthDay} ${weekday}` : `${weekday} ${monthDay}`;
}

export function formatDateTime(instant, language) {
  return `${formatDate(toBusinessDate(instant), language)} ${toBusinessTime(instant)}`;
}

export function formatDuration(totalMinutes, language) {
  const [hourUnit, minuteUnit] = language === 'zh' ? ['小时', '分钟'] : ['h', 'min'];
  const sign = totalMinutes < 0 ? '-' : '';
  const hours = Math.floor(Math.abs(totalMinutes) / 60);
  const minutes = Math.abs(totalMinutes) % 60;
  if (minutes === 0) {
    return `${sign}${hours} ${hourUnit}`;
  }
  return hours === 0
    ? `${sign}${minutes} ${minuteUnit}`
    : `${sign}${hours} ${hourUnit} ${minutes} ${minuteUnit}`;
}
