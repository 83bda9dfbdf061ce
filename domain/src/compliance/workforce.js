import { sumField } from '../collections.js';
import { PARTNER_WORKER_TYPES } from '../employees/workerTypes.js';
import { toAmount } from '../money.js';

// 劳务派遣暂行规定 art. 4: dispatched / (own + dispatched) is at most 10%.
const OWN_EMPLOYEES_PER_DISPATCHED = 9;
// 劳动合同法 art. 92.
const MAX_FINE_PER_DISPATCHED = 10_000;

/** A dispatched or outsourced person on the company's payroll is its own employee: the company is the agency. */
export function isOwnEmployee({ workerType, payrollTreatment }) {
  return payrollTreatment !== 'excluded' || !PARTNER_WORKER_TYPES.includes(workerType);
}

/** Each of `headcounts` is `{ workerType, payrollTreatment, headcount }`. */
export function findDispatchAlert(headcounts) {
  const ownCount = sumField(headcounts.filter(isOwnEmployee), 'headcount');
  const dispatchedCount = sumField(
    headcounts.filter(group => group.workerType === 'dispatched' && !isOwnEmployee(group)),
    'headcount',
  );
  const excessCount = dispatchedCount - Math.floor(ownCount / OWN_EMPLOYEES_PER_DISPATCHED);
  if (excessCount <= 0) {
    return null;
  }
  return {
    kind: 'dispatch_ratio_exceeded',
    dispatchedCount,
    totalCount: ownCount + dispatchedCount,
    excessCount,
  };
}

export function calculateDispatchFine({ excessCount }) {
  return toAmount(excessCount * MAX_FINE_PER_DISPATCHED);
}
