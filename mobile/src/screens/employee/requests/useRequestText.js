import { toBusinessDate } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export function useRequestText() {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatMonthDay, formatTime } = useFormatters();

  function getTitle({ kind, leaveTypeName }) {
    return leaveTypeName ?? t(`approvals.kinds.${kind}`);
  }

  function getTimeText({ fromDate, toDate, portion, clockKind, startAt, endAt }) {
    if (clockKind) {
      return `${formatMonthDay(toBusinessDate(startAt))} · ${t(`attendance.clockKinds.${clockKind}`)} ${formatTime(startAt)}`;
    }
    const dates = formatDateRange(fromDate, toDate);
    if (startAt) {
      return `${dates} ${formatTime(startAt)}–${formatTime(endAt)}`;
    }
    return portion && portion !== 'full' ? `${dates} · ${t(`approvals.portions.${portion}`)}` : dates;
  }

  function getLengthText({ dayCount, overtimeMin }) {
    if (dayCount) {
      return t('approvals.dayCount', { count: dayCount });
    }
    return overtimeMin && formatDuration(overtimeMin);
  }

  function getReasonText({ reason, reviewReason, isAutomatic }) {
    if (reviewReason) {
      return t(`attendance.reviewReasons.${reviewReason}`);
    }
    return isAutomatic ? t('approvals.detail.detected') : reason;
  }

  function getSummary(request) {
    return joinDetails(
      getTimeText(request),
      getLengthText(request),
      request.reviewReason && getReasonText(request),
    );
  }

  return { getTitle, getTimeText, getLengthText, getReasonText, getSummary };
}
