import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { usePayeeProfile } from '../../../services/payees.service';

/** Shown to a user who has neither an employee record nor a payout account. */
export function PayeeProfileAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { data: profile } = usePayeeProfile();
  if (user.employeeId || !profile || profile.alipayAccount || profile.bankAccount) {
    return null;
  }
  return (
    <InlineAlert
      color="warning"
      message={t('gigs.worker.payeeMissing')}
      action={{ label: t('gigs.worker.addPayee'), onPress: () => navigation.navigate('PayeeProfile') }}
    />
  );
}
