import { approvals } from './translations/approvals';
import { attendance } from './translations/attendance';
import { auth } from './translations/auth';
import { common } from './translations/common';
import { compliance } from './translations/compliance';
import { dashboard } from './translations/dashboard';
import { documents } from './translations/documents';
import { exits } from './translations/exits';
import { gigs } from './translations/gigs';
import { interviews } from './translations/interviews';
import { members } from './translations/members';
import { menu } from './translations/menu';
import { notifications } from './translations/notifications';
import { onboarding } from './translations/onboarding';
import { payments } from './translations/payments';
import { payroll } from './translations/payroll';
import { payrollSettings } from './translations/payrollSettings';
import { people } from './translations/people';
import { privacy } from './translations/privacy';
import { recruiting } from './translations/recruiting';
import { referrals } from './translations/referrals';
import { reports } from './translations/reports';
import { roster } from './translations/roster';
import { scheduling } from './translations/scheduling';

const translations = {
  approvals,
  attendance,
  auth,
  common,
  compliance,
  dashboard,
  documents,
  exits,
  gigs,
  interviews,
  members,
  menu,
  notifications,
  onboarding,
  payments,
  payroll,
  payrollSettings,
  people,
  privacy,
  recruiting,
  referrals,
  reports,
  roster,
  scheduling,
};

function selectLanguage(language) {
  return Object.fromEntries(
    Object.entries(translations).map(([feature, texts]) => [feature, texts[language]]),
  );
}

export const resources = {
  zh: { translation: selectLanguage('zh') },
  en: { translation: selectLanguage('en') },
};
