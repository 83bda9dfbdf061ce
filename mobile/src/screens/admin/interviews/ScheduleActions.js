import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListItem, ListSection, useConfirmation } from '../../../components/ui';
import { useCancelInterview } from '../../../services/interviews.service';

export function ScheduleActions({ interview }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const cancelInterview = useCancelInterview(interview.id);

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('interviews.cancel'),
      message: t('interviews.cancelEffect', { name: interview.candidateName }),
      confirmLabel: t('interviews.cancelConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelInterview.mutate();
    }
  }

  return (
    <ListSection>
      <NavigationItem
        icon="calendar"
        color="accent"
        title={t('interviews.reschedule')}
        screen="InterviewForm"
        params={{ interview }}
      />
      <ListItem icon="x-circle" color="danger" title={t('interviews.cancel')} onPress={confirmCancellation} />
    </ListSection>
  );
}
