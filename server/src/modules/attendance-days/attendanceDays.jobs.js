import { runInEachCompany } from '../../db/transaction.js';
import { finalizeAttendance } from './recalculation.service.js';

export const jobs = [
  {
    name: 'finalize-attendance',
    // 02:00 in UTC+8, and 10:00 for the night shifts that were still running at 02:00.
    cron: '0 18,2 * * *',
    handler: dependencies => runInEachCompany(dependencies, finalizeAttendance),
  },
];
