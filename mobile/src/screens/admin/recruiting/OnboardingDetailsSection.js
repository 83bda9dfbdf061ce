import { useTranslation } from 'react-i18next';
import { ListItem, ListSection } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

const TEXT_FIELDS = ['bankName', 'address', 'emergencyContactName', 'emergencyContactPhone'];

/** After hiring, `details.fields` is null and only the consents remain. */
export function OnboardingDetailsSection({ details }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { fields, idNumberConsentedAt, bankAccountConsentedAt } = details;
  const describeConsent = instant => t('recruiting.details.consentedAt', { time: formatDateTime(instant) });
  return (
    <ListSection title={t('recruiting.details.title')}>
      <ListItem
        title={t('people.fields.idNumber')}
        subtitle={describeConsent(idNumberConsentedAt)}
        value={fields?.idNumber}
      />
      {bankAccountConsentedAt && (
        <ListItem
          title={t('people.fields.bankAccount')}
          subtitle={describeConsent(bankAccountConsentedAt)}
          value={fields?.bankAccount}
        />
      )}
      {TEXT_FIELDS.filter(field => fields?.[field]).map(field => (
        <ListItem key={field} title={t(`people.fields.${field}`)} value={fields[field]} />
      ))}
    </ListSection>
  );
}
