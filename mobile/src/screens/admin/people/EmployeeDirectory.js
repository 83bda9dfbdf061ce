import { EMPLOYEE_STATUSES, WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmployeeItem } from '../../../components/employees/EmployeeItem';
import { ActionButton, EmptyPlaceholder, FilterChip, PagedList, SearchInput } from '../../../components/ui';
import { useDepartments } from '../../../services/departments.service';
import { useEmployees } from '../../../services/employees.service';
import { buildDepartmentOptions } from '../../../utils/departmentOptions';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

function EmptyDirectory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <EmptyPlaceholder
        icon="users"
        title={t('people.emptyTitle')}
        message={t('people.emptyMessage')}
        action={{ label: t('people.addFirstEmployee'), onPress: () => navigation.navigate('EmployeeForm') }}
      />
      <ActionButton
        variant="text"
        label={t('roster.title')}
        className="-mt-8"
        onPress={() => navigation.navigate('RosterImport')}
      />
    </View>
  );
}

export function EmployeeDirectory({ filters, onChangeFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const { data: departments } = useDepartments();
  const employeesQuery = useEmployees({ ...filters, search });
  const isFiltered = [search, ...Object.values(filters)].some(value => value && value !== 'current');
  const statusOptions = [
    { value: 'current', label: t('people.currentFilter') },
    ...buildTranslatedOptions(t, 'common.employeeStatuses', EMPLOYEE_STATUSES),
  ];
  const includeLeaversAction = {
    label: t('people.includeLeavers'),
    onPress: () => onChangeFilters({ ...filters, status: undefined }),
  };

  function bindFilter(name) {
    return { value: filters[name], onChange: value => onChangeFilters({ ...filters, [name]: value }) };
  }

  return (
    <>
      <View className="border-b-hairline border-line bg-surface px-4 pt-2">
        <SearchInput placeholder={t('people.searchPlaceholder')} onSearch={setSearch} />
        <View className="flex-row flex-wrap gap-x-2 py-0.5">
          <FilterChip
            label={t('people.fields.department')}
            options={buildDepartmentOptions(departments)}
            {...bindFilter('departmentId')}
          />
          <FilterChip
            label={t('people.typeFilter')}
            options={buildTranslatedOptions(t, 'common.workerTypes', WORKER_TYPES)}
            {...bindFilter('workerType')}
          />
          <FilterChip label={t('people.fields.status')} options={statusOptions} {...bindFilter('status')} />
        </View>
      </View>
      <PagedList
        query={employeesQuery}
        empty={
          isFiltered ? (
            <EmptyPlaceholder
              icon="search"
              title={t('common.noResults')}
              action={filters.status === 'current' && includeLeaversAction}
            />
          ) : (
            <EmptyDirectory />
          )
        }
        renderItem={employee => (
          <EmployeeItem
            employee={employee}
            onPress={() => navigation.navigate('EmployeeProfile', { employeeId: employee.id })}
          />
        )}
      />
    </>
  );
}
