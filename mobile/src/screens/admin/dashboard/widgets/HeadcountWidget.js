import { WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../../components/NavigationItem';
import { ListSection, MetricPanel } from '../../../../components/ui';

export function HeadcountWidget({ title, data: { total, byWorkerType } }) {
  const { t } = useTranslation();
  const metrics = WORKER_TYPES.map(workerType => ({
    label: t(`common.workerTypes.${workerType}`),
    value: byWorkerType[workerType],
  }));
  return (
    <ListSection title={title}>
      <NavigationItem icon="users" title={t('dashboard.totalHeadcount')} value={total} screen="PeopleTab" />
      <MetricPanel metrics={metrics.slice(0, 3)} />
      <MetricPanel metrics={metrics.slice(3)} />
    </ListSection>
  );
}
