// The parts of an .xlsx package (ECMA-376). SheetJS holds every cell of a workbook in memory while it
// writes, so exports generate these parts row by row instead.
import { countDaysBetween } from '@lingban/domain/dates';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const DEFAULT_COLUMN_WIDTH = 16;
const MAX_SHEET_NAME_LENGTH = 31;
const CHUNK_LENGTH = 64 * 1024;

export const SERIAL_DATE_EPOCH = '1899-12-30';

// Indexes into cellXfs of STYLES_XML.
const STYLE_INDEXES = { number: 0, text: 1, amount: 2, date: 3, header: 4 };
const STYLES_XML = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="1" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

function escapeXml(text) {
  return (
    String(text)
      .replace(/[^\t\n\r\u0020-\uFFFD]/g, '')
      // Excel would decode a literal "_x0041_" as "A".
      .replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_')
      .replace(/[&<>"]/g, character => XML_ENTITIES[character])
  );
}

/** Returns "A" for index 0 and "AA" for index 26. */
function getColumnLetters(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function buildCellXml(reference, value, type = 'text') {
  if (value === null || value === undefined || value === '') {
    return '';
  }
  const attributes = `r="${reference}" s="${STYLE_INDEXES[type]}"`;
  if (type === 'text' || type === 'header') {
    return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escapeXml(value)}</t></is></c>`;
  }
  const number = type === 'date' ? countDaysBetween(SERIAL_DATE_EPOCH, value) : Number(value);
  return `<c ${attributes}><v>${number}</v></c>`;
}

// The column's style also applies to cells typed later, so an ID number added in Excel stays text.
function buildColumnXml({ type = 'text', width = DEFAULT_COLUMN_WIDTH }, index) {
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${STYLE_INDEXES[type]}" customWidth="1"/>`;
}

export function* generateSheetXml({ columns, rows }) {
  const letters = columns.map((column, index) => getColumnLetters(index));
  const headerCells = columns.map(({ header }, index) =>
    buildCellXml(`${letters[index]}1`, header, 'header'),
  );
  let chunk = `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${columns.map(buildColumnXml).join('')}</cols>
<sheetData><row r="1">${headerCells.join('')}</row>`;
  let rowNumber = 1;
  for (const row of rows) {
    rowNumber += 1;
    chunk += `<row r="${rowNumber}">`;
    for (const [index, { key, type }] of columns.entries()) {
      chunk += buildCellXml(letters[index] + rowNumber, row[key], type);
    }
    chunk += '</row>';
    if (chunk.length > CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}</sheetData></worksheet>`;
}

export function getSheetPath(index) {
  return `worksheets/sheet${index + 1}.xml`;
}

function buildRelationshipsXml(parts) {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function buildContentTypesXml(parts) {
  const overrides = parts.map(
    ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`;
}

function buildWorkbookXml(sheets) {
  const entries = sheets.map(({ name }, index) => {
    const validName = name.replace(/[\\/?*[\]:']/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH);
    return `<sheet name="${escapeXml(validName)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`;
  });
  return `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
<bookViews><workbookView/></bookViews><sheets>${entries.join('')}</sheets></workbook>`;
}

/** Returns `[path, xml]` for every part except the sheets. */
export function listPackageParts(sheets) {
  const workbookParts = [
    ...sheets.map((sheet, index) => ({ type: 'worksheet', path: getSheetPath(index) })),
    { type: 'styles', path: 'styles.xml' },
  ];
  return [
    [
      '[Content_Types].xml',
      buildContentTypesXml([{ type: 'sheet.main', path: 'workbook.xml' }, ...workbookParts]),
    ],
    ['_rels/.rels', buildRelationshipsXml([{ type: 'officeDocument', path: 'xl/workbook.xml' }])],
    ['xl/workbook.xml', buildWorkbookXml(sheets)],
    ['xl/_rels/workbook.xml.rels', buildRelationshipsXml(workbookParts)],
    ['xl/styles.xml', STYLES_XML],
  ].map(([path, xml]) => [path, XML_DECLARATION + xml]);
}
