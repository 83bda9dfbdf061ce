import { useTranslation } from 'react-i18next';
import { NavigationItem } from '../../../components/NavigationItem';
import { ListItem, ListSection, StatusIndicator } from '../../../components/ui';
import { useConfirmedAction } from '../../../components/useConfirmedAction';
import { useRemoveMerchantAccount, useTestMerchantAccount } from '../../../services/merchantAccounts.service';
import { showSuccessToast } from '../../../utils/toast';

const FORM_SCREENS = { alipay: 'AlipayMerchant', wechat: 'WechatMerchant' };
const STATUS_COLORS = {
  not_configured: 'secondary',
  testing: 'warning',
  connected: 'success',
  failed: 'danger',
};

export function MerchantSection({ account: { provider, settings, connectionStatus, connectionReason } }) {
  const { t } = useTranslation();
  const testAccount = useTestMerchantAccount(provider);
  const removeAccount = useRemoveMerchantAccount(provider);
  const name = t(`payments.channels.${provider}`);

  function startTest() {
    testAccount.mutate(undefined, { onSuccess: () => showSuccessToast(t('payments.merchant.testStarted')) });
  }

  const removeAction = useConfirmedAction(removeAccount, {
    title: t('payments.merchant.removeTitle', { name }),
    message: t('payments.merchant.removeMessage', { name }),
    confirmLabel: t('payments.merchant.remove'),
    isDestructive: true,
  });

  return (
    <ListSection>
      <ListItem
        title={name}
        subtitle={
          connectionReason ??
          settings?.merchantId ??
          settings?.appId ??
          t(`payments.merchant.requirements.${provider}`)
        }
        status={
          <StatusIndicator
            color={STATUS_COLORS[connectionStatus]}
            label={t(`payments.merchant.statuses.${connectionStatus}`)}
          />
        }
      />
      <NavigationItem
        icon="key"
        color="accent"
        title={settings ? t('payments.merchant.edit', { name }) : t('payments.merchant.connect', { name })}
        screen={FORM_SCREENS[provider]}
        params={{ settings }}
      />
      {settings && (
        <ListItem icon="activity" color="accent" title={t('payments.merchant.test')} onPress={startTest} />
      )}
      {settings && (
        <ListItem
          icon="trash-2"
          color="danger"
          title={t('payments.merchant.remove')}
          onPress={removeAction.onPress}
        />
      )}
    </ListSection>
  );
}
