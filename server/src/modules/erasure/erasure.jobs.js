import { runInEachCompany } from '../../db/transaction.js';
import { eraseRejectedCandidates } from './erasure.service.js';

export const jobs = [
  {
    name: 'delete-rejected-candidates',
    cron: '50 19 * * *', // 03:50 in UTC+8
    handler: dependencies => runInEachCompany(dependencies, eraseRejectedCandidates),
  },
];
