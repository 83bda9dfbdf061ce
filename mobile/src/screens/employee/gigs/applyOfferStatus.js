import { findUnavailableReason } from '@lingban/domain/gigs/statuses';

/** Sets `status` to "open" while `task` has a vacancy. The stored status describes other workers' progress. */
export function applyOfferStatus(task, today) {
  return findUnavailableReason(task, today) === null ? { ...task, status: 'open' } : task;
}
