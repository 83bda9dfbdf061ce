import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { StatusIndicator } from '../../../components/ui';

const STATUS_COLORS = {
  cancelled: 'secondary',
  pending: 'warning',
  signedIn: 'accent',
  pass: 'success',
  fail: 'danger',
};

function getStatus({ cancelledAt, signedInAt, result }) {
  if (cancelledAt) {
    return 'cancelled';
  }
  return result === 'pending' && signedInAt ? 'signedIn' : result;
}

export function InterviewStatusIndicator({ interview }) {
  const { t } = useTranslation();
  const status = getStatus(interview);
  return <StatusIndicator label={t(`interviews.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}

/** `detail` is an optional line above the interviewers' names. */
export function InterviewItem({ interview, title, detail }) {
  const { t } = useTranslation();
  const { id: interviewId, interviewers, averageScore } = interview;
  const names = interviewers.map(interviewer => interviewer.name).join(t('common.listSeparator'));
  return (
    <NavigationItem
      title={title}
      subtitle={detail ? `${detail}\n${names}` : names}
      value={averageScore && t('interviews.feedback.scoreValue', { score: averageScore })}
      status={<InterviewStatusIndicator interview={interview} />}
      screen="Interview"
      params={{ interviewId }}
    />
  );
}
