import { getMonth } from '@lingban/domain/dates';
import { payrollRunSchema, RUN_KINDS } from '@lingban/domain/payroll/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FieldLayout,
  FormDateInput,
  FormEmployeeSelect,
  FormMonthInput,
  FormScreen,
  useSchemaForm,
} from '../../../components/form';
import { SegmentedControl } from '../../../components/ui';
import { useCreatePayrollRun } from '../../../services/payrollRuns.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';

export function PayrollRunFormScreen({ navigation, route }) {
  const today = useToday();
  const {
    kind = 'regular',
    month = getMonth(today),
    employeeIds = [],
    throughDate = null,
  } = route.params ?? {};
  const { t } = useTranslation();
  const createRun = useCreatePayrollRun();
  const form = useSchemaForm(payrollRunSchema, { kind, month, employeeIds, throughDate, payDate: null });
  const selectedKind = useWatch({ control: form.control, name: 'kind' });

  function selectKind(nextKind) {
    form.setValue('kind', nextKind);
    if (nextKind === 'regular') {
      form.setValue('employeeIds', []);
      form.setValue('throughDate', null);
    }
  }

  async function submitRun(values) {
    const run = await createRun.mutateAsync(values);
    navigation.replace('PayrollRun', { runId: run.id });
  }

  return (
    <FormScreen
      title={t('payroll.newRun')}
      submitLabel={t('payroll.form.calculate')}
      form={form}
      onSubmit={submitRun}
    >
      <FieldLayout label={t('payroll.form.kind')} hint={t(`payroll.form.kindHints.${selectedKind}`)}>
        <SegmentedControl
          options={buildTranslatedOptions(t, 'payroll.form.kinds', RUN_KINDS)}
          value={selectedKind}
          onChange={selectKind}
        />
      </FieldLayout>
      <FormMonthInput name="month" label={t('payroll.form.month')} />
      {selectedKind === 'off_cycle' && (
        <>
          <FormEmployeeSelect name="employeeIds" label={t('payroll.form.employees')} isMultiple />
          <FormDateInput
            name="throughDate"
            label={t('payroll.form.throughDate')}
            placeholder={t('payroll.form.monthEnd')}
            isOptional
          />
        </>
      )}
      <FormDateInput
        name="payDate"
        label={t('payroll.fields.payDate')}
        placeholder={t('payroll.form.defaultPayDate')}
        hint={t('payroll.form.payDateHint')}
        isOptional
      />
    </FormScreen>
  );
}
