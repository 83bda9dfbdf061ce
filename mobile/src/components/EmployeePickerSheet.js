import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEmployees } from '../services/employees.service';
import { ActionButton, BottomSheet, EmptyPlaceholder, PagedList, SearchInput, SelectableItem } from './ui';

export function EmployeePickerSheet({
  title,
  filters,
  selectedIds = [],
  isMultiple = false,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const employeesQuery = useEmployees({ ...filters, search });

  function selectEmployee(employee) {
    if (!isMultiple) {
      onClose();
    }
    onSelect(employee);
  }

  return (
    <BottomSheet
      title={title}
      isScrollable={false}
      onClose={onClose}
      footer={isMultiple && <ActionButton label={t('common.done')} onPress={onClose} />}
    >
      <View className="px-4">
        <SearchInput onSearch={setSearch} />
      </View>
      <PagedList
        query={employeesQuery}
        empty={<EmptyPlaceholder icon="search" title={t('common.noResults')} />}
        renderItem={employee => (
          <SelectableItem
            title={employee.name}
            subtitle={employee.departmentName}
            isMultiple={isMultiple}
            isSelected={selectedIds.includes(employee.id)}
            onPress={() => selectEmployee(employee)}
          />
        )}
      />
    </BottomSheet>
  );
}
