import { runInTransaction } from '../../db/transaction.js';
import { deleteExpiredCredentials } from './auth.queries.js';

export const jobs = [
  {
    name: 'delete-expired-credentials',
    cron: '30 19 * * *', // 03:30 in UTC+8
    handler: dependencies => runInTransaction(dependencies, ({ db }) => deleteExpiredCredentials(db)),
  },
];
