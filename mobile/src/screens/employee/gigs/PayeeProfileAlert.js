import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../../components/ui';
import { useGigOverview } from '../../../services/gigAssignments.service';

/** Shown to a user who has neither an employee record nor a payout account. */
export function PayeeProfileAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: overview } = useGigOverview();
  if (!overview?.needsPayeeProfile) {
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
