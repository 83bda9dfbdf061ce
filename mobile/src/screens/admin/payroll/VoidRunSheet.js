import { voidRunSchema } from '@lingban/domain/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { useVoidRun } from '../../../services/payrollRuns.service';

/** Voids the run, then opens the form for its replacement. */
export function VoidRunSheet({ run, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(voidRunSchema, { reason: '' });
  const voidRun = useVoidRun(run.id);

  async function submitVoid(values) {
    await voidRun.mutateAsync(values);
    const { kind, month, employeeIds, throughDate } = run;
    navigation.replace(
      'PayrollRunForm',
      kind === 'regular' ? { month } : { kind, month, employeeIds, throughDate },
    );
  }

  return (
    <FormSheet
      title={t('payroll.void.action')}
      submitLabel={t('payroll.void.confirm')}
      isDestructive
      form={form}
      onSubmit={submitVoid}
      onClose={onClose}
    >
      <FormTextInput
        name="reason"
        label={t('payroll.reason')}
        hint={t('payroll.void.hint', { count: run.lineCount })}
      />
    </FormSheet>
  );
}
