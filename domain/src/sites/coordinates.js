import gcoord from 'gcoord';
import { z } from 'zod';
import { describeIssue } from '../validation/errorMap.js';

// Chinese maps offset their coordinates by several hundred metres from the WGS-84 of a phone's GPS.
const COORDINATE_SYSTEMS = {
  amap: gcoord.GCJ02,
  tencent: gcoord.GCJ02,
  baidu: gcoord.BD09,
  gps: gcoord.WGS84,
};

export const COORDINATE_SOURCES = Object.keys(COORDINATE_SYSTEMS);

// These latitudes and longitudes share no value, so a pair in China has only one possible order.
function isInChina({ lat, lng }) {
  return lat >= 3 && lat <= 54 && lng >= 73 && lng <= 136;
}

/** Reads two decimal degrees in either order. Returns null unless they are a position in China. */
function parseCoordinates(text) {
  const numbers = (text.normalize('NFKC').match(/-?\d+\.\d+/g) ?? []).map(Number);
  if (numbers.length !== 2) {
    return null;
  }
  const [first, second] = numbers;
  return (
    [
      { lat: first, lng: second },
      { lat: second, lng: first },
    ].find(isInChina) ?? null
  );
}

/** Six decimals are about 0.1 m. */
export function roundPosition({ lat, lng }) {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export const pastedCoordinatesSchema = z.object({
  source: z.enum(COORDINATE_SOURCES),
  text: z
    .string()
    .max(500, { abort: true })
    .refine(
      text => parseCoordinates(text) !== null,
      describeIssue({
        zh: '请粘贴中国境内的一对经纬度，例如 121.4782,31.2285',
        en: 'Paste one pair of coordinates in China, such as 121.4782,31.2285',
      }),
    ),
});

/** Converts a value of pastedCoordinatesSchema to a WGS-84 `{ lat, lng }`. */
export function convertPastedCoordinates({ source, text }) {
  const pasted = parseCoordinates(text);
  const [lng, lat] = gcoord.transform([pasted.lng, pasted.lat], COORDINATE_SYSTEMS[source], gcoord.WGS84);
  return roundPosition({ lat, lng });
}

export function formatPosition({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
