import { z } from 'zod';
import { buildTextSchema, latitudeSchema, longitudeSchema, makeOptional } from '../validation/fields.js';

export const DEFAULT_RADIUS_M = 200;

export const radiusSchema = z.int().min(10).max(50_000);

export const siteSchema = z.object({
  name: makeOptional(buildTextSchema(50)).default(null),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: radiusSchema.default(DEFAULT_RADIUS_M),
});
