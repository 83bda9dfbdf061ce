import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeDestinationPoint } from 'geolib';
import { convertPastedCoordinates, pastedCoordinatesSchema } from './coordinates.js';
import { findNearestSite, getDistanceM } from './sites.js';

const ORIGIN = { lat: 31.2304, lng: 121.4737 };
// The radius that geolib's getDistance uses.
const EARTH_RADIUS_M = 6_378_137;

function moveNorth(distanceM) {
  const { latitude, longitude } = computeDestinationPoint(ORIGIN, distanceM, 0, EARTH_RADIUS_M);
  return { lat: latitude, lng: longitude };
}

function buildSite(distanceM, radiusM = 200) {
  return { ...moveNorth(distanceM), radiusM };
}

test('accepts a position exactly on the radius', () => {
  assert.equal(findNearestSite([buildSite(0)], moveNorth(200)).isWithinRadius, true);
});

test('refuses a position one metre outside the radius', () => {
  assert.equal(findNearestSite([buildSite(0)], moveNorth(201)).isWithinRadius, false);
});

test('measures 50 m to the second of two sites that are 5 km apart', () => {
  const sites = [buildSite(0), buildSite(5000)];

  assert.deepEqual(findNearestSite(sites, moveNorth(5050)), {
    site: sites[1],
    distanceM: 50,
    isWithinRadius: true,
  });
});

test('prefers a site that contains the position to a nearer one that does not', () => {
  assert.equal(findNearestSite([buildSite(0, 50), buildSite(500, 1000)], moveNorth(100)).distanceM, 400);
});

for (const [source, text] of [
  ['amap', '121.478223,31.228458'],
  ['amap', ' 经度：１２１．４７８２２３，纬度：３１．２２８４５８\n'],
  ['tencent', '31.228458, 121.478223'],
  ['baidu', '121.484781,31.234311'],
  ['gps', '31.2304 121.4737'],
]) {
  test(`converts ${JSON.stringify(text)} from ${source} to the position that GPS reports there`, () => {
    assert.ok(getDistanceM(convertPastedCoordinates({ source, text }), ORIGIN) <= 2);
  });
}

for (const text of [
  '',
  '121.478223',
  '121,31',
  '31.2284,31.2285',
  '-121.4782,31.2285',
  '121.47,31.22;121.48,31.23',
]) {
  test(`refuses the pasted text "${text}"`, () => {
    assert.equal(pastedCoordinatesSchema.safeParse({ source: 'amap', text }).success, false);
  });
}
