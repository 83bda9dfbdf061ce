import { SEPARATE_SCHEMES } from '@lingban/domain/contributions/schemas';
import { formatCity } from '@lingban/domain/employees/cities';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { ConflictError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { describeChanges } from '../audit/audit.service.js';
import { getPayrollRun, recordRunAuditEntry } from '../payroll-runs/payrollRuns.service.js';
import { mapRunLines, sumSchemes } from './exportLines.js';
import { selectDepartmentCosts } from './payrollExports.queries.js';
import { buildTaxClientSheets } from './taxClientSheets.js';

const EMPLOYER_FIELDS = ['siEmployer', 'hfEmployer', 'employerCost'];
const REGISTER_FIELDS = [
  'basePay',
  'overtimePay',
  'payItemTotal',
  'gross',
  'siEmployee',
  'hfEmployee',
  'tax',
  'net',
  'afterTaxTotal',
  'carriedIn',
  'carriedForward',
  'transferAmount',
  ...EMPLOYER_FIELDS,
];

function buildColumns(language, type, keys) {
  return keys.map(key => ({ key, type, header: translateMessage(language, `payroll_field_${key}`) }));
}

async function buildRegisterSheets({ db, language }, run, name) {
  const rows = await mapRunLines(db, run.id, ({ breakdown, ...line }) => ({
    ...line,
    workerType: translateMessage(language, `audit_value_workerType_${line.workerType}`),
  }));
  const columns = [
    ...buildColumns(language, 'text', ['employeeName', 'departmentName', 'workerType']),
    ...buildColumns(language, 'amount', REGISTER_FIELDS),
  ];
  return [{ name, columns, rows }];
}

function buildContributionRow(language, line) {
  const { employeeName, departmentName, siEmployee, siEmployer } = line;
  const row = {
    employeeName,
    departmentName,
    taxCity: formatCity(line.taxCity, language),
    siEmployee,
    siEmployer,
  };
  const items = line.breakdown.months.flatMap(month => month.items);
  for (const scheme of SEPARATE_SCHEMES) {
    row[`${scheme}_base`] = items.find(item => item.scheme === scheme)?.base;
    row[`${scheme}_employee`] = sumSchemes(line, [scheme]);
    row[`${scheme}_employer`] = sumSchemes(line, [scheme], 'employerAmount');
  }
  return row;
}

async function buildContributionSheets({ db, language }, run, name) {
  const schemeColumns = SEPARATE_SCHEMES.flatMap(scheme =>
    ['base', 'employee', 'employer'].map(part => ({
      key: `${scheme}_${part}`,
      type: 'amount',
      header: translateMessage(language, `payroll_scheme_column_${part}`, {
        schemeName: translateMessage(language, `contribution_scheme_${scheme}`),
      }),
    })),
  );
  const columns = [
    ...buildColumns(language, 'text', ['employeeName', 'departmentName', 'taxCity']),
    ...buildColumns(language, 'amount', ['siEmployee', 'siEmployer']),
    ...schemeColumns,
  ];
  return [
    { name, columns, rows: await mapRunLines(db, run.id, line => buildContributionRow(language, line)) },
  ];
}

async function buildDepartmentSheets({ db, language }, run, name) {
  const columns = [
    ...buildColumns(language, 'text', ['departmentName']),
    ...buildColumns(language, 'number', ['employeeCount']),
    ...buildColumns(language, 'amount', ['gross', 'overtimePay', ...EMPLOYER_FIELDS]),
  ];
  return [{ name, columns, rows: await selectDepartmentCosts(db, run.id) }];
}

const SHEET_BUILDERS = {
  register: buildRegisterSheets,
  tax: buildTaxClientSheets,
  contributions: buildContributionSheets,
  departments: buildDepartmentSheets,
};

export async function exportPayrollRun(context, runId, kind) {
  const run = await getPayrollRun(context, runId);
  if (run.status === 'voided') {
    throw new ConflictError('payroll_run_is_voided');
  }
  const exportName = translateMessage(context.language, `payroll_export_${kind}`);
  await recordRunAuditEntry(context, 'payroll_run_exported', run, describeChanges({}, { exportName }));
  return writeSpreadsheet(`${exportName} ${run.month}`, await SHEET_BUILDERS[kind](context, run, exportName));
}
