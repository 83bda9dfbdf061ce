import { toBusinessTime } from '@lingban/domain/dates';
import { joinDetails } from '../../../utils/joinDetails';

/** Returns a day's clock times, lateness and decision as one line. */
export function describeDay(t, { firstInAt, lastOutAt, lateMin, earlyMin, decision }) {
  return joinDetails(
    firstInAt && `${t('attendance.clockKinds.in')} ${toBusinessTime(firstInAt)}`,
    lastOutAt && `${t('attendance.clockKinds.out')} ${toBusinessTime(lastOutAt)}`,
    lateMin > 0 && t('attendance.day.lateBy', { minutes: lateMin }),
    earlyMin > 0 && t('attendance.day.earlyBy', { minutes: earlyMin }),
    decision && t(`approvals.days.outcomes.${decision}`),
  );
}
