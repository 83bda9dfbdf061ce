import { useTranslation } from 'react-i18next';
import { InspectionsItem, TaskWorkerList } from '../../../components/gigs';
import { ActionButton, ListSection, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useGigTask } from '../../../services/gigTasks.service';

export function SupervisedTaskScreen({ navigation, route }) {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const taskQuery = useGigTask(taskId);
  // Someone who no longer supervises the task can still open it from a notification.
  const isSupervisor = Boolean(taskQuery.data?.inspectionCounts);
  const canInspect = isSupervisor && taskQuery.data.status !== 'settled';

  function openInspection({ workerId, workerName } = {}) {
    navigation.navigate('GigInspectionForm', { taskId, workerId, workerName });
  }

  return (
    <ScreenLayout
      title={t('gigs.task.title')}
      footer={canInspect && <ActionButton label={t('gigs.inspection.create')} onPress={openInspection} />}
      isScrollable={false}
    >
      <QueryBoundary query={taskQuery}>
        {task => (
          <TaskWorkerList taskQuery={taskQuery} onSelect={canInspect ? openInspection : undefined}>
            {isSupervisor && (
              <ListSection>
                <InspectionsItem task={task} />
              </ListSection>
            )}
          </TaskWorkerList>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
