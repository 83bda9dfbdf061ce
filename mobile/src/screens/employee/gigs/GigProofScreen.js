import { MAX_PHOTO_COUNT, proofSchema } from '@lingban/domain/gigs/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormPhotoInput, FormScreen, FormTextInput, useSchemaForm } from '../../../components/form';
import { QueryScreen } from '../../../components/QueryScreen';
import { InlineAlert } from '../../../components/ui';
import { useAssignmentAction } from '../../../services/gigAssignments.service';
import { useGigTask } from '../../../services/gigTasks.service';

function ProofForm({ assignment: { id, status, rejectionReason, proofUrls, proofNote } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(proofSchema, { proofUrls, proofNote });
  const submitProof = useAssignmentAction(id, 'submit');

  async function sendProof(proof) {
    await submitProof.mutateAsync(proof);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('gigs.proof.title')}
      form={form}
      submitLabel={t('gigs.proof.submit')}
      onSubmit={sendProof}
    >
      {status === 'rejected' && (
        <InlineAlert color="danger" title={t('gigs.review.rejectedTitle')} message={rejectionReason} />
      )}
      <FormPhotoInput
        name="proofUrls"
        label={t('gigs.proof.photos')}
        hint={t('gigs.proof.photosHint', { maxCount: MAX_PHOTO_COUNT })}
        maxCount={MAX_PHOTO_COUNT}
      />
      <FormTextInput name="proofNote" label={t('gigs.proof.note')} multiline isOptional />
    </FormScreen>
  );
}

export function GigProofScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('gigs.proof.title')} query={useGigTask(route.params.taskId)}>
      {task => <ProofForm assignment={task.assignment} />}
    </QueryScreen>
  );
}
