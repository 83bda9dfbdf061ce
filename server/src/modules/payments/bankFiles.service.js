import { maskAccount } from '@lingban/domain/identifiers/identifiers';
import { buildFileReference } from '@lingban/domain/payments/bankResults';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { decryptField } from '../../db/encryption.js';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { buildBankSheet } from './bankFileLayouts.js';
import {
  attachUnexportedAttempts,
  deleteUnexportedAttempts,
  findBankFile,
  findBankFileBatchId,
  insertBankFile,
  selectBankFileLines,
  selectBankFiles,
} from './bankFiles.queries.js';
import { updatePaymentChannel } from './payments.queries.js';
import { getBatchSummary } from './payments.service.js';
import { setPaymentStatuses } from './paymentStatuses.js';

function addReference(bankFile) {
  return { ...bankFile, reference: buildFileReference(bankFile.id) };
}

export function recordBankFileAudit(context, action, bankFile, details) {
  return recordAuditEntry(context, {
    action,
    recordType: 'payment_batch',
    recordId: bankFile.batchId,
    recordName: bankFile.reference,
    changes: describeChanges({}, details),
  });
}

export async function getBankFile({ db }, bankFileId) {
  return addReference(requireRecord(await findBankFile(db, bankFileId)));
}

export async function listBankFiles({ db }, batchId) {
  return (await selectBankFiles(db, batchId)).map(addReference);
}

export async function listUnmaskedLines({ db, config }, bankFileId, query) {
  const lines = await selectBankFileLines(db, bankFileId, query);
  return lines.map(({ accountEncrypted, ...line }) => ({
    ...line,
    account: decryptField(config, accountEncrypted),
  }));
}

export async function listBankFileLines(context, bankFileId, query) {
  const batchId = requireRecord(await findBankFileBatchId(context.db, bankFileId));
  const lines = await listUnmaskedLines(context, bankFileId, { ...query, batchId });
  const maskedLines = lines.map(line => ({ ...line, account: maskAccount(line.account) }));
  return buildPage(maskedLines, query.limit, line => [line.payeeName, line.id]);
}

function requirePaymentIds(attempts) {
  if (attempts.length === 0) {
    throw new ConflictError('bank_file_empty');
  }
  return attempts.map(attempt => attempt.paymentId);
}

/** Puts the batch's bank payments that are in no file yet into a new file. */
export async function createBankFile(context, { batchId, layout }) {
  const { db } = context;
  await db.acquireLock('payments');
  const bankFileId = await insertBankFile(db, { batchId, layout });
  const paymentIds = requirePaymentIds(await attachUnexportedAttempts(db, batchId, bankFileId));
  await setPaymentStatuses(
    context,
    paymentIds.map(id => ({ id, status: 'pending', reasonCode: 'awaiting_bank_result' })),
  );
  const bankFile = await getBankFile(context, bankFileId);
  await recordBankFileAudit(context, 'bank_file_created', bankFile, {
    paymentCount: bankFile.lineCount,
    amount: bankFile.totalAmount,
  });
  return bankFile;
}

/** Returns the batch's bank payments that are in no file yet to the unstarted state. */
export async function withdrawUnexportedPayments(context, batchId) {
  const { db } = context;
  await db.acquireLock('payments');
  const paymentIds = requirePaymentIds(await deleteUnexportedAttempts(db, batchId));
  await updatePaymentChannel(db, paymentIds, null);
  await setPaymentStatuses(
    context,
    paymentIds.map(id => ({ id, status: 'pending' })),
  );
  const summary = await getBatchSummary(context, batchId);
  await recordAuditEntry(context, {
    action: 'bank_payments_withdrawn',
    recordType: 'payment_batch',
    recordId: batchId,
    recordName: summary.title,
  });
  return summary;
}

/** A file that has any result has reached the bank, and a second upload would pay its lines again. */
export async function exportBankFile(context, bankFileId) {
  const bankFile = await getBankFile(context, bankFileId);
  if (bankFile.pendingCount < bankFile.lineCount) {
    throw new ConflictError('bank_file_has_results');
  }
  const lines = await listUnmaskedLines(context, bankFileId);
  await recordBankFileAudit(context, 'bank_file_exported', bankFile, { paymentCount: lines.length });
  return writeSpreadsheet(bankFile.reference, [buildBankSheet(bankFile, lines)]);
}
