import { TASK_STATUSES } from '@lingban/domain/gigs/statuses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GigTaskItem } from '../../../components/gigs';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { FilterChip, IconAction, PagedList, ScreenLayout, SearchInput } from '../../../components/ui';
import { useGigTasks } from '../../../services/gigTasks.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

export function GigTasksScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(route.params?.status);
  const tasksQuery = useGigTasks({ search, status });
  const createAction = { label: t('gigs.form.create'), onPress: () => navigation.navigate('GigTaskForm') };
  const toolbar = (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <SearchInput onSearch={setSearch} />
      </View>
      <FilterChip
        label={t('gigs.task.status')}
        options={buildTranslatedOptions(t, 'gigs.statuses.task', TASK_STATUSES)}
        value={status}
        onChange={setStatus}
      />
    </View>
  );
  return (
    <ScreenLayout
      title={t('menu.gigTasks')}
      actions={<IconAction icon="plus" {...createAction} />}
      toolbar={toolbar}
      isScrollable={false}
    >
      <PagedList
        query={tasksQuery}
        empty={
          <SearchPlaceholder
            isFiltered={Boolean(search || status)}
            icon="zap"
            title={t('gigs.task.emptyTitle')}
            message={t('gigs.task.emptyMessage')}
            action={createAction}
          />
        }
        renderItem={task => <GigTaskItem task={task} screen="GigTask" />}
      />
    </ScreenLayout>
  );
}
