import { approvalsScreens } from './screens/approvalsScreens';
import { attendanceScreens } from './screens/attendanceScreens';
import { commonScreens } from './screens/commonScreens';
import { complianceScreens } from './screens/complianceScreens';
import { dashboardScreens } from './screens/dashboardScreens';
import { documentsScreens } from './screens/documentsScreens';
import { exitsScreens } from './screens/exitsScreens';
import { gigsScreens } from './screens/gigsScreens';
import { membersScreens } from './screens/membersScreens';
import { notificationsScreens } from './screens/notificationsScreens';
import { paymentsScreens } from './screens/paymentsScreens';
import { payrollScreens } from './screens/payrollScreens';
import { payrollSettingsScreens } from './screens/payrollSettingsScreens';
import { peopleScreens } from './screens/peopleScreens';
import { privacyScreens } from './screens/privacyScreens';
import { recruitingScreens } from './screens/recruitingScreens';
import { referralsScreens } from './screens/referralsScreens';
import { reportsScreens } from './screens/reportsScreens';
import { rosterScreens } from './screens/rosterScreens';
import { schedulingScreens } from './screens/schedulingScreens';

// Each feature maps route names to components: `management` for Admin and HR users, `shared` for everyone.
const features = [
  approvalsScreens,
  attendanceScreens,
  commonScreens,
  complianceScreens,
  dashboardScreens,
  documentsScreens,
  exitsScreens,
  gigsScreens,
  membersScreens,
  notificationsScreens,
  paymentsScreens,
  payrollScreens,
  payrollSettingsScreens,
  peopleScreens,
  privacyScreens,
  recruitingScreens,
  referralsScreens,
  reportsScreens,
  rosterScreens,
  schedulingScreens,
];

export const SHARED_SCREENS = features.flatMap(feature => Object.entries(feature.shared));
export const MANAGEMENT_SCREENS = features.flatMap(feature => Object.entries(feature.management));
