import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import { listHeadcounts } from '../../employees/employees.service.js';

async function loadHeadcount(context) {
  const byWorkerType = Object.fromEntries(WORKER_TYPES.map(workerType => [workerType, 0]));
  let total = 0;
  for (const { workerType, headcount } of await listHeadcounts(context)) {
    byWorkerType[workerType] += headcount;
    total += headcount;
  }
  return { total, byWorkerType };
}

export const headcountWidget = { roles: MANAGER_ROLES, isVisibleByDefault: true, loadData: loadHeadcount };
