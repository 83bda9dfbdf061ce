import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { splitIntoBatches } from '@lingban/domain/collections';
import { hasAnyField } from '@lingban/domain/employees/changes';
import { PAY_RATE_FIELDS, TERMS_FIELDS } from '@lingban/domain/employees/workerTypes';
import { selectLabel } from '../../adapters/spreadsheets/labels.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { createDepartments, listDepartmentTree } from '../departments/departments.service.js';
import { propagateUpdates } from '../employee-changes/employeeChanges.service.js';
import { createEmployees, listAllUnmaskedEmployees } from '../employees/employees.service.js';
import { createUpdateValidator, updateEmployees } from '../employees/employeeUpdates.service.js';
import { listFuturePayRates } from '../employees/payRates.service.js';
import { getOwnUpload, readFile } from '../files/files.service.js';
import { listPartners } from '../partners/partners.service.js';
import { createDepartmentResolver } from './departmentResolver.js';
import { analyzeEmployeeTables, replanForeignKeyChecks } from './employeeImports.queries.js';
import { planImport } from './importPlan.js';
import { ROSTER_COLUMNS } from './rosterColumns.js';
import { buildRosterEntries, isValidEntry } from './rosterEntries.js';
import { readRosterTable } from './rosterTable.js';

// Batches bound the memory of a large import, and let other requests run between them.
const BATCH_SIZE = 1000;
const MAX_REPORTED_ITEMS = 500;
const MIN_ANALYZED_IMPORT_SIZE = 300;
const COLUMN_KEYS_BY_FIELD = { departmentId: 'department', partnerId: 'partnerName' };
const DEFAULTABLE_FIELDS = ['departmentId', 'workerType', 'taxCity'];

/** A pay change to a paid month starts in the next one, so a repeated import finds it among the future rates. */
async function removeScheduledPayChanges(context, entries) {
  const toRateKey = (employeeId, { payBasis, baseSalary }) => `${employeeId} ${payBasis} ${baseSalary}`;
  const rateKeys = new Set((await listFuturePayRates(context)).map(rate => toRateKey(rate.employeeId, rate)));
  for (const { employee, changes } of entries) {
    if (employee && rateKeys.has(toRateKey(employee.id, { ...employee, ...changes }))) {
      PAY_RATE_FIELDS.forEach(field => delete changes[field]);
    }
  }
}

async function buildPlan(context, table, chosenDefaults) {
  // A roster without a worker type column lists full-time staff; a blank cell in that column is an omission.
  const defaults = {
    ...chosenDefaults,
    workerType: chosenDefaults.workerType ?? (table.columnNames.workerType ? undefined : 'fulltime'),
  };
  const { resolvePath, newDepartments } = createDepartmentResolver(await listDepartmentTree(context));
  const partners = await listPartners(context);
  const entries = [];
  for (const rows of splitIntoBatches(table.rows, BATCH_SIZE)) {
    entries.push(...buildRosterEntries(rows, { language: context.language, partners, resolvePath }));
    await yieldToEventLoop();
  }
  planImport(context, entries, {
    employees: await listAllUnmaskedEmployees(context),
    defaults,
    findFieldErrors: await createUpdateValidator(context),
  });
  const validEntries = entries.filter(isValidEntry);
  await removeScheduledPayChanges(context, validEntries);
  const changedEntries = validEntries.filter(({ changes }) => Object.keys(changes).length > 0);
  return {
    entries,
    defaults,
    newDepartments,
    creations: changedEntries.filter(entry => !entry.employee),
    updates: changedEntries.filter(entry => entry.employee),
    unchangedCount: validEntries.length - changedEntries.length,
  };
}

function buildReport({ language }, table, plan) {
  const { entries, defaults, newDepartments, creations, updates, unchangedCount } = plan;

  function getColumnName(field) {
    const key = COLUMN_KEYS_BY_FIELD[field] ?? field;
    return (
      table.columnNames[key] ??
      selectLabel(ROSTER_COLUMNS.find(column => column.key === key).headers, language)
    );
  }

  function describeEntry({ rowNumber, employee, changes }) {
    const { name, workerType, hireDate, exitDate, payBasis, baseSalary } = { ...employee, ...changes };
    const changedColumns = employee ? Object.keys(changes).map(getColumnName) : [];
    return {
      rowNumber,
      isNew: !employee,
      name,
      previousName: changes.name && employee?.name,
      workerType,
      hireDate,
      exitDate,
      payBasis,
      baseSalary,
      changedColumns,
    };
  }

  const entryErrors = entries.flatMap(({ rowNumber, issues }) =>
    Object.entries(issues).map(([key, message]) => ({ rowNumber, columnName: getColumnName(key), message })),
  );
  const errors = [...table.errors, ...entryErrors].sort(
    (first, second) => first.rowNumber - second.rowNumber,
  );
  const newEntries = entries.filter(entry => entry.changes && !entry.employee);
  return {
    createdCount: creations.length,
    updatedCount: updates.length,
    unchangedCount,
    errorCount: errors.length,
    errors: errors.slice(0, MAX_REPORTED_ITEMS),
    rows: [...updates, ...creations].slice(0, MAX_REPORTED_ITEMS).map(describeEntry),
    newDepartments: newDepartments.slice(0, MAX_REPORTED_ITEMS).map(({ pathNames }) => pathNames.join('/')),
    blankFields: DEFAULTABLE_FIELDS.filter(field => newEntries.some(({ fields }) => !fields[field])),
    defaults,
    hasDatedChanges: updates.some(({ changes }) =>
      hasAnyField(changes, [...PAY_RATE_FIELDS, ...TERMS_FIELDS]),
    ),
    unrecognizedColumns: table.unrecognizedColumns,
    leaverCount: table.leaverCount,
    sheetName: table.sheetName,
    ignoredSheets: table.ignoredSheets,
  };
}

async function applyPlan(context, { newDepartments, updates, creations }, effectiveMonth) {
  await createDepartments(context, newDepartments);
  for (const batch of splitIntoBatches(updates, BATCH_SIZE)) {
    await updateEmployees(context, batch, effectiveMonth);
  }
  await propagateUpdates(context, updates, effectiveMonth);
  // Replanned per batch, because in a new database the first batch's plans are made for an empty table.
  for (const batch of splitIntoBatches(creations, BATCH_SIZE)) {
    await replanForeignKeyChecks(context.db);
    await createEmployees(
      context,
      batch.map(entry => entry.changes),
    );
  }
}

// Until its statistics include the company, PostgreSQL expects one row and joins the new ones in quadratic time.
function refreshStatistics({ pool, logger }) {
  return analyzeEmployeeTables(pool).catch(error =>
    logger.warn({ err: error }, 'ANALYZE after an import failed'),
  );
}

/** Writes every row or none. A dry run counts what the valid rows would do. */
export async function importEmployees(
  context,
  { fileUrl, dryRun, defaults, effectiveMonth, ...readOptions },
) {
  const file = await readFile(context, (await getOwnUpload(context, fileUrl)).id);
  const table = await readRosterTable(context, file.content, readOptions);
  await context.db.acquireLock('employees');
  await context.db.acquireLock('departments');
  const plan = await buildPlan(context, table, defaults);
  const report = buildReport(context, table, plan);
  if (dryRun) {
    return report;
  }
  if (report.errorCount > 0) {
    return { ...report, createdCount: 0, updatedCount: 0, rows: [], newDepartments: [] };
  }

  await applyPlan(context, plan, effectiveMonth);
  await recordAuditEntry(context, {
    action: 'roster_imported',
    recordType: 'roster',
    recordName: file.name,
    changes: describeChanges({}, { createdCount: report.createdCount, updatedCount: report.updatedCount }),
  });
  if (report.createdCount >= MIN_ANALYZED_IMPORT_SIZE) {
    context.runAfterCommit(() => refreshStatistics(context));
  }
  return report;
}
