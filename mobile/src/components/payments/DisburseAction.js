import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentBatch } from '../../services/payments.service';
import { ActionButton } from '../ui';
import { ChannelSheet } from './ChannelSheet';

/** The footer button of a batch that has something to pay. `onDisburse(channel)` returns its mutation's promise. */
export function DisburseAction({ batchId, onDisburse }) {
  const { t } = useTranslation();
  const { data: batch } = usePaymentBatch(batchId);
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      {batch?.payableCount > 0 && (
        <ActionButton
          label={batch.status === 'unpaid' ? t('payments.disburse') : t('payments.disburseRemaining')}
          onPress={() => setSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ChannelSheet batchId={batchId} onPay={onDisburse} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
