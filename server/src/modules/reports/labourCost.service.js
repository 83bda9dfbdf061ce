import { groupBy } from '@lingban/domain/collections';
import { sumCosts } from '@lingban/domain/reports/labourCost';
import { listReportMonths } from '@lingban/domain/reports/months';
import { selectGigCosts, selectLineCosts, selectRunCosts } from './labourCost.queries.js';

export async function getLabourCostReport({ db, today }) {
  const months = listReportMonths(today);
  const costs = [...(await selectRunCosts(db, months)), ...(await selectGigCosts(db, months))];
  return {
    months: months.map(month => {
      const monthCosts = costs.filter(cost => cost.month === month);
      return {
        month,
        ...sumCosts(monthCosts),
        hasRegularRun: monthCosts.some(cost => cost.runKind === 'regular'),
      };
    }),
    totals: sumCosts(costs),
  };
}

/** Returns the sums for each value of `field`, largest first, with the labels of the group's first row. */
function sumCostsBy(costs, field, getLabels) {
  return [...groupBy(costs, cost => cost[field]).values()]
    .map(group => ({ ...getLabels(group[0]), ...sumCosts(group) }))
    .sort((first, second) => second.total - first.total);
}

/** Gig fees belong to no department or worker type, so only `totals` includes them. */
export async function getLabourCostBreakdown({ db, today }, month) {
  const months = month ? [month] : listReportMonths(today);
  const lineCosts = await selectLineCosts(db, months);
  return {
    byDepartment: sumCostsBy(lineCosts, 'departmentId', ({ departmentId, departmentName }) => ({
      departmentId,
      departmentName,
    })),
    byWorkerType: sumCostsBy(lineCosts, 'workerType', ({ workerType }) => ({ workerType })),
    totals: sumCosts([...lineCosts, ...(await selectGigCosts(db, months))]),
  };
}
