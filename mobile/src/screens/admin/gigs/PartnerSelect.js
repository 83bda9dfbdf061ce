import { useTranslation } from 'react-i18next';
import { FormSelect } from '../../../components/form';
import { usePartners } from '../../../services/partners.service';

export function PartnerSelect(fieldProps) {
  const { t } = useTranslation();
  const { data: partners = [] } = usePartners();
  return (
    <FormSelect
      name="partnerId"
      label={t('people.fields.partner')}
      options={partners.map(({ id, name }) => ({ value: id, label: name }))}
      emptyMessage={t('gigs.form.noPartners')}
      {...fieldProps}
    />
  );
}
