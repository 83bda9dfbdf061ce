import { useTranslation } from 'react-i18next';
import { ListSection, ScreenLayout } from '../../../components/ui';
import { ClockLayout } from './ClockLayout';
import { CurrentShiftItem } from './CurrentShiftItem';
import { FirstDayAlert } from './FirstDayAlert';
import { useAttendanceClock } from './useAttendanceClock';

export function ClockInScreen() {
  const { t } = useTranslation();
  const { clockState, query, isBeforeFirstDay } = useAttendanceClock();
  const { plan } = clockState;

  if (isBeforeFirstDay) {
    return (
      <ScreenLayout title={t('menu.clockIn')} onRefresh={query.refetch}>
        <FirstDayAlert />
      </ScreenLayout>
    );
  }
  return (
    <ClockLayout clockState={clockState} sites={plan && (plan.rule?.sites ?? [])} onRefresh={query.refetch}>
      <ListSection>
        <CurrentShiftItem clockState={clockState} query={query} />
      </ListSection>
    </ClockLayout>
  );
}
