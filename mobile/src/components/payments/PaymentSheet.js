import { BottomSheet } from '../ui';
import { PaymentSection } from './PaymentSection';

/** HR's view of one payment. `onRetry(paymentId, channel)` returns a promise. */
export function PaymentSheet({ payment: { id, payeeName }, onRetry, onClose }) {
  return (
    <BottomSheet title={payeeName} onClose={onClose}>
      <PaymentSection paymentId={id} onRetry={onRetry} onActionDone={onClose} />
    </BottomSheet>
  );
}
