import { sumField } from '../collections.js';

/** Leavers as a fraction of everyone who was employed in the period, so it never exceeds 1. */
function calculateTurnoverRate({ headcount, leaverCount }) {
  return leaverCount === 0 ? 0 : leaverCount / (headcount + leaverCount);
}

/** Adds the closing `headcount` and `turnoverRate` to consecutive `{ month, joinerCount, leaverCount }`. */
export function buildTurnoverReport(openingHeadcount, changes) {
  let headcount = openingHeadcount;
  const months = changes.map(change => {
    headcount += change.joinerCount - change.leaverCount;
    return { ...change, headcount, turnoverRate: calculateTurnoverRate({ ...change, headcount }) };
  });
  const totals = {
    joinerCount: sumField(months, 'joinerCount'),
    leaverCount: sumField(months, 'leaverCount'),
    headcount,
  };
  return { months, totals: { ...totals, turnoverRate: calculateTurnoverRate(totals) } };
}
