import { useTranslation } from 'react-i18next';
import { FormMonthInput } from '../../../components/form';

export function FinalMonthField() {
  const { t } = useTranslation();
  return (
    <FormMonthInput
      name="toMonth"
      label={t('payrollSettings.toMonth')}
      placeholder={t('payrollSettings.noEnd')}
      isOptional
    />
  );
}
