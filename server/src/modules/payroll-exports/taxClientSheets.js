// The import layout of the tax bureau's withholding client (自然人电子税务局扣缴端), which reads only Chinese.
import { groupBy, indexBy } from '@lingban/domain/collections';
import { formatYuan, sumAmounts, toAmount } from '@lingban/domain/money';
import { sumItems } from '@lingban/domain/payroll/itemDifferences';
import { listUnmaskedEmployees } from '../employees/employees.service.js';
import { mapRunLines, sumSchemes } from './exportLines.js';
import { selectTaxMonthRuns } from './payrollExports.queries.js';

const ID_TYPE_NAMES = {
  resident_id: '居民身份证',
  passport: '外国护照',
  residence_permit: '港澳台居民居住证',
};
const SUMMED_FIELDS = [
  'wageIncome',
  'annualBonus',
  'severance',
  'pension',
  'medical',
  'unemployment',
  'hfEmployee',
  'combinedInsurance',
];

function buildAmountColumn(header, key = header) {
  return { header, key, type: 'amount' };
}

const IDENTITY_COLUMNS = [
  { header: '工号', key: 'employeeNumber' },
  { header: '*姓名', key: 'name' },
  { header: '*证件类型', key: 'idTypeName' },
  { header: '*证件号码', key: 'idNumber', width: 22 },
];

const WAGE_COLUMNS = [
  ...IDENTITY_COLUMNS,
  buildAmountColumn('本期收入', 'wageIncome'),
  buildAmountColumn('本期免税收入'),
  buildAmountColumn('基本养老保险费', 'pension'),
  buildAmountColumn('基本医疗保险费', 'medical'),
  buildAmountColumn('失业保险费', 'unemployment'),
  buildAmountColumn('住房公积金', 'hfEmployee'),
  buildAmountColumn('累计子女教育', 'child_education'),
  buildAmountColumn('累计继续教育', 'continuing_education'),
  buildAmountColumn('累计住房贷款利息', 'home_loan_interest'),
  buildAmountColumn('累计住房租金', 'rent'),
  buildAmountColumn('累计赡养老人', 'elder_care'),
  buildAmountColumn('累计3岁以下婴幼儿照护', 'child_under_3'),
  ...[
    '累计个人养老金',
    '企业(职业)年金',
    '商业健康保险',
    '税延养老保险',
    '公务交通费用',
    '通讯费用',
    '律师办案费用',
    '住房公积金和年金调整',
    '西藏附加减除费用',
    '其他',
    '准予扣除的捐赠额',
    '减免税额',
    '协定减免',
  ].map(header => buildAmountColumn(header)),
  { header: '备注', key: 'remark' },
];

function summarizeLine(line) {
  const { specialDeductions, deductionsByCategory } = line.breakdown.taxes.wages;
  return {
    employeeId: line.employeeId,
    wageIncome: line.wageIncome,
    annualBonus: line.annualBonus,
    severance: line.severance,
    hfEmployee: line.hfEmployee,
    pension: sumSchemes(line, ['pension', 'social_insurance']),
    medical: sumSchemes(line, ['medical', 'maternity', 'injury']),
    unemployment: sumSchemes(line, ['unemployment']),
    combinedInsurance: sumSchemes(line, ['social_insurance']),
    specialDeductions,
    deductionsByCategory,
  };
}

/** `lines` is in order of approval, so the last one has the year-to-date deductions. */
function buildTaxRow({ name, idType, idNumber }, lines) {
  const totals = Object.fromEntries(SUMMED_FIELDS.map(field => [field, toAmount(sumItems(lines, field))]));
  const { specialDeductions, deductionsByCategory } = lines.at(-1);
  const openingDeductions = sumAmounts(Object.values(deductionsByCategory)).minus(specialDeductions).abs();
  const remarks = [
    Number(totals.combinedInsurance) !== 0 && '社保未分险种，合计列在养老保险费',
    openingDeductions.gt(0) && `另有期初专项附加扣除 ${formatYuan(openingDeductions)} 未分项`,
  ];
  return {
    name,
    idTypeName: ID_TYPE_NAMES[idType],
    idNumber,
    ...totals,
    ...deductionsByCategory,
    remark: remarks.filter(Boolean).join('；'),
  };
}

function listSeparateIncomeSheets(rows) {
  return [
    ['全年一次性奖金收入', buildAmountColumn('*全年一次性奖金额', 'annualBonus')],
    ['解除劳动合同一次性补偿金', buildAmountColumn('*一次性补偿收入', 'severance')],
  ]
    .map(([name, column]) => ({
      name,
      columns: [...IDENTITY_COLUMNS, column],
      rows: rows.filter(row => Number(row[column.key]) > 0),
    }))
    .filter(sheet => sheet.rows.length > 0);
}

/** Tax is filed once a month, so each employee has one row for all the runs in the tax month of `run`. */
export async function buildTaxClientSheets(context, run) {
  const linesByRun = [];
  for (const { id } of await selectTaxMonthRuns(context.db, run)) {
    linesByRun.push(await mapRunLines(context.db, id, summarizeLine));
  }
  const linesByEmployee = groupBy(linesByRun.flat(), line => line.employeeId);
  const employees = indexBy(
    await listUnmaskedEmployees(context, [...linesByEmployee.keys()]),
    employee => employee.id,
  );
  const rows = [...linesByEmployee].map(([employeeId, lines]) =>
    buildTaxRow(employees.get(employeeId), lines),
  );
  return [{ name: '正常工资薪金收入', columns: WAGE_COLUMNS, rows }, ...listSeparateIncomeSheets(rows)];
}
