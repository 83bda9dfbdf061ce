import { companySettingsSchema } from '@lingban/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormSegmentedControl, FormTextInput, useSchemaForm } from '../../../components/form';
import { LANGUAGE_OPTIONS } from '../../../components/LanguageSheet';
import { QueryScreen } from '../../../components/QueryScreen';
import { useCompany, useUpdateCompany } from '../../../services/company.service';
import { showSuccessToast } from '../../../utils/toast';
import { CompanyFields } from '../../auth/CompanyFields';
import { useTaxIdConfirmation } from '../../auth/useTaxIdConfirmation';

function CompanySettingsForm({ company, onSaved }) {
  const { t } = useTranslation();
  const form = useSchemaForm(companySettingsSchema, company);
  const updateCompany = useUpdateCompany();
  const confirmTaxId = useTaxIdConfirmation();

  async function submitSettings(settings) {
    if (settings.taxId === company.taxId || (await confirmTaxId(settings.taxId))) {
      await updateCompany.mutateAsync(settings);
      showSuccessToast(t('common.saved'));
      onSaved();
    }
  }

  return (
    <FormScreen title={t('menu.companySettings')} form={form} onSubmit={submitSettings}>
      <CompanyFields />
      <FormTextInput name="legalRepresentative" label={t('members.company.legalRepresentative')} isOptional />
      <FormTextInput
        name="address"
        label={t('members.company.address')}
        hint={t('members.company.addressHint')}
        isOptional
      />
      <FormSegmentedControl
        name="language"
        label={t('members.company.language')}
        hint={t('members.company.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
    </FormScreen>
  );
}

export function CompanySettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const companyQuery = useCompany();
  return (
    <QueryScreen title={t('menu.companySettings')} query={companyQuery}>
      {company => <CompanySettingsForm company={company} onSaved={navigation.goBack} />}
    </QueryScreen>
  );
}
