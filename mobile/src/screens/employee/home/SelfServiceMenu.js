import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListSection } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';

export function SelfServiceMenu() {
  const { t } = useTranslation();
  const { user } = useSession();
  if (!user.employeeId) {
    return null;
  }
  return (
    <>
      {!user.hasLeft && (
        <ListSection title={t('menu.myTime')}>
          <NavigationItem icon="calendar" title={t('menu.myShifts')} screen="MyShifts" />
          <NavigationItem icon="clock" title={t('menu.myAttendance')} screen="MyAttendance" />
          <NavigationItem icon="sun" title={t('menu.myRequests')} screen="MyRequests" />
        </ListSection>
      )}
      <ListSection title={t('menu.myRecords')}>
        <NavigationItem icon="credit-card" title={t('menu.payslips')} screen="Payslips" />
        <NavigationItem icon="file-text" title={t('menu.myDocuments')} screen="MyDocuments" />
        {!user.hasLeft && <NavigationItem icon="user" title={t('menu.myProfile')} screen="MyProfile" />}
      </ListSection>
    </>
  );
}
