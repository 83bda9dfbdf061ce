import { toBusinessDate } from '@lingban/domain/dates';
import { formatYuan } from '@lingban/domain/money';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useLivePayment } from '../../services/payments.service';
import { InlineAlert, ListItem, ListSection, QueryBoundary } from '../ui';
import { FailedPaymentActions } from './FailedPaymentActions';
import { PaymentStatusIndicator } from './PaymentStatusIndicator';
import { WechatUrlPanel } from './WechatUrlPanel';

function PaidTimeItem({ method, paidAt }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  return method === 'external' ? (
    <ListItem title={t('payments.external.paidDate')} value={formatDate(toBusinessDate(paidAt))} />
  ) : (
    <ListItem title={t('payments.receipt.sentAt')} value={formatDateTime(paidAt)} />
  );
}

function PaymentDetails({ payment: { title, amount, status, isStarted, paidAt, receipt } }) {
  const { t } = useTranslation();
  return (
    <ListSection>
      <ListItem
        title={title}
        value={formatYuan(amount)}
        status={<PaymentStatusIndicator status={status} isStarted={isStarted} />}
      />
      {receipt && (
        <ListItem
          title={t(`payments.methods.${receipt.method}`)}
          subtitle={receipt.bankName}
          value={receipt.account}
        />
      )}
      {receipt && <PaidTimeItem method={receipt.method} paidAt={paidAt} />}
      {receipt?.reference && (
        <ListItem title={t('payments.receipt.reference')} subtitle={receipt.reference} />
      )}
      {receipt?.transferNumber && (
        <ListItem title={t('payments.receipt.transferNumber')} subtitle={receipt.transferNumber} />
      )}
    </ListSection>
  );
}

/** One payment's status with its reason or receipt. With `onRetry(paymentId, channel)`, a failed one has actions. */
export function PaymentSection({ paymentId, onRetry, onActionDone }) {
  const { t } = useTranslation();
  const paymentQuery = useLivePayment(paymentId);

  function renderPayment(payment) {
    const isFailed = payment.status === 'failed';
    return (
      <>
        <PaymentDetails payment={payment} />
        {payment.reason && <InlineAlert color={isFailed ? 'danger' : 'warning'} message={payment.reason} />}
        {payment.confirmationUrl && (
          <WechatUrlPanel url={payment.confirmationUrl} caption={t('payments.wechat.confirmHint')} />
        )}
        {isFailed && onRetry && (
          <FailedPaymentActions payment={payment} onRetry={onRetry} onActionDone={onActionDone} />
        )}
      </>
    );
  }

  return <QueryBoundary query={paymentQuery}>{renderPayment}</QueryBoundary>;
}
