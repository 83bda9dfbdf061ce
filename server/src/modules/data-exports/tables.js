import { toBusinessDate, toBusinessTime } from '@lingban/domain/dates';
import { maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { translateMessage } from '../../i18n/translate.js';

const COLUMN_WIDTH = 22;

export function formatTimestamp(instant) {
  const seconds = String(instant.getUTCSeconds()).padStart(2, '0');
  return `${toBusinessDate(instant)} ${toBusinessTime(instant)}:${seconds}`;
}

/** user_names gives the phone number of a user without a name, which another person's export must not hold. */
export function maskPhoneName(name) {
  return /^\+?\d+$/.test(name) ? maskIdentifier(name) : name;
}

function formatCell(language, value, { labelPrefix, formatValue }) {
  if (value === null || value === undefined) {
    return null;
  }
  if (value instanceof Date) {
    return formatTimestamp(value);
  }
  if (typeof value === 'boolean') {
    return translateMessage(language, `audit_value_${value}`);
  }
  if (labelPrefix) {
    return translateMessage(language, `${labelPrefix}_${value}`);
  }
  return formatValue ? formatValue(value, language) : value;
}

export function buildColumns(type, keys) {
  return keys.map(key => ({ key, type }));
}

/**
 * Returns the archive entry `<name>.xlsx`. Each column is `{ key, type?, width?, labelPrefix?, formatValue? }`.
 * Its header is the message `data_export_column_<key>`, and an enum's text is `<labelPrefix>_<value>`.
 */
export async function buildTableEntry({ language }, name, columns, records) {
  const title = translateMessage(language, `data_export_table_${name}`);
  const sheet = {
    name: title,
    columns: columns.map(column => ({
      width: COLUMN_WIDTH,
      ...column,
      header: translateMessage(language, `data_export_column_${column.key}`),
    })),
    rows: records.map(record =>
      Object.fromEntries(
        columns.map(column => [column.key, formatCell(language, record[column.key], column)]),
      ),
    ),
  };
  const { name: path, content } = await writeSpreadsheet(name, [sheet]);
  return { path, title, content, recordCount: records.length };
}
