// The worker thread of parseWorkbook. For each file, it posts `{ sheets }` or `{ refusalCode }`.
import { createRequire } from 'node:module';
import { parentPort } from 'node:worker_threads';
import { MAX_DECLARED_CELL_COUNT, MAX_VISITED_CELL_COUNT, SizeLimitError } from './limits.js';
import { sanitizeArchive, sanitizeCompoundFile } from './sanitizeWorkbook.js';

// Only the full CommonJS build of SheetJS includes the code pages of .xls files. `require` also lets each
// thread load only the libraries that its file format needs.
const require = createRequire(import.meta.url);
// The core build omits the code pages, and loads in a quarter of the time.
const XLSX = require('@e965/xlsx/dist/xlsx.core.min');

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
// `raw` keeps the values of a CSV file as text, so that long numbers lose no digit.
const READ_OPTIONS = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

let visitedCellCount = 0;

/** Call this before a loop whose length the file declares. */
function countVisitedCells(cellCount) {
  visitedCellCount += cellCount;
  if (visitedCellCount > MAX_VISITED_CELL_COUNT) {
    throw new SizeLimitError();
  }
}

function decodeText(content) {
  const detectEncodings = ['UTF-8', 'GB18030', 'UTF-16'];
  return require('iconv-lite').decode(
    content,
    require('jschardet').detect(content, { detectEncodings }).encoding,
  );
}

function readWorkbook(content) {
  switch (content.toString('hex', 0, 4)) {
    case ZIP_SIGNATURE:
      return XLSX.read(sanitizeArchive(content), READ_OPTIONS);
    case COMPOUND_FILE_SIGNATURE:
      return require('@e965/xlsx').read(sanitizeCompoundFile(content), READ_OPTIONS);
    default:
      return XLSX.read(decodeText(content), { ...READ_OPTIONS, type: 'string' });
  }
}

function convertCell(cell, date1904) {
  if (cell?.v === undefined) {
    return undefined;
  }
  if (cell.t === 'e') {
    return XLSX.utils.format_cell(cell);
  }
  if (cell.t === 'n') {
    return cell.z && XLSX.SSF.is_date(cell.z)
      ? XLSX.SSF.format('yyyy-mm-dd', cell.v, { date1904 }) || cell.v
      : cell.v;
  }
  // Text copied from a chat or a contact list carries invisible format characters.
  return (
    String(cell.v)
      .replace(/\p{Cf}/gu, '')
      .trim() || undefined
  );
}

/** A cell that is merged down several rows applies to each of them. */
function fillMergedCells(rowsByIndex, merges = []) {
  for (const { s: start, e: end } of merges) {
    for (let rowIndex = start.r + 1; rowIndex <= end.r && rowsByIndex.has(rowIndex); rowIndex += 1) {
      const { cells } = rowsByIndex.get(rowIndex);
      countVisitedCells(Math.max(1, start.c - cells.length));
      cells[start.c] = rowsByIndex.get(start.r)?.cells[start.c];
    }
  }
}

function listRows(sheet, date1904) {
  const { e: lastCell } = XLSX.utils.decode_range(sheet['!ref'] ?? 'A1');
  if ((lastCell.r + 1) * (lastCell.c + 1) > MAX_DECLARED_CELL_COUNT) {
    throw new SizeLimitError();
  }
  const rowsByIndex = new Map();
  const rows = sheet['!data'] ?? [];
  countVisitedCells(rows.length);
  rows.forEach((row, rowIndex) => {
    countVisitedCells(row.length);
    const cells = row.map(cell => convertCell(cell, date1904));
    if (cells.some(cell => cell !== undefined)) {
      rowsByIndex.set(rowIndex, { rowNumber: rowIndex + 1, cells });
    }
  });
  fillMergedCells(rowsByIndex, sheet['!merges']);
  return [...rowsByIndex.values()];
}

function listVisibleSheets({ SheetNames, Sheets, Workbook }) {
  return SheetNames.filter((name, index) => !Workbook?.Sheets?.[index]?.Hidden).map(name => ({
    name,
    rows: listRows(Sheets[name], Workbook?.WBProps?.date1904),
  }));
}

parentPort.on('message', content => {
  visitedCellCount = 0;
  try {
    parentPort.postMessage({ sheets: listVisibleSheets(readWorkbook(Buffer.from(content))) });
  } catch (error) {
    parentPort.postMessage({
      refusalCode: error instanceof SizeLimitError ? 'spreadsheet_too_large' : 'spreadsheet_unreadable',
    });
  }
});
