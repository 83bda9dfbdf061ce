import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GigTaskItem } from '../../../components/gigs';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { PagedList, ScreenLayout, SearchInput } from '../../../components/ui';
import { useGigTasks } from '../../../services/gigTasks.service';

export function SupervisedTasksScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <ScreenLayout
      title={t('gigs.inspection.supervisedTasks')}
      toolbar={<SearchInput onSearch={setSearch} />}
      isScrollable={false}
    >
      <PagedList
        query={useGigTasks({ scope: 'supervised', search })}
        empty={
          <SearchPlaceholder
            isFiltered={search !== ''}
            icon="clipboard"
            title={t('gigs.inspection.noSupervisedTasks')}
          />
        }
        renderItem={task => <GigTaskItem task={task} screen="SupervisedTask" />}
      />
    </ScreenLayout>
  );
}
