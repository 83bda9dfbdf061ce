import { groupBy, indexBy } from '@lingban/domain/collections';
import { openingBalanceSchema } from '@lingban/domain/tax/schemas';
import { createErrorMap } from '@lingban/domain/validation/errorMap';
import { readSpreadsheet } from '../../adapters/spreadsheets/readSpreadsheet.js';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { hashField } from '../../db/encryption.js';
import { translateMessage } from '../../i18n/translate.js';
import { getOwnUpload, readFile } from '../files/files.service.js';
import { selectEmployeeIdentities, selectOpeningBalances } from './openingBalances.queries.js';
import { saveOpeningBalances } from './openingBalances.service.js';

const MAX_REPORTED_ERRORS = 200;
const COLUMNS = [
  { key: 'name', headers: ['姓名', 'Name', '员工姓名'], type: 'text', isRequired: true },
  { key: 'idNumber', headers: ['证件号码', 'ID number', '身份证号', '身份证号码'], type: 'identifier' },
  {
    key: 'monthCount',
    headers: ['已发月数', 'Months paid', '月数', 'Months'],
    type: 'integer',
    isRequired: true,
  },
  { key: 'gross', headers: ['累计收入', 'Income', '累计收入额', 'Gross'], type: 'amount', isRequired: true },
  {
    key: 'contributions',
    headers: ['累计社保公积金', 'Contributions', '累计专项扣除'],
    type: 'amount',
    isRequired: true,
  },
  { key: 'specialDeductions', headers: ['累计专项附加扣除', 'Special deductions'], type: 'amount' },
  {
    key: 'tax',
    headers: ['累计已缴个税', 'Tax withheld', '已缴税额', '累计已预缴税额', 'Tax'],
    type: 'amount',
    isRequired: true,
  },
];

export function buildOpeningBalanceTemplate({ language }) {
  const name = translateMessage(language, 'opening_balance_file_name');
  const columns = COLUMNS.map(({ key, headers: [zh, en], type }) => ({
    key,
    header: { zh, en }[language],
    type: type === 'amount' ? 'amount' : 'text',
  }));
  return writeSpreadsheet(name, [{ name, columns, rows: [] }]);
}

/** Returns a function of a row's values that gives `{ employeeId }`, or `{ messageKey }` for an error. */
async function loadEmployeeMatcher({ db, config }) {
  const employeesByName = groupBy(await selectEmployeeIdentities(db), employee => employee.name);
  const matchedIds = new Set();

  return function matchEmployee({ name, idNumber }) {
    const idNumberHash = hashField(config, idNumber);
    const namesakes = employeesByName.get(name) ?? [];
    const idNumberOwner = idNumberHash && namesakes.find(employee => employee.idNumberHash === idNumberHash);
    const matches = idNumberOwner
      ? [idNumberOwner]
      : namesakes.filter(employee => !idNumberHash || !employee.idNumberHash);
    if (matches.length !== 1) {
      return {
        messageKey:
          matches.length === 0 ? 'opening_balance_employee_unknown' : 'opening_balance_name_ambiguous',
      };
    }
    const employeeId = matches[0].id;
    if (matchedIds.has(employeeId)) {
      return { messageKey: 'opening_balance_employee_repeated' };
    }
    matchedIds.add(employeeId);
    return { employeeId };
  };
}

async function parseBalances(context, sheet, taxYear) {
  const matchEmployee = await loadEmployeeMatcher(context);
  const parseOptions = { error: createErrorMap(context.language) };
  const errors = [...sheet.errors];
  const balances = [];
  for (const { rowNumber, values } of sheet.rows.filter(row => !row.hasErrors)) {
    const addError = (key, message) =>
      errors.push({ rowNumber, columnName: sheet.columnNames[key], message });
    const { employeeId, messageKey } = matchEmployee(values);
    const { data, error } = openingBalanceSchema.safeParse({ ...values, employeeId, taxYear }, parseOptions);
    if (messageKey) {
      addError('name', translateMessage(context.language, messageKey, values));
    } else if (error) {
      addError(error.issues[0].path[0], error.issues[0].message);
    } else {
      balances.push(data);
    }
  }
  return { balances, errors: errors.sort((first, second) => first.rowNumber - second.rowNumber) };
}

/** Writes every row or none. A row replaces the employee's totals for `taxYear`. */
export async function importOpeningBalances(context, { fileUrl, taxYear, dryRun }) {
  const file = await readFile(context, (await getOwnUpload(context, fileUrl)).id);
  const sheet = await readSpreadsheet(file.content, { language: context.language, columns: COLUMNS });
  const { balances, errors } = await parseBalances(context, sheet, taxYear);
  const storedBalances = await selectOpeningBalances(
    context.db,
    balances.map(balance => balance.employeeId),
  );
  const previousBalances = indexBy(
    storedBalances.filter(balance => balance.taxYear === taxYear),
    balance => balance.employeeId,
  );
  if (!dryRun && errors.length === 0) {
    await saveOpeningBalances(
      context,
      balances.map(balance => ({
        ...balance,
        owedFromMonth: previousBalances.get(balance.employeeId)?.owedFromMonth,
      })),
    );
  }
  return {
    createdCount: balances.length - previousBalances.size,
    updatedCount: previousBalances.size,
    errorCount: errors.length,
    errors: errors.slice(0, MAX_REPORTED_ERRORS),
    unrecognizedColumns: sheet.unrecognizedColumns,
    ignoredSheets: sheet.ignoredSheets,
  };
}
