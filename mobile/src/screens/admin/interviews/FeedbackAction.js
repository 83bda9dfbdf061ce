import { INTERVIEW_SCORES } from '@lingban/domain/recruiting/interviews';
import { feedbackSchema } from '@lingban/domain/recruiting/interviewSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSegmentedControl, FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { ActionButton } from '../../../components/ui';
import { useSaveFeedback } from '../../../services/interviews.service';

const SCORE_OPTIONS = INTERVIEW_SCORES.map(score => ({ value: score, label: String(score) }));

function FeedbackSheet({ interviewId, feedback: { score, notes }, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(feedbackSchema, { score, notes });
  const saveFeedback = useSaveFeedback(interviewId);
  return (
    <FormSheet
      title={t('interviews.feedback.own')}
      form={form}
      onSubmit={saveFeedback.mutateAsync}
      onClose={onClose}
    >
      <FormSegmentedControl
        name="score"
        label={t('interviews.feedback.score')}
        hint={t('interviews.feedback.scoreHint')}
        options={SCORE_OPTIONS}
      />
      <FormTextInput
        name="notes"
        label={t('interviews.feedback.notes')}
        hint={t('interviews.feedback.notesHint')}
        multiline
        isOptional
      />
    </FormSheet>
  );
}

/** `feedback` is the user's own entry in the interview's `interviewers`. */
export function FeedbackAction({ interviewId, feedback }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        label={feedback.score ? t('interviews.feedback.change') : t('interviews.feedback.write')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FeedbackSheet interviewId={interviewId} feedback={feedback} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
