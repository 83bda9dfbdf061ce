import { ALIPAY_TRANSFER_SCENES, alipayMerchantSchema } from '@lingban/domain/payments/schemas';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormSwitch, FormTextInput, useSchemaForm } from '../../../components/form';
import { FormCredentialInput } from './FormCredentialInput';
import { MerchantForm } from './MerchantForm';

const DEFAULT_SETTINGS = { appId: '', transferScene: '佣金报酬', isBankCardEnabled: false };
const CREDENTIAL_NAMES = ['privateKey', 'appCertificate', 'alipayCertificate', 'rootCertificate'];

export function AlipayMerchantScreen({ route }) {
  const { t } = useTranslation();
  const { settings } = route.params;
  const form = useSchemaForm(alipayMerchantSchema, settings ?? DEFAULT_SETTINGS);
  const sceneOptions = Object.keys(ALIPAY_TRANSFER_SCENES).map(scene => ({
    value: scene,
    label: t(`payments.alipayForm.scenes.${scene}`),
  }));
  return (
    <MerchantForm provider="alipay" form={form}>
      <FormTextInput name="appId" label={t('payments.alipayForm.appId')} inputMode="numeric" />
      {CREDENTIAL_NAMES.map(name => (
        <FormCredentialInput
          key={name}
          name={name}
          label={t(`payments.alipayForm.${name}`)}
          hint={t(`payments.alipayForm.${name}Hint`)}
          isStored={Boolean(settings)}
        />
      ))}
      <FormSelect
        name="transferScene"
        label={t('payments.alipayForm.transferScene')}
        hint={t('payments.alipayForm.transferSceneHint')}
        options={sceneOptions}
        isOptional
      />
      <FormSwitch
        name="isBankCardEnabled"
        label={t('payments.alipayForm.bankCards')}
        hint={t('payments.alipayForm.bankCardsHint')}
      />
    </MerchantForm>
  );
}
