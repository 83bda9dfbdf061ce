import { toBusinessDate, toBusinessTime, toInstant } from '@lingban/domain/dates';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getSettings, updateSettings } from '../settings.js';
import { devApi } from './devApi.js';
import { usePolledQuery } from './hooks.js';
import { Section } from './Section.js';

const CLOCK_TOLERANCE_MS = 2000;

export function TimeSection() {
  const clockQuery = usePolledQuery('/clock');
  const clockMutation = useMutation({
    mutationFn: now => devApi.put('/clock', { now }),
    onSuccess: () => clockQuery.refetch(),
  });
  const now = clockQuery.data?.now;

  // The phone follows the server's clock, which also changes when the server restarts.
  useEffect(() => {
    const clockOffsetMs = Date.parse(now) - clockQuery.dataUpdatedAt;
    if (now && Math.abs(clockOffsetMs - getSettings().clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      updateSettings({ clockOffsetMs });
    }
  }, [now, clockQuery.dataUpdatedAt]);

  function submitTime(event) {
    event.preventDefault();
    const form = new FormData(event.currentTarget);
    clockMutation.mutate(toInstant(form.get('date'), form.get('time')));
  }

  return (
    <Section title="Time" error={clockQuery.error ?? clockMutation.error}>
      {now && (
        <>
          <small>
            Phone and server: {toBusinessDate(now)} {toBusinessTime(now)} (UTC+8)
          </small>
          <form className="controls" onSubmit={submitTime}>
            <input type="date" name="date" aria-label="Date" defaultValue={toBusinessDate(now)} required />
            <input type="time" name="time" aria-label="Time of day" defaultValue="09:00" required />
            <button type="submit">Set time</button>
            <button type="button" onClick={() => clockMutation.mutate(new Date())}>
              Use real time
            </button>
          </form>
        </>
      )}
    </Section>
  );
}
