// A template names a field as {{员工住址}} or {{Home address}}, and gets its value in that language.
// `source` tells where the value is entered: company settings, the person's record, or the document's
// dates ("term") and texts ("input").
export const TEMPLATE_FIELDS = [
  { key: 'companyName', source: 'company', zh: '公司名称', en: 'Company name' },
  { key: 'companyTaxId', source: 'company', zh: '统一社会信用代码', en: 'Tax ID' },
  { key: 'companyAddress', source: 'company', zh: '公司地址', en: 'Company address' },
  { key: 'legalRepresentative', source: 'company', zh: '法定代表人', en: 'Legal representative' },
  { key: 'name', source: 'record', zh: '姓名', en: 'Name' },
  { key: 'idNumber', source: 'record', zh: '证件号码', en: 'ID number' },
  { key: 'phone', source: 'record', zh: '手机号', en: 'Mobile number' },
  { key: 'address', source: 'record', zh: '员工住址', en: 'Home address' },
  { key: 'department', source: 'record', zh: '部门', en: 'Department' },
  { key: 'jobTitle', source: 'record', zh: '岗位', en: 'Job title' },
  { key: 'payRate', source: 'record', zh: '工资标准', en: 'Pay rate' },
  { key: 'hireDate', source: 'record', zh: '入职日期', en: 'Hire date' },
  { key: 'exitDate', source: 'record', zh: '离职日期', en: 'Last day' },
  { key: 'serviceLength', source: 'record', zh: '工作年限', en: 'Length of service' },
  { key: 'termStart', source: 'term', zh: '开始日期', en: 'Start date' },
  { key: 'termEnd', source: 'term', zh: '结束日期', en: 'End date' },
  { key: 'probationEnd', source: 'term', zh: '试用期截止日期', en: 'Last day of probation' },
  { key: 'workplace', source: 'input', hasDefault: true, zh: '工作地点', en: 'Place of work' },
  { key: 'hourSystem', source: 'input', hasDefault: true, zh: '工时制度', en: 'Working hours system' },
  { key: 'contractTerm', source: 'input', hasDefault: true, zh: '劳动合同期限', en: 'Contract term' },
  { key: 'services', source: 'input', zh: '服务内容', en: 'Services' },
  { key: 'serviceFee', source: 'input', zh: '服务报酬', en: 'Service fee' },
  { key: 'purpose', source: 'input', zh: '用途', en: 'Purpose' },
  { key: 'statement', source: 'input', zh: '确认事项', en: 'Matter to confirm' },
];

/** Returns `{ key, source, hasDefault?, zh, en }`. Any other name is a text that HR types for each document. */
export function getTemplateField(name) {
  const knownField = TEMPLATE_FIELDS.find(
    ({ zh, en }) => name === zh || name.toLowerCase() === en.toLowerCase(),
  );
  return knownField ?? { key: `custom_${name}`, source: 'input', zh: name, en: name };
}
