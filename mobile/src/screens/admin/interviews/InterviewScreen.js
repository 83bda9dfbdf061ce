import { toBusinessDate } from '@lingban/domain/dates';
import { formatInterviewHours, isMeetingLink } from '@lingban/domain/recruiting/interviews';
import { ACTIVE_STAGES } from '@lingban/domain/recruiting/stages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, NameBadge, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useInterview } from '../../../services/interviews.service';
import { ResumeSection } from '../recruiting/ResumeSection';
import { FeedbackAction } from './FeedbackAction';
import { FeedbackSection } from './FeedbackSection';
import { InterviewStatusIndicator } from './InterviewItem';
import { ScheduleActions } from './ScheduleActions';

function InvitationItem({ interview: { inviteAt, invitedAt } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const instant = inviteAt ?? invitedAt;
  return (
    <ListItem
      title={inviteAt ? t('interviews.invitationPlanned') : t('interviews.invitationSent')}
      value={instant ? formatDateTime(instant) : t('common.none')}
    />
  );
}

function InterviewDetails({ interview, isManager }) {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatters();
  const { links } = useDevice();
  const navigation = useNavigation();
  const { candidateId, candidateName, candidateStage, place, signedInAt, candidateNote, cancelledAt } =
    interview;
  return (
    <>
      <ListSection>
        <ListItem
          leading={<NameBadge name={candidateName} />}
          title={candidateName}
          subtitle={interview.positionTitle}
          status={<InterviewStatusIndicator interview={interview} />}
          onPress={
            isManager ? () => navigation.navigate('Candidate', { candidateId }, { pop: true }) : undefined
          }
        />
        <ListItem title={t('interviews.date')} value={formatWeekdayDate(toBusinessDate(interview.startAt))} />
        <ListItem title={t('interviews.time')} value={formatInterviewHours(interview)} />
        <ListItem
          title={t('interviews.place')}
          value={place}
          onPress={isMeetingLink(place) ? () => links.openUrl(place) : undefined}
        />
        <InvitationItem interview={interview} />
        <ListItem
          title={t('interviews.signIn')}
          value={signedInAt ? formatTime(signedInAt) : t('interviews.notSignedIn')}
        />
        {candidateNote && <ListItem title={t('interviews.candidateNote')} subtitle={candidateNote} />}
      </ListSection>
      <ResumeSection record={interview} />
      <FeedbackSection interview={interview} />
      {isManager && !cancelledAt && ACTIVE_STAGES.includes(candidateStage) && (
        <ScheduleActions interview={interview} />
      )}
    </>
  );
}

export function InterviewScreen({ route }) {
  const { interviewId } = route.params;
  const { t } = useTranslation();
  const { user, isManager } = useSession();
  const interviewQuery = useInterview(interviewId);
  const { data: interview } = interviewQuery;
  const ownFeedback = interview?.interviewers.find(interviewer => interviewer.userId === user.id);
  const canGiveFeedback = ownFeedback && !interview.cancelledAt;
  return (
    <ScreenLayout
      title={t('interviews.title')}
      footer={canGiveFeedback && <FeedbackAction interviewId={interviewId} feedback={ownFeedback} />}
      onRefresh={interviewQuery.refetch}
    >
      <QueryBoundary query={interviewQuery}>
        {() => <InterviewDetails interview={interview} isManager={isManager} />}
      </QueryBoundary>
    </ScreenLayout>
  );
}
