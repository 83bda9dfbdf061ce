import { alipayPayoutSchema, bankPayoutSchema } from '@lingban/domain/employees/schemas';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { useUpdatePayoutAccounts } from '../../../services/employees.service';

export function BankAccountSheet({ employee, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(bankPayoutSchema, { bankAccount: '', bankName: employee.bankName });
  const updateAccounts = useUpdatePayoutAccounts(employee.id);
  return (
    <FormSheet
      title={t('people.payout.bank')}
      form={form}
      onSubmit={updateAccounts.mutateAsync}
      onClose={onClose}
    >
      <FormTextInput
        name="bankAccount"
        label={t('people.fields.bankAccount')}
        hint={t('people.payout.holderHint', { name: employee.name })}
        inputMode="numeric"
      />
      <FormTextInput name="bankName" label={t('people.fields.bankName')} isOptional />
    </FormSheet>
  );
}

export function AlipayAccountSheet({ employee, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(alipayPayoutSchema, { alipayAccount: '' });
  const updateAccounts = useUpdatePayoutAccounts(employee.id);
  return (
    <FormSheet
      title={t('people.payout.alipay')}
      form={form}
      onSubmit={updateAccounts.mutateAsync}
      onClose={onClose}
    >
      <FormTextInput
        name="alipayAccount"
        label={t('people.fields.alipayAccount')}
        hint={t('people.payout.holderHint', { name: employee.name })}
        inputMode="email"
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
