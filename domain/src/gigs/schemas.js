import { z } from 'zod';
import { MIN_TRANSFER_AMOUNT } from '../payments/channels.js';
import { radiusSchema } from '../sites/schemas.js';
import { checkDateRange } from '../validation/dateRange.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  buildTextSchema,
  dateSchema,
  fileUrlSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  signedAmountSchema,
} from '../validation/fields.js';
import { GIG_MODES, INSPECTION_RESULTS } from './statuses.js';

export const MAX_PHOTO_COUNT = 9;
const MAX_HEADCOUNT = 10_000;

export const gigTaskFieldsSchema = z.object({
  title: buildTextSchema(100),
  description: makeOptional(buildTextSchema(1000)),
  mode: z.enum(GIG_MODES),
  partnerId: makeOptional(idSchema),
  siteName: makeOptional(buildTextSchema(100)),
  siteLat: latitudeSchema,
  siteLng: longitudeSchema,
  radiusM: radiusSchema.optional(),
  fee: signedAmountSchema.refine(
    fee => Number(fee) >= Number(MIN_TRANSFER_AMOUNT),
    describeIssue({ zh: `不能少于 ¥${MIN_TRANSFER_AMOUNT}`, en: `Must be at least ¥${MIN_TRANSFER_AMOUNT}` }),
  ),
  headcount: z.int().min(1).max(MAX_HEADCOUNT),
  start: dateSchema,
  end: dateSchema,
  supervisorIds: z.array(idSchema).max(20).optional(),
});

export const gigTaskSchema = gigTaskFieldsSchema.check(checkDateRange(366, 'start', 'end'));

/** The API also takes a subcontract without `partnerId`, for systems that know no partners. */
export const gigTaskFormSchema = gigTaskSchema.refine(
  ({ mode, partnerId }) => mode !== 'subcontract' || partnerId,
  describeIssue({ zh: '请选择承包的合作方', en: 'Choose the partner that does this work' }, ['partnerId']),
);

export const memberSelectionSchema = z.object({ userIds: z.array(idSchema).min(1).max(500) });

/** `submittedCount` is the number of submissions that the reviewer saw. */
export const acceptanceSchema = z.object({ submittedCount: z.int().min(0).max(MAX_HEADCOUNT).optional() });

export const proofSchema = z.object({
  proofUrls: z.array(fileUrlSchema).min(1).max(MAX_PHOTO_COUNT),
  proofNote: makeOptional(buildTextSchema(500)),
});

export const rejectionSchema = z.object({ reason: buildTextSchema(200) });

export const inspectionSchema = z
  .object({
    result: z.enum(INSPECTION_RESULTS),
    workerId: makeOptional(idSchema),
    notes: makeOptional(buildTextSchema(500)),
    photoUrls: z.array(fileUrlSchema).max(MAX_PHOTO_COUNT).default([]),
    lat: makeOptional(latitudeSchema),
    lng: makeOptional(longitudeSchema),
    isLocationMocked: z.boolean().default(false),
  })
  .refine(
    ({ result, notes }) => result === 'pass' || notes,
    describeIssue({ zh: '请写明发现的问题', en: 'Describe the problem' }, ['notes']),
  );
