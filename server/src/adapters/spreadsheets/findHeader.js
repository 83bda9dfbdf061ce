import { ValidationError } from '../../http/errors.js';
import { normalizeLabel, selectLabel } from './labels.js';

const MAX_TITLE_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 100;

function removeRemark(header) {
  return header.replace(/[(（[【].*[)）\]】]/s, '');
}

/** Returns the cells that carry the earliest of `column.headers` present, with or without a remark in brackets. */
function findHeaderCells(headerCells, column) {
  for (const label of column.headers.map(normalizeLabel)) {
    for (const labelKey of ['label', 'shortLabel']) {
      const matches = headerCells.filter(headerCell => headerCell[labelKey] === label);
      if (matches.length > 0) {
        return matches;
      }
    }
  }
  return [];
}

function matchColumns(row, columns) {
  const headerCells = row.cells.flatMap((cell, index) => {
    const name = String(cell ?? '').slice(0, MAX_HEADER_LENGTH);
    return name
      ? { index, name, label: normalizeLabel(name), shortLabel: normalizeLabel(removeRemark(name)) }
      : [];
  });
  const matches = columns
    .map(column => ({ column, cells: findHeaderCells(headerCells, column) }))
    .filter(match => match.cells.length > 0);
  return { rowNumber: row.rowNumber, headerCells, matches };
}

function assertHeaderUsable(matches, columns, language) {
  const listLabels = someColumns => someColumns.map(column => selectLabel(column.headers, language));
  if (matches.length === 0) {
    throw new ValidationError('spreadsheet_header_missing', { columnNames: listLabels(columns.slice(0, 3)) });
  }
  const missingColumns = columns.filter(
    column => column.isRequired && !matches.some(match => match.column === column),
  );
  if (missingColumns.length > 0) {
    throw new ValidationError('spreadsheet_columns_missing', { columnNames: listLabels(missingColumns) });
  }
  const duplicate = matches.find(match => match.cells.length > 1);
  if (duplicate) {
    throw new ValidationError('spreadsheet_column_duplicate', { columnName: duplicate.cells[0].name });
  }
}

/** Selects the row, near the top of any sheet, that names the most `columns`. The earliest row wins a tie. */
export function findHeader(sheets, columns, language) {
  const candidates = sheets.flatMap(sheet =>
    sheet.rows.slice(0, MAX_TITLE_ROW_COUNT).map(row => ({ sheet, ...matchColumns(row, columns) })),
  );
  const [header] = candidates.toSorted((first, second) => second.matches.length - first.matches.length);
  assertHeaderUsable(header?.matches ?? [], columns, language);

  const { sheet, rowNumber, headerCells, matches } = header;
  const otherTables = candidates.filter(
    candidate => candidate.sheet !== sheet && candidate.matches.length > 1,
  );
  return {
    dataRows: sheet.rows.filter(row => row.rowNumber > rowNumber),
    fileColumns: matches.map(({ column, cells: [{ index, name }] }) => ({ ...column, index, name })),
    unrecognizedColumns: headerCells
      .filter(headerCell => !matches.some(match => match.cells[0] === headerCell))
      .map(headerCell => headerCell.name),
    ignoredSheets: [...new Set(otherTables.map(candidate => candidate.sheet.name))],
  };
}
