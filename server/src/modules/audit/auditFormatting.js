import { formatDocumentTitle } from '@lingban/domain/documents/documentTitles';
import { formatCity, normalizeCity } from '@lingban/domain/employees/cities';
import { formatDate, formatDateTime, formatMonth } from '@lingban/domain/formatting';
import { formatYuan } from '@lingban/domain/money';
import { z } from 'zod';
import { messages, translateMessage } from '../../i18n/translate.js';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;
const INSTANT_PATTERN = z.regexes.datetime({ offset: true });
// An amount under 1 is left as it is, because a rate such as "0.08" has the same form.
const AMOUNT_PATTERN = /^-?([1-9]\d*\.\d\d|0\.00)$/;
const RECORD_ID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ACTION_KEY_PREFIX = /^audit_(?!field_|value_)/;
const DOCUMENT_RECORD_TYPES = ['document', 'document_batch', 'document_template'];
const MESSAGE_INDEXES = new Map([...messages.keys()].map((key, index) => [key, index]));

/** Returns the key of the message that labels `field`, or undefined if there is none. */
export function findFieldLabelKey(recordType, field) {
  return [`audit_field_${recordType}_${field}`, `audit_field_${field}`].find(key => messages.has(key));
}

function formatText(language, text) {
  if (z.regexes.date.test(text)) {
    return formatDate(text, language);
  }
  if (MONTH_PATTERN.test(text)) {
    return formatMonth(text, language);
  }
  if (INSTANT_PATTERN.test(text)) {
    return formatDateTime(text, language);
  }
  if (AMOUNT_PATTERN.test(text)) {
    return formatYuan(text);
  }
  return RECORD_ID_PATTERN.test(text) ? null : text;
}

/** Returns null for an empty value, and for an ID or an object, which users cannot read. */
function formatValue(language, field, value) {
  if (Array.isArray(value)) {
    const texts = value.map(element => formatValue(language, field, element));
    return texts.filter(Boolean).join(', ') || null;
  }
  if (value === undefined || typeof value === 'object') {
    return null;
  }
  if (field === 'taxCity') {
    return formatCity(value, language);
  }
  const valueKey = typeof value === 'boolean' ? `audit_value_${value}` : `audit_value_${field}_${value}`;
  return messages.has(valueKey) ? translateMessage(language, valueKey) : formatText(language, String(value));
}

// jsonb sorts its keys by length, so the fields follow the order in which their labels are defined.
function formatChanges(language, { recordType, changes }) {
  return Object.keys(changes)
    .map(field => ({ field, labelKey: findFieldLabelKey(recordType, field) }))
    .filter(({ labelKey }) => labelKey)
    .sort((first, second) => MESSAGE_INDEXES.get(first.labelKey) - MESSAGE_INDEXES.get(second.labelKey))
    .map(({ field, labelKey }) => ({
      field,
      label: translateMessage(language, labelKey),
      from: formatValue(language, field, changes[field].from),
      to: formatValue(language, field, changes[field].to),
    }));
}

function formatRecordName(language, { recordType, recordName }) {
  if (recordType === 'contribution_rates') {
    // The city is stored in the language of the entry's actor.
    return formatCity(normalizeCity(recordName), language);
  }
  if (DOCUMENT_RECORD_TYPES.includes(recordType)) {
    return formatDocumentTitle({ title: recordName }, language);
  }
  return recordName;
}

/** Adds `title`, and converts `changes` to `[{ field, label, from, to }]` with display text as values. */
export function formatAuditEntry(language, entry) {
  return {
    ...entry,
    title: translateMessage(language, `audit_${entry.action}`),
    recordName: entry.recordName && formatRecordName(language, entry),
    changes: formatChanges(language, entry),
  };
}

export function findActionsByLabel(language, search) {
  return [...messages.keys()]
    .filter(key => ACTION_KEY_PREFIX.test(key))
    .filter(key => translateMessage(language, key).toLowerCase().includes(search.toLowerCase()))
    .map(key => key.replace(ACTION_KEY_PREFIX, ''));
}
