import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form';
import { InlineAlert } from '../../../components/ui';
import { useSaveMerchantAccount } from '../../../services/merchantAccounts.service';

export function MerchantForm({ provider, form, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveAccount = useSaveMerchantAccount(provider);

  async function submitAccount(values) {
    await saveAccount.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(`payments.channels.${provider}`)}
      form={form}
      submitLabel={t('payments.merchant.saveAndTest')}
      onSubmit={submitAccount}
    >
      <InlineAlert message={t(`payments.merchant.instructions.${provider}`)} />
      {children}
    </FormScreen>
  );
}
