import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { PagedList, ScreenLayout, SearchInput } from '../../../components/ui';
import { usePendingChecklists } from '../../../services/onboarding.service';
import { JoinerItem } from './JoinerItem';

export function OnboardingListScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const checklistsQuery = usePendingChecklists({ search });

  const empty = (
    <SearchPlaceholder
      isFiltered={search}
      icon="user-plus"
      title={t('onboarding.emptyTitle')}
      message={t('onboarding.emptyMessage')}
      action={{ label: t('onboarding.openPositions'), onPress: () => navigation.navigate('Positions') }}
    />
  );

  return (
    <ScreenLayout
      title={t('menu.onboarding')}
      toolbar={<SearchInput placeholder={t('recruiting.candidate.searchPlaceholder')} onSearch={setSearch} />}
      isScrollable={false}
    >
      <PagedList
        query={checklistsQuery}
        getItemKey={checklist => checklist.employeeId}
        empty={empty}
        renderItem={checklist => <JoinerItem checklist={checklist} screen="Onboarding" />}
      />
    </ScreenLayout>
  );
}
