import {
  DEFAULT_PAYROLL_TREATMENTS,
  ID_TYPES,
  PARTNER_WORKER_TYPES,
  PAY_BASES,
  PAYROLL_TREATMENTS,
  WORKER_TYPES,
} from '@lingban/domain/employees/workerTypes';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSegmentedControl, FormSelect, FormTextInput } from '../../../../components/form';
import { AppText } from '../../../../components/ui';
import { buildTranslatedOptions } from '../../../../utils/translatedOptions';
import { AttendanceRuleField, CityField, DepartmentField, PartnerField } from './recordFields';

function FormHeading({ title }) {
  return (
    <AppText role="heading" variant="title" className="px-1 pt-3">
      {title}
    </AppText>
  );
}

export function PayFields() {
  const { t } = useTranslation();
  const payBasis = useWatch({ name: 'payBasis' });
  return (
    <>
      <FormSegmentedControl
        name="payBasis"
        label={t('people.fields.payBasis')}
        options={buildTranslatedOptions(t, 'common.payBases', PAY_BASES)}
      />
      <FormTextInput name="baseSalary" label={t(`people.form.baseSalary.${payBasis}`)} inputMode="decimal" />
    </>
  );
}

export function PositionFields({ phoneHint }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextInput
        name="phone"
        label={t('people.fields.phone')}
        hint={phoneHint}
        inputMode="tel"
        isOptional
      />
      <DepartmentField />
      <FormTextInput name="jobTitle" label={t('people.fields.jobTitle')} isOptional />
      <FormDateInput name="hireDate" label={t('people.fields.hireDate')} />
    </>
  );
}

export function WorkerTypeFields() {
  const { t } = useTranslation();
  const [workerType, partnerId] = useWatch({ name: ['workerType', 'partnerId'] });
  return (
    <>
      <FormSelect
        name="workerType"
        label={t('people.fields.workerType')}
        options={buildTranslatedOptions(t, 'common.workerTypes', WORKER_TYPES)}
      />
      {(PARTNER_WORKER_TYPES.includes(workerType) || partnerId) && <PartnerField />}
    </>
  );
}

export function TermsFields() {
  const { t } = useTranslation();
  const workerType = useWatch({ name: 'workerType' });
  return (
    <>
      <FormHeading title={t('people.sections.pay')} />
      <WorkerTypeFields />
      <FormSelect
        name="payrollTreatment"
        label={t('people.fields.payrollTreatment')}
        placeholder={t(`people.payrollTreatments.${DEFAULT_PAYROLL_TREATMENTS[workerType]}`)}
        hint={t('people.form.treatmentHint')}
        options={buildTranslatedOptions(t, 'people.payrollTreatments', PAYROLL_TREATMENTS)}
        isOptional
      />
      <CityField />
    </>
  );
}

/** While a `maskedIdNumber` is stored, a blank ID number keeps it. */
export function DetailFields({ maskedIdNumber }) {
  const { t } = useTranslation();
  return (
    <>
      <FormHeading title={t('people.sections.details')} />
      <AttendanceRuleField hint={t('people.form.ruleHint')} isOptional />
      <FormSelect
        name="idType"
        label={t('people.fields.idType')}
        options={buildTranslatedOptions(t, 'people.idTypes', ID_TYPES)}
      />
      <FormTextInput
        name="idNumber"
        label={t('people.fields.idNumber')}
        hint={maskedIdNumber && t('people.form.keepHint', { number: maskedIdNumber })}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <FormDateInput
        name="careerStartDate"
        label={t('people.fields.careerStartDate')}
        hint={t('people.form.careerHint')}
        isOptional
      />
      <FormTextInput name="address" label={t('people.fields.address')} isOptional />
      <FormTextInput name="emergencyContactName" label={t('people.fields.emergencyContactName')} isOptional />
      <FormTextInput
        name="emergencyContactPhone"
        label={t('people.fields.emergencyContactPhone')}
        inputMode="tel"
        isOptional
      />
    </>
  );
}

/** `maskedAccounts` holds the stored accounts, which a blank field keeps. */
export function PayoutFields({ maskedAccounts = {} }) {
  const { t } = useTranslation();
  const getHint = field =>
    maskedAccounts[field] && t('people.form.keepHint', { number: maskedAccounts[field] });
  return (
    <>
      <FormHeading title={t('people.payout.title')} />
      <FormTextInput
        name="bankAccount"
        label={t('people.fields.bankAccount')}
        hint={getHint('bankAccount')}
        inputMode="numeric"
        isOptional
      />
      <FormTextInput name="bankName" label={t('people.fields.bankName')} isOptional />
      <FormTextInput
        name="alipayAccount"
        label={t('people.fields.alipayAccount')}
        hint={getHint('alipayAccount')}
        inputMode="email"
        autoCapitalize="none"
        isOptional
      />
    </>
  );
}
