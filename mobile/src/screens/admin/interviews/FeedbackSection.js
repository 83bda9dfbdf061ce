import { INTERVIEW_RESULTS } from '@lingban/domain/recruiting/interviews';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, OptionSheet } from '../../../components/ui';
import { useSetInterviewResult } from '../../../services/interviews.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

export function FeedbackSection({ interview: { id, interviewers, averageScore, result, cancelledAt } }) {
  const { t } = useTranslation();
  const setResult = useSetInterviewResult(id);
  const [isChoosingResult, setChoosingResult] = useState(false);
  const formatScore = score =>
    score ? t('interviews.feedback.scoreValue', { score }) : t('interviews.feedback.noScore');
  return (
    <>
      <ListSection title={t('interviews.feedback.title')}>
        {interviewers.map(({ userId, name, score, notes }) => (
          <ListItem key={userId} title={name} subtitle={notes} value={formatScore(score)} />
        ))}
      </ListSection>
      <ListSection>
        <ListItem title={t('interviews.feedback.average')} value={formatScore(averageScore)} />
        <ListItem
          title={t('interviews.feedback.result')}
          value={t(`interviews.statuses.${result}`)}
          onPress={cancelledAt ? undefined : () => setChoosingResult(true)}
        />
      </ListSection>
      {isChoosingResult && (
        <OptionSheet
          title={t('interviews.feedback.result')}
          options={buildTranslatedOptions(t, 'interviews.statuses', INTERVIEW_RESULTS)}
          selectedValues={[result]}
          onSelect={setResult.mutate}
          onClose={() => setChoosingResult(false)}
        />
      )}
    </>
  );
}
