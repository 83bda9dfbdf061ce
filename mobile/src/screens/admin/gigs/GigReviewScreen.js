import { canChangeStatus } from '@lingban/domain/gigs/statuses';
import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssignmentEvidence, AssignmentItem } from '../../../components/gigs';
import { ActionButton, InlineAlert, ListSection, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useAssignment, useAssignmentAction } from '../../../services/gigAssignments.service';
import { useGigTask } from '../../../services/gigTasks.service';
import { EvidenceExportSection } from '../evidence/EvidenceExportSection';
import { useCanReviewRecord } from '../members/managerPermissions';
import { RejectionSheet } from './RejectionSheet';

function ReviewActions({ assignment, task }) {
  const { t } = useTranslation();
  const { id, workerName: name, submittedAt } = assignment;
  const canReviewRecord = useCanReviewRecord();
  const canReview = canReviewRecord({ userId: assignment.workerId });
  const [isRejecting, setRejecting] = useState(false);
  const rejectWork = useAssignmentAction(id, 'reject');
  const restoreWorker = useAssignmentAction(id, 'restore');
  const acceptance = useConfirmedAction(useAssignmentAction(id, 'accept'), {
    title: t('gigs.review.acceptWorkTitle', { name }),
    message:
      task.mode === 'crowdsource'
        ? t('gigs.review.workersEffect', { count: 1, amount: formatYuan(task.fee) })
        : t('gigs.review.partnerWorkerEffect'),
    confirmLabel: t('gigs.review.confirmAcceptance'),
  });
  const removal = useConfirmedAction(useAssignmentAction(id, 'remove'), {
    title: t('gigs.review.removeTitle', { name }),
    message: t('gigs.review.removeMessage'),
    confirmLabel: t('common.confirm'),
    isDestructive: true,
  });
  return (
    <>
      {!canReview && <InlineAlert message={t('members.ownRecord')} />}
      {canReview && canChangeStatus(assignment, 'accepted') && (
        <ActionButton
          label={submittedAt ? t('gigs.review.accept') : t('gigs.review.acceptWithoutProof')}
          variant={submittedAt ? 'primary' : 'secondary'}
          {...acceptance}
        />
      )}
      {canReview && canChangeStatus(assignment, 'rejected') && (
        <ActionButton
          label={t('gigs.review.reject')}
          variant="secondary"
          onPress={() => setRejecting(true)}
        />
      )}
      {canChangeStatus(assignment, 'removed') && (
        <ActionButton label={t('gigs.review.remove')} variant="secondary" {...removal} />
      )}
      {canChangeStatus(assignment, 'assigned') && (
        <ActionButton
          label={t('gigs.review.restore')}
          variant="secondary"
          isLoading={restoreWorker.isPending}
          onPress={restoreWorker.mutate}
        />
      )}
      {isRejecting && (
        <RejectionSheet
          title={t('gigs.review.rejectWorkTitle', { name })}
          onSubmit={rejectWork.mutateAsync}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}

export function GigReviewScreen({ route }) {
  const { t } = useTranslation();
  const assignmentQuery = useAssignment(route.params.assignmentId);
  const assignment = assignmentQuery.data;
  const { data: task } = useGigTask(assignment?.taskId);
  const hasActions = task && task.status !== 'settled' && assignment.status !== 'accepted';
  return (
    <ScreenLayout
      title={assignment?.workerName ?? t('gigs.task.title')}
      onRefresh={assignmentQuery.refetch}
      footer={hasActions && <ReviewActions assignment={assignment} task={task} />}
    >
      <QueryBoundary query={assignmentQuery}>
        {() => (
          <>
            <ListSection>
              <AssignmentItem assignment={assignment} />
            </ListSection>
            <AssignmentEvidence assignment={assignment} />
            {task && (
              <EvidenceExportSection
                userId={assignment.workerId}
                name={assignment.workerName}
                startDate={task.start}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
