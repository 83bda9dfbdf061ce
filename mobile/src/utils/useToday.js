import { MINUTE_MS, toBusinessDate } from '@lingban/domain/dates';
import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';

/** Returns the business date, and renders again when it changes. */
export function useToday() {
  const { clock } = useDevice();
  const [today, setToday] = useState(() => toBusinessDate(clock.getTime()));
  useEffect(() => {
    const interval = setInterval(() => setToday(toBusinessDate(clock.getTime())), MINUTE_MS);
    return () => clearInterval(interval);
  }, [clock]);
  return today;
}
