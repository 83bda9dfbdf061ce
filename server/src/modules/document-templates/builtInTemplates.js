import { readFileSync } from 'node:fs';

// `workerTypes` are those that a contract suits. Dispatched and outsourced staff sign theirs with the partner.
export const BUILT_IN_TEMPLATES = [
  {
    id: 'fixed_term_contract',
    kind: 'contract',
    title: '劳动合同',
    workerTypes: ['fulltime', 'temp', 'posted'],
  },
  {
    id: 'parttime_agreement',
    kind: 'contract',
    title: '非全日制用工协议',
    workerTypes: ['parttime'],
  },
  // Not a "contract": a service agreement does not meet the duty to sign a labour contract.
  { id: 'service_agreement', kind: 'other', title: '劳务服务协议' },
  { id: 'employment_certificate', kind: 'certificate', title: '在职证明' },
  { id: 'income_certificate', kind: 'certificate', title: '收入证明' },
  { id: 'leaving_certificate', kind: 'certificate', title: '离职证明' },
  { id: 'confirmation', kind: 'confirmation', title: '确认书' },
].map(template => ({
  ...template,
  body: readFileSync(new URL(`./built-in/${template.id}.txt`, import.meta.url), 'utf8').trim(),
}));
