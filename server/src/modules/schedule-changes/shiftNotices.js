import { addDays, HOUR_MS, toInstant } from '@lingban/domain/dates';
import { translateMessage } from '../../i18n/translate.js';
import { createNotifications } from '../notifications/notifications.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';

const SMS_NOTICE_MS = 48 * HOUR_MS;

/** Returns the text of plans, such as "3 Mar 09:00–18:00; 4 Mar off". */
export function describePlans(plans, language) {
  return translateMessage(language, 'schedule_day_list', { plans });
}

// Flexible hours can be worked at any time of their date.
function listWorkSpans({ date, shifts, isWorkExpected }) {
  const isFlexible = isWorkExpected && shifts.length === 0;
  return isFlexible ? [{ startAt: toInstant(date), endAt: toInstant(addDays(date, 1)) }] : shifts;
}

/** Returns whether a day's work, before or after its change, is running or starts within 48 hours. */
export function isShortNotice({ previousPlan, plan }, now) {
  return [previousPlan, plan]
    .flatMap(listWorkSpans)
    .some(({ startAt, endAt }) => endAt > now && startAt - now <= SMS_NOTICE_MS);
}

/**
 * Notifies each `{ id, phone, dates, shortNoticePlans }`. A notification cannot reach a closed app, so
 * `shortNoticePlans` also go by SMS.
 */
export async function sendShiftNotices(context, employees) {
  await createNotifications(
    context,
    employees.map(({ id, dates }) => ({
      employeeId: id,
      kind: 'shifts_published',
      parameters: { from: dates[0], to: dates.at(-1) },
      target: { screen: 'MyShifts', params: { date: dates.find(date => date >= context.today) ?? dates[0] } },
    })),
  );
  await enqueueSmsMessages(
    context,
    employees
      .filter(({ phone, shortNoticePlans }) => phone && shortNoticePlans.length > 0)
      .map(({ phone, shortNoticePlans }) => ({
        phone,
        messageKey: 'sms_shifts_changed',
        parameters: { dayList: describePlans(shortNoticePlans, context.language) },
      })),
  );
}
