import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../ui';

export function PayslipPdfAction({ payslip: { id, month } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('payroll.payslip.title');
  const file = { url: `/payslips/${id}/pdf`, name: `${title} ${month}.pdf`, title };
  return (
    <IconAction
      icon="file-text"
      label={t('payroll.payslip.openPdf')}
      onPress={() => navigation.navigate('FileViewer', file)}
    />
  );
}
