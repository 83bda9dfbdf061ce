// Reduces the layouts in which companies keep a roster to the columns of the template.
import { PATH_SEPARATOR } from '@lingban/domain/employees/departmentTree';
import { readSpreadsheet } from '../../adapters/spreadsheets/readSpreadsheet.js';
import { PAY_BASIS_CHOICES, ROSTER_COLUMNS } from './rosterColumns.js';

const DEPARTMENT_LEVEL_COLUMNS = ['一', '二', '三', '四', '五'].map((numeral, index) => ({
  key: `departmentLevel${index + 1}`,
  headers: [`${numeral}级部门`, `Department level ${index + 1}`, `${index + 1}级部门`],
}));
const RATE_COLUMNS = [
  { key: 'monthlyRate', payBasis: 'monthly', headers: ['月薪', 'Monthly salary', '月工资'] },
  { key: 'dailyRate', payBasis: 'daily', headers: ['日薪', 'Daily rate', '日工资'] },
  { key: 'hourlyRate', payBasis: 'hourly', headers: ['时薪', 'Hourly rate', '小时工资'] },
].map(column => ({ ...column, type: 'rate', units: PAY_BASIS_CHOICES }));
const ALTERNATIVE_COLUMNS = [...DEPARTMENT_LEVEL_COLUMNS, ...RATE_COLUMNS];

const LEAVER_SHEET_NAME = /^[\d\s年]*已?离职|^(leavers|former)/i;
const LEAVER_REMARK = /^[\d\s./年月日号-]*(已?(离职|辞职|辞退|自离)|resigned)$/i;

/** The plain department column is the lowest level if there is a first-level column, else the highest. */
function getDepartmentPath(values) {
  const levelNames = DEPARTMENT_LEVEL_COLUMNS.flatMap(({ key }) => values[key] ?? []);
  if (levelNames.length === 0) {
    return values.department;
  }
  const names = values.department?.split(PATH_SEPARATOR) ?? [];
  return [...new Set(values.departmentLevel1 ? [...levelNames, ...names] : [...names, ...levelNames])].join(
    '/',
  );
}

/** `isPayBasisStated` is true if the row itself, and not only a header, gives the unit of the amount. */
function getPayRate(values) {
  const rates = [{ key: 'baseSalary' }, ...RATE_COLUMNS]
    .filter(({ key }) => values[key])
    .map(({ key, payBasis }) => ({ ...values[key], columnPayBasis: payBasis }));
  const paidRates = rates.filter(({ amount }) => Number(amount) !== 0);
  const statedRate =
    values.payBasis &&
    paidRates.find(({ columnPayBasis }) => !columnPayBasis || columnPayBasis === values.payBasis);
  const rate = statedRate ?? paidRates[0] ?? rates[0];
  return {
    baseSalary: rate?.amount,
    payBasis: rate?.unit ?? values.payBasis ?? rate?.columnPayBasis,
    isPayBasisStated: Boolean(statedRate ?? rate?.unit),
  };
}

function getStatus({ values, cells }, sheetName) {
  const isMarkedAsLeaver = LEAVER_SHEET_NAME.test(sheetName) || cells.some(cell => LEAVER_REMARK.test(cell));
  return values.status ?? (isMarkedAsLeaver ? 'left' : undefined);
}

function normalizeRow(row, sheetName) {
  const { isPayBasisStated, ...payRate } = getPayRate(row.values);
  const values = Object.fromEntries(ROSTER_COLUMNS.map(({ key }) => [key, row.values[key]]));
  Object.assign(values, payRate, {
    department: getDepartmentPath(row.values),
    status: getStatus(row, sheetName),
  });
  return { rowNumber: row.rowNumber, hasErrors: row.hasErrors, values, isPayBasisStated };
}

function normalizeColumnNames(columnNames) {
  const joinNames = columns => columns.flatMap(({ key }) => columnNames[key] ?? []).join(' / ') || undefined;
  return {
    department: joinNames(DEPARTMENT_LEVEL_COLUMNS),
    baseSalary: joinNames(RATE_COLUMNS),
    ...columnNames,
  };
}

function isLeaverRow({ values: { status, exitDate } }, today) {
  return exitDate ? exitDate < today && status !== 'active' : status === 'left';
}

/** Returns the result of readSpreadsheet for ROSTER_COLUMNS, with `leaverCount`. */
export async function readRosterTable({ language, today }, content, { sheetName, skipsLeavers }) {
  const columns = [...ROSTER_COLUMNS, ...ALTERNATIVE_COLUMNS];
  const table = await readSpreadsheet(content, { columns, language, sheetName });
  const rows = table.rows.map(row => normalizeRow(row, table.sheetName));
  const leaverRowNumbers = new Set(rows.filter(row => isLeaverRow(row, today)).map(row => row.rowNumber));
  const isIncluded = ({ rowNumber }) => !(skipsLeavers && leaverRowNumbers.has(rowNumber));
  return {
    ...table,
    rows: rows.filter(isIncluded),
    errors: table.errors.filter(isIncluded),
    columnNames: normalizeColumnNames(table.columnNames),
    leaverCount: leaverRowNumbers.size,
  };
}
