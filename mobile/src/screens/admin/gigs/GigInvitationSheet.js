import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPickerSheet } from '../../../components/RecordPickerSheet';
import { ActionButton } from '../../../components/ui';
import { useInviteToGigTask } from '../../../services/gigTasks.service';
import { usePoolMembers } from '../../../services/talentPool.service';
import { joinDetails } from '../../../utils/joinDetails';
import { showSuccessToast } from '../../../utils/toast';
import { toggleValue } from '../../../utils/toggleValue';

export function GigInvitationSheet({ taskId, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [userIds, setUserIds] = useState([]);
  const inviteToTask = useInviteToGigTask();

  function handleSuccess() {
    showSuccessToast(t('referrals.pool.invitationSent'));
    onClose();
  }

  return (
    <RecordPickerSheet
      title={t('gigs.task.invite')}
      query={usePoolMembers({ search })}
      describeRecord={({ name, skillTags }) => ({ title: name, subtitle: joinDetails(...skillTags) })}
      selectedIds={userIds}
      isMultiple
      footer={
        <ActionButton
          label={t('gigs.task.sendInvitations', { selectedCount: userIds.length })}
          isDisabled={userIds.length === 0}
          isLoading={inviteToTask.isPending}
          onPress={() => inviteToTask.mutate({ taskId, userIds }, { onSuccess: handleSuccess })}
        />
      }
      onSearch={setSearch}
      onSelect={member => setUserIds(toggleValue(userIds, member.id))}
      onClose={onClose}
    />
  );
}
