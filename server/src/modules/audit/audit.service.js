import { isDeepStrictEqual } from 'node:util';
import { maskAccount } from '@lingban/domain/identifiers/identifiers';
import { messages } from '../../i18n/translate.js';
import { insertAuditEntries } from './audit.queries.js';

const SENSITIVE_FIELDS = [
  'idNumber',
  'bankAccount',
  'alipayAccount',
  'phone',
  'emergencyContactPhone',
  'address',
];

function maskValue(field, value) {
  return value && SENSITIVE_FIELDS.includes(field) ? maskAccount(value) : value;
}

/** Returns `{ field: { from, to } }` for each field of `after` that differs, with sensitive values masked. */
export function describeChanges(before, after) {
  const changes = {};
  for (const [field, to] of Object.entries(after)) {
    const from = before[field] ?? null;
    if (to !== undefined && !isDeepStrictEqual(from, to)) {
      changes[field] = { from: maskValue(field, from), to: maskValue(field, to) };
    }
  }
  return changes;
}

/**
 * Each entry is `{ action, recordType, recordId?, recordName?, employeeId?, changes? }`.
 * The message `audit_<action>` is its label. `employeeId` shows it in that employee's Activity tab.
 */
export async function recordAuditEntries({ db, actor }, entries) {
  const unlabelledEntry = entries.find(entry => !messages.has(`audit_${entry.action}`));
  if (unlabelledEntry) {
    throw new Error(
      `Audit action "${unlabelledEntry.action}" has no message audit_${unlabelledEntry.action}`,
    );
  }
  await insertAuditEntries(db, actor?.userId ?? null, entries);
}

export function recordAuditEntry(context, entry) {
  return recordAuditEntries(context, [entry]);
}
