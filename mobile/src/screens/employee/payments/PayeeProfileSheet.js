import { ID_TYPES } from '@lingban/domain/employees/workerTypes';
import { payeeProfileSchema } from '@lingban/domain/payments/schemas';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormSheet, FormTextInput, useSchemaForm } from '../../../components/form';
import { useSavePayeeProfile } from '../../../services/payees.service';

// Stored numbers are masked, so each is typed again.
function buildDefaultValues(section, { legalName, idType, bankName }) {
  const sectionValues = {
    identity: { idType: idType ?? 'resident_id', idNumber: '' },
    alipay: { alipayAccount: '' },
    bank: { bankAccount: '', bankName },
  };
  return { legalName, ...sectionValues[section] };
}

/** Edits one `section` of the profile: identity, alipay or bank. */
export function PayeeProfileSheet({ section, profile, onClose }) {
  const { t } = useTranslation();
  const saveProfile = useSavePayeeProfile();
  const form = useSchemaForm(payeeProfileSchema, buildDefaultValues(section, profile));
  const idTypeOptions = ID_TYPES.map(idType => ({
    value: idType,
    label: t(`people.idTypes.${idType}`),
  }));
  const describeStoredAccount = account => account && t('payments.payee.storedAccount', { account });
  return (
    <FormSheet
      title={t(`payments.payee.sections.${section}`)}
      form={form}
      onSubmit={saveProfile.mutateAsync}
      onClose={onClose}
    >
      {section === 'identity' && (
        <>
          <FormTextInput name="legalName" label={t('payments.payee.legalName')} />
          <FormSelect name="idType" label={t('payments.payee.idType')} options={idTypeOptions} />
          <FormTextInput
            name="idNumber"
            label={t('payments.payee.idNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      {section === 'alipay' && (
        <FormTextInput
          name="alipayAccount"
          label={t('payments.payee.alipayAccount')}
          hint={describeStoredAccount(profile.alipayAccount)}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {section === 'bank' && (
        <>
          <FormTextInput
            name="bankAccount"
            label={t('payments.payee.bankAccount')}
            hint={describeStoredAccount(profile.bankAccount)}
            inputMode="numeric"
          />
          <FormTextInput name="bankName" label={t('payments.payee.bankName')} />
        </>
      )}
    </FormSheet>
  );
}
