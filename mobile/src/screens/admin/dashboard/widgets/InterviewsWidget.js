import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../../components/NavigationItem';
import { ListItem, ListSection } from '../../../../components/ui';
import { useFormatters } from '../../../../i18n/useFormatters';

export function InterviewsWidget({ title, data: interviews }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <ListSection title={title}>
      {interviews.length === 0 && (
        <ListItem icon="message-square" color="secondary" title={t('dashboard.noInterviews')} />
      )}
      {interviews.map(interview => (
        <NavigationItem
          key={interview.id}
          title={interview.candidateName}
          subtitle={interview.positionTitle}
          value={`${formatTime(interview.startAt)}–${formatTime(interview.endAt)}`}
          screen="Interview"
          params={{ interviewId: interview.id }}
        />
      ))}
    </ListSection>
  );
}
