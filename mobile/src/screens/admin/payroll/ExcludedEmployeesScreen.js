import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { EmptyPlaceholder, InlineAlert, NameBadge, PagedList, ScreenLayout } from '../../../components/ui';
import { useExcludedEmployees } from '../../../services/payrollRuns.service';
import { joinDetails } from '../../../utils/joinDetails';

export function ExcludedEmployeesScreen({ navigation, route }) {
  const { runId, month } = route.params;
  const { t } = useTranslation();
  const employeesQuery = useExcludedEmployees(runId);
  const summaryAction = {
    label: t('menu.attendanceSummary'),
    onPress: () => navigation.navigate('AttendanceSummary', { month }),
  };
  return (
    <ScreenLayout title={t('payroll.excluded.title')} isScrollable={false}>
      <PagedList
        query={employeesQuery}
        header={<InlineAlert message={t('payroll.excluded.message')} action={summaryAction} />}
        renderItem={({ id, name, workerType, partnerName }) => (
          <NavigationItem
            leading={<NameBadge name={name} />}
            title={name}
            subtitle={joinDetails(t(`common.workerTypes.${workerType}`), partnerName)}
            screen="EmployeeProfile"
            params={{ employeeId: id, tab: 'job' }}
          />
        )}
        empty={<EmptyPlaceholder icon="users" title={t('common.noResults')} />}
      />
    </ScreenLayout>
  );
}
