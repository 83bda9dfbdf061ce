import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components/ui';
import { SelfServiceMenu } from './SelfServiceMenu';

export function MyHomeScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('menu.myHome')}>
      <SelfServiceMenu />
    </ScreenLayout>
  );
}
