import { toAmount } from '@lingban/domain/money';
import { sumItems } from '@lingban/domain/payroll/itemDifferences';
import { selectExportLines } from './payrollExports.queries.js';

const BATCH_SIZE = 500;

/** Returns `buildRow(line)` for each line of a run. Only one batch of breakdowns is in memory at a time. */
export async function mapRunLines(db, runId, buildRow) {
  const rows = [];
  let lines = [];
  do {
    lines = await selectExportLines(db, runId, { afterLine: lines.at(-1), limit: BATCH_SIZE });
    rows.push(...lines.map(buildRow));
  } while (lines.length === BATCH_SIZE);
  return rows;
}

/** Sums `field` over the line's contributions to `schemes`, corrections of earlier months included. */
export function sumSchemes({ breakdown }, schemes, field = 'amount') {
  const items = breakdown.months.flatMap(month => month.items.filter(item => schemes.includes(item.scheme)));
  return toAmount(sumItems(items, field));
}
