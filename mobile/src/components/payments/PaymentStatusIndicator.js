import { useTranslation } from 'react-i18next';
import { StatusIndicator } from '../ui';

const COLORS = { unpaid: 'secondary', pending: 'warning', sent: 'success', failed: 'danger' };

export function PaymentStatusIndicator({ status, isStarted = true }) {
  const { t } = useTranslation();
  const displayStatus = status === 'pending' && !isStarted ? 'unpaid' : status;
  return <StatusIndicator label={t(`payments.statuses.${displayStatus}`)} color={COLORS[displayStatus]} />;
}
