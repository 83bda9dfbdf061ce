import { runInEachCompany } from '../../db/transaction.js';
import { refreshComplianceAlerts } from './compliance.service.js';

export const jobs = [
  {
    // Spares the day's first reader the calculation, and deletes the invalidations of a company without readers.
    name: 'refresh-compliance-alerts',
    cron: '0 20 * * *', // 04:00 in UTC+8
    handler: dependencies => runInEachCompany(dependencies, refreshComplianceAlerts),
  },
];
