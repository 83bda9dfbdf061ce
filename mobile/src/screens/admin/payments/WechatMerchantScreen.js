import { wechatMerchantSchema } from '@lingban/domain/payments/schemas';
import { useTranslation } from 'react-i18next';
import { FormTextInput, useSchemaForm } from '../../../components/form';
import { FormCredentialInput, LITERAL_INPUT_PROPS } from './FormCredentialInput';
import { MerchantForm } from './MerchantForm';

// The scene for remuneration, and the limits that WeChat Pay gives a new merchant.
const DEFAULT_SETTINGS = { transferSceneId: '1005', transferLimit: '200', payeeDailyLimit: '2000' };
const CREDENTIAL_NAMES = ['privateKey', 'merchantCertificate', 'publicKey'];

export function WechatMerchantScreen({ route }) {
  const { t } = useTranslation();
  const { settings } = route.params;
  const form = useSchemaForm(wechatMerchantSchema, settings ?? DEFAULT_SETTINGS);
  return (
    <MerchantForm provider="wechat" form={form}>
      <FormTextInput name="merchantId" label={t('payments.wechatForm.merchantId')} inputMode="numeric" />
      <FormTextInput name="appId" label={t('payments.wechatForm.appId')} {...LITERAL_INPUT_PROPS} />
      <FormTextInput
        name="appSecret"
        label={t('payments.wechatForm.appSecret')}
        placeholder={settings ? t('payments.merchant.stored') : undefined}
        secureTextEntry
        {...LITERAL_INPUT_PROPS}
      />
      {CREDENTIAL_NAMES.map(name => (
        <FormCredentialInput
          key={name}
          name={name}
          label={t(`payments.wechatForm.${name}`)}
          hint={t(`payments.wechatForm.${name}Hint`)}
          isStored={Boolean(settings)}
        />
      ))}
      <FormTextInput
        name="publicKeyId"
        label={t('payments.wechatForm.publicKeyId')}
        {...LITERAL_INPUT_PROPS}
      />
      <FormTextInput
        name="transferSceneId"
        label={t('payments.wechatForm.transferSceneId')}
        inputMode="numeric"
      />
      <FormTextInput
        name="transferLimit"
        label={t('payments.wechatForm.transferLimit')}
        inputMode="decimal"
      />
      <FormTextInput
        name="payeeDailyLimit"
        label={t('payments.wechatForm.payeeDailyLimit')}
        hint={t('payments.wechatForm.limitHint')}
        inputMode="decimal"
      />
    </MerchantForm>
  );
}
