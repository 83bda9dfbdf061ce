import { getCancellationKind } from '@lingban/domain/attendance/requests';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, useConfirmation } from '../../../components/ui';
import { useCancelRequest } from '../../../services/attendanceRequests.service';

/** Lets a worker withdraw a pending request, or a reviewer undo a decision. */
export function CancelRequestAction({ request }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const cancelRequest = useCancelRequest();
  const kind = getCancellationKind(request);
  if (kind !== (request.canReview ? 'reversal' : 'withdrawal')) {
    return null;
  }
  const label = t(`approvals.cancellation.${kind}.label`);

  async function confirmCancellation() {
    const message = t(`approvals.cancellation.${kind}.message`);
    if (
      await requestConfirmation({
        title: label,
        message,
        confirmLabel: t('common.confirm'),
        isDestructive: true,
      })
    ) {
      cancelRequest.mutate(request.id);
    }
  }

  return (
    <ListSection>
      <ListItem
        icon="rotate-ccw"
        title={label}
        color="danger"
        disabled={cancelRequest.isPending}
        onPress={confirmCancellation}
      />
    </ListSection>
  );
}
