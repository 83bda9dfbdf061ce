import { NOTIFICATION_RETENTION_DAYS } from '@lingban/domain/privacy/retention';
import { runInEachCompany } from '../../db/transaction.js';
import { deleteNotificationsOlderThan } from './notifications.queries.js';

export const jobs = [
  {
    name: 'delete-old-notifications',
    cron: '35 19 * * *', // 03:35 in UTC+8
    handler: dependencies =>
      runInEachCompany(dependencies, ({ db }) =>
        deleteNotificationsOlderThan(db, NOTIFICATION_RETENTION_DAYS),
      ),
  },
];
