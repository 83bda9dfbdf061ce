import { reviewSchema } from '@lingban/domain/attendance/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { ActionButton, useConfirmation } from '../../../components/ui';
import { useReviewRequests } from '../../../services/attendanceRequests.service';
import { showSuccessToast } from '../../../utils/toast';

const noteSchema = reviewSchema.pick({ note: true });

function RejectionSheet({ count, onReject, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(noteSchema, { note: '' });
  return (
    <FormSheet
      title={t('approvals.review.rejectTitle', { count })}
      form={form}
      submitLabel={t('approvals.review.confirmRejection')}
      isDestructive
      onSubmit={onReject}
      onClose={onClose}
    >
      <FormTextInput
        name="note"
        label={t('approvals.review.note')}
        hint={t('approvals.review.noteHint')}
        maxLength={500}
        isOptional
        multiline
      />
    </FormSheet>
  );
}

export function ReviewActions({ requestIds, onReviewed }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const reviewRequests = useReviewRequests();
  const [isRejecting, setRejecting] = useState(false);
  const count = requestIds.length;

  function handleReviewSuccess(decision) {
    showSuccessToast(t(`approvals.statuses.${decision}`));
    onReviewed();
  }

  async function approveRequests() {
    const isConfirmed =
      count === 1 ||
      (await requestConfirmation({
        title: t('approvals.review.approveTitle', { count }),
        message: t('approvals.review.approveMessage'),
        confirmLabel: t('approvals.review.approveAll'),
      }));
    if (isConfirmed) {
      reviewRequests.mutate(
        { ids: requestIds, decision: 'approved' },
        { onSuccess: () => handleReviewSuccess('approved') },
      );
    }
  }

  async function rejectRequests({ note }) {
    await reviewRequests.mutateAsync({ ids: requestIds, decision: 'rejected', note });
    handleReviewSuccess('rejected');
  }

  return (
    <View className="flex-row gap-3">
      <ActionButton
        label={t('approvals.review.reject')}
        variant="secondary"
        isDisabled={count === 0 || reviewRequests.isPending}
        onPress={() => setRejecting(true)}
        className="flex-1"
      />
      <ActionButton
        label={t('approvals.review.approve')}
        isDisabled={count === 0}
        isLoading={reviewRequests.isPending}
        onPress={approveRequests}
        className="flex-1"
      />
      {isRejecting && (
        <RejectionSheet count={count} onReject={rejectRequests} onClose={() => setRejecting(false)} />
      )}
    </View>
  );
}
