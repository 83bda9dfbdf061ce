import { formatInterviewTime } from '@lingban/domain/recruiting/interviews';
import { ACTIVE_STAGES } from '@lingban/domain/recruiting/stages';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListSection } from '../../../components/ui';
import { InterviewItem } from '../interviews/InterviewItem';

export function CandidateInterviews({ candidate: { id: candidateId, stage, interviews } }) {
  const { t, i18n } = useTranslation();
  const canSchedule = ACTIVE_STAGES.includes(stage);
  if (!canSchedule && interviews.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('interviews.sectionTitle')}>
      {interviews.map(interview => (
        <InterviewItem
          key={interview.id}
          interview={interview}
          title={formatInterviewTime(interview, i18n.language)}
        />
      ))}
      {canSchedule && (
        <NavigationItem
          icon="calendar"
          color="accent"
          title={t('interviews.add')}
          screen="InterviewForm"
          params={{ candidateId }}
        />
      )}
    </ListSection>
  );
}
