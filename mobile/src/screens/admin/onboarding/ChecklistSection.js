import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, StatusIndicator } from '../../../components/ui';

/** `target` is the `[screen, params]` at which the step is done or seen, if there is one. */
function StepItem({ checklist, step, subtitle, target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = checklist.openSteps.includes(step) ? (
    <StatusIndicator label={t('onboarding.stepOpen')} color="warning" />
  ) : (
    <StatusIndicator label={t('onboarding.stepDone')} color="success" />
  );
  return (
    <ListItem
      title={t(`onboarding.steps.${step}`)}
      subtitle={subtitle}
      status={status}
      onPress={target && (() => navigation.navigate(...target))}
    />
  );
}

function describeDetails(t, { employeeId, missingFields }) {
  if (missingFields.length === 0) {
    return { target: ['EmployeeProfile', { employeeId }] };
  }
  const labels = missingFields.map(field => t(`onboarding.fields.${field}`));
  const needsAccountOnly = missingFields.every(field => field === 'payoutAccount');
  return {
    subtitle: t('onboarding.missingFields', { fields: labels.join(t('common.listSeparator')) }),
    target: [needsAccountOnly ? 'PayoutAccounts' : 'EmployeeForm', { employeeId }],
  };
}

function describeInvitation(t, { employeeId, phone, invitationId, isInvitationExpired, openSteps }) {
  if (!openSteps.includes('invitation')) {
    return { subtitle: t('onboarding.invitationStates.accepted') };
  }
  if (!invitationId) {
    return {
      subtitle: t('onboarding.invitationStates.none'),
      target: ['InvitationForm', { employeeId, phone }],
    };
  }
  return {
    subtitle: t(`onboarding.invitationStates.${isInvitationExpired ? 'expired' : 'sent'}`),
    target: ['Invitation', { invitationId }],
  };
}

function describeContract(t, { employeeId, contractId, contractStatus, openSteps }) {
  if (contractId) {
    return {
      subtitle: t(`onboarding.contractStates.${contractStatus}`),
      target: ['Document', { documentId: contractId }],
    };
  }
  return openSteps.includes('contract')
    ? { subtitle: t('onboarding.contractStates.none'), target: ['DocumentForm', { employeeId }] }
    : { subtitle: t('onboarding.contractStates.partner') };
}

export function ChecklistSection({ checklist }) {
  const { t } = useTranslation();
  const arrivalHint = checklist.openSteps.includes('arrival') && t('onboarding.arrivalHint');
  return (
    <ListSection title={t('onboarding.checklist')}>
      <StepItem checklist={checklist} step="details" {...describeDetails(t, checklist)} />
      <StepItem checklist={checklist} step="invitation" {...describeInvitation(t, checklist)} />
      <StepItem checklist={checklist} step="contract" {...describeContract(t, checklist)} />
      <StepItem checklist={checklist} step="arrival" subtitle={arrivalHint} />
    </ListSection>
  );
}
