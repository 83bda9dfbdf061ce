import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmployeeItem } from '../../../../components/employees/EmployeeItem';
import { ActionButton, ListSection, QueryBoundary } from '../../../../components/ui';
import { useEmployees } from '../../../../services/employees.service';

export function DepartmentPeople({ departmentId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const employeesQuery = useEmployees({
    departmentId,
    includesSubdepartments: false,
    status: 'current',
    limit: 20,
  });
  return (
    <QueryBoundary query={employeesQuery}>
      {employees => (
        <ListSection>
          {employees.map(employee => (
            <EmployeeItem
              key={employee.id}
              employee={employee}
              isNested
              onPress={() => navigation.navigate('EmployeeProfile', { employeeId: employee.id })}
            />
          ))}
          {employeesQuery.hasNextPage && (
            <ActionButton
              variant="text"
              label={t('people.org.showMore')}
              isLoading={employeesQuery.isFetchingNextPage}
              onPress={employeesQuery.fetchNextPage}
            />
          )}
        </ListSection>
      )}
    </QueryBoundary>
  );
}
