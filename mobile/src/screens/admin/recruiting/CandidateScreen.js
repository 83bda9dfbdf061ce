import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  IconAction,
  ListItem,
  ListSection,
  MenuSheet,
  NameBadge,
  QueryBoundary,
  ScreenLayout,
  StatusIndicator,
} from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCandidate } from '../../../services/candidates.service';
import { CandidateErasureSection } from './CandidateErasureSection';
import { CandidateInterviews } from './CandidateInterviews';
import { OfferSection } from './OfferSection';
import { OnboardingDetailsSection } from './OnboardingDetailsSection';
import { ResumeSection } from './ResumeSection';
import { useStageActions } from './useStageActions';

const STAGE_COLORS = {
  applied: 'accent',
  interview: 'accent',
  offer: 'accent',
  hired: 'success',
  rejected: 'secondary',
};

function CandidateDetails({ candidate }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { links } = useDevice();
  const navigation = useNavigation();
  const { id: candidateId, name, phone, stage, referrerName, offer, onboardingDetails } = candidate;
  const changeOfferAction = {
    label: t('recruiting.offer.change'),
    onPress: () => navigation.navigate('OfferForm', { candidateId }),
  };
  return (
    <>
      <ListSection>
        <ListItem
          leading={<NameBadge name={name} />}
          title={name}
          subtitle={candidate.positionTitle}
          status={<StatusIndicator label={t(`recruiting.stages.${stage}`)} color={STAGE_COLORS[stage]} />}
        />
        <ListItem
          title={t('recruiting.candidate.call')}
          value={phone}
          onPress={() => links.openUrl(`tel:${phone}`)}
        />
        <ListItem
          title={
            candidate.consentedAt ? t('recruiting.candidate.appliedAt') : t('recruiting.candidate.addedAt')
          }
          value={formatDateTime(candidate.appliedAt)}
        />
        {Boolean(referrerName) && (
          <ListItem title={t('recruiting.candidate.referrer')} value={referrerName} />
        )}
      </ListSection>
      <ResumeSection record={candidate} />
      <CandidateInterviews candidate={candidate} />
      {offer && <OfferSection offer={offer} action={stage === 'offer' && changeOfferAction} />}
      {onboardingDetails && <OnboardingDetailsSection details={onboardingDetails} />}
      {stage === 'rejected' && <CandidateErasureSection candidate={candidate} />}
    </>
  );
}

export function CandidateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const candidateQuery = useCandidate(route.params.candidateId);
  const listStageActions = useStageActions();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { data: candidate } = candidateQuery;
  const [forwardAction, ...otherStageActions] = candidate ? listStageActions(candidate) : [];

  const employeeAction = {
    label: t('recruiting.candidate.openEmployee'),
    onPress: () => navigation.navigate('EmployeeProfile', { employeeId: candidate.employeeId }),
  };
  const editAction = {
    label: t('recruiting.candidate.edit'),
    icon: 'edit-2',
    onPress: () => navigation.navigate('CandidateForm', { candidate }),
  };
  const menuAction = forwardAction && (
    <IconAction icon="more-horizontal" label={t('common.more')} onPress={() => setMenuOpen(true)} />
  );

  return (
    <ScreenLayout
      title={t('recruiting.candidate.title')}
      actions={menuAction}
      footer={candidate && <ActionButton {...(forwardAction ?? employeeAction)} />}
      onRefresh={candidateQuery.refetch}
    >
      <QueryBoundary query={candidateQuery}>{() => <CandidateDetails candidate={candidate} />}</QueryBoundary>
      {isMenuOpen && (
        <MenuSheet
          title={candidate.name}
          actions={[editAction, ...otherStageActions]}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
