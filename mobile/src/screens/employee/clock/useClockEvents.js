import { indexBy } from '@lingban/domain/collections';
import { useClockQueue } from '../../../context/ClockQueueContext';

/** Adds `state` to an event: queued, refused, synced, or the status of its review. */
export function describeQueueEntry({
  event,
  status,
  isLocating,
  reviewStatus,
  reviewReason,
  refusalMessage,
}) {
  return { ...event, state: reviewStatus ?? status, isLocating, reviewReason, refusalMessage };
}

export function describeServerEvent(event) {
  return { ...event, state: event.reviewStatus ?? 'synced' };
}

/** Merges the device's events for attendance, or for one gig task, with the server's, in time order. */
export function useClockEvents(serverEvents = [], gigTaskId = undefined) {
  const { entries } = useClockQueue();
  const deviceEvents = entries.filter(({ event }) => event.gigTaskId === gigTaskId).map(describeQueueEntry);
  const eventsById = indexBy([...deviceEvents, ...serverEvents.map(describeServerEvent)], event => event.id);
  return [...eventsById.values()].sort((first, second) => new Date(first.at) - new Date(second.at));
}
