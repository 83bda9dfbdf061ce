import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListItem, ListSection } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useCancelInterview } from '../../../services/interviews.service';

export function ScheduleActions({ interview }) {
  const { t } = useTranslation();
  const cancelInterview = useCancelInterview(interview.id);

  const cancellation = useConfirmedAction(cancelInterview, {
    title: t('interviews.cancel'),
    message: t('interviews.cancelEffect', { name: interview.candidateName }),
    confirmLabel: t('interviews.cancelConfirm'),
    isDestructive: true,
  });

  return (
    <ListSection>
      <NavigationItem
        icon="calendar"
        color="accent"
        title={t('interviews.reschedule')}
        screen="InterviewForm"
        params={{ interview }}
      />
      <ListItem
        icon="x-circle"
        color="danger"
        title={t('interviews.cancel')}
        onPress={cancellation.onPress}
      />
    </ListSection>
  );
}
