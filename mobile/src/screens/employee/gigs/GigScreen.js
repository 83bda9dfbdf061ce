import { canChangeStatus, findUnavailableReason } from '@lingban/domain/gigs/statuses';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AssignmentEvidence, GigSummary } from '../../../components/gigs';
import {
  ActionButton,
  InlineAlert,
  ListItem,
  ListSection,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAssignmentAction, useTakeGigTask } from '../../../services/gigAssignments.service';
import { useGigTask } from '../../../services/gigTasks.service';
import { useServiceFees } from '../../../services/serviceFees.service';
import { useToday } from '../../../utils/useToday';
import { applyOfferStatus } from './applyOfferStatus';
import { isUpcomingAssignment } from './isUpcomingAssignment';
import { OwnFeeItem } from './OwnFeeItem';
import { PayeeProfileAlert } from './PayeeProfileAlert';

function TakeAction({ task }) {
  const { t } = useTranslation();
  const takeTask = useTakeGigTask(task.id);
  const unavailableReason = findUnavailableReason(task, useToday());
  return (
    <ActionButton
      label={unavailableReason ? t(`gigs.worker.unavailable.${unavailableReason}`) : t('gigs.worker.take')}
      isDisabled={unavailableReason !== null}
      isLoading={takeTask.isPending}
      onPress={takeTask.mutate}
    />
  );
}

function WorkActions({ assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekdayDate } = useFormatters();
  const today = useToday();
  const { taskId, status, start, submittedAt } = assignment;
  const hasStarted = status !== 'assigned';

  if (isUpcomingAssignment(assignment, today)) {
    return <ActionButton label={t('gigs.worker.startsOn', { date: formatWeekdayDate(start) })} isDisabled />;
  }
  return (
    <>
      <ActionButton
        icon="map-pin"
        label={t('gigs.worker.clock')}
        variant={hasStarted ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('GigClockIn', { taskId })}
      />
      <ActionButton
        icon="camera"
        label={submittedAt ? t('gigs.proof.resubmit') : t('gigs.proof.title')}
        variant={hasStarted && status !== 'submitted' ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('GigProof', { taskId })}
      />
    </>
  );
}

function WithdrawalSection({ assignment }) {
  const { t } = useTranslation();
  const withdrawal = useConfirmedAction(useAssignmentAction(assignment.id, 'withdraw'), {
    title: t('gigs.worker.withdrawTitle', { title: assignment.title }),
    message: t('gigs.worker.withdrawMessage'),
    confirmLabel: t('common.confirm'),
    isDestructive: true,
  });
  return (
    <ListSection>
      <ListItem
        icon="x-circle"
        color="danger"
        title={t('gigs.worker.withdraw')}
        onPress={withdrawal.onPress}
      />
    </ListSection>
  );
}

function FeeSection({ assignment: { taskId, workerId } }) {
  const { t } = useTranslation();
  const [fee] = useServiceFees({ batchId: taskId, userId: workerId }).data ?? [];
  return (
    fee && (
      <ListSection title={t('gigs.worker.fee')} note={fee.method === 'individual' && t('gigs.fees.taxNote')}>
        <OwnFeeItem fee={fee} />
      </ListSection>
    )
  );
}

function GigDetails({ task }) {
  const { t } = useTranslation();
  const today = useToday();
  const { assignment, mode } = task;
  return (
    <>
      <GigSummary task={applyOfferStatus(task, today)} assignment={assignment} />
      {mode === 'subcontract' ? (
        <InlineAlert message={t('gigs.worker.paidByPartner')} />
      ) : (
        assignment && <PayeeProfileAlert />
      )}
      {assignment?.status === 'accepted' && <FeeSection assignment={assignment} />}
      {assignment && <AssignmentEvidence assignment={assignment} />}
      {assignment && canChangeStatus(assignment, 'withdrawn') && (
        <WithdrawalSection assignment={assignment} />
      )}
    </>
  );
}

function renderFooter(task) {
  const { assignment, isOffered } = task;
  if (!assignment || assignment.status === 'withdrawn') {
    return isOffered && <TakeAction task={task} />;
  }
  return canChangeStatus(assignment, 'submitted') && <WorkActions assignment={assignment} />;
}

export function GigScreen({ route }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const taskQuery = useGigTask(route.params.taskId);
  return (
    <ScreenLayout
      title={t('gigs.task.title')}
      onRefresh={() => queryClient.invalidateQueries()}
      footer={taskQuery.data && renderFooter(taskQuery.data)}
    >
      <QueryBoundary query={taskQuery}>{task => <GigDetails task={task} />}</QueryBoundary>
    </ScreenLayout>
  );
}
