import { openingBalanceSchema } from '@lingban/domain/tax/schemas';
import { useTranslation } from 'react-i18next';
import {
  FormMonthInput,
  FormNumberInput,
  FormScreen,
  FormTextInput,
  useSchemaForm,
} from '../../../components/form';
import { QueryScreen } from '../../../components/QueryScreen';
import { InlineAlert } from '../../../components/ui';
import { usePaySettings, useSaveOpeningBalance } from '../../../services/paySettings.service';
import { useSaveAndClose } from './useSaveAndClose';

const ZERO_BALANCE = {
  monthCount: 0,
  gross: '0',
  contributions: '0',
  specialDeductions: null,
  tax: '0',
  owedFromMonth: null,
};

function OpeningBalanceForm({ employeeId, taxYear, settings }) {
  const { t } = useTranslation();
  const balance = settings.openingBalances.find(row => row.taxYear === taxYear);
  const form = useSchemaForm(openingBalanceSchema, balance ?? { employeeId, taxYear, ...ZERO_BALANCE });
  const saveBalance = useSaveAndClose(useSaveOpeningBalance());
  const amountProps = { inputMode: 'decimal', selectTextOnFocus: true };
  return (
    <FormScreen title={t('payrollSettings.balances.title')} form={form} onSubmit={saveBalance}>
      <InlineAlert
        message={t('payrollSettings.balances.message', { name: settings.employeeName, taxYear })}
      />
      <FormNumberInput name="monthCount" label={t('payrollSettings.balances.monthCount')} selectTextOnFocus />
      <FormTextInput name="gross" label={t('payrollSettings.balances.gross')} {...amountProps} />
      <FormTextInput
        name="contributions"
        label={t('payrollSettings.balances.contributions')}
        {...amountProps}
      />
      <FormTextInput
        name="specialDeductions"
        label={t('payrollSettings.balances.specialDeductions')}
        hint={t('payrollSettings.balances.specialDeductionsHint')}
        isOptional
        {...amountProps}
      />
      <FormTextInput name="tax" label={t('payrollSettings.balances.tax')} {...amountProps} />
      <FormMonthInput
        name="owedFromMonth"
        label={t('payrollSettings.balances.owedFromMonth')}
        placeholder={t('payrollSettings.balances.nothingOwed')}
        hint={t('payrollSettings.balances.owedHint')}
        isOptional
      />
    </FormScreen>
  );
}

export function OpeningBalanceFormScreen({ route }) {
  const { employeeId, taxYear } = route.params;
  const { t } = useTranslation();
  const settingsQuery = usePaySettings(employeeId);
  return (
    <QueryScreen title={t('payrollSettings.balances.title')} query={settingsQuery}>
      {settings => <OpeningBalanceForm employeeId={employeeId} taxYear={taxYear} settings={settings} />}
    </QueryScreen>
  );
}
