import { buildColumns, maskPhoneName } from './tables.js';

export const DOCUMENT_COLUMNS = [
  ...buildColumns('text', ['title', 'signedAt']),
  ...buildColumns('date', ['termStart', 'termEnd']),
  ...buildColumns('text', ['verificationCode', 'voidedAt', 'voidReason', 'path']),
];

export const CLOCK_EVENT_COLUMNS = [
  { key: 'at' },
  { key: 'clockKind', labelPrefix: 'data_export_clock' },
  { key: 'receivedAt' },
  ...buildColumns('number', ['lat', 'lng', 'accuracyM', 'distanceM']),
  { key: 'reviewReason', labelPrefix: 'data_export_review' },
  { key: 'isGig' },
];

export const ATTENDANCE_COLUMNS = [
  { key: 'date', type: 'date' },
  { key: 'status', labelPrefix: 'attendance_status' },
  ...buildColumns('text', ['firstInAt', 'lastOutAt']),
  ...buildColumns('number', ['scheduledMin', 'workedMin', 'lateMin', 'earlyMin', 'leaveMin']),
  ...buildColumns('number', ['workdayOvertimeMin', 'restDayOvertimeMin', 'holidayOvertimeMin']),
  { key: 'decision', labelPrefix: 'data_export_decision' },
];

export const APPROVAL_COLUMNS = [
  { key: 'kind', labelPrefix: 'audit_value_requestKind' },
  { key: 'status', labelPrefix: 'data_export_request' },
  ...buildColumns('date', ['fromDate', 'toDate']),
  { key: 'leaveTypeName' },
  { key: 'portion', labelPrefix: 'data_export_portion' },
  { key: 'clockKind', labelPrefix: 'data_export_clock' },
  ...buildColumns('text', ['startAt', 'endAt']),
  { key: 'overtimeMin', type: 'number' },
  { key: 'reason' },
  { key: 'creatorName', formatValue: maskPhoneName },
  { key: 'createdAt' },
  { key: 'reviewerName', formatValue: maskPhoneName },
  ...buildColumns('text', ['reviewedAt', 'reviewNote']),
];

export const GIG_COLUMNS = [
  { key: 'title' },
  ...buildColumns('date', ['fromDate', 'toDate']),
  ...buildColumns('text', ['createdAt', 'note', 'isAccepted', 'reviewNote']),
  ...buildColumns('amount', ['gross', 'tax']),
];

export const PAYSLIP_COLUMNS = [
  { key: 'month' },
  { key: 'payDate', type: 'date' },
  ...buildColumns('amount', ['gross', 'siEmployee', 'hfEmployee', 'tax', 'net', 'transferAmount']),
  ...buildColumns('text', ['confirmedAt', 'path']),
];

export const PAYSLIP_QUESTION_COLUMNS = buildColumns('text', [
  'month',
  'askedAt',
  'question',
  'answeredAt',
  'answer',
]);

export const RECEIPT_COLUMNS = [
  ...buildColumns('text', ['paidAt', 'title', 'payeeName']),
  { key: 'amount', type: 'amount' },
  { key: 'method', labelPrefix: 'data_export_method' },
  ...buildColumns('text', ['account', 'bankName']),
  { key: 'transferNumber', width: 36 },
  { key: 'reference', width: 36 },
];

export const AUDIT_COLUMNS = [
  { key: 'at' },
  { key: 'actorName', formatValue: maskPhoneName },
  { key: 'action', width: 32 },
  { key: 'recordName', width: 32 },
  { key: 'changes', width: 80 },
];
