import { isSyncedLate } from '@lingban/domain/clock/validity';
import { toBusinessDate } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { IconAction, ListItem, StatusIndicator } from '../../../components/ui';
import { useClockQueue } from '../../../context/ClockQueueContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { formatDistance } from '../../../utils/formatDistance';
import { joinDetails } from '../../../utils/joinDetails';

const STATE_COLORS = {
  queued: 'accent',
  synced: 'success',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  refused: 'danger',
};

/** Shows the event's date when it is not `date`. */
export function ClockEventItem({ event, date, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMonthDay, formatTime } = useFormatters();
  const { dismissRefusal } = useClockQueue();
  const eventDate = toBusinessDate(event.at);
  const titleParts = [
    eventDate !== date && formatMonthDay(eventDate),
    `${t(`attendance.clockKinds.${event.kind}`)} ${formatTime(event.at)}`,
  ];
  const details = [
    event.isCorrection && t('approvals.kinds.correction'),
    event.state === 'queued' && t(`attendance.clock.${event.isLocating ? 'locatingHint' : 'queuedHint'}`),
    event.refusalMessage,
    event.reviewReason && t(`attendance.reviewReasons.${event.reviewReason}`),
    Number.isFinite(event.distanceM) &&
      t('attendance.clock.distance', { distance: formatDistance(t, event.distanceM) }),
    event.receivedAt &&
      isSyncedLate(event) &&
      t('attendance.clock.syncedLate', { time: formatDateTime(event.receivedAt) }),
  ];
  return (
    <ListItem
      icon={event.kind === 'in' ? 'log-in' : 'log-out'}
      title={joinDetails(...titleParts)}
      subtitle={joinDetails(...details)}
      status={
        <StatusIndicator
          color={STATE_COLORS[event.state]}
          label={t(`attendance.eventStates.${event.state}`)}
        />
      }
      accessory={
        event.state === 'refused' && (
          <IconAction
            icon="x"
            color="secondary"
            label={t('attendance.clock.dismiss')}
            onPress={() => dismissRefusal(event.id)}
          />
        )
      }
      onPress={onPress}
    />
  );
}
