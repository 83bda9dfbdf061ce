import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPickerSheet } from '../../../components/RecordPickerSheet';
import { ActionButton, useConfirmation } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useGigTasks, useInviteToGigTask } from '../../../services/gigTasks.service';
import { usePositions } from '../../../services/positions.service';
import { useInviteToPosition } from '../../../services/talentPool.service';
import { showSuccessToast } from '../../../utils/toast';

function TaskPickerSheet(sheetProps) {
  const { formatDateRange } = useFormatters();
  const [search, setSearch] = useState('');
  return (
    <RecordPickerSheet
      query={useGigTasks({ hasVacancy: true, search })}
      describeRecord={({ title, start, end }) => ({ title, subtitle: formatDateRange(start, end) })}
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}

function PositionPickerSheet(sheetProps) {
  const [search, setSearch] = useState('');
  return (
    <RecordPickerSheet
      query={usePositions({ status: 'open', search })}
      describeRecord={({ title, departmentName }) => ({ title, subtitle: departmentName })}
      onSearch={setSearch}
      {...sheetProps}
    />
  );
}

export function MemberInvitations({ member }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [openPicker, setOpenPicker] = useState(null);
  const inviteToTask = useInviteToGigTask();
  const inviteToPosition = useInviteToPosition(member.id);
  const closePicker = () => setOpenPicker(null);

  async function confirmInvitation({ title }, mutation, variables) {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('referrals.pool.invitationEffect', { name: member.name }),
      confirmLabel: t('referrals.pool.sendSms'),
    });
    if (isConfirmed) {
      mutation.mutate(variables, { onSuccess: () => showSuccessToast(t('referrals.pool.invitationSent')) });
    }
  }

  return (
    <>
      <ActionButton
        label={t('referrals.pool.inviteToTask')}
        isLoading={inviteToTask.isPending}
        onPress={() => setOpenPicker('task')}
      />
      <ActionButton
        label={t('referrals.pool.inviteToPosition')}
        variant="secondary"
        isLoading={inviteToPosition.isPending}
        onPress={() => setOpenPicker('position')}
      />
      {openPicker === 'task' && (
        <TaskPickerSheet
          title={t('referrals.pool.inviteToTask')}
          emptyMessage={t('referrals.pool.noTasks')}
          onSelect={task => confirmInvitation(task, inviteToTask, { taskId: task.id, userIds: [member.id] })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'position' && (
        <PositionPickerSheet
          title={t('referrals.pool.inviteToPosition')}
          emptyMessage={t('referrals.pool.noPositions')}
          onSelect={position => confirmInvitation(position, inviteToPosition, position.id)}
          onClose={closePicker}
        />
      )}
    </>
  );
}
