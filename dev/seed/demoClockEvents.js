import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lingban/domain/dates';

const DEGREES_PER_METRE = 1 / 111_320;

// Most days are punctual. `variant` is any integer, and spreads lateness and overtime over people and dates.
function getDefaultOffsets(variant) {
  return {
    inOffsetMin: variant % 17 === 0 ? 6 + (variant % 13) : -2 - (variant % 11),
    outOffsetMin: variant % 29 === 0 ? 60 + (variant % 4) * 15 : 1 + (variant % 9),
    distanceM: 8 + (variant % 70),
  };
}

function buildEvent({ kind, plannedAt, offsetMin, site, distanceM }) {
  const at = new Date(plannedAt.getTime() + offsetMin * MINUTE_MS);
  return {
    id: randomUUID(),
    kind,
    at,
    sentAt: at,
    lat: site.lat + distanceM * DEGREES_PER_METRE,
    lng: site.lng,
    accuracyM: 15,
  };
}

/** Returns the events of `shifts`. `incident` overrides the default offsets, and its `kinds` omit events. */
export function buildDemoClockEvents({ shifts, site, variant, incident }) {
  const defaultOffsets = getDefaultOffsets(variant);
  const { inOffsetMin, outOffsetMin, distanceM, kinds = ['in', 'out'] } = { ...defaultOffsets, ...incident };
  return shifts
    .flatMap(({ startAt, endAt }) => [
      buildEvent({ kind: 'in', plannedAt: startAt, offsetMin: inOffsetMin, site, distanceM }),
      buildEvent({
        kind: 'out',
        plannedAt: endAt,
        offsetMin: outOffsetMin,
        site,
        distanceM: defaultOffsets.distanceM,
      }),
    ])
    .filter(event => kinds.includes(event.kind));
}
