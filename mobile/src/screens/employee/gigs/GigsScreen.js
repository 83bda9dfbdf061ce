import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignmentItem, GigTaskItem } from '../../../components/gigs';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { PagedList, ScreenLayout, SearchInput, SegmentedControl } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAssignments } from '../../../services/gigAssignments.service';
import { useGigTasks } from '../../../services/gigTasks.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';
import { applyOfferStatus } from './applyOfferStatus';

function AvailableTaskList({ search }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <PagedList
      query={useGigTasks({ scope: 'available', search })}
      empty={
        <SearchPlaceholder
          isFiltered={search !== ''}
          icon="zap"
          title={t('gigs.worker.emptyTitle')}
          message={t('gigs.worker.emptyMessage')}
        />
      }
      renderItem={task => <GigTaskItem task={applyOfferStatus(task, today)} screen="Gig" />}
    />
  );
}

function OwnAssignmentList({ search, onBrowse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <PagedList
      query={useAssignments({ workerId: user.id, search })}
      empty={
        <SearchPlaceholder
          isFiltered={search !== ''}
          icon="zap"
          title={t('gigs.worker.noAssignments')}
          action={{ label: t('gigs.worker.browse'), onPress: onBrowse }}
        />
      }
      renderItem={assignment => (
        <AssignmentItem
          assignment={assignment}
          onPress={() => navigation.navigate('Gig', { taskId: assignment.taskId })}
        />
      )}
    />
  );
}

export function GigsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('available');
  const [search, setSearch] = useState('');
  const toolbar = (
    <>
      <SegmentedControl
        options={buildTranslatedOptions(t, 'gigs.worker.tabs', ['available', 'own'])}
        value={tab}
        onChange={setTab}
      />
      <SearchInput onSearch={setSearch} />
    </>
  );
  return (
    <ScreenLayout title={t('gigs.worker.listTitle')} toolbar={toolbar} isScrollable={false}>
      {tab === 'available' ? (
        <AvailableTaskList search={search} />
      ) : (
        <OwnAssignmentList search={search} onBrowse={() => setTab('available')} />
      )}
    </ScreenLayout>
  );
}
