import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyPlaceholder, ScreenLayout } from '../../../components/ui';

/** Replaces a payslip screen whose query gets a 403, which the server sends to a user without an employee record. */
export function UnlinkedAccountScreen({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout title={title}>
      <EmptyPlaceholder
        icon="user-x"
        title={t('payroll.payslip.unlinkedTitle')}
        message={t('payroll.payslip.unlinkedMessage')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </ScreenLayout>
  );
}
