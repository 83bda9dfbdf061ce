import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components/ui';

export function ClockInScreen() {
  const { t } = useTranslation();
  return <ScreenLayout title={t('menu.clockIn')}>{null}</ScreenLayout>;
}
