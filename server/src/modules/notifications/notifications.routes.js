import { z } from 'zod';
import { buildPageQuerySchema, sequenceIdSchema } from '../../http/pagination.js';
import { ALL_USERS } from '../../http/roles.js';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  summarizeUnreadNotifications,
} from './notifications.service.js';

export const routes = [
  {
    method: 'get',
    path: '/notifications',
    summary: "List the caller's notifications, newest first",
    roles: ALL_USERS,
    query: buildPageQuerySchema(sequenceIdSchema),
    handler: (context, { query }) => listNotifications(context, query),
  },
  {
    method: 'get',
    path: '/notifications/summary',
    summary: 'Get the unread count and the latest unread notifications',
    roles: ALL_USERS,
    handler: context => summarizeUnreadNotifications(context),
  },
  {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark every notification as read',
    roles: ALL_USERS,
    handler: context => markAllNotificationsRead(context),
  },
  {
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    roles: ALL_USERS,
    params: z.object({ id: sequenceIdSchema }),
    handler: (context, { params }) => markNotificationRead(context, params.id),
  },
];
