import { companySchema } from '@lingban/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextInput, useSchemaForm } from '../../components/form';
import { useCreateCompany } from '../../services/auth.service';
import { useTaxIdConfirmation } from './useTaxIdConfirmation';

export function CreateCompanyScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(companySchema, { name: '', taxId: '' });
  const createCompany = useCreateCompany();
  const confirmTaxId = useTaxIdConfirmation();

  async function submitCompany(company) {
    if (await confirmTaxId(company.taxId)) {
      await createCompany.mutateAsync(company);
    }
  }

  return (
    <FormScreen
      title={t('auth.createCompany')}
      form={form}
      submitLabel={t('auth.create')}
      onSubmit={submitCompany}
    >
      <FormTextInput name="name" label={t('auth.companyName')} />
      <FormTextInput
        name="taxId"
        label={t('auth.taxId')}
        hint={t('auth.taxIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
