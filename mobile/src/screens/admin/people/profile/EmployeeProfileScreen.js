import { useTranslation } from 'react-i18next';
import { EmployeeActivityList } from '../../../../components/employees/EmployeeActivityList';
import { IconAction, QueryBoundary, ScreenLayout, SegmentedControl } from '../../../../components/ui';
import { useEmployee } from '../../../../services/employees.service';
import { buildTranslatedOptions } from '../../../../utils/translatedOptions';
import { BasicsTab } from './BasicsTab';
import { DocumentsTab } from './DocumentsTab';
import { JobTab } from './JobTab';

const TABS = ['basics', 'job', 'activity', 'documents'];

export function EmployeeProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { employeeId, tab = 'basics' } = route.params;
  const employeeQuery = useEmployee(employeeId);
  return (
    <ScreenLayout
      key={tab}
      title={employeeQuery.data?.name ?? t('people.profile')}
      isScrollable={tab === 'basics' || tab === 'job'}
      onRefresh={employeeQuery.refetch}
      actions={
        <IconAction
          icon="edit-2"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EmployeeForm', { employeeId })}
        />
      }
      toolbar={
        <SegmentedControl
          options={buildTranslatedOptions(t, 'people.tabs', TABS)}
          value={tab}
          onChange={nextTab => navigation.setParams({ tab: nextTab })}
        />
      }
    >
      <QueryBoundary query={employeeQuery}>
        {employee => (
          <>
            {tab === 'basics' && <BasicsTab employee={employee} />}
            {tab === 'job' && <JobTab employee={employee} />}
            {tab === 'activity' && <EmployeeActivityList employeeId={employeeId} />}
            {tab === 'documents' && <DocumentsTab employeeId={employeeId} />}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
