import { candidateSchema } from '@lingban/domain/recruiting/schemas';
import { useTranslation } from 'react-i18next';
import { FormFileInput, FormScreen, FormTextInput, useSchemaForm } from '../../../components/form';
import { InlineAlert } from '../../../components/ui';
import { useSaveCandidate } from '../../../services/candidates.service';

/** Adds a candidate to `positionId`, or edits `candidate`. */
export function CandidateFormScreen({ navigation, route }) {
  const { positionId, candidate } = route.params;
  const { t } = useTranslation();
  const saveCandidate = useSaveCandidate(candidate?.id);
  const form = useSchemaForm(candidateSchema, candidate ?? {});

  async function submitCandidate(fields) {
    const { id: candidateId } = await saveCandidate.mutateAsync({ ...fields, positionId });
    if (candidate) {
      navigation.goBack();
    } else {
      navigation.replace('Candidate', { candidateId });
    }
  }

  return (
    <FormScreen
      title={candidate ? t('recruiting.candidate.edit') : t('recruiting.candidate.add')}
      form={form}
      onSubmit={submitCandidate}
    >
      {!candidate && <InlineAlert message={t('recruiting.candidate.consentNotice')} />}
      <FormTextInput name="name" label={t('people.fields.name')} />
      <FormTextInput name="phone" label={t('people.fields.phone')} inputMode="tel" />
      <FormTextInput
        name="introduction"
        label={t('recruiting.candidate.introduction')}
        multiline
        isOptional
      />
      <FormFileInput name="resumeUrl" label={t('recruiting.candidate.resume')} isOptional />
    </FormScreen>
  );
}
