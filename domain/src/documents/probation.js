import { addDays, addMonthsToDate } from '../dates.js';

// 劳动合同法 art. 19, longest term first.
const PROBATION_LIMITS = [
  { minTermMonths: 36, maxProbationMonths: 6 },
  { minTermMonths: 12, maxProbationMonths: 2 },
  { minTermMonths: 3, maxProbationMonths: 1 },
];

/** Returns the last day of `monthCount` months that begin on `start`. */
export function getPeriodEnd(start, monthCount) {
  const anniversary = addMonthsToDate(start, monthCount);
  // One month from 31 January includes the last day of February.
  const isClamped = anniversary.slice(-2) !== start.slice(-2);
  return isClamped ? anniversary : addDays(anniversary, -1);
}

/** `termEnd` is null for an open-ended contract. */
function getMaxProbationMonths({ workerType, termStart, termEnd }) {
  if (workerType === 'parttime') {
    return 0;
  }
  const limit = PROBATION_LIMITS.find(
    ({ minTermMonths }) => !termEnd || termEnd >= getPeriodEnd(termStart, minTermMonths),
  );
  return limit?.maxProbationMonths ?? 0;
}

/** Returns `{ code, parameters? }` for an unlawful probation, else null. */
export function findProbationViolation(contract) {
  const { workerType, termStart, probationEnd, hasOtherProbation } = contract;
  if (!probationEnd) {
    return null;
  }
  if (hasOtherProbation) {
    return { code: 'probation_repeated' };
  }
  const maxMonths = getMaxProbationMonths(contract);
  if (maxMonths === 0) {
    return { code: workerType === 'parttime' ? 'probation_for_parttime' : 'probation_for_short_term' };
  }
  const latestEnd = getPeriodEnd(termStart, maxMonths);
  return probationEnd > latestEnd
    ? { code: 'probation_too_long', parameters: { maxMonths, latestEnd } }
    : null;
}
