import { runInEachCompany } from '../../db/transaction.js';
import { finalizeAttendance } from './recalculation.service.js';

export const jobs = [
  {
    name: 'finalize-attendance',
    cron: '0 18 * * *', // 02:00 in UTC+8
    handler: dependencies => runInEachCompany(dependencies, finalizeAttendance),
  },
];
