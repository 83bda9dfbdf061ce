import { z } from 'zod';
import { HOUR_MS, toInstant } from '../dates.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  buildTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  makeOptional,
  timeSchema,
} from '../validation/fields.js';
import { INTERVIEW_RESULTS, INTERVIEW_SCORES } from './interviews.js';

const MAX_DURATION_HOURS = 12;
const END_NOT_AFTER_START = { zh: '结束时间应晚于开始时间', en: 'The end must be after the start' };
const TOO_LONG = {
  zh: `一场面试最长 ${MAX_DURATION_HOURS} 小时`,
  en: `An interview lasts at most ${MAX_DURATION_HOURS} hours`,
};
const INVITATION_TOO_LATE = { zh: '邀请应在面试开始前发出', en: 'Send the invitation before the interview' };
const INVITATION_TIME_MISSING = { zh: '请选择发送日期和时间', en: 'Choose the date and time to send it' };

function checkTimes({ startAt, endAt, inviteAt }, context) {
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  if (durationMs <= 0) {
    context.addIssue(describeIssue(END_NOT_AFTER_START, ['endAt']));
  }
  if (durationMs > MAX_DURATION_HOURS * HOUR_MS) {
    context.addIssue(describeIssue(TOO_LONG, ['endAt']));
  }
  if (inviteAt && Date.parse(inviteAt) >= Date.parse(startAt)) {
    context.addIssue(describeIssue(INVITATION_TOO_LATE, ['inviteAt']));
  }
}

const interviewFieldsSchema = z.object({
  candidateId: idSchema,
  interviewerIds: z
    .array(idSchema)
    .min(1)
    .max(10)
    .overwrite(userIds => [...new Set(userIds)]),
  startAt: instantSchema,
  endAt: instantSchema,
  place: buildTextSchema(200),
  inviteAt: makeOptional(instantSchema),
});

/** Without `inviteAt`, the invitation is sent at once. */
export const newInterviewSchema = interviewFieldsSchema.superRefine(checkTimes);

export const interviewScheduleSchema = interviewFieldsSchema
  .omit({ candidateId: true })
  .superRefine(checkTimes);

function convertFormTimes({ date, startAt, endAt, isInvitationPlanned, inviteDate, inviteAt, ...fields }) {
  return {
    ...fields,
    startAt: toInstant(date, startAt).toISOString(),
    endAt: toInstant(date, endAt).toISOString(),
    inviteAt: isInvitationPlanned ? toInstant(inviteDate, inviteAt).toISOString() : null,
  };
}

/** The form holds HH:mm times under the API's field names, so that an error of either appears at its input. */
export const interviewFormSchema = interviewFieldsSchema
  .extend({
    date: dateSchema,
    startAt: timeSchema,
    endAt: timeSchema,
    isInvitationPlanned: z.boolean(),
    inviteDate: makeOptional(dateSchema),
    inviteAt: makeOptional(timeSchema),
  })
  .refine(
    ({ isInvitationPlanned, inviteDate, inviteAt }) => !isInvitationPlanned || (inviteDate && inviteAt),
    { ...describeIssue(INVITATION_TIME_MISSING, ['inviteAt']), abort: true },
  )
  .transform(convertFormTimes)
  .pipe(newInterviewSchema);

export const feedbackSchema = z.object({
  score: z.literal(INTERVIEW_SCORES),
  notes: makeOptional(buildTextSchema(2000)),
});

export const interviewResultSchema = z.object({ result: z.enum(INTERVIEW_RESULTS) });
