import { runInEachCompany } from '../../db/transaction.js';
import { runConnectionTest } from './merchantAccounts.service.js';
import { processTransfers, reconcilePayments } from './transfers.service.js';

export const jobs = [
  { name: 'process-transfers', handler: processTransfers },
  {
    name: 'reconcile-payments',
    cron: '* * * * *',
    handler: dependencies => runInEachCompany(dependencies, reconcilePayments),
  },
  { name: 'test-merchant-connection', handler: runConnectionTest },
];
