import { runInCompany } from '../../db/transaction.js';
import { indexEmployeeBatch } from './searchIndex.service.js';

export const jobs = [
  {
    name: 'index-employees',
    handler: (dependencies, { companyId }) => runInCompany(dependencies, companyId, indexEmployeeBatch),
  },
];
