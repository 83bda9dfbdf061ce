import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import {
  ActionButton,
  EmptyPlaceholder,
  ListItem,
  ListSection,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useChecklist, useWithdrawHire } from '../../../services/onboarding.service';
import { ArrivalSheet } from './ArrivalSheet';
import { ChecklistSection } from './ChecklistSection';
import { JoinerItem } from './JoinerItem';

function OnboardingDetails({ checklist, onWithdraw }) {
  const { t } = useTranslation();
  const { candidateId, status } = checklist;
  return (
    <>
      <ListSection>
        <JoinerItem checklist={checklist} screen="EmployeeProfile" />
      </ListSection>
      <ChecklistSection checklist={checklist} />
      <ListSection>
        {candidateId && (
          <NavigationItem
            icon="file-text"
            title={t('onboarding.application')}
            screen="Candidate"
            params={{ candidateId }}
          />
        )}
        {status === 'onboarding' && (
          <ListItem icon="user-x" color="danger" title={t('onboarding.withdraw')} onPress={onWithdraw} />
        )}
      </ListSection>
    </>
  );
}

export function OnboardingScreen({ navigation, route }) {
  const { employeeId } = route.params;
  const { t } = useTranslation();
  const checklistQuery = useChecklist(employeeId);
  const withdrawHire = useWithdrawHire(employeeId);
  const [isConfirmingArrival, setConfirmingArrival] = useState(false);
  const { data: checklist, error } = checklistQuery;
  const hasEnded = error?.status === 404;

  const withdrawal = useConfirmedAction(
    withdrawHire,
    {
      title: t('onboarding.withdrawTitle', { name: checklist?.name }),
      message: t('onboarding.withdrawEffect'),
      confirmLabel: t('onboarding.withdrawConfirm'),
      isDestructive: true,
    },
    () => navigation.goBack(),
  );

  const footer = !hasEnded && checklist?.openSteps.includes('arrival') && (
    <ActionButton label={t('onboarding.confirmArrival')} onPress={() => setConfirmingArrival(true)} />
  );

  return (
    <ScreenLayout title={t('menu.onboarding')} footer={footer} onRefresh={checklistQuery.refetch}>
      {hasEnded ? (
        <EmptyPlaceholder icon="user" title={t('onboarding.ended')} />
      ) : (
        <QueryBoundary query={checklistQuery}>
          {() => <OnboardingDetails checklist={checklist} onWithdraw={withdrawal.onPress} />}
        </QueryBoundary>
      )}
      {isConfirmingArrival && (
        <ArrivalSheet checklist={checklist} onClose={() => setConfirmingArrival(false)} />
      )}
    </ScreenLayout>
  );
}
