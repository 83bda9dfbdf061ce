import { getMonth } from '@lingban/domain/dates';
import { formatYuan } from '@lingban/domain/money';
import {
  STANDARD_TAX_DEDUCTIONS,
  TAX_DEDUCTION_CATEGORIES,
  taxDeductionSchema,
} from '@lingban/domain/tax/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormMonthInput,
  FormScreen,
  FormSelect,
  FormTextInput,
  useSchemaForm,
} from '../../../components/form';
import { useDeleteTaxDeduction, useSaveTaxDeduction } from '../../../services/paySettings.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';
import { DeleteRecordAction } from './DeleteRecordAction';
import { FinalMonthField } from './FinalMonthField';
import { useSaveAndClose } from './useSaveAndClose';

export function TaxDeductionFormScreen({ route }) {
  const { employeeId, deduction } = route.params;
  const { t } = useTranslation();
  const fromMonth = getMonth(useToday());
  const form = useSchemaForm(
    taxDeductionSchema,
    deduction ?? { employeeId, category: null, monthlyAmount: '', fromMonth, toMonth: null },
  );
  const category = useWatch({ control: form.control, name: 'category' });
  const saveDeduction = useSaveAndClose(useSaveTaxDeduction(deduction?.id));
  const deleteDeduction = useDeleteTaxDeduction(deduction?.id);
  const title = t('payrollSettings.deductions.title');
  const deleteAction = deduction && (
    <DeleteRecordAction
      form={form}
      mutation={deleteDeduction}
      title={title}
      message={t('payrollSettings.deductions.deleteMessage')}
    />
  );
  return (
    <FormScreen title={title} actions={deleteAction} form={form} onSubmit={saveDeduction}>
      <FormSelect
        name="category"
        label={t('payrollSettings.deductions.category')}
        options={buildTranslatedOptions(t, 'payrollSettings.deductions.categories', TAX_DEDUCTION_CATEGORIES)}
      />
      <FormTextInput
        name="monthlyAmount"
        label={t('payrollSettings.deductions.monthlyAmount')}
        hint={
          category &&
          t('payrollSettings.deductions.amountHint', {
            amount: formatYuan(STANDARD_TAX_DEDUCTIONS[category]),
          })
        }
        inputMode="decimal"
      />
      <FormMonthInput
        name="fromMonth"
        label={t('payrollSettings.fromMonth')}
        hint={t('payrollSettings.deductions.fromMonthHint')}
      />
      <FinalMonthField />
    </FormScreen>
  );
}
