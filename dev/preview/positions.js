import { computeDestinationPoint } from 'geolib';

const NORTH_BEARING = 0;
// geolib's getDistance measures with this radius, while computeDestinationPoint defaults to 6,371 km.
const EARTH_RADIUS_M = 6_378_137;

/** Returns a device position `distanceM` metres north of `site` ({ lat, lng }). */
export function buildPosition(site, { distanceM = 0, accuracyM = 10, isLocationMocked = false } = {}) {
  const { latitude, longitude } = computeDestinationPoint(site, distanceM, NORTH_BEARING, EARTH_RADIUS_M);
  return { lat: Number(latitude.toFixed(6)), lng: Number(longitude.toFixed(6)), accuracyM, isLocationMocked };
}
