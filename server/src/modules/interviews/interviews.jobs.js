import { runInEachCompany } from '../../db/transaction.js';
import { sendPlannedInvitations } from './interviewScheduling.service.js';

export const jobs = [
  {
    name: 'send-interview-invitations',
    cron: '* * * * *',
    handler: dependencies => runInEachCompany(dependencies, sendPlannedInvitations),
  },
];
