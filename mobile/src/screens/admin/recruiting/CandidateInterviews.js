import { toBusinessDate } from '@lingban/domain/dates';
import { formatInterviewHours } from '@lingban/domain/recruiting/interviews';
import { ACTIVE_STAGES } from '@lingban/domain/recruiting/stages';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { InterviewItem } from '../interviews/InterviewItem';

export function CandidateInterviews({ candidate: { id: candidateId, stage, interviews } }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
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
          title={formatWeekdayDate(toBusinessDate(interview.startAt))}
          detail={formatInterviewHours(interview)}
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
