import { formatCity } from '@lingban/domain/employees/cities';
import { useTranslation } from 'react-i18next';
import { formatPayRate } from '../../../components/employees/formatPayRate';
import { ListItem, ListSection, StatusIndicator } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';

const STATUS_COLORS = { sent: 'warning', accepted: 'success', declined: 'danger' };

export function OfferStatusIndicator({ status }) {
  const { t } = useTranslation();
  return <StatusIndicator label={t(`recruiting.offer.statuses.${status}`)} color={STATUS_COLORS[status]} />;
}

export function OfferSection({ offer, action }) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListSection title={t('recruiting.offer.title')} action={action}>
      <ListItem title={t('recruiting.offer.reply')} status={<OfferStatusIndicator status={offer.status} />} />
      <ListItem title={t('people.fields.workerType')} value={t(`common.workerTypes.${offer.workerType}`)} />
      {offer.partnerName && <ListItem title={t('people.fields.partner')} value={offer.partnerName} />}
      <ListItem title={t('people.fields.baseSalary')} value={formatPayRate(t, offer)} />
      <ListItem title={t('recruiting.offer.startDate')} value={formatDate(offer.hireDate)} />
      <ListItem title={t('people.fields.taxCity')} value={formatCity(offer.taxCity, i18n.language)} />
      <ListItem
        title={t('people.fields.attendanceRule')}
        value={offer.attendanceRuleName ?? t('common.notSet')}
      />
    </ListSection>
  );
}
