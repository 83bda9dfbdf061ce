import { addMonths } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { EmptyPlaceholder, IconAction, PagedList, ScreenLayout } from '../../../components/ui';
import { usePayrollRuns } from '../../../services/payrollRuns.service';
import { RunItem } from './RunItem';

export function PayrollRunsScreen({ navigation }) {
  const { t } = useTranslation();
  const runsQuery = usePayrollRuns();

  function openRunForm() {
    const latestRun = runsQuery.data?.find(run => run.kind === 'regular' && run.status !== 'voided');
    const month = latestRun && addMonths(latestRun.month, latestRun.status === 'draft' ? 0 : 1);
    navigation.navigate('PayrollRunForm', { month });
  }

  const createAction = { label: t('payroll.newRun'), onPress: openRunForm };
  return (
    <ScreenLayout
      title={t('menu.payrollRuns')}
      actions={<IconAction icon="plus" {...createAction} />}
      isScrollable={false}
    >
      <PagedList
        query={runsQuery}
        renderItem={run => (
          <RunItem run={run} onPress={() => navigation.navigate('PayrollRun', { runId: run.id })} />
        )}
        empty={
          <EmptyPlaceholder
            icon="credit-card"
            title={t('payroll.emptyTitle')}
            message={t('payroll.emptyMessage')}
            action={createAction}
          />
        }
      />
    </ScreenLayout>
  );
}
