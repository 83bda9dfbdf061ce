import { runInEachCompany } from '../../db/transaction.js';
import { eraseExpiredRecords } from './accountClosures.service.js';

export const jobs = [
  {
    name: 'erase-closed-accounts',
    cron: '55 19 * * *', // 03:55 in UTC+8
    handler: dependencies => runInEachCompany(dependencies, eraseExpiredRecords),
  },
];
