// What a personal export holds in addition to the sections of an evidence export.
import { formatCity } from '@lingban/domain/employees/cities';
import { decryptEmployee } from '../employees/employeeRecords.js';
import { buildFileEntry } from './evidenceSections.js';
import {
  findProfile,
  selectApplications,
  selectConsentHistory,
  selectEmploymentPeriods,
  selectPayRates,
  selectPublishedShifts,
  selectReferrals,
  selectResumes,
  selectTaxDeductions,
} from './personal.queries.js';
import { buildColumns, buildTableEntry } from './tables.js';

const PERIOD_COLUMNS = buildColumns('date', ['fromDate', 'toDate']);

const PROFILE_COLUMNS = [
  ...buildColumns('text', ['name', 'signInPhone', 'joinedAt']),
  { key: 'role', labelPrefix: 'audit_value_role' },
  ...buildColumns('text', ['phone', 'address', 'emergencyContactName', 'emergencyContactPhone', 'idNumber']),
  ...buildColumns('text', ['bankAccount', 'bankName', 'alipayAccount', 'wechatLinkedAt']),
  ...buildColumns('text', ['departmentName', 'jobTitle']),
  { key: 'taxCity', formatValue: formatCity },
  { key: 'skillTags' },
  { key: 'workerType', labelPrefix: 'audit_value_workerType' },
  { key: 'careerStartDate', type: 'date' },
];

const HISTORY_TABLES = [
  {
    name: 'consents',
    selectRecords: selectConsentHistory,
    columns: [
      { key: 'kind', labelPrefix: 'audit_value_consentKind' },
      ...buildColumns('text', ['grantedAt', 'withdrawnAt']),
    ],
  },
  {
    name: 'employment',
    selectRecords: selectEmploymentPeriods,
    columns: [...PERIOD_COLUMNS, { key: 'exitReason', labelPrefix: 'audit_value_exitReason' }],
  },
  {
    name: 'pay_rates',
    selectRecords: selectPayRates,
    columns: [
      { key: 'fromDate', type: 'date' },
      { key: 'payBasis', labelPrefix: 'audit_value_payBasis' },
      { key: 'amount', type: 'amount' },
    ],
  },
  {
    name: 'tax_deductions',
    selectRecords: selectTaxDeductions,
    columns: [
      { key: 'kind', labelPrefix: 'audit_value_category' },
      { key: 'monthlyAmount', type: 'amount' },
      ...buildColumns('text', ['fromMonth', 'toMonth']),
    ],
  },
  {
    name: 'shifts',
    selectRecords: selectPublishedShifts,
    columns: [{ key: 'date', type: 'date' }, { key: 'title' }],
  },
  {
    name: 'referrals',
    selectRecords: selectReferrals,
    columns: [
      ...buildColumns('text', ['createdAt', 'jobTitle', 'isPaid']),
      { key: 'amount', type: 'amount' },
    ],
  },
  {
    name: 'applications',
    selectRecords: selectApplications,
    columns: buildColumns('text', ['createdAt', 'jobTitle', 'note']),
  },
];

async function buildProfileEntries(context, subject) {
  const profile = decryptEmployee(context.config, await findProfile(context.db, subject));
  return [await buildTableEntry(context, 'profile', PROFILE_COLUMNS, [profile])];
}

async function buildHistoryEntries(context, subject) {
  const entries = [];
  for (const { name, selectRecords, columns } of HISTORY_TABLES) {
    const records = await selectRecords(context.db, subject);
    if (records.length > 0) {
      entries.push(await buildTableEntry(context, name, columns, records));
    }
  }
  return entries;
}

async function buildResumeEntries(context, subject) {
  const entries = [];
  for (const [index, file] of (await selectResumes(context.db, subject)).entries()) {
    entries.push(
      await buildFileEntry(context, file.id, { basePath: `resumes/${index + 1}`, title: file.name }),
    );
  }
  return entries;
}

export const PERSONAL_SECTIONS = [buildProfileEntries, buildHistoryEntries, buildResumeEntries];
