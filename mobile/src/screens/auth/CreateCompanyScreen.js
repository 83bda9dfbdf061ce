import { companySchema } from '@lingban/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../components/form';
import { useCreateCompany } from '../../services/auth.service';
import { CompanyFields } from './CompanyFields';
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
      <CompanyFields />
    </FormScreen>
  );
}
