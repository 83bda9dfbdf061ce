import { addDays, getEarlierDate } from '../dates.js';
import { getServiceLength } from '../exits/serviceLength.js';
import { getPeriodEnd } from './probation.js';

function movePeriodEnd(start, end, newStart) {
  const { years, months, days } = getServiceLength(start, end);
  return addDays(getPeriodEnd(newStart, years * 12 + months), days);
}

/** Returns the dates of a contract that starts on `newStart`. The term and the probation keep their months and days. */
export function moveContractTerm(contract, newStart) {
  const [termEnd, probationEnd] = [contract.termEnd, contract.probationEnd].map(
    end => end && movePeriodEnd(contract.termStart, end, newStart),
  );
  return {
    termStart: newStart,
    termEnd,
    probationEnd: probationEnd && getEarlierDate(probationEnd, termEnd ?? probationEnd),
  };
}
