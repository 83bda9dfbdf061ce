import { recalculationSchema } from '@lingban/domain/payroll/schemas';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSheet, useSchemaForm } from '../../../components/form';
import { useRecalculateRun } from '../../../services/payrollRuns.service';

export function PayDateSheet({ run, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(recalculationSchema, { payDate: run.payDate });
  const recalculateRun = useRecalculateRun(run.id);
  return (
    <FormSheet
      title={t('payroll.changePayDate')}
      form={form}
      onSubmit={recalculateRun.mutateAsync}
      onClose={onClose}
    >
      <FormDateInput
        name="payDate"
        label={t('payroll.fields.payDate')}
        hint={t('payroll.form.payDateHint')}
      />
    </FormSheet>
  );
}
