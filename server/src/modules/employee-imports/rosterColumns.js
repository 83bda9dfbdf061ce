import { LANGUAGES } from '@lingban/domain/validation/errorMap';
import { translateMessage } from '../../i18n/translate.js';

/** Puts the label of each value in both languages before its aliases. */
function buildChoices(field, aliasesByValue) {
  return Object.fromEntries(
    Object.entries(aliasesByValue).map(([value, aliases]) => [
      value,
      [...LANGUAGES.map(language => translateMessage(language, `audit_value_${field}_${value}`)), ...aliases],
    ]),
  );
}

const PHONE_HEADERS = [
  '手机号',
  'Phone',
  '手机号码',
  '手机',
  '移动电话',
  'Mobile',
  'Mobile number',
  'Mobile phone',
  'Phone number',
  '联系电话',
  '联系方式',
  '电话',
  '电话号码',
  'Telephone',
  'Tel',
];

export const PAY_BASIS_CHOICES = buildChoices('payBasis', {
  monthly: ['按月', '月薪制', '月', 'Month'],
  daily: ['按日', '按天', '日薪制', '日', '天', 'Day'],
  hourly: ['按小时', '时薪制', '小时', '时', 'Hour', 'hr', 'h'],
});

/** The columns of the template and the export, in order, and the headers that an import recognizes. */
export const ROSTER_COLUMNS = [
  {
    key: 'name',
    isRequired: true,
    headers: ['姓名', 'Name', '员工姓名', '名字', '员工', 'Full name', 'Employee name', 'Employee'],
  },
  {
    key: 'phone',
    type: 'identifier',
    headers: PHONE_HEADERS,
  },
  {
    key: 'idNumber',
    type: 'identifier',
    width: 22,
    headers: [
      '身份证号',
      'ID number',
      '身份证号码',
      '身份证',
      '证件号码',
      '证件号',
      '公民身份号码',
      'ID no',
      'ID card',
      'ID card number',
      'National ID',
    ],
  },
  {
    key: 'department',
    width: 26,
    headers: ['部门', 'Department', '所属部门', '所在部门', '部门名称', '部门路径', 'Dept'],
  },
  { key: 'jobTitle', headers: ['岗位', 'Job title', '职位', '职务', '岗位名称', '工种', 'Position'] },
  {
    key: 'workerType',
    type: 'choice',
    headers: [
      '用工类型',
      'Worker type',
      '员工类型',
      '用工形式',
      '用工性质',
      '用工方式',
      '人员类型',
      '员工性质',
      '工作性质',
      'Employee type',
      'Employment type',
    ],
    choices: buildChoices('workerType', {
      fulltime: ['全职', '正式', '正式工', '正式员工', '合同工', 'Permanent'],
      temp: ['临时', '短期工', '季节工'],
      dispatched: ['派遣', '派遣工', 'Dispatch', 'Agency'],
      parttime: ['兼职', '小时工', '钟点工'],
      outsourced: ['劳务外包', '外包工', 'Outsourcing'],
      posted: ['驻外', '派驻', 'Seconded'],
    }),
  },
  {
    key: 'hireDate',
    type: 'date',
    headers: [
      '入职日期',
      'Hire date',
      '入职时间',
      '到岗日期',
      '到职日期',
      '入司日期',
      '入司时间',
      'Start date',
      'Join date',
      'Joining date',
      'Date of joining',
      'Date of hire',
    ],
  },
  {
    key: 'payBasis',
    type: 'choice',
    headers: ['计薪方式', 'Pay basis', '薪资类型', '计薪类型', '工资类型', 'Pay type'],
    choices: PAY_BASIS_CHOICES,
  },
  {
    key: 'baseSalary',
    type: 'rate',
    units: PAY_BASIS_CHOICES,
    headers: [
      '基本工资',
      'Base salary',
      '基本薪资',
      '底薪',
      '工资标准',
      '工资',
      '薪资',
      'Basic salary',
      'Base pay',
      'Salary',
    ],
  },
  {
    key: 'taxCity',
    headers: [
      '纳税城市',
      'Tax city',
      '参保城市',
      '社保城市',
      '缴纳城市',
      '社保缴纳地',
      '参保地',
      '工作城市',
      '城市',
      'City',
    ],
  },
  {
    key: 'bankAccount',
    type: 'identifier',
    width: 24,
    headers: [
      '银行卡号',
      'Bank account',
      '银行账号',
      '银行帐号',
      '银行账户',
      '工资卡号',
      '银行卡',
      '卡号',
      'Bank account number',
      'Account number',
      'Bank card',
    ],
  },
  { key: 'bankName', headers: ['开户银行', 'Bank name', '开户行', '银行名称', 'Bank'] },
  {
    key: 'alipayAccount',
    type: 'identifier',
    headers: ['支付宝账号', 'Alipay account', '支付宝', '支付宝账户', 'Alipay'],
  },
  {
    key: 'idType',
    type: 'choice',
    headers: ['证件类型', 'ID type'],
    choices: buildChoices('idType', {
      resident_id: ['身份证', 'ID card'],
      passport: [],
      residence_permit: ['居住证', '居留证', '港澳台居民居住证', '外国人永久居留身份证'],
    }),
  },
  {
    key: 'partnerName',
    headers: ['合作方', 'Partner', '派遣公司', '派遣单位', '外包公司', 'Agency', 'Vendor'],
  },
  {
    key: 'payrollTreatment',
    type: 'choice',
    width: 24,
    headers: ['发薪与参保', 'Payroll treatment'],
    choices: buildChoices('payrollTreatment', { full: [], injury_only: [], excluded: [] }),
  },
  { key: 'careerStartDate', type: 'date', headers: ['参加工作日期', 'Career start date', '参加工作时间'] },
  {
    key: 'address',
    width: 30,
    headers: ['住址', 'Address', '现住址', '家庭住址', '居住地址', '联系地址', '地址'],
  },
  {
    key: 'emergencyContactName',
    headers: ['紧急联系人', 'Emergency contact', '紧急联系人姓名', 'Emergency contact name'],
  },
  {
    key: 'emergencyContactPhone',
    type: 'identifier',
    headers: [
      '紧急联系人电话',
      'Emergency contact phone',
      '紧急联系电话',
      '紧急联系方式',
      ...PHONE_HEADERS.map(header => `紧急联系人${header}`),
    ],
  },
  {
    key: 'status',
    type: 'choice',
    headers: ['状态', 'Status', '员工状态', '在职状态', '在职情况', '是否在职'],
    choices: {
      active: [
        '在职',
        'Active',
        '在岗',
        '正式',
        '试用',
        '试用期',
        '转正',
        '已转正',
        '正常',
        '是',
        'Probation',
      ],
      onboarding: ['待入职', 'Onboarding'],
      leaving: ['待离职', 'Leaving'],
      left: ['已离职', 'Left', '离职', '辞职', '辞退', '自离', '否', 'Resigned', 'Terminated', 'Inactive'],
    },
  },
  {
    key: 'exitDate',
    type: 'date',
    headers: ['离职日期', 'Last day', '离职时间', '最后工作日', 'Exit date', 'Termination date'],
  },
];
