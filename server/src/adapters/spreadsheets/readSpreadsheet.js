import { ValidationError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { createCellParser } from './cellParsers.js';
import { findHeader } from './findHeader.js';
import { selectLabel } from './labels.js';
import { MAX_ROW_COUNT } from './limits.js';
import { parseWorkbook } from './parseWorkbook.js';

const BLANK_PLACEHOLDER = /^([-－—–/／]+|无|暂无|n\/a|null)$/i;
const TOTAL_LABEL =
  /^(\S{0,12}([合总小共]\s*计|总人数)(人数)?|共|(grand |sub)?total)\s*([:：(（]|\d+\s*[人名]|$)/i;
const FOOTNOTE_LABEL = /^(制表|填表|审核|备注|说明|注|notes?|source).{0,3}[:：]/i;
const MAX_QUOTED_LENGTH = 40;

function isBlankCell(cell) {
  return cell === undefined || BLANK_PLACEHOLDER.test(cell);
}

/** Excludes totals, footnotes, repeated headers, and rows that have nothing in a recognized column. */
function isRecordRow({ cells }, fileColumns) {
  const firstCell = cells.find(cell => cell !== undefined);
  // The label of a subtotal can follow a merged department cell, in place of the name.
  const labelCells = [
    firstCell,
    ...fileColumns.filter(column => column.isRequired).map(({ index }) => cells[index]),
  ];
  return (
    fileColumns.some(({ index, name }) => !isBlankCell(cells[index]) && cells[index] !== name) &&
    !FOOTNOTE_LABEL.test(firstCell) &&
    !labelCells.some(cell => TOTAL_LABEL.test(cell))
  );
}

function parseCell(cell, column) {
  if (isBlankCell(cell)) {
    return column.isRequired ? { errorCode: 'spreadsheet_cell_required' } : {};
  }
  return column.parseValue(cell);
}

function describeCellError(errorCode, cell, column, language) {
  return translateMessage(language, errorCode, {
    text: String(cell).slice(0, MAX_QUOTED_LENGTH),
    choices: Object.values(column.choices ?? {}).map(labels => selectLabel(labels, language)),
  });
}

/**
 * Reads the table in an .xlsx, .xls or CSV file.
 *
 * Each column is `{ key, headers, type?, choices?, isRequired? }`. `headers`, and each entry of `choices`, lists
 * the Chinese label, the English label, then aliases. `type` is text, identifier, date, month, amount, integer,
 * choice or rate. A rate such as "25/hour" gives `{ amount, unit? }`, and its column has `units` like `choices`.
 * A row's `values` omit blank and invalid cells. A file that has no usable table is refused.
 */
export async function readSpreadsheet(content, { columns, language, sheetName }) {
  const sheets = await parseWorkbook(content);
  const { dataRows, fileColumns, ...layout } = findHeader(sheets, { columns, language, sheetName });
  const recordRows = dataRows.filter(row => isRecordRow(row, fileColumns));
  if (recordRows.length === 0) {
    throw new ValidationError('spreadsheet_empty');
  }
  if (recordRows.length > MAX_ROW_COUNT) {
    throw new ValidationError('spreadsheet_too_large', { maxRowCount: MAX_ROW_COUNT });
  }

  const parsedColumns = fileColumns.map(column => ({ ...column, parseValue: createCellParser(column) }));
  const errors = [];
  const rows = recordRows.map(({ rowNumber, cells }) => {
    const row = { rowNumber, cells, values: {}, hasErrors: false };
    for (const column of parsedColumns) {
      const { value, errorCode } = parseCell(cells[column.index], column);
      if (errorCode) {
        const message = describeCellError(errorCode, cells[column.index], column, language);
        errors.push({ rowNumber, columnName: column.name, message });
        row.hasErrors = true;
      } else if (value !== undefined) {
        row.values[column.key] = value;
      }
    }
    return row;
  });
  const columnNames = Object.fromEntries(fileColumns.map(({ key, name }) => [key, name]));
  return { rows, errors, columnNames, ...layout };
}
