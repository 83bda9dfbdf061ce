import { formatYuan, roundToFen } from '@lingban/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useAcceptGigTask } from '../../../services/gigTasks.service';

/** Returns the steps that HR can take now, the main one first. */
export function listNextSteps({ status, mode, partnerId, isClosed, assignmentCounts, feeTotals }) {
  return [
    status === 'submitted' && 'acceptAll',
    isClosed && mode === 'subcontract' && !partnerId && 'choosePartner',
    feeTotals.unpaidCount > 0 && 'pay',
    status === 'in_progress' && assignmentCounts.accepted > 0 && 'acceptTask',
    status === 'accepted' && 'settle',
  ].filter(Boolean);
}

function describeAcceptance(t, { mode, fee, assignmentCounts: { submitted = 0 } }) {
  if (mode === 'subcontract') {
    return t('gigs.review.partnerEffect', { amount: formatYuan(fee) });
  }
  return (
    submitted > 0 &&
    t('gigs.review.workersEffect', { count: submitted, amount: formatYuan(roundToFen(fee).times(submitted)) })
  );
}

export function GigTaskActions({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taskId = task.id;
  const submittedCount = task.assignmentCounts.submitted ?? 0;
  const effects = [
    task.flaggedCount > 0 && t('gigs.review.flagged', { count: task.flaggedCount }),
    describeAcceptance(t, task),
    t('gigs.review.closingEffect'),
  ];
  const acceptance = useConfirmedAction(useAcceptGigTask(taskId, submittedCount), {
    title: t('gigs.review.acceptTaskTitle', { title: task.title }),
    message: effects.filter(Boolean).join('\n\n'),
    confirmLabel: t('gigs.review.confirmAcceptance'),
  });
  const actionsByStep = {
    acceptAll: {
      label: t('gigs.review.acceptAll', { submittedCount }),
      ...acceptance,
    },
    acceptTask: { label: t('gigs.review.acceptTask'), ...acceptance },
    choosePartner: {
      label: t('gigs.task.choosePartner'),
      onPress: () => navigation.navigate('GigTaskForm', { taskId }),
    },
    pay: { label: t('gigs.fees.pay'), onPress: () => navigation.navigate('FeePayment', { batchId: taskId }) },
    settle: {
      label: t('gigs.settlement.open'),
      onPress: () => navigation.navigate('GigSettlement', { taskId }),
    },
  };
  return listNextSteps(task).map((step, index) => (
    <ActionButton key={step} variant={index === 0 ? 'primary' : 'secondary'} {...actionsByStep[step]} />
  ));
}
