import { alipayPayoutSchema, bankPayoutSchema } from '@lingban/domain/employees/schemas';
import { ID_TYPES } from '@lingban/domain/employees/workerTypes';
import { payeeProfileSchema } from '@lingban/domain/payments/schemas';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { ListItem, ListSection, useConfirmation } from '../../../components/ui';
import { useSavePayeeProfile } from '../../../services/payees.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';

/** Removes the stored `account` by saving `clearedFields`, after a confirmation. */
function AccountRemoval({ profile, account, clearedFields, onRemoved }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const saveProfile = useSavePayeeProfile(profile);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('people.payout.removeTitle', { account }),
      message: t('people.payout.removeMessage'),
      confirmLabel: t('people.payout.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      saveProfile.mutate(clearedFields, { onSuccess: onRemoved });
    }
  }

  return (
    <ListSection>
      <ListItem
        icon="trash-2"
        color="danger"
        title={t('payments.payee.removeAccount', { account })}
        disabled={saveProfile.isPending}
        onPress={confirmRemoval}
      />
    </ListSection>
  );
}

export function IdentitySheet({ profile, onClose }) {
  const { t } = useTranslation();
  const saveProfile = useSavePayeeProfile(profile);
  // The stored idNumber is masked, so it is typed again.
  const form = useSchemaForm(payeeProfileSchema, {
    legalName: profile.legalName,
    idType: profile.idType ?? 'resident_id',
    idNumber: '',
  });
  return (
    <FormSheet
      title={t('payments.payee.sections.identity')}
      form={form}
      onSubmit={saveProfile.mutateAsync}
      onClose={onClose}
    >
      <FormTextInput name="legalName" label={t('payments.payee.legalName')} />
      <FormSelect
        name="idType"
        label={t('payments.payee.idType')}
        options={buildTranslatedOptions(t, 'people.idTypes', ID_TYPES)}
      />
      <FormTextInput
        name="idNumber"
        label={t('payments.payee.idNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

export function AlipaySheet({ profile, onClose }) {
  const { t } = useTranslation();
  const saveProfile = useSavePayeeProfile(profile);
  const form = useSchemaForm(alipayPayoutSchema, { alipayAccount: '' });
  return (
    <FormSheet
      title={t('payments.payee.sections.alipay')}
      form={form}
      onSubmit={saveProfile.mutateAsync}
      onClose={onClose}
    >
      <FormTextInput
        name="alipayAccount"
        label={t('payments.payee.alipayAccount')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {profile.alipayAccount && (
        <AccountRemoval
          profile={profile}
          account={profile.alipayAccount}
          clearedFields={{ alipayAccount: null }}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}

export function BankSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const saveProfile = useSavePayeeProfile(profile);
  const form = useSchemaForm(bankPayoutSchema, { bankAccount: '', bankName: profile.bankName });
  return (
    <FormSheet
      title={t('payments.payee.sections.bank')}
      form={form}
      onSubmit={saveProfile.mutateAsync}
      onClose={onClose}
    >
      <FormTextInput name="bankAccount" label={t('payments.payee.bankAccount')} inputMode="numeric" />
      <FormTextInput name="bankName" label={t('payments.payee.bankName')} isOptional />
      {profile.bankAccount && (
        <AccountRemoval
          profile={profile}
          account={profile.bankAccount}
          clearedFields={{ bankAccount: null, bankName: null }}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
