import { INTERVIEWER_ROLES } from '@lingban/domain/recruiting/interviews';
import {
  feedbackSchema,
  interviewResultSchema,
  interviewScheduleSchema,
  newInterviewSchema,
} from '@lingban/domain/recruiting/interviewSchemas';
import { dateSchema, idSchema, instantSchema } from '@lingban/domain/validation/fields';
import { buildPageQuerySchema, offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  getInterview,
  listInterviewers,
  listInterviews,
  readInterviewResume,
  saveFeedback,
  setInterviewResult,
} from './interviews.service.js';
import { cancelInterview, rescheduleInterview, scheduleInterview } from './interviewScheduling.service.js';

export const routes = [
  {
    method: 'get',
    path: '/interviewers',
    summary: 'List the users who can be assigned to an interview',
    roles: MANAGERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listInterviewers(context), query),
  },
  {
    method: 'get',
    path: '/interviews',
    summary: 'List interviews by start time; an interviewer gets only their own',
    roles: INTERVIEWER_ROLES,
    query: buildPageQuerySchema(instantSchema, idSchema).extend({
      from: dateSchema.optional(),
      to: dateSchema.optional(),
    }),
    handler: (context, { query }) => listInterviews(context, query),
  },
  {
    method: 'post',
    path: '/interviews',
    summary: 'Schedule an interview, and invite the candidate now or at inviteAt',
    roles: MANAGERS,
    body: newInterviewSchema,
    status: 201,
    handler: (context, { body }) => scheduleInterview(context, body),
  },
  {
    method: 'get',
    path: '/interviews/:id',
    summary: 'Get an interview with its feedback',
    roles: INTERVIEWER_ROLES,
    params: idParamsSchema,
    handler: (context, { params }) => getInterview(context, params.id),
  },
  {
    method: 'put',
    path: '/interviews/:id',
    summary: 'Change the time, place or interviewers',
    roles: MANAGERS,
    params: idParamsSchema,
    body: interviewScheduleSchema,
    handler: (context, { params, body }) => rescheduleInterview(context, params.id, body),
  },
  {
    method: 'post',
    path: '/interviews/:id/cancel',
    summary: 'Cancel an interview',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => cancelInterview(context, params.id),
  },
  {
    method: 'get',
    path: '/interviews/:id/resume',
    summary: "Download the candidate's résumé",
    roles: INTERVIEWER_ROLES,
    params: idParamsSchema,
    handler: async (context, { params }) => respondWithFile(await readInterviewResume(context, params.id)),
  },
  {
    method: 'put',
    path: '/interviews/:id/feedback',
    summary: "Save the caller's own score and notes",
    roles: INTERVIEWER_ROLES,
    params: idParamsSchema,
    body: feedbackSchema,
    handler: (context, { params, body }) => saveFeedback(context, params.id, body),
  },
  {
    method: 'put',
    path: '/interviews/:id/result',
    summary: "Set the interview's result",
    roles: INTERVIEWER_ROLES,
    params: idParamsSchema,
    body: interviewResultSchema,
    handler: (context, { params, body }) => setInterviewResult(context, params.id, body.result),
  },
];
