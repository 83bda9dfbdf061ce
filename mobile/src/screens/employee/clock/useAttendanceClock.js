import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useClockStatus } from '../../../services/attendance.service';
import { useClockEvents } from './useClockEvents';
import { useClockState } from './useClockState';

/** Returns the user's `clockState` for attendance, and the `query` of its cached shifts and events. */
export function useAttendanceClock() {
  const query = useClockStatus();
  const { data, refetch } = query;
  const clockState = useClockState(useClockEvents(data?.events), data?.plans);

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return { clockState, query };
}
