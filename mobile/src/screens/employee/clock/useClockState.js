import { getClockState, listEventsOfWorkDate } from '@lingban/domain/clock/pairing';
import { toBusinessDate } from '@lingban/domain/dates';
import { useCallback, useSyncExternalStore } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useIsScreenActive } from './useIsScreenActive';

const TICK_INTERVAL_MS = 1000;
const UNSENT_STATES = ['queued', 'refused'];
const VOID_STATES = ['refused', 'rejected'];

function useNow() {
  const { clock } = useDevice();
  const isActive = useIsScreenActive();
  const subscribeToTicks = useCallback(
    listener => {
      const interval = isActive ? setInterval(listener, TICK_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isActive],
  );
  useSyncExternalStore(subscribeToTicks, () => Math.floor(clock.getTime() / TICK_INTERVAL_MS));
  return clock.getTime();
}

/** Returns getClockState's result at the device's time, with `now`, the current `plan` and its `events`. */
export function useClockState(events, plans = []) {
  const now = useNow();
  const state = getClockState({
    events: events.filter(event => !VOID_STATES.includes(event.state)),
    plans,
    now,
  });
  const workDateEvents = listEventsOfWorkDate(events, plans, state.workDate);
  const isCurrent = event =>
    workDateEvents.includes(event) || toBusinessDate(event.at) === toBusinessDate(now);
  return {
    ...state,
    now,
    plan: plans.find(plan => plan.date === state.workDate),
    events: events.filter(event => isCurrent(event) || UNSENT_STATES.includes(event.state)),
  };
}
