// The app shows these texts before and after closing an account, and the server sends them by SMS.
import { formatDate } from '../formatting.js';
import { CONTACT_RETENTION_DAYS, RETENTION_YEARS } from './retention.js';

const TITLES = {
  contact: { zh: '联系方式、收款账户和简历', en: 'Contact details, payout accounts and résumé' },
  documents: { zh: '合同等文件', en: 'Contracts and other documents' },
  attendance: { zh: '打卡、申请和零工记录', en: 'Clock-ins, requests and gig records' },
  pay: { zh: '证件号码、薪酬和个税记录', en: 'ID number, pay and tax records' },
  name: { zh: '公司记录中你的姓名', en: "Your name in the company's records" },
};

const OPEN_ENDED_PERIODS = {
  contact: {
    zh: `保留到工作结束且款项结清后 ${CONTACT_RETENTION_DAYS} 天`,
    en: `Kept until ${CONTACT_RETENTION_DAYS} days after your work ends and you are paid in full`,
  },
  documents: {
    zh: `保留到工作结束后 ${RETENTION_YEARS.documents} 年`,
    en: `Kept for ${RETENTION_YEARS.documents} years after your work ends`,
  },
  attendance: {
    zh: `保留到工作结束后 ${RETENTION_YEARS.attendance} 年`,
    en: `Kept for ${RETENTION_YEARS.attendance} years after your work ends`,
  },
  pay: {
    zh: `保留到最后一次付款当年结束后 ${RETENTION_YEARS.pay} 年`,
    en: `Kept for ${RETENTION_YEARS.pay} years after the year of your last payment`,
  },
  name: { zh: '保留到以上记录全部到期', en: 'Kept until all of the above have expired' },
};

const DATE_PREFIXES = { zh: '保留至 ', en: 'Kept until ' };

/** Returns `{ title, period }` for an element of listRetainedData. */
export function describeRetainedData({ category, keepUntil }, language) {
  return {
    title: TITLES[category][language],
    period: keepUntil
      ? DATE_PREFIXES[language] + formatDate(keepUntil, language)
      : OPEN_ENDED_PERIODS[category][language],
  };
}
