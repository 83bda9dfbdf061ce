import { formatYuan } from '@lingban/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeeItem } from '../../../components/gigs';
import { DisburseAction, DisbursementPanel, PaymentSheet } from '../../../components/payments';
import { QueryScreen } from '../../../components/QueryScreen';
import { ListItem, ListSection, PagedList, ScreenLayout } from '../../../components/ui';
import { usePaymentBatch } from '../../../services/payments.service';
import {
  useDisburseFees,
  useFeeBatch,
  useRetryFee,
  useServiceFees,
} from '../../../services/serviceFees.service';

function BatchTotals({ totals: { title, gross, payrollAmount, tax, transferAmount } }) {
  const { t } = useTranslation();
  return (
    <ListSection title={title} note={Number(tax) > 0 && t('gigs.fees.taxNote')}>
      <ListItem title={t('gigs.fees.gross')} value={formatYuan(gross)} />
      {Number(payrollAmount) > 0 && (
        <ListItem title={t('gigs.fees.payrollAmount')} value={formatYuan(payrollAmount)} />
      )}
      <ListItem title={t('gigs.fees.tax')} value={formatYuan(tax)} />
      <ListItem title={t('gigs.fees.transferAmount')} value={formatYuan(transferAmount)} />
    </ListSection>
  );
}

function FeeBatch({ totals, navigation }) {
  const { t } = useTranslation();
  const { batchId } = totals;
  const feesQuery = useServiceFees({ batchId });
  const { data: payments } = usePaymentBatch(batchId);
  const disburseFees = useDisburseFees(batchId);
  const retryFee = useRetryFee();
  const [selectedFee, setSelectedFee] = useState(null);
  const retryPayment = (feeId, channel) => retryFee.mutateAsync({ feeId, channel });
  // Work that is accepted later must not wait for transfers that a bank or a payee has yet to confirm.
  const isPayable = payments?.payableCount > 0;

  function openFee(fee) {
    if (fee.method === 'payroll') {
      navigation.navigate('PayItems', { employeeId: fee.employeeId });
    } else {
      setSelectedFee(fee);
    }
  }

  return (
    <ScreenLayout
      title={t('gigs.fees.paymentTitle')}
      footer={isPayable && <DisburseAction batchId={batchId} onDisburse={disburseFees.mutateAsync} />}
      isScrollable={false}
    >
      <PagedList
        query={feesQuery}
        header={
          <>
            <BatchTotals totals={totals} />
            <DisbursementPanel batchId={batchId} onRetry={retryPayment} />
          </>
        }
        renderItem={fee => <FeeItem fee={fee} title={fee.payeeName} onPress={() => openFee(fee)} />}
      />
      {selectedFee && (
        <PaymentSheet payment={selectedFee} onRetry={retryPayment} onClose={() => setSelectedFee(null)} />
      )}
    </ScreenLayout>
  );
}

/** `batchId` is the ID of a gig task or of a referral. */
export function FeePaymentScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('gigs.fees.paymentTitle')} query={useFeeBatch(route.params.batchId)}>
      {totals => <FeeBatch totals={totals} navigation={navigation} />}
    </QueryScreen>
  );
}
