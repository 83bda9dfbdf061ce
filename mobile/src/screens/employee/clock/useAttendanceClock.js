import { useClockStatus } from '../../../services/attendance.service';
import { useRefetchOnFocus } from '../../../services/useRefetchOnFocus';
import { useClockEvents } from './useClockEvents';
import { useClockState } from './useClockState';

/**
 * Returns the user's `clockState` for attendance, and the `query` of its cached shifts and events. While
 * `isBeforeFirstDay` is true, the server refuses clock events.
 */
export function useAttendanceClock() {
  const query = useClockStatus();
  const { data, isPaused, isSuccess } = query;
  const clockState = useClockState(useClockEvents(data?.events), data?.plans);
  useRefetchOnFocus(query);

  // A plan that cannot be refetched never blocks a clock-in, because HR may have moved the hire date.
  const isBeforeFirstDay = isSuccess && !isPaused && clockState.plan?.isEmployed === false;
  return { clockState, query, isBeforeFirstDay };
}
