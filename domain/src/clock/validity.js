import { MINUTE_MS } from '../dates.js';
import { findNearestSite } from '../sites/sites.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

function findReviewReason({ event, hasPosition, nearestSite, receivedAt }) {
  if (event.isLocationMocked) {
    return 'mocked_position';
  }
  if (!hasPosition) {
    return 'no_position';
  }
  if (!nearestSite) {
    return 'no_site';
  }
  if (!nearestSite.isWithinRadius) {
    return 'outside_radius';
  }
  if (new Date(event.at) > new Date(event.sentAt)) {
    return 'future_time';
  }
  return Math.abs(new Date(event.sentAt) - receivedAt) > MAX_CLOCK_SKEW_MS ? 'clock_skew' : null;
}

/** Returns `{ distanceM, reviewReason }`. The event is valid when `reviewReason` is null. */
export function evaluateClockEvent(event, { sites, receivedAt }) {
  const hasPosition = Number.isFinite(event.lat) && Number.isFinite(event.lng);
  const nearestSite = hasPosition ? findNearestSite(sites, event) : null;
  return {
    distanceM: nearestSite?.distanceM ?? null,
    reviewReason: findReviewReason({ event, hasPosition, nearestSite, receivedAt }),
  };
}

export function isSyncedLate({ at, receivedAt }) {
  return new Date(receivedAt) - new Date(at) > MAX_CLOCK_SKEW_MS;
}
