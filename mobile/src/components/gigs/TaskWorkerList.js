import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useTaskAssignments } from '../../services/gigAssignments.service';
import { SearchPlaceholder } from '../SearchPlaceholder';
import { ListItem, PagedList, SearchInput } from '../ui';
import { EvidenceColumns } from './EvidenceColumns';
import { GigStatus } from './GigStatus';
import { GigSummary } from './GigSummary';

const MIN_SEARCHABLE_WORKER_COUNT = 6;

function WorkerItem({ assignment, showsPhotos, onPress }) {
  const { t } = useTranslation();
  return (
    <View>
      <ListItem
        title={assignment.workerName}
        subtitle={assignment.needsPayeeProfile && t('gigs.task.noPayeeProfile')}
        status={<GigStatus kind="assignment" status={assignment.status} />}
        onPress={onPress}
      />
      <Pressable
        accessible={false}
        focusable={false}
        disabled={!onPress}
        onPress={onPress}
        className="active:bg-fill"
      >
        <EvidenceColumns assignment={assignment} showsPhotos={showsPhotos} />
      </Pressable>
    </View>
  );
}

/** The summary of the loaded `taskQuery`, then `children`, then the task's workers. */
export function TaskWorkerList({ taskQuery, showsPhotos = false, emptyAction, onSelect, children }) {
  const { t } = useTranslation();
  const task = taskQuery.data;
  const [search, setSearch] = useState('');
  const assignmentsQuery = useTaskAssignments(task.id, search);
  const refetchTask = options => Promise.all([taskQuery.refetch(options), assignmentsQuery.refetch(options)]);
  return (
    <PagedList
      query={{ ...assignmentsQuery, refetch: refetchTask }}
      header={
        <>
          <GigSummary task={task} />
          {children}
          {(task.workerCount >= MIN_SEARCHABLE_WORKER_COUNT || search !== '') && (
            <SearchInput onSearch={setSearch} />
          )}
        </>
      }
      empty={
        <SearchPlaceholder
          isFiltered={search !== ''}
          icon="users"
          title={t('gigs.task.noWorkers')}
          action={emptyAction}
        />
      }
      renderItem={assignment => (
        <WorkerItem
          assignment={assignment}
          showsPhotos={showsPhotos}
          onPress={onSelect && (() => onSelect(assignment))}
        />
      )}
    />
  );
}
