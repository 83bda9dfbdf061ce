import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction, MenuSheet, ScreenLayout, SegmentedControl } from '../../../components/ui';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useRosterExport } from '../roster/useRosterExport';
import { EmployeeDirectory } from './EmployeeDirectory';
import { OrgTree } from './organization/OrgTree';

const VIEWS = ['directory', 'organization'];

export function PeopleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const exportRoster = useRosterExport();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const view = route.params?.view ?? 'directory';
  const menuActions = [
    { icon: 'upload', label: t('roster.title'), onPress: () => navigation.navigate('RosterImport') },
    { icon: 'download', label: t('roster.export'), onPress: exportRoster },
    {
      icon: 'map-pin',
      label: t('people.assignRule.title'),
      onPress: () => navigation.navigate('AttendanceRuleAssignment'),
    },
    {
      icon: 'send',
      label: t('people.inviteDepartment'),
      onPress: () => navigation.navigate('DepartmentInvitation'),
    },
  ];
  return (
    <ScreenLayout
      title={t('menu.people')}
      isScrollable={false}
      actions={
        <>
          <IconAction icon="more-horizontal" label={t('common.more')} onPress={() => setMenuOpen(true)} />
          <IconAction
            icon="plus"
            label={t('people.addEmployee')}
            onPress={() => navigation.navigate('EmployeeForm')}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          options={buildTranslatedOptions(t, 'people.views', VIEWS)}
          value={view}
          onChange={nextView => navigation.setParams({ view: nextView })}
        />
      }
    >
      {view === 'directory' ? (
        <EmployeeDirectory
          filters={{ status: 'current', ...route.params?.filters }}
          onChangeFilters={filters => navigation.setParams({ filters })}
        />
      ) : (
        <OrgTree />
      )}
      {isMenuOpen && (
        <MenuSheet title={t('menu.people')} actions={menuActions} onClose={() => setMenuOpen(false)} />
      )}
    </ScreenLayout>
  );
}
