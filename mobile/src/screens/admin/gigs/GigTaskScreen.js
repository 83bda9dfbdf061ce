import { findUnavailableReason } from '@lingban/domain/gigs/statuses';
import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InspectionsItem, TaskWorkerList } from '../../../components/gigs';
import { NavigationItem } from '../../../components/NavigationItem';
import { QueryScreen } from '../../../components/QueryScreen';
import { ListSection, ScreenLayout } from '../../../components/ui';
import { useGigTask } from '../../../services/gigTasks.service';
import { useToday } from '../../../utils/useToday';
import { GigInvitationSheet } from './GigInvitationSheet';
import { GigTaskActions, listNextSteps } from './GigTaskActions';
import { GigTaskMenu } from './GigTaskMenu';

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
  const today = useToday();
  const taskQuery = useGigTask(taskId);
  const [isInviting, setInviting] = useState(false);

  function renderTask(task) {
    const inviteAction = !findUnavailableReason(task, today) && {
      label: t('gigs.task.invite'),
      onPress: () => setInviting(true),
    };
    return (
      <ScreenLayout
        title={t('gigs.task.title')}
        actions={task.status !== 'settled' && <GigTaskMenu task={task} inviteAction={inviteAction} />}
        footer={listNextSteps(task).length > 0 && <GigTaskActions task={task} />}
        isScrollable={false}
      >
        <TaskWorkerList
          taskQuery={taskQuery}
          showsPhotos
          emptyAction={inviteAction}
          onSelect={assignment => navigation.navigate('GigReview', { assignmentId: assignment.id })}
        >
          <TaskRecords task={task} />
        </TaskWorkerList>
        {isInviting && <GigInvitationSheet taskId={taskId} onClose={() => setInviting(false)} />}
      </ScreenLayout>
    );
  }

  return (
    <QueryScreen title={t('gigs.task.title')} query={taskQuery}>
      {renderTask}
    </QueryScreen>
  );
}
