import { ListSection } from '../../../components/ui';
import { ClockLayout } from './ClockLayout';
import { CurrentShiftItem } from './CurrentShiftItem';
import { useAttendanceClock } from './useAttendanceClock';

export function ClockInScreen() {
  const { clockState, query } = useAttendanceClock();
  const { plan } = clockState;
  return (
    <ClockLayout clockState={clockState} sites={plan && (plan.rule?.sites ?? [])} onRefresh={query.refetch}>
      <ListSection>
        <CurrentShiftItem clockState={clockState} query={query} />
      </ListSection>
    </ClockLayout>
  );
}
