import { indexBy } from '@lingban/domain/collections';
import { formatCity } from '@lingban/domain/employees/cities';
import { DEFAULT_PAYROLL_TREATMENTS } from '@lingban/domain/employees/workerTypes';
import { selectLabel } from '../../adapters/spreadsheets/labels.js';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { messages, translateMessage } from '../../i18n/translate.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { listDepartmentTree } from '../departments/departments.service.js';
import { listAllUnmaskedEmployees } from '../employees/employees.service.js';
import { ROSTER_COLUMNS } from './rosterColumns.js';

const CELL_TYPES = { date: 'date', rate: 'amount' };
const CHOICE_COLUMNS = ROSTER_COLUMNS.filter(column => column.choices);

function buildRosterSheet(language, rows) {
  const columns = ROSTER_COLUMNS.map(({ key, headers, type, width }) => ({
    key,
    width,
    header: selectLabel(headers, language),
    type: CELL_TYPES[type] ?? 'text',
  }));
  return { name: translateMessage(language, 'roster_sheet'), columns, rows };
}

function buildGuideSheet(language) {
  const rows = ROSTER_COLUMNS.filter(({ key }) => messages.has(`roster_guide_${key}`)).map(
    ({ key, headers, choices = {} }) => ({
      header: selectLabel(headers, language),
      guide: translateMessage(language, `roster_guide_${key}`),
      choices: Object.values(choices)
        .map(labels => selectLabel(labels, language))
        .join(' / '),
    }),
  );
  const columns = [
    { key: 'header', header: translateMessage(language, 'roster_header_column'), width: 18 },
    { key: 'guide', header: translateMessage(language, 'roster_header_guide'), width: 80 },
    { key: 'choices', header: translateMessage(language, 'roster_header_choices'), width: 70 },
  ];
  return { name: translateMessage(language, 'roster_header_guide'), columns, rows };
}

export function buildRosterTemplate({ language }) {
  return writeSpreadsheet(translateMessage(language, 'roster_template'), [
    buildRosterSheet(language, []),
    buildGuideSheet(language),
  ]);
}

function* generateRosterRows(employees, departmentsById, language) {
  for (const employee of employees) {
    const { departmentId, workerType, payrollTreatment, taxCity } = employee;
    const row = {
      ...employee,
      department: departmentsById.get(departmentId)?.pathNames.join('/'),
      taxCity: formatCity(taxCity, language),
      // A blank cell lets the treatment follow a worker type that is edited in the exported file.
      payrollTreatment: payrollTreatment === DEFAULT_PAYROLL_TREATMENTS[workerType] ? null : payrollTreatment,
    };
    for (const { key, choices } of CHOICE_COLUMNS) {
      row[key] &&= selectLabel(choices[row[key]], language);
    }
    yield row;
  }
}

/** Exports every employee, with full ID and account numbers. */
export async function exportRoster(context) {
  const { language, today } = context;
  const employees = await listAllUnmaskedEmployees(context);
  const departmentsById = indexBy(await listDepartmentTree(context), department => department.id);
  await recordAuditEntry(context, {
    action: 'roster_exported',
    recordType: 'roster',
    changes: describeChanges({}, { employeeCount: employees.length }),
  });
  const sheet = buildRosterSheet(language, generateRosterRows(employees, departmentsById, language));
  return writeSpreadsheet(`${sheet.name} ${today}`, [sheet]);
}
