import { formatInterviewHours } from '@lingban/domain/recruiting/interviews';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../../components/NavigationItem';
import { ListItem, ListSection } from '../../../../components/ui';

export function InterviewsWidget({ title, data: interviews }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection
      title={title}
      action={{ label: t('interviews.openSchedule'), onPress: () => navigation.navigate('Interviews') }}
    >
      {interviews.length === 0 && (
        <ListItem icon="message-square" color="secondary" title={t('dashboard.noInterviews')} />
      )}
      {interviews.map(interview => (
        <NavigationItem
          key={interview.id}
          title={interview.candidateName}
          subtitle={interview.positionTitle}
          value={formatInterviewHours(interview)}
          screen="Interview"
          params={{ interviewId: interview.id }}
        />
      ))}
    </ListSection>
  );
}
