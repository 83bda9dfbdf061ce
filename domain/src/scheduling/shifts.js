import { MINUTE_MS, toInstant } from '../dates.js';

const DAY_MIN = 24 * 60;

function toMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

function isOvernight({ start, end }) {
  return end <= start;
}

export function getWorkMin({ start, end, breakMin }) {
  const spanMin = toMinuteOfDay(end) - toMinuteOfDay(start) + (isOvernight({ start, end }) ? DAY_MIN : 0);
  return spanMin - breakMin;
}

/** Returns the shift that `template` gives when it starts on `date`. */
export function buildShift(template, date) {
  const { id, name, start, end, breakMin } = template;
  const startAt = toInstant(date, start);
  const workMin = getWorkMin(template);
  const endAt = new Date(startAt.getTime() + (workMin + breakMin) * MINUTE_MS);
  return { templateId: id, name, start, end, startAt, endAt, breakMin, workMin };
}

export function sortShifts(shifts) {
  return shifts.toSorted((first, second) => first.startAt - second.startAt);
}

export function sumWorkMin(shifts) {
  return shifts.reduce((total, shift) => total + shift.workMin, 0);
}

export function formatShiftHours({ start, end }, language) {
  if (!isOvernight({ start, end })) {
    return `${start}–${end}`;
  }
  return language === 'zh' ? `${start}–次日 ${end}` : `${start}–${end} next day`;
}
