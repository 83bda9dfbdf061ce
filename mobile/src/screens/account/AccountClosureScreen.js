import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../components/NavigationItem';
import {
  ActionButton,
  AppText,
  InlineAlert,
  ListItem,
  ListSection,
  QueryBoundary,
  ScreenLayout,
} from '../../components/ui';
import { useClockQueue } from '../../context/ClockQueueContext';
import { useSession } from '../../context/SessionContext';
import { useClosurePreview, useSendClosureCode } from '../../services/accountClosure.service';
import { ClosureCodeSheet } from './ClosureCodeSheet';
import { RetainedDataSection } from './RetainedDataSection';

function RefusalAlert({ refusal, navigation }) {
  const { t } = useTranslation();
  const { employeeId, hasLeft } = useSession().user;
  const actions = {
    closure_last_admin: { label: t('menu.members'), onPress: () => navigation.navigate('Members') },
    // Only HR can change the accounts of someone who has left.
    closure_payout_account_required: !hasLeft && {
      label: t('privacy.closure.addPayoutAccount'),
      onPress: () => navigation.navigate(employeeId ? 'PayoutAccounts' : 'PayeeProfile', { employeeId }),
    },
  };
  return <InlineAlert color="danger" message={refusal.message} action={actions[refusal.code]} />;
}

export function AccountClosureScreen({ navigation }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const previewQuery = useClosurePreview();
  const sendCode = useSendClosureCode();
  const [isCodeOpen, setCodeOpen] = useState(false);
  // Closing revokes the token that the queued events are sent with.
  const hasQueuedEvents = useClockQueue().entries.some(entry => entry.status === 'queued');
  const canClose = Boolean(previewQuery.data) && !previewQuery.data.refusal && !hasQueuedEvents;

  const footer = (
    <ActionButton
      variant="danger"
      label={t('privacy.closure.sendCode')}
      isLoading={sendCode.isPending}
      isDisabled={!canClose}
      onPress={() => sendCode.mutate(undefined, { onSuccess: () => setCodeOpen(true) })}
    />
  );
  return (
    <ScreenLayout title={t('privacy.closure.title')} footer={footer} onRefresh={previewQuery.refetch}>
      <QueryBoundary query={previewQuery}>
        {({ refusal, isLastAdmin, isPayExpected, retainedData }) => (
          <>
            {refusal && <RefusalAlert refusal={refusal} navigation={navigation} />}
            {hasQueuedEvents && <InlineAlert color="danger" message={t('privacy.closure.queuedEvents')} />}
            <AppText color="secondary" className="px-1">
              {t('privacy.closure.description', { companyName: company.name })}
            </AppText>
            {isLastAdmin && !refusal && (
              <InlineAlert color="warning" message={t('privacy.closure.lastMember')} />
            )}
            {isPayExpected && !isLastAdmin && <InlineAlert message={t('privacy.closure.payContinues')} />}
            <ListSection title={t('privacy.closure.deletedTitle')}>
              <ListItem title={t('privacy.closure.deleted')} />
            </ListSection>
            <RetainedDataSection retainedData={retainedData} />
            <ListSection>
              <NavigationItem
                icon="download"
                title={t('privacy.closure.exportFirst')}
                screen="PersonalExport"
              />
            </ListSection>
          </>
        )}
      </QueryBoundary>
      {isCodeOpen && <ClosureCodeSheet onResend={sendCode.mutate} onClose={() => setCodeOpen(false)} />}
    </ScreenLayout>
  );
}
