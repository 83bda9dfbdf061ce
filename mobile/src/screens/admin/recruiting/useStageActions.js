import { NEXT_STAGES } from '@lingban/domain/recruiting/stages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/ui';
import { useMoveCandidate } from '../../../services/candidates.service';
import { showSuccessToast } from '../../../utils/toast';

const STAGE_ICONS = {
  applied: 'rotate-ccw',
  interview: 'message-square',
  offer: 'mail',
  hired: 'user-check',
  rejected: 'user-x',
};
const STAGE_SCREENS = { offer: 'OfferForm', hired: 'Hire' };

/** Returns `listStageActions(candidate)`: a MenuSheet action per reachable stage, the usual next one first. */
export function useStageActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const moveCandidate = useMoveCandidate();

  async function confirmEffects({ name, offerStatus }, stage) {
    const effects = [
      stage === 'rejected' && t('recruiting.candidate.rejectionEffect'),
      ['sent', 'accepted'].includes(offerStatus) && t('recruiting.offer.withdrawalEffect'),
    ].filter(Boolean);
    return (
      effects.length === 0 ||
      requestConfirmation({
        title: name,
        message: effects.join('\n'),
        confirmLabel: t(`recruiting.stageActions.${stage}`),
        isDestructive: true,
      })
    );
  }

  async function changeStage(candidate, stage) {
    const { id: candidateId, name } = candidate;
    if (STAGE_SCREENS[stage]) {
      navigation.navigate(STAGE_SCREENS[stage], { candidateId });
    } else if (await confirmEffects(candidate, stage)) {
      const message = t('recruiting.candidate.moved', { name, stage: t(`recruiting.stages.${stage}`) });
      moveCandidate.mutate({ candidateId, stage }, { onSuccess: () => showSuccessToast(message) });
    }
  }

  return function listStageActions(candidate) {
    return NEXT_STAGES[candidate.stage].map(stage => ({
      label: t(`recruiting.stageActions.${stage}`),
      icon: STAGE_ICONS[stage],
      isDestructive: stage === 'rejected',
      onPress: () => changeStage(candidate, stage),
    }));
  };
}
