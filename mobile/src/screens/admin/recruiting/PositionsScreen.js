import { ACTIVE_STAGES, POSITION_STATUSES } from '@lingban/domain/recruiting/stages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { IconAction, PagedList, ScreenLayout, SearchInput, SegmentedControl } from '../../../components/ui';
import { usePositions } from '../../../services/positions.service';
import { joinDetails } from '../../../utils/joinDetails';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

function PositionItem({ position: { id, title, departmentName, openings, stageCounts } }) {
  const { t } = useTranslation();
  const hiredText = t('recruiting.position.hiredOfOpenings', { hiredCount: stageCounts.hired, openings });
  const summary = joinDetails(departmentName, hiredText);
  const pipeline = ACTIVE_STAGES.map(stage => `${t(`recruiting.stages.${stage}`)} ${stageCounts[stage]}`);
  return (
    <NavigationItem
      title={title}
      subtitle={`${summary}\n${pipeline.join(' · ')}`}
      screen="Position"
      params={{ positionId: id }}
    />
  );
}

export function PositionsScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const [search, setSearch] = useState('');
  const positionsQuery = usePositions({ status, search });
  const addAction = {
    label: t('recruiting.position.add'),
    onPress: () => navigation.navigate('PositionForm'),
  };

  const toolbar = (
    <>
      <SegmentedControl
        options={buildTranslatedOptions(t, 'recruiting.position.statuses', POSITION_STATUSES)}
        value={status}
        onChange={setStatus}
      />
      <SearchInput placeholder={t('recruiting.position.searchPlaceholder')} onSearch={setSearch} />
    </>
  );
  const empty = (
    <SearchPlaceholder
      isFiltered={search || status === 'closed'}
      icon="briefcase"
      title={t('recruiting.position.emptyTitle')}
      message={t('recruiting.position.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <ScreenLayout
      title={t('menu.positions')}
      actions={<IconAction icon="plus" {...addAction} />}
      toolbar={toolbar}
      isScrollable={false}
    >
      <PagedList
        query={positionsQuery}
        empty={empty}
        renderItem={position => <PositionItem position={position} />}
      />
    </ScreenLayout>
  );
}
