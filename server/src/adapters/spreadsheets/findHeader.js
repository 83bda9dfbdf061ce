import { ValidationError } from '../../http/errors.js';
import { isGroupRow, listHeaderCells } from './headerCells.js';
import { normalizeLabel, selectLabel } from './labels.js';

const MAX_TITLE_ROW_COUNT = 30;
// A later sheet, such as a list of leavers, may have a few more columns than the main one.
const MIN_MAIN_SHEET_MATCH_RATIO = 0.7;

/** Returns the cells that carry the earliest of `column.labels` present, with or without a remark in brackets. */
function findHeaderCells(headerCells, column) {
  for (const label of column.labels) {
    for (const labelKey of ['label', 'shortLabel']) {
      const matches = headerCells.filter(headerCell => headerCell[labelKey] === label);
      if (matches.length > 0) {
        return matches;
      }
    }
  }
  return [];
}

/** Lists each row near the top, first as the group row above the next one, then alone. */
function listHeaderCandidates({ rows }) {
  return rows.slice(0, MAX_TITLE_ROW_COUNT).flatMap((row, index) => {
    const nextRow = rows[index + 1];
    return nextRow && isGroupRow(row, nextRow) ? [{ groupRow: row, row: nextRow }, { row }] : [{ row }];
  });
}

/** Selects the candidate that names the most `columns`. The earliest one wins a tie. */
function findSheetHeader(sheet, columns) {
  const knownLabels = new Set(columns.flatMap(column => column.labels));
  const headers = listHeaderCandidates(sheet).map(candidate => {
    const headerCells = listHeaderCells(candidate, knownLabels);
    const knownCells = headerCells.filter(
      cell => knownLabels.has(cell.label) || knownLabels.has(cell.shortLabel),
    );
    const matches = columns
      .map(column => ({ column, cells: findHeaderCells(knownCells, column) }))
      .filter(match => match.cells.length > 0);
    return { sheet, rowNumber: candidate.row.rowNumber, headerCells, matches };
  });
  return headers.toSorted((first, second) => second.matches.length - first.matches.length)[0];
}

function selectHeader(headers, sheetName) {
  if (sheetName) {
    const header = headers.find(({ sheet }) => sheet.name.trim() === sheetName);
    if (!header) {
      throw new ValidationError('spreadsheet_sheet_missing', { sheetName });
    }
    return header;
  }
  const maxMatchCount = Math.max(...headers.map(header => header.matches.length));
  return headers.find(header => header.matches.length >= maxMatchCount * MIN_MAIN_SHEET_MATCH_RATIO);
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

/** Finds the table in the sheet `sheetName`, or by default in the first sheet that has one. */
export function findHeader(sheets, { columns: declaredColumns, language, sheetName }) {
  const columns = declaredColumns.map(column => ({ ...column, labels: column.headers.map(normalizeLabel) }));
  const headers = sheets.filter(sheet => sheet.rows.length > 0).map(sheet => findSheetHeader(sheet, columns));
  const header = selectHeader(headers, sheetName);
  assertHeaderUsable(header?.matches ?? [], columns, language);

  const { sheet, rowNumber, headerCells, matches } = header;
  return {
    dataRows: sheet.rows.filter(row => row.rowNumber > rowNumber),
    fileColumns: matches.map(({ column, cells: [{ index, name }] }) => ({ ...column, index, name })),
    unrecognizedColumns: headerCells
      .filter(headerCell => !matches.some(match => match.cells[0] === headerCell))
      .map(headerCell => headerCell.name),
    sheetName: sheet.name,
    ignoredSheets: headers
      .filter(other => other !== header && other.matches.length > 1)
      .map(other => other.sheet.name),
  };
}
