import { findUnavailableReason } from '@lingban/domain/gigs/statuses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPickerSheet } from '../../../components/RecordPickerSheet';
import { ActionButton } from '../../../components/ui';
import { useAddGigWorkers, useInviteToGigTask } from '../../../services/gigTasks.service';
import { usePoolMembers } from '../../../services/talentPool.service';
import { joinDetails } from '../../../utils/joinDetails';
import { showSuccessToast } from '../../../utils/toast';
import { toggleValue } from '../../../utils/toggleValue';
import { useToday } from '../../../utils/useToday';
import { PoolFilters } from '../talentPool/PoolFilters';

function SelectionActions({ task, userIds, onDone }) {
  const { t } = useTranslation();
  const canInvite = !findUnavailableReason(task, useToday());
  const inviteToTask = useInviteToGigTask();
  const addWorkers = useAddGigWorkers();
  const selectedCount = userIds.length;

  function sendSelection(mutation, successText) {
    function handleSuccess() {
      showSuccessToast(successText);
      onDone();
    }
    mutation.mutate({ taskId: task.id, userIds }, { onSuccess: handleSuccess });
  }

  return (
    <>
      <ActionButton
        label={t('gigs.task.addWorkers', { selectedCount })}
        isDisabled={selectedCount === 0}
        isLoading={addWorkers.isPending}
        onPress={() => sendSelection(addWorkers, t('gigs.task.workersAdded'))}
      />
      {canInvite && (
        <ActionButton
          label={t('gigs.task.sendInvitations', { selectedCount })}
          variant="secondary"
          isDisabled={selectedCount === 0}
          isLoading={inviteToTask.isPending}
          onPress={() => sendSelection(inviteToTask, t('referrals.pool.invitationSent'))}
        />
      )}
    </>
  );
}

/** Puts pool members on `task`, or invites them to it. */
export function PoolSelectionSheet({ task, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const [userIds, setUserIds] = useState([]);
  const membersQuery = usePoolMembers({ search, ...filters });
  const listedIds = membersQuery.data?.map(member => member.id) ?? [];
  const toolbar = (
    <PoolFilters filters={filters} onChange={setFilters}>
      {listedIds.length > 1 && !membersQuery.hasNextPage && (
        <ActionButton
          label={t('approvals.selection.selectAll')}
          variant="text"
          className="-mr-4 ml-auto"
          onPress={() => setUserIds([...new Set([...userIds, ...listedIds])])}
        />
      )}
    </PoolFilters>
  );
  return (
    <RecordPickerSheet
      title={t('gigs.task.chooseMembers')}
      query={membersQuery}
      describeRecord={({ name, skillTags }) => ({ title: name, subtitle: joinDetails(...skillTags) })}
      selectedIds={userIds}
      isMultiple
      toolbar={toolbar}
      footer={<SelectionActions task={task} userIds={userIds} onDone={onClose} />}
      onSearch={setSearch}
      onSelect={member => setUserIds(toggleValue(userIds, member.id))}
      onClose={onClose}
    />
  );
}
