import { clockEventSchema } from '@lingban/domain/clock/schemas';
import { ALL_USERS, STAFF } from '../../http/roles.js';
import { getClockStatus, submitClockEvent } from './clockIn.service.js';

export const routes = [
  {
    method: 'post',
    path: '/clock-events',
    summary: 'Record a clock event; repeating an ID returns the stored event',
    // A former employee's device may still hold events from their last days.
    roles: ALL_USERS,
    body: clockEventSchema,
    status: 201,
    opensOwnTransaction: true,
    handler: (context, { body }) => submitClockEvent(context, body),
  },
  {
    method: 'get',
    path: '/clock-status',
    summary: "Get the user's shifts, sites and recent clock events",
    roles: STAFF,
    handler: getClockStatus,
  },
];
