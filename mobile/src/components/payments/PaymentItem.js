import { formatYuan } from '@lingban/domain/money';
import { ListItem } from '../ui';
import { PaymentStatusIndicator } from './PaymentStatusIndicator';

export function PaymentItem({ payment, onPress }) {
  return (
    <ListItem
      title={payment.payeeName}
      subtitle={payment.reason}
      value={formatYuan(payment.amount)}
      status={<PaymentStatusIndicator status={payment.status} isStarted={payment.isStarted} />}
      onPress={() => onPress(payment)}
    />
  );
}
