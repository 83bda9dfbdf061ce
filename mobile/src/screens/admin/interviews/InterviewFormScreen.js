import { toBusinessDate, toBusinessTime } from '@lingban/domain/dates';
import { interviewFormSchema } from '@lingban/domain/recruiting/interviewSchemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormDateInput,
  FormScreen,
  FormSegmentedControl,
  FormSelect,
  FormTextInput,
  FormTimeInput,
  useSchemaForm,
} from '../../../components/form';
import { InlineAlert } from '../../../components/ui';
import { useInterviewers, useSaveInterview } from '../../../services/interviews.service';
import { useToday } from '../../../utils/useToday';
import { CandidateField } from './CandidateField';

function buildStoredValues({ candidateId, interviewerIds, startAt, endAt, place, inviteAt }) {
  return {
    candidateId,
    interviewerIds,
    place,
    date: toBusinessDate(startAt),
    startAt: toBusinessTime(startAt),
    endAt: toBusinessTime(endAt),
    isInvitationPlanned: Boolean(inviteAt),
    inviteDate: inviteAt && toBusinessDate(inviteAt),
    inviteAt: inviteAt && toBusinessTime(inviteAt),
  };
}

function InterviewersField() {
  const { t } = useTranslation();
  const { data: interviewers = [] } = useInterviewers();
  return (
    <FormSelect
      name="interviewerIds"
      label={t('interviews.interviewers')}
      hint={t('interviews.interviewersHint')}
      options={interviewers.map(({ id, name, role }) => ({
        value: id,
        label: name,
        description: t(`common.roles.${role}`),
      }))}
      isMultiple
    />
  );
}

function EndTimeField() {
  const { t } = useTranslation();
  const startTime = useWatch({ name: 'startAt' });
  return (
    <FormTimeInput name="endAt" label={t('interviews.end')} {...(startTime && { initialValue: startTime })} />
  );
}

function InvitationFields() {
  const { t } = useTranslation();
  const isPlanned = useWatch({ name: 'isInvitationPlanned' });
  return (
    <>
      <FormSegmentedControl
        name="isInvitationPlanned"
        label={t('interviews.invitation')}
        options={[
          { value: false, label: t('interviews.inviteNow') },
          { value: true, label: t('interviews.inviteLater') },
        ]}
      />
      {isPlanned && <FormDateInput name="inviteDate" label={t('interviews.inviteDate')} />}
      {isPlanned && <FormTimeInput name="inviteAt" label={t('interviews.inviteTime')} />}
    </>
  );
}

/** Reschedules `interview`, or schedules one with an optional `candidateId` and `date`. */
export function InterviewFormScreen({ navigation, route }) {
  const today = useToday();
  const { interview, candidateId, date = today } = route.params ?? {};
  const { t } = useTranslation();
  const saveInterview = useSaveInterview(interview?.id);
  const form = useSchemaForm(
    interviewFormSchema,
    interview
      ? buildStoredValues(interview)
      : { candidateId, date, interviewerIds: [], isInvitationPlanned: false },
  );

  async function submitSchedule(schedule) {
    const { id: interviewId } = await saveInterview.mutateAsync(schedule);
    if (interview) {
      navigation.goBack();
    } else {
      navigation.replace('Interview', { interviewId });
    }
  }

  return (
    <FormScreen
      title={interview ? t('interviews.reschedule') : t('interviews.add')}
      form={form}
      onSubmit={submitSchedule}
    >
      {!interview && <CandidateField />}
      <InterviewersField />
      <FormDateInput name="date" label={t('interviews.date')} />
      <FormTimeInput name="startAt" label={t('interviews.start')} />
      <EndTimeField />
      <FormTextInput name="place" label={t('interviews.placeOrLink')} autoCapitalize="none" />
      {interview?.invitedAt ? (
        <InlineAlert message={t('interviews.rescheduleNotice', { name: interview.candidateName })} />
      ) : (
        <InvitationFields />
      )}
    </FormScreen>
  );
}
