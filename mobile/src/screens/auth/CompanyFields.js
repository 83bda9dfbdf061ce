import { useTranslation } from 'react-i18next';
import { FormTextInput } from '../../components/form';

export function CompanyFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormTextInput name="name" label={t('auth.companyName')} />
      <FormTextInput
        name="taxId"
        label={t('auth.taxId')}
        hint={t('auth.taxIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
