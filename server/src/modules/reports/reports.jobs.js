import { runInEachCompany } from '../../db/transaction.js';
import { storePeriodOvertime } from './reports.service.js';

export const jobs = [
  {
    name: 'store-period-overtime',
    // 03:00 in UTC+8, after finalize-attendance.
    cron: '0 19 * * *',
    handler: dependencies => runInEachCompany(dependencies, storePeriodOvertime),
  },
];
