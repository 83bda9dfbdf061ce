import { useTranslation } from 'react-i18next';
import { PaymentStatusIndicator } from '../payments';
import { StatusIndicator } from '../ui';

/** The payment status of an approved line. A line with nothing to transfer has payStatus "sent" and no payment. */
export function PayLineStatus({ line: { hasPayment, payStatus, isPaymentStarted } }) {
  const { t } = useTranslation();
  return hasPayment ? (
    <PaymentStatusIndicator status={payStatus} isStarted={isPaymentStarted} />
  ) : (
    <StatusIndicator label={t('payroll.lines.nothingDue')} />
  );
}
