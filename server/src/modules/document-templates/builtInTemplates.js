import { readFileSync } from 'node:fs';

// `workerTypes` are those that a contract suits. Dispatched and outsourced staff sign theirs with the partner.
export const BUILT_IN_TEMPLATES = [
  {
    id: 'fixed_term_contract',
    kind: 'contract',
    title: '劳动合同',
    englishName: 'Fixed-term contract',
    workerTypes: ['fulltime', 'temp', 'posted'],
  },
  {
    id: 'parttime_agreement',
    kind: 'contract',
    title: '非全日制用工协议',
    englishName: 'Part-time agreement',
    workerTypes: ['parttime'],
  },
  // Not a "contract": a service agreement does not meet the duty to sign a labour contract.
  { id: 'service_agreement', kind: 'other', title: '劳务服务协议', englishName: 'Service agreement' },
  {
    id: 'employment_certificate',
    kind: 'certificate',
    title: '在职证明',
    englishName: 'Employment certificate',
  },
  { id: 'income_certificate', kind: 'certificate', title: '收入证明', englishName: 'Income certificate' },
  { id: 'leaving_certificate', kind: 'certificate', title: '离职证明', englishName: 'Leaving certificate' },
  { id: 'confirmation', kind: 'confirmation', title: '确认书', englishName: 'Confirmation' },
].map(template => ({
  ...template,
  body: readFileSync(new URL(`./built-in/${template.id}.txt`, import.meta.url), 'utf8').trim(),
}));
