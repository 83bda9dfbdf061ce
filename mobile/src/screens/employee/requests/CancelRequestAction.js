import { getCancellationKind } from '@lingban/domain/attendance/requests';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useCancelRequest } from '../../../services/attendanceRequests.service';

/** Lets a worker withdraw a pending request, or a reviewer undo a decision. */
export function CancelRequestAction({ request }) {
  const { t } = useTranslation();
  const kind = request.canReview ? 'reversal' : 'withdrawal';
  const label = t(`approvals.cancellation.${kind}.label`);
  const cancellation = useConfirmedAction(useCancelRequest(request.id), {
    title: label,
    message: t(`approvals.cancellation.${kind}.message`),
    confirmLabel: t('common.confirm'),
    isDestructive: true,
  });
  if (getCancellationKind(request) !== kind) {
    return null;
  }
  return (
    <ListSection>
      <ListItem
        icon="rotate-ccw"
        title={label}
        color="danger"
        disabled={cancellation.isLoading}
        onPress={cancellation.onPress}
      />
    </ListSection>
  );
}
