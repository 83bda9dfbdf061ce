import { toBusinessDate } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListSection, ScreenLayout } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { ClockActions } from './ClockActions';
import { ClockEventItem } from './ClockEventItem';
import { LocationSection } from './LocationSection';
import { useLivePosition } from './useLivePosition';

/** The clock-in screen for a shift or a gig task, which `children` describe. `clockState` is from useClockState. */
export function ClockLayout({ clockState, sites, gigTaskId, onRefresh, children }) {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatters();
  const livePosition = useLivePosition();
  const { now, events, isDebouncing } = clockState;
  const today = toBusinessDate(now);
  return (
    <ScreenLayout
      title={t('menu.clockIn')}
      onRefresh={onRefresh}
      footer={<ClockActions clockState={clockState} livePosition={livePosition} gigTaskId={gigTaskId} />}
    >
      <View className="items-center py-2">
        <AppText variant="display">{formatTime(now)}</AppText>
        <AppText color="secondary">{formatWeekdayDate(today)}</AppText>
      </View>
      {children}
      <LocationSection livePosition={livePosition} sites={sites} />
      {events.length > 0 && (
        <ListSection
          title={t('attendance.clock.events')}
          note={isDebouncing && t('attendance.clock.debounceHint')}
        >
          {events.map(event => (
            <ClockEventItem key={event.id} event={event} date={today} />
          ))}
        </ListSection>
      )}
    </ScreenLayout>
  );
}
