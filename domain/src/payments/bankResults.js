import { groupBy } from '../collections.js';

const FILE_REFERENCE = /LB[0-9A-F]{8}/;

/** The code in each line's remark, which tells this file's results from those of another month. */
export function buildFileReference(bankFileId) {
  return `LB${bankFileId.slice(0, 8).toUpperCase()}`;
}

function buildMatchKey({ account, amount }) {
  return `${account} ${amount}`;
}

function hasOtherReference(row, fileReference) {
  const reference = row.remark?.toUpperCase().match(FILE_REFERENCE)?.[0];
  return Boolean(reference) && reference !== fileReference;
}

function findGroupError(rows, lines) {
  if (lines.length === 0) {
    return 'unmatched';
  }
  if (rows.length > lines.length) {
    return 'repeated';
  }
  const hasOneStatus = rows.every(row => row.status === rows[0].status);
  if (rows.length < lines.length || !hasOneStatus) {
    return 'ambiguous';
  }
  const statuses = [rows[0].status, ...lines.map(line => line.status)];
  return statuses.includes('sent') && statuses.includes('failed') ? 'conflict' : null;
}

/**
 * Matches a result file's `rows` to a bank file's `lines` by account and amount. Both have the `status`
 * pending, sent or failed. Returns `{ results: [{ line, status, reason }], errors: [{ rowNumber, code }] }`,
 * where `results` holds only the lines whose status changes.
 */
export function matchBankResults({ lines, rows, fileReference }) {
  const foreignRow = rows.find(row => hasOtherReference(row, fileReference));
  if (foreignRow) {
    return { results: [], errors: [{ rowNumber: foreignRow.rowNumber, code: 'other_file' }] };
  }

  const linesByKey = groupBy(lines, buildMatchKey);
  const results = [];
  const errors = [];
  for (const [key, matchingRows] of groupBy(rows, buildMatchKey)) {
    const matchingLines = linesByKey.get(key) ?? [];
    const code = findGroupError(matchingRows, matchingLines);
    const { status, reason } = matchingRows[0];
    if (code) {
      errors.push(...matchingRows.map(({ rowNumber }) => ({ rowNumber, code })));
    } else if (status !== 'pending') {
      const openLines = matchingLines.filter(line => line.status === 'pending');
      results.push(...openLines.map(line => ({ line, status, reason })));
    }
  }
  return { results, errors };
}
