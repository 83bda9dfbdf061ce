import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLivePaymentBatch } from '../../services/payments.service';
import { AppText, ProgressIndicator, QueryBoundary } from '../ui';
import { BankFileSection } from './BankFileSection';
import { PaymentSheet } from './PaymentSheet';
import { PaymentStatusList } from './PaymentStatusList';

function DisbursementProgress({ batch }) {
  const { t } = useTranslation();
  const { sentCount, paymentCount, sentAmount, totalAmount, sendingCount } = batch;
  const label = t('payments.progress', { sentCount, paymentCount });
  return (
    <View className="gap-2 rounded-xl bg-surface p-4">
      <AppText variant="strong" aria-live="polite">
        {label}
      </AppText>
      <ProgressIndicator progress={sentCount / paymentCount} label={label} />
      <AppText variant="footnote" color="secondary">
        {t('payments.progressAmount', {
          sentAmount: formatYuan(sentAmount),
          totalAmount: formatYuan(totalAmount),
        })}
      </AppText>
      {sendingCount > 0 && (
        <AppText variant="footnote" color="secondary">
          {t('payments.sending')}
        </AppText>
      )}
    </View>
  );
}

/** A batch's live progress and what still needs attention. `onRetry(paymentId, channel)` returns a promise. */
export function DisbursementPanel({ batchId, onRetry }) {
  const { t } = useTranslation();
  const batchQuery = useLivePaymentBatch(batchId);
  const [selectedPayment, setSelectedPayment] = useState(null);

  function renderBatch(batch) {
    const { status, sentCount, failedCount, waitingCount } = batch;
    if (status !== 'disbursing' && sentCount + failedCount === 0) {
      return null;
    }
    return (
      <>
        <DisbursementProgress batch={batch} />
        {failedCount > 0 && (
          <PaymentStatusList
            title={t('payments.failedList', { failedCount })}
            filter={{ batchId, status: 'failed' }}
            onSelect={setSelectedPayment}
          />
        )}
        {waitingCount > 0 && (
          <PaymentStatusList
            title={t('payments.waitingList', { waitingCount })}
            filter={{ batchId, status: 'waiting' }}
            onSelect={setSelectedPayment}
          />
        )}
        <BankFileSection batch={batch} />
      </>
    );
  }

  return (
    <>
      <QueryBoundary query={batchQuery}>{renderBatch}</QueryBoundary>
      {selectedPayment && (
        <PaymentSheet payment={selectedPayment} onRetry={onRetry} onClose={() => setSelectedPayment(null)} />
      )}
    </>
  );
}
