import { PAY_ITEM_KINDS } from '@lingban/domain/payroll/payItemKinds';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormEmployeeSelect,
  FormMonthInput,
  FormSelect,
  FormSwitch,
  FormTextInput,
} from '../../../components/form';
import { FinalMonthField } from './FinalMonthField';

export function PayItemFields() {
  const { t } = useTranslation();
  const [kind, isRecurring] = useWatch({ name: ['kind', 'isRecurring'] });
  const describeTaxMethod = value => t(`payrollSettings.items.taxMethods.${PAY_ITEM_KINDS[value].taxMethod}`);
  const kindOptions = Object.keys(PAY_ITEM_KINDS).map(value => ({
    value,
    label: t(`payrollSettings.items.kinds.${value}`),
    description: describeTaxMethod(value),
  }));
  return (
    <>
      <FormEmployeeSelect name="employeeId" label={t('payrollSettings.items.employee')} />
      <FormSelect
        name="kind"
        label={t('payrollSettings.items.kind')}
        options={kindOptions}
        hint={describeTaxMethod(kind)}
      />
      <FormTextInput name="name" label={t('payrollSettings.items.name')} maxLength={100} />
      <FormTextInput name="amount" label={t('payrollSettings.items.amount')} inputMode="decimal" />
      {kind === 'severance' && (
        <FormTextInput
          name="taxExemptAmount"
          label={t('payrollSettings.items.taxExemptAmount')}
          hint={t('payrollSettings.items.taxExemptHint')}
          inputMode="decimal"
          isOptional
        />
      )}
      <FormMonthInput
        name="month"
        label={t('payrollSettings.items.month')}
        hint={t('payrollSettings.items.monthHint')}
      />
      {(PAY_ITEM_KINDS[kind].canRecur || isRecurring) && (
        <FormSwitch name="isRecurring" label={t('payrollSettings.items.isRecurring')} />
      )}
      {isRecurring && <FinalMonthField />}
    </>
  );
}
