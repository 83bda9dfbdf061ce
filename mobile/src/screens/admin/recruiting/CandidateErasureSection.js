import { REJECTED_CANDIDATE_RETENTION_DAYS } from '@lingban/domain/privacy/retention';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useEraseCandidate } from '../../../services/erasure.service';

/** Deletes a rejected candidate's data before its retention period ends. */
export function CandidateErasureSection({ candidate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const erasure = useConfirmedAction(
    useEraseCandidate(candidate.id),
    {
      title: t('privacy.candidate.erase'),
      message: t('privacy.candidate.eraseMessage', { name: candidate.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    () => navigation.goBack(),
  );

  return (
    <ListSection note={t('privacy.candidate.retention', { dayCount: REJECTED_CANDIDATE_RETENTION_DAYS })}>
      <ListItem
        icon="trash-2"
        color="danger"
        title={t('privacy.candidate.erase')}
        disabled={erasure.isLoading}
        onPress={erasure.onPress}
      />
    </ListSection>
  );
}
