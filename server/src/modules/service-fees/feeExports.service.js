import { toBusinessDate } from '@lingban/domain/dates';
import { formatMonth } from '@lingban/domain/formatting';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { decryptField } from '../../db/encryption.js';
import { translateMessage } from '../../i18n/translate.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { selectFees } from './serviceFees.queries.js';
import { selectWithheldTotals } from './withholding.queries.js';

async function listFeeRows({ db, language }, month) {
  const fees = await selectFees(db, { month });
  return fees.toReversed().map(fee => ({
    ...fee,
    kind: translateMessage(language, `fee_kind_${fee.kind}`),
    method: translateMessage(language, `fee_method_${fee.method}`),
    status: translateMessage(language, `fee_status_${fee.status}`),
    paidDate: fee.paidAt && toBusinessDate(fee.paidAt),
    // Payroll taxes a pay item together with the month's wages.
    ...(fee.method === 'payroll' && { tax: null, net: null }),
  }));
}

async function listWithholdingRows({ db, config, language }, month) {
  const totals = await selectWithheldTotals(db, month);
  return totals.map(row => ({
    ...row,
    idType: row.idType && translateMessage(language, `audit_value_idType_${row.idType}`),
    idNumber: decryptField(config, row.idNumberEncrypted),
  }));
}

const AMOUNT_COLUMN_TYPES = { gross: 'amount', tax: 'amount', net: 'amount' };

const EXPORTS = {
  fees: {
    listRows: listFeeRows,
    columnTypes: {
      title: 'text',
      kind: 'text',
      payeeName: 'text',
      method: 'text',
      ...AMOUNT_COLUMN_TYPES,
      status: 'text',
      paidDate: 'date',
    },
  },
  withholding: {
    listRows: listWithholdingRows,
    columnTypes: {
      payeeName: 'text',
      idType: 'text',
      idNumber: 'text',
      ...AMOUNT_COLUMN_TYPES,
      unpaidAmount: 'amount',
    },
  },
};

export async function exportFees(context, { kind, month }) {
  const { language } = context;
  const { listRows, columnTypes } = EXPORTS[kind];
  const name = translateMessage(language, `fee_export_${kind}`);
  const columns = Object.entries(columnTypes).map(([key, type]) => ({
    key,
    type,
    header: translateMessage(language, `fee_column_${key}`),
    width: 22,
  }));
  await recordAuditEntry(context, {
    action: 'fees_exported',
    recordType: 'service_fee',
    recordName: `${name} · ${formatMonth(month, language)}`,
  });
  return writeSpreadsheet(`${name} ${month}`, [{ name, columns, rows: await listRows(context, month) }]);
}
