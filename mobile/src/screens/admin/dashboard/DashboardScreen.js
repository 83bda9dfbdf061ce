import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components/ui';

export function DashboardScreen() {
  const { t } = useTranslation();
  return <ScreenLayout title={t('menu.dashboard')}>{null}</ScreenLayout>;
}
