import { useNavigation } from '@react-navigation/native';
import { FeeItem } from '../../../components/gigs';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';

export function OwnFeeItem({ fee }) {
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const { user } = useSession();
  const canOpen = fee.method !== 'payroll' || Boolean(user.employeeId);

  function openPayment() {
    if (fee.method === 'payroll') {
      navigation.navigate('Payslips');
    } else {
      navigation.navigate('PaymentDetail', { paymentId: fee.id });
    }
  }

  return (
    <FeeItem
      fee={fee}
      title={fee.title}
      detail={formatMonth(fee.month)}
      onPress={canOpen ? openPayment : undefined}
    />
  );
}
