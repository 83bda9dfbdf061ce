import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployeePickerSheet } from '../../../components/EmployeePickerSheet';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { IconAction, PagedList, ScreenLayout, SearchInput } from '../../../components/ui';
import { useExits } from '../../../services/exits.service';
import { ExitSheet } from '../people/profile/ExitSheet';
import { ExitItem } from './ExitItem';

export function ExitsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isPickingEmployee, setPickingEmployee] = useState(false);
  const [selectedEmployee, setSelectedEmployee] = useState(null);
  const exitsQuery = useExits({ search });
  const startAction = { label: t('people.exit.start'), onPress: () => setPickingEmployee(true) };
  const empty = (
    <SearchPlaceholder
      isFiltered={Boolean(search)}
      icon="log-out"
      title={t('exits.emptyTitle')}
      message={t('exits.emptyMessage')}
      action={startAction}
    />
  );

  return (
    <ScreenLayout
      title={t('menu.exits')}
      actions={<IconAction icon="plus" {...startAction} />}
      toolbar={<SearchInput onSearch={setSearch} />}
      isScrollable={false}
    >
      <PagedList
        query={exitsQuery}
        empty={empty}
        getItemKey={exit => exit.employeeId}
        renderItem={exit => <ExitItem exit={exit} screen="Exit" />}
      />
      {isPickingEmployee && (
        <EmployeePickerSheet
          title={startAction.label}
          filters={{ status: 'active' }}
          onSelect={setSelectedEmployee}
          onClose={() => setPickingEmployee(false)}
        />
      )}
      {selectedEmployee && (
        <ExitSheet employee={selectedEmployee} onClose={() => setSelectedEmployee(null)} />
      )}
    </ScreenLayout>
  );
}
