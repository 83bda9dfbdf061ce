import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction, MenuSheet } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useCancelGigTask, useRejectGigTask } from '../../../services/gigTasks.service';
import { RejectionSheet } from './RejectionSheet';

export function GigTaskMenu({ task, selectionAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const rejectTask = useRejectGigTask(task.id);
  const cancellation = useConfirmedAction(
    useCancelGigTask(task.id),
    {
      title: t('gigs.task.cancelTitle', { title: task.title }),
      message: t('gigs.task.cancelMessage'),
      confirmLabel: t('gigs.task.cancel'),
      isDestructive: true,
    },
    () => navigation.goBack(),
  );
  const { in_progress: started, submitted, accepted, rejected } = task.assignmentCounts;
  const rejectLabel = t('gigs.review.rejectAll', { submittedCount: submitted });
  const actions = [
    {
      icon: 'edit-2',
      label: t('gigs.form.edit'),
      onPress: () => navigation.navigate('GigTaskForm', { taskId: task.id }),
    },
    { icon: 'user-plus', ...selectionAction },
    submitted && {
      icon: 'corner-up-left',
      label: rejectLabel,
      isDestructive: true,
      onPress: () => setOpenSheet('rejection'),
    },
    !(started || submitted || accepted || rejected) && {
      icon: 'trash-2',
      label: t('gigs.task.cancel'),
      isDestructive: true,
      onPress: cancellation.onPress,
    },
  ];
  return (
    <>
      <IconAction icon="more-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <MenuSheet title={task.title} actions={actions} onClose={closeSheet} />}
      {openSheet === 'rejection' && (
        <RejectionSheet title={rejectLabel} onSubmit={rejectTask.mutateAsync} onClose={closeSheet} />
      )}
    </>
  );
}
