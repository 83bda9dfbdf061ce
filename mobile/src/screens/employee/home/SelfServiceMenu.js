import { useTranslation } from 'react-i18next';
import { DocumentStatusIndicator } from '../../../components/DocumentItem';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListSection } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useDocuments } from '../../../services/documents.service';
import { useGigOverview } from '../../../services/gigAssignments.service';
import { useRefetchOnFocus } from '../../../services/useRefetchOnFocus';

function GigsSection({ user }) {
  const { t } = useTranslation();
  const { isParticipant = !user.hasLeft, isSupervisor, poolStatus } = useGigOverview().data ?? {};
  return (
    <ListSection title={t('gigs.worker.menuTitle')}>
      {isParticipant && <NavigationItem icon="zap" title={t('gigs.worker.listTitle')} screen="Gigs" />}
      {isSupervisor && (
        <NavigationItem
          icon="clipboard"
          title={t('gigs.inspection.supervisedTasks')}
          screen="SupervisedTasks"
        />
      )}
      {isParticipant && <NavigationItem icon="gift" title={t('referrals.title')} screen="MyReferrals" />}
      <NavigationItem icon="pocket" title={t('gigs.fees.listTitle')} screen="MyFees" />
      {poolStatus !== 'removed' && (
        <NavigationItem
          icon="users"
          title={poolStatus === 'active' ? t('menu.talentPool') : t('referrals.membership.join')}
          screen="PoolMembership"
        />
      )}
    </ListSection>
  );
}

function RecordsSection({ user, isStaff }) {
  const { t } = useTranslation();
  const unsignedDocumentsQuery = useDocuments({ isOwn: true, status: 'sent', limit: 1 });
  useRefetchOnFocus(unsignedDocumentsQuery);
  return (
    <ListSection title={user.employeeId ? t('menu.myRecords') : t('gigs.worker.recordsTitle')}>
      {user.employeeId && <NavigationItem icon="credit-card" title={t('menu.payslips')} screen="Payslips" />}
      <NavigationItem
        icon="file-text"
        title={t('menu.myDocuments')}
        status={unsignedDocumentsQuery.data?.length > 0 && <DocumentStatusIndicator status="sent" />}
        screen="MyDocuments"
      />
      {isStaff ? (
        <NavigationItem icon="user" title={t('menu.myProfile')} screen="MyProfile" />
      ) : (
        <NavigationItem icon="user" title={t('payments.payee.title')} screen="PayeeProfile" />
      )}
    </ListSection>
  );
}

export function SelfServiceMenu() {
  const { t } = useTranslation();
  const { user, isStaff } = useSession();
  return (
    <>
      {isStaff && (
        <ListSection title={t('menu.myTime')}>
          <NavigationItem icon="calendar" title={t('menu.myShifts')} screen="MyShifts" />
          <NavigationItem icon="clock" title={t('menu.myAttendance')} screen="MyAttendance" />
          <NavigationItem icon="sun" title={t('menu.myRequests')} screen="MyRequests" />
        </ListSection>
      )}
      {!user.employeeId && <GigsSection user={user} />}
      <RecordsSection user={user} isStaff={isStaff} />
      {user.employeeId && <GigsSection user={user} />}
    </>
  );
}
