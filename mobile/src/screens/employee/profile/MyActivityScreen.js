import { useTranslation } from 'react-i18next';
import { EmployeeActivityList } from '../../../components/employees/EmployeeActivityList';
import { ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';

export function MyActivityScreen() {
  const { t } = useTranslation();
  const { employeeId } = useSession().user;
  return (
    <ScreenLayout title={t('people.myActivity')} isScrollable={false}>
      <EmployeeActivityList employeeId={employeeId} />
    </ScreenLayout>
  );
}
