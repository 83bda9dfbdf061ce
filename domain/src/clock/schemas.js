import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
} from '../validation/fields.js';

export const CLOCK_KINDS = ['in', 'out'];

export const clockEventSchema = z.object({
  id: idSchema,
  kind: z.enum(CLOCK_KINDS),
  at: instantSchema,
  sentAt: instantSchema,
  lat: makeOptional(latitudeSchema),
  lng: makeOptional(longitudeSchema),
  // iOS reports an unknown accuracy as -1.
  accuracyM: makeOptional(z.number().min(-1).max(40_000_000)),
  isLocationMocked: makeOptional(z.boolean()),
  gigTaskId: makeOptional(idSchema),
});
