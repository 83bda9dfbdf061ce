import { addDays, countDaysBetween, getMonth, listMonths } from '../dates.js';
import { getPeriodEnd } from '../documents/probation.js';

/** Returns whole `years` and `months`, and the remaining `days`. Both `hireDate` and `lastDate` count. */
export function getServiceLength(hireDate, lastDate) {
  let monthCount = listMonths(getMonth(hireDate), getMonth(addDays(lastDate, 1))).length;
  while (getPeriodEnd(hireDate, monthCount) > lastDate) {
    monthCount -= 1;
  }
  return {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    days: countDaysBetween(getPeriodEnd(hireDate, monthCount), lastDate),
  };
}

export function formatServiceLength({ years, months, days }, language) {
  const parts = [
    { count: years, zh: '年', en: 'year' },
    { count: months, zh: '个月', en: 'month' },
    { count: days, zh: '天', en: 'day' },
  ].filter(part => part.count > 0);
  return language === 'zh'
    ? parts.map(({ count, zh }) => `${count}${zh}`).join('')
    : parts.map(({ count, en }) => `${count} ${en}${count === 1 ? '' : 's'}`).join(' ');
}
