import { getDistance } from 'geolib';

/** Returns whole metres between two WGS-84 `{ lat, lng }` positions. */
export function getDistanceM(first, second) {
  return getDistance({ lat: first.lat, lng: first.lng }, { lat: second.lat, lng: second.lng });
}

/**
 * Returns `{ site, distanceM, isWithinRadius }`, or null without sites. Radii can differ, so a site
 * that contains `position` takes precedence over a nearer one that does not.
 */
export function findNearestSite(sites, position) {
  const matches = sites
    .map(site => {
      const distanceM = getDistanceM(site, position);
      return { site, distanceM, isWithinRadius: distanceM <= site.radiusM };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
  return matches.find(match => match.isWithinRadius) ?? matches[0] ?? null;
}
