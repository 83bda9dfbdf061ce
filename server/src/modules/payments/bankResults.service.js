import { sumAmounts, toAmount } from '@lingban/domain/money';
import { matchBankResults } from '@lingban/domain/payments/bankResults';
import { readSpreadsheet } from '../../adapters/spreadsheets/readSpreadsheet.js';
import { ConflictError, ValidationError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { getOwnUpload, readFile } from '../files/files.service.js';
import { updateAttemptStates } from './attempts.queries.js';
import { RESULT_COLUMNS } from './bankFileLayouts.js';
import { getBankFile, listUnmaskedLines, recordBankFileAudit } from './bankFiles.service.js';
import { setPaymentStatuses } from './paymentStatuses.js';

const ERROR_COLUMN_KEYS = { conflict: 'status', other_file: 'remark' };

async function lockBankFile(context, bankFileId) {
  await context.db.acquireLock('payments');
  return {
    bankFile: await getBankFile(context, bankFileId),
    lines: await listUnmaskedLines(context, bankFileId),
  };
}

/** Each result is `{ line, status, reason? }`. */
async function storeResults(context, bankFile, results, reasonCode = 'bank_refused') {
  const sentResults = results.filter(result => result.status === 'sent');
  const failedResults = results.filter(result => result.status === 'failed');
  await setPaymentStatuses(context, [
    ...sentResults.map(({ line }) => ({ id: line.paymentId, status: 'sent' })),
    ...failedResults.map(({ line, reason }) => ({
      id: line.paymentId,
      status: 'failed',
      reasonCode,
      reasonDetail: reason,
    })),
  ]);
  const getAttemptId = result => result.line.id;
  await updateAttemptStates(context.db, sentResults.map(getAttemptId), 'succeeded', bankFile.reference);
  await updateAttemptStates(context.db, failedResults.map(getAttemptId), 'closed');
  await recordBankFileAudit(context, 'bank_results_recorded', bankFile, {
    payeeName: results.length === 1 ? results[0].line.payeeName : undefined,
    sentCount: sentResults.length,
    failedCount: failedResults.length,
  });
}

/** Gives `paymentIds`, or else every line without a result, the `status` that HR read at the bank. */
export async function confirmBankResults(context, bankFileId, { status, paymentIds }) {
  const { bankFile, lines } = await lockBankFile(context, bankFileId);
  const requestedIds = new Set(paymentIds);
  const openLines = lines.filter(
    line => line.status === 'pending' && (!paymentIds || requestedIds.has(line.paymentId)),
  );
  if (openLines.length === 0 || openLines.length < requestedIds.size) {
    throw new ConflictError('bank_result_recorded');
  }
  await storeResults(
    context,
    bankFile,
    openLines.map(line => ({ line, status })),
  );
  return getBankFile(context, bankFileId);
}

/** Records that the bank sent back a line that was recorded as paid. */
export async function recordBankReturn(context, bankFileId, paymentId) {
  const { bankFile, lines } = await lockBankFile(context, bankFileId);
  const line = lines.find(candidate => candidate.paymentId === paymentId);
  if (line?.status !== 'sent') {
    throw new ConflictError('bank_return_not_sent');
  }
  await storeResults(context, bankFile, [{ line, status: 'failed' }], 'bank_returned');
  return getBankFile(context, bankFileId);
}

function summarizeImport(bankFile, results, errors) {
  const sentAmounts = results.filter(result => result.status === 'sent').map(result => result.line.amount);
  const failures = results
    .filter(result => result.status === 'failed')
    .map(({ line, reason }) => ({
      paymentId: line.paymentId,
      payeeName: line.payeeName,
      amount: line.amount,
      reason: reason ?? null,
    }));
  return {
    sentCount: sentAmounts.length,
    sentAmount: toAmount(sumAmounts(sentAmounts)),
    failedCount: failures.length,
    pendingCount: bankFile.pendingCount - results.length,
    failures,
    errors,
  };
}

/** Stores every row of the bank's result file, or none. A line that the file does not mention stays pending. */
export async function importBankResults(context, bankFileId, { fileUrl, dryRun }) {
  const { language } = context;
  const file = await readFile(context, (await getOwnUpload(context, fileUrl)).id);
  const sheet = await readSpreadsheet(file.content, { columns: RESULT_COLUMNS, language });
  const rows = sheet.rows
    .filter(row => !row.hasErrors)
    .map(({ rowNumber, values }) => ({ rowNumber, ...values }));

  const { bankFile, lines } = await lockBankFile(context, bankFileId);
  const { results, errors: matchErrors } = matchBankResults({
    lines,
    rows,
    fileReference: bankFile.reference,
  });
  const errors = [
    ...sheet.errors,
    ...matchErrors.map(({ rowNumber, code }) => ({
      rowNumber,
      columnName: sheet.columnNames[ERROR_COLUMN_KEYS[code] ?? 'account'],
      message: translateMessage(language, `bank_result_${code}`),
    })),
  ].sort((first, second) => first.rowNumber - second.rowNumber);

  if (!dryRun && errors.length > 0) {
    throw new ValidationError('bank_result_has_errors', errors[0]);
  }
  if (!dryRun && results.length > 0) {
    await storeResults(context, bankFile, results);
  }
  return summarizeImport(bankFile, results, errors);
}
