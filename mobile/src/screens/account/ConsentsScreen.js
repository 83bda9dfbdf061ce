import { CONSENT_KINDS } from '@lingban/domain/accounts/schemas';
import { toBusinessDate } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, QueryBoundary, ScreenLayout, StatusIndicator } from '../../components/ui';
import { useConfirmedAction } from '../../components/useConfirmedAction';
import { useFormatters } from '../../i18n/useFormatters';
import { useConsents, useWithdrawConsent } from '../../services/consents.service';

const ICONS = { location: 'map-pin', id_number: 'user-check', payout_account: 'credit-card' };

function ConsentSection({ kind, consent }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const name = t(`privacy.consents.names.${kind}`);
  const withdrawalTitle = t('privacy.consents.withdrawNamed', { name });
  const withdrawal = useConfirmedAction(useWithdrawConsent(kind), {
    title: withdrawalTitle,
    message: t(`privacy.consents.consequences.${kind}`),
    confirmLabel: t('privacy.consents.withdraw'),
    isDestructive: true,
  });

  const statusProps = consent
    ? {
        subtitle: formatDate(toBusinessDate(consent.grantedAt)),
        status: <StatusIndicator color="success" label={t('privacy.consents.given')} />,
      }
    : {
        subtitle: t('privacy.consents.notGivenHint'),
        status: <StatusIndicator label={t('privacy.consents.notGiven')} />,
      };
  return (
    <ListSection note={t(`common.consent.${kind}.message`)}>
      <ListItem icon={ICONS[kind]} title={name} {...statusProps} />
      {consent && (
        <ListItem
          icon="x-circle"
          color="danger"
          title={withdrawalTitle}
          disabled={withdrawal.isLoading}
          onPress={withdrawal.onPress}
        />
      )}
    </ListSection>
  );
}

export function ConsentsScreen() {
  const { t } = useTranslation();
  const consentsQuery = useConsents();
  return (
    <ScreenLayout title={t('privacy.consents.title')} onRefresh={consentsQuery.refetch}>
      <QueryBoundary query={consentsQuery}>
        {consents =>
          CONSENT_KINDS.map(kind => (
            <ConsentSection
              key={kind}
              kind={kind}
              consent={consents.find(consent => consent.kind === kind)}
            />
          ))
        }
      </QueryBoundary>
    </ScreenLayout>
  );
}
