import { runInEachCompany } from '../../db/transaction.js';
import { deleteExpiredExports } from './dataExports.service.js';
import { buildExport } from './exportBuild.service.js';

export const jobs = [
  { name: 'build-data-export', handler: buildExport },
  {
    name: 'delete-expired-exports',
    cron: '40 19 * * *', // 03:40 in UTC+8
    handler: dependencies => runInEachCompany(dependencies, deleteExpiredExports),
  },
];
