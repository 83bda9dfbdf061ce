import { runInEachCompany } from '../../db/transaction.js';
import { sendDueCertificates } from './certificates.service.js';

export const jobs = [
  {
    name: 'send-leaving-certificates',
    // 09:00 in UTC+8, because it sends text messages.
    cron: '0 1 * * *',
    handler: dependencies => runInEachCompany(dependencies, sendDueCertificates),
  },
];
