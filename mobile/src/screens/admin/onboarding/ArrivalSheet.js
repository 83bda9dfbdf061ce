import { getEarlierDate } from '@lingban/domain/dates';
import { arrivalSchema } from '@lingban/domain/recruiting/schemas';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSheet, useSchemaForm } from '../../../components/form';
import { useFormatters } from '../../../i18n/useFormatters';
import { useConfirmArrival } from '../../../services/employment.service';
import { useToday } from '../../../utils/useToday';

export function ArrivalSheet({ checklist: { employeeId, hireDate }, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const form = useSchemaForm(arrivalSchema, { hireDate: getEarlierDate(hireDate, useToday()) });
  const confirmArrival = useConfirmArrival(employeeId);
  return (
    <FormSheet
      title={t('onboarding.confirmArrival')}
      form={form}
      submitLabel={t('common.confirm')}
      onSubmit={confirmArrival.mutateAsync}
      onClose={onClose}
    >
      <FormDateInput
        name="hireDate"
        label={t('onboarding.firstDay')}
        hint={t('onboarding.firstDayHint', { date: formatDate(hireDate) })}
      />
    </FormSheet>
  );
}
