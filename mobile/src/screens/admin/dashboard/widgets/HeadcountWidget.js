import { WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, MetricPanel } from '../../../../components/ui';

export function HeadcountWidget({ title, data: { total, byWorkerType } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openDirectory(workerType) {
    navigation.navigate('PeopleTab', { view: 'directory', filters: { workerType } });
  }

  const metrics = WORKER_TYPES.map(workerType => ({
    label: t(`common.workerTypes.${workerType}`),
    value: byWorkerType[workerType],
    onPress: () => openDirectory(workerType),
  }));
  return (
    <ListSection title={title}>
      <ListItem icon="users" title={t('dashboard.totalHeadcount')} value={total} onPress={openDirectory} />
      <MetricPanel metrics={metrics.slice(0, 3)} />
      <MetricPanel metrics={metrics.slice(3)} />
    </ListSection>
  );
}
