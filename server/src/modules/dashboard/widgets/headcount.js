import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import sql from 'sql-template-tag';

const SELECT_HEADCOUNTS = sql`
  SELECT employees.worker_type, count(*)::integer AS headcount
  FROM employees
  WHERE id NOT IN (SELECT employee_id FROM employment_statuses WHERE status IN ('onboarding', 'left'))
  GROUP BY employees.worker_type
`;

async function loadHeadcount({ db }) {
  const byWorkerType = Object.fromEntries(WORKER_TYPES.map(workerType => [workerType, 0]));
  let total = 0;
  for (const { workerType, headcount } of await db.queryRows(SELECT_HEADCOUNTS)) {
    byWorkerType[workerType] = headcount;
    total += headcount;
  }
  return { total, byWorkerType };
}

export const headcountWidget = { roles: MANAGER_ROLES, isVisibleByDefault: true, loadData: loadHeadcount };
