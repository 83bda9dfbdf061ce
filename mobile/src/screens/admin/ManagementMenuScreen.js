import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../components/NavigationItem';
import { ListSection, ScreenLayout } from '../../components/ui';
import { useSession } from '../../context/SessionContext';

export function ManagementMenuScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  return (
    <ScreenLayout title={t('menu.manage')}>
      <ListSection title={t('menu.attendance')}>
        <NavigationItem icon="user-check" title={t('menu.dailyAttendance')} screen="DailyAttendance" />
        <NavigationItem icon="inbox" title={t('menu.approvals')} screen="Approvals" />
        <NavigationItem icon="calendar" title={t('menu.schedule')} screen="Schedule" />
        <NavigationItem icon="clock" title={t('menu.attendanceSummary')} screen="AttendanceSummary" />
      </ListSection>
      <ListSection title={t('menu.pay')}>
        <NavigationItem icon="credit-card" title={t('menu.payrollRuns')} screen="PayrollRuns" />
        <NavigationItem icon="plus-circle" title={t('menu.payItems')} screen="PayItems" />
      </ListSection>
      <ListSection title={t('menu.hiring')}>
        <NavigationItem icon="briefcase" title={t('menu.positions')} screen="Positions" />
        <NavigationItem icon="message-square" title={t('menu.interviews')} screen="Interviews" />
        <NavigationItem icon="user-plus" title={t('menu.onboarding')} screen="OnboardingList" />
        <NavigationItem icon="edit-3" title={t('menu.documents')} screen="Documents" />
        <NavigationItem icon="log-out" title={t('menu.exits')} screen="Exits" />
      </ListSection>
      <ListSection title={t('menu.flexibleWork')}>
        <NavigationItem icon="zap" title={t('menu.gigTasks')} screen="GigTasks" />
        <NavigationItem icon="users" title={t('menu.talentPool')} screen="TalentPool" />
        <NavigationItem icon="gift" title={t('menu.referralRewards')} screen="ReferralRewards" />
        <NavigationItem icon="pocket" title={t('gigs.fees.listTitle')} screen="ServiceFees" />
        <NavigationItem icon="file-text" title={t('gigs.invoice.listTitle')} screen="Invoices" />
        <NavigationItem icon="link" title={t('menu.partners')} screen="Partners" />
      </ListSection>
      <ListSection title={t('menu.insights')}>
        <NavigationItem icon="shield" title={t('menu.complianceAlerts')} screen="ComplianceAlerts" />
        <NavigationItem icon="trending-up" title={t('menu.reports')} screen="Reports" />
      </ListSection>
      <ListSection title={t('menu.rules')}>
        <NavigationItem icon="map-pin" title={t('menu.attendanceRules')} screen="AttendanceRules" />
        <NavigationItem icon="layers" title={t('menu.shiftTemplates')} screen="ShiftTemplates" />
        <NavigationItem icon="flag" title={t('menu.holidayCalendar')} screen="HolidayCalendar" />
        <NavigationItem icon="sun" title={t('menu.leaveTypes')} screen="LeaveTypes" />
        <NavigationItem icon="percent" title={t('menu.contributionRates')} screen="ContributionRates" />
      </ListSection>
      <ListSection title={t('menu.company')}>
        <NavigationItem icon="key" title={t('menu.members')} screen="Members" />
        {isAdmin && <NavigationItem icon="send" title={t('menu.paymentSettings')} screen="PaymentSettings" />}
        {isAdmin && (
          <NavigationItem icon="settings" title={t('menu.companySettings')} screen="CompanySettings" />
        )}
        {isAdmin && <NavigationItem icon="list" title={t('menu.auditLog')} screen="AuditLog" />}
      </ListSection>
    </ScreenLayout>
  );
}
