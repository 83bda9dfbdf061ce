import { PARTNER_WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyPlaceholder,
  InlineAlert,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { useCandidate, useHireCandidate } from '../../../services/candidates.service';
import { OpenExitAlert } from '../exits/OpenExitAlert';
import { OfferSection } from './OfferSection';
import { OnboardingDetailsSection } from './OnboardingDetailsSection';

function HireReview({ candidate: { name, positionTitle, offer, onboardingDetails, formerEmployee } }) {
  const { t } = useTranslation();
  const hasContract = !PARTNER_WORKER_TYPES.includes(offer.workerType);
  return (
    <>
      <InlineAlert
        title={`${name} · ${positionTitle}`}
        message={hasContract ? t('recruiting.hire.effect') : t('recruiting.hire.effectWithoutContract')}
      />
      {formerEmployee && (
        <InlineAlert
          color="warning"
          message={t('recruiting.hire.rehireNotice', { name: formerEmployee.name })}
        />
      )}
      {formerEmployee && <OpenExitAlert employeeId={formerEmployee.id} />}
      {offer.status === 'sent' && (
        <InlineAlert color="warning" message={t('recruiting.hire.unansweredNotice')} />
      )}
      <OfferSection offer={offer} />
      {onboardingDetails ? (
        <OnboardingDetailsSection details={onboardingDetails} />
      ) : (
        <InlineAlert message={t('recruiting.hire.noDetailsNotice')} />
      )}
    </>
  );
}

export function HireScreen({ navigation, route }) {
  const { candidateId } = route.params;
  const { t } = useTranslation();
  const candidateQuery = useCandidate(candidateId);
  const hireCandidate = useHireCandidate(candidateId);
  const hasValidOffer = ['sent', 'accepted'].includes(candidateQuery.data?.offerStatus);

  function submitHire() {
    hireCandidate.mutate(undefined, {
      onSuccess: ({ employeeId }) => navigation.replace('Onboarding', { employeeId }),
    });
  }

  const offerAction = {
    label: t('recruiting.stageActions.offer'),
    onPress: () => navigation.replace('OfferForm', { candidateId }),
  };
  const footer = hasValidOffer && (
    <ActionButton
      label={t('recruiting.hire.confirm')}
      isLoading={hireCandidate.isPending}
      onPress={submitHire}
    />
  );

  return (
    <ScreenLayout
      title={t('recruiting.stageActions.hired')}
      footer={footer}
      onRefresh={candidateQuery.refetch}
    >
      <QueryBoundary query={candidateQuery}>
        {candidate =>
          hasValidOffer ? (
            <HireReview candidate={candidate} />
          ) : (
            <EmptyPlaceholder icon="mail" title={t('recruiting.hire.noValidOffer')} action={offerAction} />
          )
        }
      </QueryBoundary>
    </ScreenLayout>
  );
}
