import { isDeepStrictEqual } from 'node:util';
import { findTitlesByTranslation } from '@lingban/domain/documents/documentTitles';
import { maskAccount } from '@lingban/domain/identifiers/identifiers';
import { buildPage } from '../../http/pagination.js';
import { messages } from '../../i18n/translate.js';
import { insertAuditEntries, selectAuditEntriesByIds, selectAuditEntryPage } from './audit.queries.js';
import { findActionsByLabel, formatAuditEntry } from './auditFormatting.js';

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

export async function listAuditEntries({ db, language }, query) {
  const matchingActions = query.search && findActionsByLabel(language, query.search);
  const matchingTitles = query.search && findTitlesByTranslation(query.search, language);
  const rows = await selectAuditEntryPage(db, { ...query, matchingActions, matchingTitles });
  const entries = rows.map(row => formatAuditEntry(language, row));
  return buildPage(entries, query.limit, entry => [entry.id]);
}

export async function getAuditEntries({ db, language }, entryIds) {
  const rows = await selectAuditEntriesByIds(db, entryIds);
  return rows.map(row => formatAuditEntry(language, row));
}
