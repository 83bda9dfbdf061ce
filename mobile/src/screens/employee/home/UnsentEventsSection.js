import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ui';
import { useClockQueue } from '../../../context/ClockQueueContext';
import { ClockEventItem } from '../clock/ClockEventItem';
import { describeQueueEntry } from '../clock/useClockEvents';

/** Keeps queued and refused events visible, also to a user who no longer has the Clock-in screen. */
export function UnsentEventsSection() {
  const { t } = useTranslation();
  const events = useClockQueue()
    .entries.filter(entry => entry.status !== 'synced')
    .map(describeQueueEntry);
  if (events.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('attendance.home.unsentEvents')}>
      {events.map(event => (
        <ClockEventItem key={event.id} event={event} />
      ))}
    </ListSection>
  );
}
