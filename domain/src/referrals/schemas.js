import { z } from 'zod';
import { applicationSchema } from '../recruiting/applicationSchemas.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  buildTextSchema,
  idSchema,
  makeOptional,
  oneTimeCodeSchema,
  phoneSchema,
} from '../validation/fields.js';

export const REWARD_STATUSES = ['pending', 'earned', 'paid'];

const MAX_TAG_COUNT = 10;
const MAX_TAG_LENGTH = 30;

export const skillTagSchema = buildTextSchema(MAX_TAG_LENGTH);

function splitSkillTags(value) {
  const tags = [value].flat().flatMap(text => text.normalize('NFKC').split(/[,;、\n]/));
  return [...new Set(tags.map(tag => tag.trim()).filter(Boolean))];
}

/** Accepts an array, or one text with commas between the tags. */
const skillTagsSchema = z
  .union([z.string(), z.array(z.string())])
  .transform(splitSkillTags)
  .refine(
    tags => tags.length <= MAX_TAG_COUNT && tags.every(tag => skillTagSchema.safeParse(tag).success),
    describeIssue({
      zh: `最多 ${MAX_TAG_COUNT} 项技能，每项不超过 ${MAX_TAG_LENGTH} 个字`,
      en: `Enter up to ${MAX_TAG_COUNT} skills of up to ${MAX_TAG_LENGTH} characters`,
    }),
  );

export const poolMembershipSchema = z.object({ skillTags: skillTagsSchema.default([]) });

export const poolMemberSchema = z.object({
  skillTags: skillTagsSchema.optional(),
  partnerId: makeOptional(idSchema),
});

export const poolInvitationSchema = z.object({ phone: phoneSchema });

export const positionInvitationSchema = z.object({ positionId: idSchema });

/** The public page's form, before and after the SMS code is sent. */
export const poolRegistrationSchema = applicationSchema
  .pick({ name: true, phone: true, consent: true })
  .extend(poolMembershipSchema.shape);

export const poolVerificationSchema = poolRegistrationSchema.extend({ code: oneTimeCodeSchema });
