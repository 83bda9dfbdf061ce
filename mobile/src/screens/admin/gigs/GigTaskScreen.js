import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InspectionsItem, TaskWorkerList } from '../../../components/gigs';
import { NavigationItem } from '../../../components/NavigationItem';
import { QueryScreen } from '../../../components/QueryScreen';
import { InlineAlert, ListSection, ScreenLayout } from '../../../components/ui';
import { useGigTask } from '../../../services/gigTasks.service';
import { joinDetails } from '../../../utils/joinDetails';
import { GigTaskActions, listNextSteps } from './GigTaskActions';
import { GigTaskMenu } from './GigTaskMenu';
import { PoolSelectionSheet } from './PoolSelectionSheet';

function TaskRecords({ task }) {
  const { t } = useTranslation();
  const { feeCount, unpaidCount, gross } = task.feeTotals;
  return (
    <ListSection>
      <InspectionsItem task={task} />
      {feeCount > 0 && (
        <NavigationItem
          icon="send"
          title={t('gigs.fees.batchTitle')}
          subtitle={
            unpaidCount > 0 ? t('gigs.fees.unpaidCount', { unpaidCount }) : t('gigs.fees.nothingToPay')
          }
          value={formatYuan(gross)}
          screen="FeePayment"
          params={{ batchId: task.id }}
        />
      )}
      {task.invoiceId && (
        <NavigationItem
          icon="file-text"
          title={t('gigs.invoice.title')}
          subtitle={task.invoiceNo}
          screen="Invoice"
          params={{ invoiceId: task.invoiceId }}
        />
      )}
    </ListSection>
  );
}

export function GigTaskScreen({ navigation, route }) {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const taskQuery = useGigTask(taskId);
  const [isSelecting, setSelecting] = useState(false);
  const selectionAction = { label: t('gigs.task.chooseMembers'), onPress: () => setSelecting(true) };

  function renderTask(task) {
    return (
      <ScreenLayout
        title={t('gigs.task.title')}
        actions={task.status !== 'settled' && <GigTaskMenu task={task} selectionAction={selectionAction} />}
        footer={listNextSteps(task).length > 0 && <GigTaskActions task={task} />}
        isScrollable={false}
      >
        <TaskWorkerList
          taskQuery={taskQuery}
          showsPhotos
          emptyAction={selectionAction}
          onSelect={assignment => navigation.navigate('GigReview', { assignmentId: assignment.id })}
        >
          {task.duplicateWorkers.length > 0 && (
            <InlineAlert
              color="warning"
              title={task.duplicateWorkers.map(({ names }) => joinDetails(...names)).join('\n')}
              message={t('gigs.review.sameIdNumber')}
            />
          )}
          <TaskRecords task={task} />
        </TaskWorkerList>
        {isSelecting && <PoolSelectionSheet task={task} onClose={() => setSelecting(false)} />}
      </ScreenLayout>
    );
  }

  return (
    <QueryScreen title={t('gigs.task.title')} query={taskQuery}>
      {renderTask}
    </QueryScreen>
  );
}
