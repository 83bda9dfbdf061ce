import { useTranslation } from 'react-i18next';
import { PaymentSection } from '../../../components/payments';
import { ScreenLayout } from '../../../components/ui';

export function PaymentDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('payments.detailTitle')}>
      <PaymentSection paymentId={route.params.paymentId} />
    </ScreenLayout>
  );
}
