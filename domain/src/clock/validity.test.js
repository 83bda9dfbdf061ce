import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDestinationPoint } from 'geolib';
import { evaluateClockEvent } from './validity.js';

const SITE = { lat: 31.2304, lng: 121.4737, radiusM: 200 };
const NOW = '2026-03-02T09:00:00+08:00';

function moveNorth(site, distanceM) {
  return { ...site, lat: computeDestinationPoint(site, distanceM, 0).latitude };
}

function evaluateEvent(fields, sites = [SITE]) {
  return evaluateClockEvent(
    { ...SITE, at: NOW, sentAt: NOW, ...fields },
    { sites, receivedAt: new Date(NOW) },
  );
}

const cases = [
  ['exactly on the radius', moveNorth(SITE, 200), null],
  ['1 m outside the radius', moveNorth(SITE, 201), 'outside_radius'],
  ['without a position', { lat: null, lng: null }, 'no_position'],
  ['with a mocked position 20 m away', { ...moveNorth(SITE, 20), isLocationMocked: true }, 'mocked_position'],
  ['dated after sentAt', { at: '2026-03-02T09:00:01+08:00' }, 'future_time'],
  ['sent by a clock 5 minutes ahead', { sentAt: '2026-03-02T09:05:00+08:00' }, null],
  ['sent by a clock over 5 minutes ahead', { sentAt: '2026-03-02T09:05:01+08:00' }, 'clock_skew'],
  [
    'sent by a clock over 5 minutes behind',
    { at: '2026-03-02T08:54:00+08:00', sentAt: '2026-03-02T08:54:00+08:00' },
    'clock_skew',
  ],
  ['synced a day later', { at: '2026-03-01T09:00:00+08:00' }, null],
];
for (const [title, fields, expectedReason] of cases) {
  test(`an event ${title} has reviewReason ${expectedReason}`, () => {
    assert.equal(evaluateEvent(fields).reviewReason, expectedReason);
  });
}

test('the nearer of two sites counts', () => {
  const secondSite = moveNorth(SITE, 5000);

  assert.deepEqual(evaluateEvent(moveNorth(secondSite, 50), [SITE, secondSite]), {
    distanceM: 50,
    reviewReason: null,
  });
});

test('an event without any site goes to review', () => {
  assert.deepEqual(evaluateEvent({}, []), { distanceM: null, reviewReason: 'no_site' });
});
