import { useTranslation } from 'react-i18next';
import { EmployeeBasics } from '../../../components/employees/EmployeeBasics';
import { EmployeeItem } from '../../../components/employees/EmployeeItem';
import { JobSection } from '../../../components/employees/JobSection';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListSection, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useEmployee } from '../../../services/employees.service';

export function MyProfileScreen() {
  const { t } = useTranslation();
  const employeeQuery = useEmployee(useSession().user.employeeId);
  return (
    <ScreenLayout title={t('menu.myProfile')} onRefresh={employeeQuery.refetch}>
      <QueryBoundary query={employeeQuery}>
        {employee => (
          <>
            <ListSection note={t('people.myProfileNote')}>
              <EmployeeItem employee={employee} />
            </ListSection>
            <EmployeeBasics employee={employee} />
            <JobSection employee={employee} />
            <ListSection>
              <NavigationItem
                icon="activity"
                title={t('people.myActivity')}
                subtitle={t('people.myActivityHint')}
                screen="MyActivity"
              />
            </ListSection>
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
