import { runInCompany } from '../../db/transaction.js';
import { sendQueuedDrafts } from './documentBatches.service.js';

export const jobs = [
  {
    name: 'send-document-batch',
    handler: (dependencies, { companyId, batchId, userId }) =>
      runInCompany({ ...dependencies, actor: { userId } }, companyId, context =>
        sendQueuedDrafts(context, batchId),
      ),
  },
];
