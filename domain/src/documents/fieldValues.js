import { formatServiceLength, getServiceLength } from '../exits/serviceLength.js';
import { formatDate } from '../formatting.js';
import { formatYuan } from '../money.js';

const TEXTS = {
  zh: {
    payUnits: { monthly: '月', daily: '日', hourly: '小时' },
    formatPayRate: (amount, unit) => `每${unit}人民币 ${formatYuan(amount).slice(1)} 元`,
    formatTerm: (start, end) => (end ? `${start}至${end}` : `自${start}起的无固定期限`),
    standardHours: '标准工时制',
    comprehensiveHours: '综合计算工时工作制',
  },
  en: {
    payUnits: { monthly: 'month', daily: 'day', hourly: 'hour' },
    formatPayRate: (amount, unit) => `${formatYuan(amount)} per ${unit}`,
    formatTerm: (start, end) => (end ? `${start} to ${end}` : `open-ended from ${start}`),
    standardHours: 'standard working hours',
    comprehensiveHours: 'comprehensive working hours',
  },
};

/** Returns the text of each template field by its key. `draft` is a document with its recipient's record. */
export function buildFieldValues({ company, draft, today }, language) {
  const texts = TEXTS[language];
  const { hireDate, exitDate, fields } = draft;
  const formatOptionalDate = date => date && formatDate(date, language);
  // Without a signed contract on file, the term is the period of employment.
  const [contractStart, contractEnd] = draft.contractStart
    ? [draft.contractStart, draft.contractEnd]
    : [hireDate, exitDate];
  const serviceEnd = exitDate ?? today;

  return {
    ...fields,
    companyName: company.name,
    companyTaxId: company.taxId,
    companyAddress: company.address,
    legalRepresentative: company.legalRepresentative,
    name: draft.legalName,
    idNumber: draft.idNumber,
    phone: draft.phone,
    address: draft.address,
    department: draft.departmentName,
    jobTitle: draft.jobTitle,
    payRate: draft.baseSalary && texts.formatPayRate(draft.baseSalary, texts.payUnits[draft.payBasis]),
    hireDate: formatOptionalDate(hireDate),
    exitDate: formatOptionalDate(exitDate),
    serviceLength:
      hireDate && hireDate <= serviceEnd
        ? formatServiceLength(getServiceLength(hireDate, serviceEnd), language)
        : null,
    termStart: formatOptionalDate(draft.termStart),
    termEnd: formatOptionalDate(draft.termEnd),
    probationEnd: formatOptionalDate(draft.probationEnd),
    workplace: fields.workplace ?? draft.taxCity,
    // Flexible start and end times are the standard system in law.
    hourSystem:
      fields.hourSystem ??
      (draft.hourSystem === 'comprehensive' ? texts.comprehensiveHours : texts.standardHours),
    contractTerm:
      fields.contractTerm ??
      (contractStart && texts.formatTerm(formatOptionalDate(contractStart), formatOptionalDate(contractEnd))),
  };
}
