import { formatYuan } from '@lingban/domain/money';
import { externalPaymentSchema } from '@lingban/domain/payments/schemas';
import { useTranslation } from 'react-i18next';
import { usePaymentBatch, useRecordExternalPayments } from '../../services/payments.service';
import { useToday } from '../../utils/useToday';
import { FormDateInput, FormSheet, FormTextInput, useSchemaForm } from '../form';
import { InlineAlert, QueryBoundary } from '../ui';

/** Records `payment`, or else every unstarted and failed payment of the batch, as paid outside the app. */
export function ExternalPaymentSheet({ batchId, payment, onClose }) {
  const { t } = useTranslation();
  const batchQuery = usePaymentBatch(batchId);
  const recordPayments = useRecordExternalPayments(batchId);
  const today = useToday();
  const form = useSchemaForm(externalPaymentSchema, {
    note: '',
    paidDate: today,
    paymentIds: payment && [payment.id],
  });

  function describeEffect(batch) {
    return payment
      ? t('payments.external.paymentEffect', { name: payment.payeeName, amount: formatYuan(payment.amount) })
      : t('payments.external.batchEffect', {
          count: batch.payableCount,
          amount: formatYuan(batch.payableAmount),
        });
  }

  return (
    <FormSheet
      title={t('payments.external.action')}
      form={form}
      submitLabel={t('payments.external.submit')}
      onSubmit={recordPayments.mutateAsync}
      onClose={onClose}
    >
      <QueryBoundary query={batchQuery}>
        {batch => <InlineAlert color="warning" message={describeEffect(batch)} />}
      </QueryBoundary>
      <FormDateInput name="paidDate" label={t('payments.external.paidDate')} />
      <FormTextInput name="note" label={t('payments.external.note')} hint={t('payments.external.noteHint')} />
    </FormSheet>
  );
}
