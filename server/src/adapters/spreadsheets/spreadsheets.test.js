import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { createCellParser } from './cellParsers.js';
import { MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from './limits.js';
import { readSpreadsheet } from './readSpreadsheet.js';
import { writeSpreadsheet } from './writeSpreadsheet.js';

const COLUMNS = [
  { key: 'name', headers: ['姓名', 'Name'], isRequired: true },
  { key: 'hireDate', type: 'date', headers: ['入职日期', 'Hire date'] },
  { key: 'salary', type: 'amount', headers: ['工资', 'Salary'] },
];
const HEADER = ['姓名', '入职日期', '工资'];
const ROW = ['王喆', '2026-03-02', 8000];
const VALUES = { name: '王喆', hireDate: '2026-03-02', salary: '8000.00' };
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function readTable(content) {
  return readSpreadsheet(Buffer.from(content), { columns: COLUMNS, language: 'en' });
}

function buildWorkbook(rowsBySheetName, { bookType = 'xlsx', merges = [], date1904 = false } = {}) {
  const workbook = { ...XLSX.utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    const sheet = { ...XLSX.utils.aoa_to_sheet(rows), '!merges': merges.map(XLSX.utils.decode_range) };
    XLSX.utils.book_append_sheet(workbook, sheet, name);
  }
  return XLSX.write(workbook, { type: 'buffer', bookType });
}

function buildDateCell(serialNumber) {
  return { t: 'n', v: serialNumber, z: 'm/d/yy' };
}

function buildEditedWorkbook(editSheetXml) {
  const entries = unzipSync(buildWorkbook({ Roster: [HEADER, ROW] }));
  const sheetXml = editSheetXml(Buffer.from(entries[SHEET_PATH]).toString());
  return zipSync({ ...entries, [SHEET_PATH]: Buffer.from(sheetXml) }, { level: 1 });
}

function buildWorkbookWithCells(references) {
  const rowsXml = references.map(reference => `<row><c r="${reference}"><v>1</v></c></row>`).join('');
  return buildEditedWorkbook(xml => xml.replace('</sheetData>', `${rowsXml}$&`));
}

function buildXlsWithGridHyperlink() {
  const linkCell = { t: 's', v: ROW[0], l: { Target: '#A1' } };
  const content = buildWorkbook({ Roster: [HEADER, ROW.with(0, linkCell)] }, { bookType: 'biff8' });
  // The record's cell range precedes the class ID of a hyperlink.
  content.write('0000ffff0000ffff', content.indexOf('d0c9ea79f9bace11', 0, 'hex') - 8, 'hex');
  return content;
}

describe('cell parsers', () => {
  for (const [type, cells, value] of [
    [
      'date',
      [
        '2026/3/2',
        '2026.3.2',
        '2026年3月2日',
        '20260302',
        20260302,
        '２０２６－０３－０２',
        '2026-03-02 00:00:00',
        '2 Mar 2026',
        'March 2, 2026',
        46083,
      ],
      '2026-03-02',
    ],
    ['date', ['13/04/2026', '4/13/2026'], '2026-04-13'],
    ['month', ['2026-03', '2026年3月', 202603, '2026-03-01'], '2026-03'],
    [
      'amount',
      ['¥8,000.50', '￥８０００.５', '8000.5元', '8000,50', '8.000,50', 8000.499999999999],
      '8000.50',
    ],
    [
      'identifier',
      [13800138000, '１３８００１３８０００', "'13800138000", '="13800138000"', '13800138000.0'],
      '13800138000',
    ],
    ['text', ['王\u3000喆', '王\n喆'], '王喆'],
    ['integer', [9, '９'], 9],
  ]) {
    test(`parse each spelling of the ${type} ${value}`, () => {
      assert.deepEqual(
        cells.map(createCellParser({ type })),
        cells.map(() => ({ value })),
      );
    });
  }

  for (const [type, cell, errorCode] of [
    ['date', '2026-02-30', 'spreadsheet_date_nonexistent'],
    ['date', '03/04/2026', 'spreadsheet_date_ambiguous'],
    ['date', 2026.3, 'spreadsheet_date_invalid'],
    ['amount', '八千', 'spreadsheet_amount_invalid'],
    ['amount', '8.000', 'spreadsheet_amount_invalid'],
    ['identifier', 3.10101198501019e17, 'spreadsheet_number_rounded'],
    ['identifier', '3.10101E+17', 'spreadsheet_number_rounded'],
    ['text', '#REF!', 'spreadsheet_cell_corrupt'],
  ]) {
    test(`refuse the ${type} ${cell} with ${errorCode}`, () => {
      assert.deepEqual(createCellParser({ type })(cell), { errorCode });
    });
  }
});

describe('readSpreadsheet', () => {
  const dateCellRow = ['王喆', buildDateCell(46083), 8000];
  for (const [description, content] of [
    ['a GBK file with CRLF', iconv.encode(`${HEADER}\r\n${ROW}\r\n`, 'gbk')],
    ['UTF-16 with tabs', iconv.encode(`${HEADER.join('\t')}\n${ROW.join('\t')}`, 'utf-16')],
    [
      'reordered English headers with semicolons',
      '\uFEFFSALARY (¥);hire_date;*Name\n8000;2026-03-02; 王喆\u3000',
    ],
    ['a table with a total and a footnote', `${HEADER}\n${ROW}\n合计,,8000\n制表人：林,,`],
    [
      'an .xls file with a date cell',
      buildWorkbook({ Roster: [HEADER, dateCellRow] }, { bookType: 'biff8' }),
    ],
    [
      'the 1904 date system',
      buildWorkbook({ Roster: [HEADER, ['王喆', buildDateCell(44621), 8000]] }, { date1904: true }),
    ],
    [
      'an .xlsx file with a hyperlink across the whole grid',
      buildEditedWorkbook(xml =>
        xml.replace(
          '</sheetData>',
          '$&<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>',
        ),
      ),
    ],
    ['an .xls file with a hyperlink across the whole grid', buildXlsWithGridHyperlink()],
    ['a table with counted totals', `${HEADER}\n${ROW}\n前厅小计,,8000\n合计 1 人,,8000\n共1人,,`],
    ['a subtotal after a department cell', `部门,${HEADER}\n前厅,${ROW}\n前厅,小计,,8000`],
    ['two header rows saved as CSV', '姓名,入职日期,待遇,\n,,补贴,工资\n王喆,2026-03-02,300,8000'],
    [
      'two header rows with merged cells',
      buildWorkbook(
        { Roster: [HEADER, [null, null, '补贴', '工资'], ['王喆', '2026-03-02', 300, 8000]] },
        { merges: ['A1:A2', 'B1:B2', 'C1:D1'] },
      ),
    ],
    ['a header that is repeated after a subtotal', `${HEADER}\n${ROW}\n小计,,8000\n${HEADER}`],
    ['a table after a cover sheet', buildWorkbook({ Cover: [['2026']], Roster: [HEADER, dateCellRow] })],
  ]) {
    test(`reads ${description}`, async () => {
      const { rows } = await readTable(content);

      assert.deepEqual(
        rows.map(row => row.values),
        [VALUES],
      );
    });
  }

  test('counts the title and blank rows in the row number of an error', async () => {
    const { errors } = await readTable(`花名册\n\n${HEADER}\n\n,2026-03-02,8000`);

    assert.deepEqual(errors, [{ rowNumber: 5, columnName: '姓名', message: 'This cannot be empty.' }]);
  });

  test('applies a merged cell to each of its rows', async () => {
    const { rows } = await readTable(
      buildWorkbook({ Roster: [HEADER, ROW, ['李娜']] }, { merges: ['C2:C3'] }),
    );

    assert.equal(rows[1].values.salary, '8000.00');
  });

  test('lists unrecognized columns', async () => {
    assert.deepEqual((await readTable(`${HEADER},爱好\n${ROW},跑步`)).unrecognizedColumns, ['爱好']);
  });

  test('lists a second sheet with the same table as ignored', async () => {
    const { ignoredSheets } = await readTable(buildWorkbook({ North: [HEADER, ROW], South: [HEADER, ROW] }));

    assert.deepEqual(ignoredSheets, ['South']);
  });

  for (const [description, buildContent, code] of [
    ['no header', () => `${ROW}`, 'spreadsheet_header_missing'],
    ['a missing required column', () => '工资,备注\n8000,', 'spreadsheet_columns_missing'],
    ['a repeated column', () => '姓名,工资,工资\n王喆,1,2', 'spreadsheet_column_duplicate'],
    [
      'a truncated archive',
      () => buildWorkbook({ Roster: [HEADER, ROW] }).subarray(0, 900),
      'spreadsheet_unreadable',
    ],
    ['one row too many', () => `姓名\n${'王喆\n'.repeat(MAX_ROW_COUNT + 1)}`, 'spreadsheet_too_large'],
    [
      'an archive that expands beyond the limit',
      () => buildEditedWorkbook(xml => xml.padEnd(MAX_UNPACKED_BYTES)),
      'spreadsheet_too_large',
    ],
    ['a row far beyond the grid', () => buildWorkbookWithCells(['A2000000000']), 'spreadsheet_too_large'],
    [
      'many rows that reach the last column',
      () => buildWorkbookWithCells(Array.from({ length: 1000 }, (_, index) => `XFD${index + 1}`)),
      'spreadsheet_too_large',
    ],
    [
      'a sheet that claims the whole grid',
      () => buildEditedWorkbook(xml => xml.replace('A1:C2', 'A1:XFD1048576')),
      'spreadsheet_too_large',
    ],
  ]) {
    test(`refuses ${description}`, async () => {
      await assert.rejects(readTable(buildContent()), { status: 422, code });
    });
  }
});

describe('writeSpreadsheet', () => {
  async function writeCell(value, type) {
    const { content } = await writeSpreadsheet('export', [
      { name: 'Sheet', columns: [{ header: 'Value', key: 'value', type }], rows: [{ value }] },
    ]);
    const { t: cellType, w: displayText, f: formula } = XLSX.read(content).Sheets.Sheet.A2;
    return { cellType, displayText, formula };
  }

  for (const [value, type, cellType, displayText] of [
    ['6217001210001000007', 'text', 's', '6217001210001000007'],
    ['=SUM(A1)&"<b>"', 'text', 's', '=SUM(A1)&"<b>"'],
    ['𠮷田', 'text', 's', '𠮷田'],
    ['8152.50', 'amount', 'n', '8,152.50'],
    ['2026-03-02', 'date', 'n', '2026-03-02'],
  ]) {
    test(`writes the ${type} ${value} as a cell of type ${cellType}`, async () => {
      assert.deepEqual(await writeCell(value, type), { cellType, displayText, formula: undefined });
    });
  }
});
