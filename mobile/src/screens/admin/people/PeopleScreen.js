import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components/ui';

export function PeopleScreen() {
  const { t } = useTranslation();
  return <ScreenLayout title={t('menu.people')}>{null}</ScreenLayout>;
}
