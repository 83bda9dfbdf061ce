import { useTranslation } from 'react-i18next';
import { ListItem, ListSection, QueryBoundary, ScreenLayout } from '../../../components/ui';
import { useMerchantAccounts } from '../../../services/merchantAccounts.service';
import { MerchantSection } from './MerchantSection';

export function PaymentSettingsScreen() {
  const { t } = useTranslation();
  const accountsQuery = useMerchantAccounts();
  return (
    <ScreenLayout title={t('menu.paymentSettings')} onRefresh={accountsQuery.refetch}>
      <QueryBoundary query={accountsQuery}>
        {accounts => accounts.map(account => <MerchantSection key={account.provider} account={account} />)}
      </QueryBoundary>
      <ListSection>
        <ListItem title={t('payments.channels.bank_file')} subtitle={t('payments.merchant.bankFileHint')} />
      </ListSection>
    </ScreenLayout>
  );
}
