import { REJECTED_CANDIDATE_RETENTION_DAYS } from '@lingban/domain/privacy/retention';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEraseCandidate } from '../services/erasure.service';
import { ListItem, ListSection, useConfirmation } from './ui';

/** Deletes a rejected candidate's data before its retention period ends. */
export function CandidateErasureSection({ candidate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const eraseCandidate = useEraseCandidate();

  async function confirmErasure() {
    const isConfirmed = await requestConfirmation({
      title: t('privacy.candidate.erase'),
      message: t('privacy.candidate.eraseMessage', { name: candidate.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      eraseCandidate.mutate(candidate.id, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <ListSection note={t('privacy.candidate.retention', { dayCount: REJECTED_CANDIDATE_RETENTION_DAYS })}>
      <ListItem
        icon="trash-2"
        color="danger"
        title={t('privacy.candidate.erase')}
        disabled={eraseCandidate.isPending}
        onPress={confirmErasure}
      />
    </ListSection>
  );
}
